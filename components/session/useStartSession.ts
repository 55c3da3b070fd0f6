import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAppStore } from "../../src/store/hooks";
import { selectHasOpenSession } from "../../src/store/selectors/sessionSelectors";
import { type SessionOptions, startSession } from "../../src/store/thunks/sessionThunks";
import { useConfirmation } from "../ui/ConfirmationProvider";

/** Returns a function that starts and shows a session, and first asks if one is open. */
export function useStartSession(): (options?: SessionOptions) => Promise<void> {
  const navigation = useNavigation();
  const requestSession = useRequestSession();

  return async (options) => {
    if (!(await requestSession(options))) return;
    if (navigation.canGoBack()) navigation.navigate("Tabs", { screen: "Home" }, { pop: true });
    navigation.navigate("LiveSession");
  };
}

/** Like `useStartSession`, without leaving the screen. It resolves with whether one started. */
export function useRequestSession(): (options?: SessionOptions) => Promise<boolean> {
  const { t } = useTranslation();
  const store = useAppStore();
  const requestConfirmation = useConfirmation();

  return async (options) => {
    if (selectHasOpenSession(store.getState())) {
      const answer = await requestConfirmation({
        icon: "stop-circle-outline",
        tone: "danger",
        title: t("confirmations.replaceSession.title"),
        message: t("confirmations.replaceSession.message"),
        confirmLabel: t("confirmations.replaceSession.confirm"),
      });
      if (answer === "cancel") return false;
    }
    store.dispatch(startSession(options));
    return true;
  };
}
