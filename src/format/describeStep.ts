import type { TFunction } from "i18next";
import type { NodeId } from "../clinical/nodeIds";
import type { AnswerText, StepText } from "../i18n/translation";
import { getAnswerFacts, getChangedPhase } from "../protocols/answerFacts";
import type { NodeOption } from "../protocols/protocolNode";
import { getNode } from "../protocols/protocols";
import type { ProtocolPosition } from "../record/sessionRecord";
import { findConflict } from "../session/conflicts";
import type { PatientState } from "../session/patient/patientState";

/** Returns a step's text. If the record rules out every drug in it, the text orders none. */
export function describeStep(nodeId: NodeId, patient: PatientState | null, t: TFunction): StepText {
  const text: StepText = t(`steps.${nodeId}`, { returnObjects: true });
  const { regimenIds } = getNode(nodeId);
  const isRuledOut = patient !== null && regimenIds?.every((id) => findConflict(patient, id));
  return isRuledOut
    ? {
        title: t("protocols.ruledOut.title"),
        body: t("protocols.ruledOut.body"),
        question: text.question,
      }
    : text;
}

interface DescribedAnswer extends AnswerText {
  /** Present if the answer starts an arrest in the open session. */
  effect?: string;
}

/** An answer that changes the phase says so. */
export function describeAnswer(
  patient: PatientState | null,
  position: ProtocolPosition,
  option: NodeOption,
  t: TFunction,
): DescribedAnswer {
  const text: AnswerText = t(`answers.${option.answerId}`, { returnObjects: true });
  const phase = patient && getChangedPhase(patient, getAnswerFacts(patient, position, option));
  if (phase === "pulse") return { label: t("protocols.logRosc") };
  return phase === "arrest" ? { ...text, effect: t("protocols.logsArrest") } : text;
}
