import type { TFunction } from "i18next";
import { describeDecision } from "../format/describePractice";
import {
  describeFailedItems,
  describeFailureReasons,
  describeTimedError,
  describeVerdict,
} from "../format/describeScore";
import { joinTextParts } from "../format/joinTextParts";
import { getStandingErrors, gradeMegacode } from "../megacode/scoring";
import { MAX_DIMENSION_POINTS } from "../megacode/verdict";
import { type Debrief, debriefRecord } from "../practice/debrief";
import { DIMENSION_IDS, type ScenarioId } from "../record/megacodeRecord";
import type { MegacodeRecord } from "../record/sessionRecord";

export function getScoreLines(record: MegacodeRecord, t: TFunction): string[] {
  const { score, scenarioId } = record.session;
  const debrief = debriefRecord(record);
  if (debrief) return getDebriefLines(scenarioId, debrief, t);
  const errorLines = getStandingErrors(gradeMegacode(record)).map((error) =>
    joinTextParts([
      t("megacode.critical", { error: t(`megacode.errors.${error.errorId}`) }),
      describeTimedError(error, t),
    ]),
  );
  if (!score) return [t("megacode.notScored"), ...errorLines];

  const failedItems = describeFailedItems(score, t).map((item) => `- ${item}`);
  return [
    joinTextParts([
      `${score.total}/100`,
      describeVerdict(score, t),
      t(`megacode.standards.${score.standard}`),
    ]),
    ...errorLines,
    ...describeFailureReasons(score, t),
    ...DIMENSION_IDS.map((id) =>
      t("common.labeledValue", {
        label: t(`megacode.dimensions.${id}`),
        value: `${score.dimensions[id]}/${MAX_DIMENSION_POINTS}`,
      }),
    ),
    ...(failedItems.length > 0 ? [t("megacode.failedItems"), ...failedItems] : []),
    t("megacode.practiceOnly"),
  ];
}

function getDebriefLines(
  scenarioId: ScenarioId,
  { stages, rightCount, decisionCount }: Debrief,
  t: TFunction,
): string[] {
  return [
    t("practice.summary", { rightCount, decisionCount }),
    ...stages.flatMap(({ stageId, decisions }) => [
      t(`scenarios.stages.${stageId}.title`),
      ...decisions.map((decision) => {
        const { title, detail } = describeDecision(scenarioId, stageId, decision, t);
        return `- ${joinTextParts([t(`practice.statuses.${decision.error ? "critical" : decision.status}`), title, detail])}`;
      }),
    ]),
  ];
}
