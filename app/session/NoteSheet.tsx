import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet, useCloseSheet } from "../../components/ui/BottomSheet";
import { Button } from "../../components/ui/Button";
import { EntryField } from "../../components/ui/EntryField";
import { Grid } from "../../components/ui/Grid";
import { useDiscardConfirmation } from "../../components/ui/useDiscardConfirmation";
import { ETCO2_FIELD, MAX_NOTE_LENGTH } from "../../src/input/limits";
import { parseRequiredText, parseWholeNumber } from "../../src/input/parseInput";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import { NOTE_PRESETS, type NotePayload } from "../../src/record/sessionEvent";
import { useAppDispatch } from "../../src/store/hooks";
import { logNote } from "../../src/store/thunks/eventThunks";

export function NoteSheet(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const closeSheet = useCloseSheet();
  const [noteText, setNoteText] = useState("");
  const [etco2Text, setEtco2Text] = useState("");
  const markDraftSaved = useDiscardConfirmation(noteText.trim() !== "");

  function commitNote(note: NotePayload): void {
    closeSheet(() => {
      const isLogged = dispatch(logNote(note)) !== null;
      if (isLogged && note.kind === "text") markDraftSaved();
    });
  }

  return (
    <BottomSheet title={t("session.note")} subtitle={t("sheets.note.subtitle")}>
      <Grid columnCount={2}>
        {NOTE_PRESETS.map((preset) => (
          <Button
            key={preset}
            label={t(`events.presets.${preset}`)}
            variant="tinted"
            size="medium"
            guardMs={LOG_GUARD_MS}
            onPress={() => commitNote({ kind: "preset", preset })}
          />
        ))}
      </Grid>
      <EntryField
        label={t("sheets.note.etco2Field")}
        submitLabel={t("sheets.note.logEtco2")}
        inputMode="numeric"
        text={etco2Text}
        onChangeText={setEtco2Text}
        parseText={(text) => parseWholeNumber(text, ETCO2_FIELD)}
        onSubmit={(etco2MmHg) => commitNote({ kind: "etco2", etco2MmHg })}
      />
      <EntryField
        label={t("sheets.note.textField")}
        submitLabel={t("sheets.note.logText")}
        text={noteText}
        onChangeText={setNoteText}
        parseText={(text) => parseRequiredText(text, MAX_NOTE_LENGTH)}
        onSubmit={(text) => commitNote({ kind: "text", text })}
      />
    </BottomSheet>
  );
}
