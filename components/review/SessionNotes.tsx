import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { MAX_SESSION_NOTES_LENGTH } from "../../src/input/limits";
import { getLengthError, removeHiddenCharacters } from "../../src/input/parseInput";
import type { Session } from "../../src/record/sessionRecord";
import { useAppDispatch } from "../../src/store/hooks";
import { notesEdited } from "../../src/store/slices/historySlice";
import { TextField } from "../ui/TextField";
import { useDiscardConfirmation } from "../ui/useDiscardConfirmation";

interface Props {
  session: Session;
  onValidityChange: (isValid: boolean) => void;
}

/** Saves on each keystroke. Text over the limit stays in the field until it is shortened. */
export function SessionNotes({ session, onValidityChange }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [text, setText] = useState(session.notes);
  const error = getLengthError(text, MAX_SESSION_NOTES_LENGTH);
  useDiscardConfirmation(error !== null);

  function handleChange(changedText: string): void {
    const isValid = !getLengthError(changedText, MAX_SESSION_NOTES_LENGTH);
    setText(changedText);
    onValidityChange(isValid);
    if (isValid)
      dispatch(notesEdited({ sessionId: session.id, notes: removeHiddenCharacters(changedText) }));
  }

  return (
    <TextField
      label={t("review.notes")}
      placeholder={t("review.notesPlaceholder")}
      multiline
      value={text}
      error={error}
      onChangeText={handleChange}
    />
  );
}
