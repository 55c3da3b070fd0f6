import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { NumberEntrySheet } from "../../components/entry/NumberEntrySheet";
import { useSheetEntry } from "../../components/entry/useSheetEntry";
import { Button } from "../../components/ui/Button";
import { ChoiceChips } from "../../components/ui/ChoiceChips";
import { createPacingData } from "../../src/record/eventFactories";
import { useAppSelector } from "../../src/store/hooks";
import { selectPatient } from "../../src/store/selectors/sessionSelectors";
import type { RouteProps } from "../navigation/routes";

const CAPTURE_CHOICES = ["none", "electrical", "mechanical"] as const;

/** Starts, changes or stops pacing. Each setting is optional. */
export function PacingSheet({ route }: RouteProps<"Pacing">): ReactElement {
  const { t } = useTranslation();
  const { saveTypedEntry, submitChoice, editedEvent } = useSheetEntry(route.params);
  const { pacing } = useAppSelector(selectPatient);
  const nextEntry = createPacingData({ ...pacing, action: pacing ? "change" : "start" });
  const [initial] = useState((editedEvent?.type === "pacing" ? editedEvent : nextEntry).payload);
  const [capture, setCapture] = useState(initial.capture);
  const canStop = initial.action === "change" && !editedEvent;

  return (
    <NumberEntrySheet
      allowsEmpty
      title={t("session.pacing")}
      describeValues={() => t("sheets.keypad.optionalFields")}
      initialValues={{ rateBpm: initial.rateBpm, currentMa: initial.currentMa }}
      submitLabel={t(editedEvent ? "common.save" : "sheets.pacing.submit")}
      onSubmit={(settings) =>
        saveTypedEntry(createPacingData({ ...settings, capture, action: initial.action }))
      }
      secondaryButton={
        canStop && (
          <Button
            label={t("sheets.pacing.stop")}
            tone="neutral"
            variant="outlined"
            onPress={() => submitChoice(createPacingData({ action: "stop" }))}
          />
        )
      }
    >
      <ChoiceChips
        options={CAPTURE_CHOICES.map((value) => ({
          value,
          label: t(`sheets.pacing.captures.${value}`),
        }))}
        value={capture}
        onChange={(choice) => setCapture(choice === capture ? null : choice)}
      />
    </NumberEntrySheet>
  );
}
