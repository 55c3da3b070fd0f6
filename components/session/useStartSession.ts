import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { useAppDispatch, useAppStore } from "../../src/store/hooks";
import { selectIsTraining } from "../../src/store/selectors/megacodeSelectors";
import { selectHasOpenSession, selectIsInUse } from "../../src/store/selectors/sessionSelectors";
import { type SessionOptions, startSession } from "../../src/store/thunks/sessionThunks";
import { useConfirmation } from "../ui/ConfirmationProvider";
import { useShowLiveSession } from "./useShowLiveSession";

/** Returns a function that starts and shows a session, and first asks if one is open. */
export function useStartSession(): (options?: SessionOptions) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const showLiveSession = useShowLiveSession();
  const confirmNewSession = useConfirmNewSession();

  return async (options) => {
    if (!(await confirmNewSession())) return;
    dispatch(startSession(options));
    if (navigation.canGoBack()) navigation.navigate("Tabs", { screen: "Home" }, { pop: true });
    showLiveSession();
  };
}

/** Returns a function that resolves with whether a session may start. It asks only if one is open. */
export function useConfirmNewSession(): () => Promise<boolean> {
  const { t } = useTranslation();
  const store = useAppStore();
  const requestConfirmation = useConfirmation();

  return async () => {
    if (!selectHasOpenSession(store.getState())) return true;
    const answer = await requestConfirmation({
      icon: "stop-circle-outline",
      tone: "danger",
      isRisky: selectIsInUse(store.getState()) && !selectIsTraining(store.getState()),
      title: t("confirmations.replaceSession.title"),
      message: t("confirmations.replaceSession.message"),
      confirmLabel: t("confirmations.replaceSession.confirm"),
    });
    return answer !== "cancel";
  };
}
