import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { EntryTile } from "../../components/entry/EntryTile";
import { useLogEntry } from "../../components/entry/useLogEntry";
import { useSheetEntry } from "../../components/entry/useSheetEntry";
import { BottomSheet, useCloseSheet } from "../../components/ui/BottomSheet";
import { EntryField } from "../../components/ui/EntryField";
import { Grid } from "../../components/ui/Grid";
import type { IconName } from "../../components/ui/Icon";
import { useDiscardConfirmation } from "../../components/ui/useDiscardConfirmation";
import { describeEvent } from "../../src/format/describeEvent";
import { MAX_NOTE_LENGTH } from "../../src/input/limits";
import { parseRequiredText } from "../../src/input/parseInput";
import type { EventData } from "../../src/record/eventData";
import {
  createProcedureData,
  IO_ACCESS,
  IV_ACCESS,
  TWELVE_LEAD_ECG,
} from "../../src/record/eventFactories";
import type { RouteProps } from "../navigation/routes";

/** The facts that have no button on the Live Session, and free text. */
export function NoteSheet({ navigation, route }: RouteProps<"Note">): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const logEntry = useLogEntry(route.params.target);
  const { submitChoice, saveTypedEntry, editedEvent, openedAtMs } = useSheetEntry(route.params);
  const initialText = editedEvent?.type === "note" ? editedEvent.payload.text : "";
  const [noteText, setNoteText] = useState(initialText);
  const [loggedText, setLoggedText] = useState<string | null>(null);
  const hasDraft = noteText.trim() !== initialText;
  const markDraftSaved = useDiscardConfirmation(hasDraft);

  // While there is a draft the sheet stays open, so that both entries get logged.
  async function logFact(data: EventData): Promise<void> {
    if (!hasDraft) await submitChoice(data);
    else if (await logEntry(data)) setLoggedText(describeEvent(data, t));
  }

  function openKeypad(routeName: "Vitals" | "Etco2" | "Fluid" | "BloodResult" | "Pacing"): void {
    const params = { ...route.params, openedAtMs };
    if (hasDraft) navigation.push(routeName, params);
    else navigation.replace(routeName, params);
  }

  async function submitNote(text: string): Promise<void> {
    if (await saveTypedEntry({ type: "note", payload: { text } })) closeSheet(markDraftSaved);
  }

  function renderFactTile(icon: IconName, data: EventData): ReactElement {
    return <EntryTile icon={icon} label={describeEvent(data, t)} onPress={() => logFact(data)} />;
  }

  return (
    <BottomSheet
      title={t("session.note")}
      subtitle={loggedText ? t("session.logged", { entry: loggedText }) : t("sheets.note.subtitle")}
      footer={
        <EntryField
          label={t("sheets.note.textField")}
          submitLabel={t(editedEvent ? "common.save" : "sheets.note.logText")}
          text={noteText}
          onChangeText={setNoteText}
          parseText={(text) => parseRequiredText(text, MAX_NOTE_LENGTH)}
          onSubmit={submitNote}
        />
      }
    >
      <Grid columnCount={2}>
        <EntryTile
          icon="speedometer-outline"
          label={t("measurements.vitals")}
          onPress={() => openKeypad("Vitals")}
        />
        <EntryTile
          icon="analytics-outline"
          label={t("measurements.etco2MmHg")}
          onPress={() => openKeypad("Etco2")}
        />
        {renderFactTile("git-commit-outline", IV_ACCESS)}
        {renderFactTile("git-commit-outline", IO_ACCESS)}
        {renderFactTile("swap-horizontal", createProcedureData("compressorChange"))}
        {renderFactTile("cog-outline", createProcedureData("mechanicalCpr"))}
        <EntryTile
          icon="water-outline"
          label={t("sheets.fluid.title")}
          onPress={() => openKeypad("Fluid")}
        />
        <EntryTile
          icon="flask-outline"
          label={t("sheets.blood.title")}
          onPress={() => openKeypad("BloodResult")}
        />
        <EntryTile
          icon="hardware-chip-outline"
          label={t("session.pacing")}
          onPress={() => openKeypad("Pacing")}
        />
        {renderFactTile("document-text-outline", TWELVE_LEAD_ECG)}
      </Grid>
    </BottomSheet>
  );
}
