import type { TFunction } from "i18next";
import { getCyclicItem } from "../ecg/waveform";
import { SCENARIOS } from "../megacode/scenarios";
import { type StageId, STAGES } from "../megacode/stages";
import type { Decision } from "../practice/debrief";
import { countClueRequests, getNarration } from "../practice/narration";
import type { PracticeCase } from "../practice/practiceCase";
import type { Simulation } from "../practice/simulation";
import {
  CRITICAL_ERROR_IDS,
  type CriticalErrorId,
  type ScenarioId,
} from "../record/megacodeRecord";
import { describeEvidence, describeStory, describeTimedError } from "./describeScore";

export function describePracticeStory(
  { scenarioId, settingId, ageYears, weightKg }: PracticeCase,
  t: TFunction,
): string {
  return t("practice.lines.story", {
    setting: t(`practice.settings.${settingId}`),
    story: describeStory(scenarioId, t, ageYears),
    weightKg,
  });
}

/** Asking again after the last clue starts over. */
export function describeNarration(simulation: Simulation, t: TFunction): string {
  const { practiceCase, run } = simulation;
  const { lineId } = getNarration(simulation);
  if (lineId === "story") return describePracticeStory(practiceCase, t);
  if (lineId !== "clue") return t(`practice.lines.${lineId}`);

  return getCyclicItem(
    t(`scenarios.cases.${run.scenarioId}.clues`, { returnObjects: true }),
    countClueRequests(run.timeline) - 1,
  );
}

/** What was to be decided, what the student did, and why it matters. */
export function describeDecision(
  scenarioId: ScenarioId,
  stageId: StageId,
  { id, evidence, error }: Decision,
  t: TFunction,
): Record<"title" | "detail" | "reason", string> {
  if (isCriticalErrorId(id)) {
    return {
      title: t(`megacode.errors.${id}`),
      detail: error ? describeTimedError(error, t) : "",
      reason: t(`practice.errorReasons.${id}`),
    };
  }

  return {
    title: t(`practice.decisions.${id}.title`),
    detail: evidence ? describeEvidence(evidence, t) : t("practice.notDone"),
    reason: t(`practice.decisions.${id}.reason`, {
      feature: t(
        `drill.rhythms.${STAGES[stageId].rhythm === "pvt" ? "pvt" : STAGES[stageId].stripId}.feature`,
      ),
      cause: t(`causes.${SCENARIOS[scenarioId].causeId}.name`),
      treatment: t(`scenarios.cases.${scenarioId}.treatment`),
    }),
  };
}

function isCriticalErrorId(id: string): id is CriticalErrorId {
  return CRITICAL_ERROR_IDS.some((errorId) => errorId === id);
}
