import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { MAX_STUDENT_LABEL_LENGTH } from "../../src/input/limits";
import { getLengthError } from "../../src/input/parseInput";
import { opensWithPulse } from "../../src/megacode/scenarios";
import type { ScenarioId } from "../../src/record/megacodeRecord";
import { useStartSession } from "../session/useStartSession";
import { Button } from "../ui/Button";
import { TextField } from "../ui/TextField";

/** Returns the two controls that start a Megacode, for the caller to lay out. */
export function useStudentForm(
  scenarioId: ScenarioId,
): Record<"labelField" | "startButton", ReactElement> {
  const { t } = useTranslation();
  const startSession = useStartSession();
  const [labelText, setLabelText] = useState("");
  const error = getLengthError(labelText.trim(), MAX_STUDENT_LABEL_LENGTH);

  function startMegacode(): Promise<void> {
    const studentLabel = labelText.trim() || null;
    return startSession({
      megacode: { scenarioId, studentLabel },
      hasPulse: opensWithPulse(scenarioId),
    });
  }

  return {
    labelField: (
      <TextField
        label={t("megacode.studentField")}
        placeholder={t("megacode.studentPlaceholder")}
        value={labelText}
        error={error}
        enterKeyHint="done"
        onChangeText={setLabelText}
      />
    ),
    startButton: (
      <Button
        label={t("megacode.start")}
        icon="play"
        disabled={error !== null}
        onPress={startMegacode}
      />
    ),
  };
}
