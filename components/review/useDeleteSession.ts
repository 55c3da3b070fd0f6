import { useTranslation } from "react-i18next";
import { formatClockMinute, formatSessionDate } from "../../src/format/formatSessionTime";
import { describeEntry } from "../../src/review/describeEntry";
import { useAppStore } from "../../src/store/hooks";
import { deleteSession } from "../../src/store/thunks/historyThunks";
import { useConfirmation } from "../ui/ConfirmationProvider";

/** Returns a function that deletes a session after a confirmation, and tells whether it did. */
export function useDeleteSession(): (sessionId: string) => Promise<boolean> {
  const { t } = useTranslation();
  const store = useAppStore();
  const requestConfirmation = useConfirmation();

  return async (sessionId) => {
    const entry = store.getState().history.entries.find(({ id }) => id === sessionId);
    const answer = await requestConfirmation({
      icon: "trash-outline",
      tone: "danger",
      isRisky: true,
      title: entry
        ? t("review.deleteSession.title", {
            name: describeEntry(entry, t),
            date: formatSessionDate(entry, t),
            time: formatClockMinute(entry),
          })
        : t("review.deleteSession.unreadableTitle"),
      message: t("review.deleteSession.message"),
      confirmLabel: t("common.delete"),
    });
    if (answer === "confirm") store.dispatch(deleteSession(sessionId));
    return answer === "confirm";
  };
}
