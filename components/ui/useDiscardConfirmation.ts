import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef } from "react";
import { useTranslation } from "react-i18next";
import { useConfirmation } from "./ConfirmationProvider";

/**
 * Asks before the current screen closes while `hasDraft` is true.
 * Returns a function that disables the confirmation, for a screen that saves its draft and then closes.
 */
export function useDiscardConfirmation(hasDraft: boolean): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isSaved = useRef(false);

  async function confirmDiscard(): Promise<boolean> {
    const answer = await requestConfirmation({
      icon: "create-outline",
      tone: "danger",
      isRisky: true,
      title: t("common.discard.title"),
      message: t("common.discard.message"),
      confirmLabel: t("common.discard.confirm"),
    });
    return answer === "confirm";
  }

  usePreventRemove(hasDraft, async ({ data }) => {
    if (isSaved.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}
