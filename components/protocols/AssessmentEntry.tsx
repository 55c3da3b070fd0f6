import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { createAssessmentData, getChangedPhase } from "../../src/protocols/answerFacts";
import type { ProtocolPosition } from "../../src/record/sessionRecord";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import {
  selectLoggedOffsetMs,
  selectProtocolPatient,
} from "../../src/store/selectors/protocolSelectors";
import { logStepEntry } from "../../src/store/thunks/protocolThunks";
import { formatOffset } from "../../src/time/formatTime";
import { Banner } from "../ui/Banner";
import { Row } from "../ui/Stack";
import { StepLogButton } from "./StepLogButton";

/** Logs the Assessment's answers as one row. Its button names the phase that this would change to. */
export function AssessmentEntry({ position }: { position: ProtocolPosition }): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const patient = useAppSelector(selectProtocolPatient);
  const assessment = createAssessmentData(position);
  const loggedOffsetMs = useAppSelector(
    (state) => assessment && selectLoggedOffsetMs(state, assessment),
  );
  if (!patient || !assessment) return null;

  if (loggedOffsetMs !== null) {
    return (
      <Banner
        tone="success"
        icon="checkmark-circle"
        title={t("protocols.loggedAt", { offset: formatOffset(loggedOffsetMs) })}
      />
    );
  }

  const label = t("protocols.logToSession");
  const phase = getChangedPhase(patient, [assessment]);
  const pulseText = t(patient.episodeCount > 0 ? "events.rosc" : "rhythms.organized.name");
  const value = phase === "pulse" ? pulseText : t("events.arrest");

  return (
    <Row>
      <StepLogButton
        position={position}
        label={phase ? t("common.labeledValue", { label, value }) : label}
        icon="create-outline"
        variant="tinted"
        onLog={() => dispatch(logStepEntry(position, assessment))}
      />
    </Row>
  );
}
