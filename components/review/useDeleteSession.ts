import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../src/store/hooks";
import { deleteSession } from "../../src/store/thunks/historyThunks";
import { useConfirmation } from "../ui/ConfirmationProvider";

/** Returns a function that deletes a session after a confirmation, and tells whether it did. */
export function useDeleteSession(): (sessionId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();

  return async (sessionId) => {
    const answer = await requestConfirmation({
      icon: "trash-outline",
      tone: "danger",
      title: t("review.deleteSession.title"),
      message: t("review.deleteSession.message"),
      confirmLabel: t("common.delete"),
    });
    if (answer === "confirm") dispatch(deleteSession(sessionId));
    return answer === "confirm";
  };
}
