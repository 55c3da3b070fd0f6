import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import type { NotePayload } from "../../src/record/sessionEvent";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectHasOpenSession, selectTimeline } from "../../src/store/selectors/sessionSelectors";
import { logNote } from "../../src/store/thunks/eventThunks";
import { formatOffset } from "../../src/time/formatTime";
import { TARGET_SIZES } from "../../src/ui/tokens";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";

interface Props {
  label: string;
  note: NotePayload;
}

/** Logs `note` to the open session once, and then shows when it was logged. */
export function LogNoteButton({ label, note }: Props): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [eventId, setEventId] = useState<string | null>(null);
  const hasOpenSession = useAppSelector(selectHasOpenSession);
  const loggedEvent = useAppSelector(selectTimeline).find((event) => event.id === eventId);

  if (!hasOpenSession) return null;
  if (loggedEvent) {
    const title = t("protocols.loggedAt", { offset: formatOffset(loggedEvent.tMs) });
    return (
      <Banner
        tone="success"
        icon="checkmark-circle"
        title={title}
        style={{ minHeight: TARGET_SIZES.gloved }}
      />
    );
  }
  return (
    <Button
      label={label}
      icon="create-outline"
      variant="tinted"
      size="medium"
      guardMs={LOG_GUARD_MS}
      onPress={() => setEventId(dispatch(logNote(note)))}
    />
  );
}
