import type { TFunction } from "i18next";
import { formatDoseOrder } from "../drugs/doseAmounts";
import { findDoseOrder } from "../megacode/amounts";
import type { CriticalError } from "../megacode/criticalErrors";
import type { Evidence } from "../megacode/evidence/evidence";
import { SCENARIOS } from "../megacode/scenarios";
import type { GradedItem } from "../megacode/scoring";
import {
  getFailingDimensions,
  getVerdict,
  MIN_DIMENSION_POINTS,
  PASS_TOTAL,
} from "../megacode/verdict";
import type { MegacodeScore, ScenarioId } from "../record/megacodeRecord";
import { formatOffset } from "../time/formatTime";
import { describeEvent } from "./describeEvent";
import { joinTextParts } from "./joinTextParts";

export function describeVerdict(score: MegacodeScore, t: TFunction): string {
  return t(`megacode.${getVerdict(score)}`);
}

/** Returns one sentence per reason that the score is not a pass. */
export function describeFailureReasons(score: MegacodeScore, t: TFunction): string[] {
  const dimensionReasons = getFailingDimensions(score).map((dimensionId) =>
    t("megacode.lowDimension", {
      dimension: t(`megacode.dimensions.${dimensionId}`),
      minPoints: MIN_DIMENSION_POINTS,
    }),
  );
  return score.total < PASS_TOTAL
    ? [t("megacode.lowTotal", { passTotal: PASS_TOTAL }), ...dimensionReasons]
    : dimensionReasons;
}

export function describeFailedItems(score: MegacodeScore, t: TFunction): string[] {
  return score.items.filter((item) => !item.passed).map((item) => t(`megacode.items.${item.id}`));
}

/** `Shock 200 J in PEA`, or why the drug or its amount was wrong. Empty if there is no event. */
function describeErrorDetail(
  { errorId, event, rhythm, conflictId }: CriticalError,
  t: TFunction,
): string {
  if (!event || !rhythm) return "";

  const treatment = describeEvent(event, t);
  const order = findDoseOrder(event);
  if (errorId === "conflictingDrug" && conflictId)
    return joinTextParts([treatment, t(`holdReasons.${conflictId}`)]);
  if (errorId === "wrongDose" && order)
    return t("megacode.insteadOf", { treatment, dose: formatDoseOrder(order) });
  return t("megacode.inRhythm", {
    treatment,
    rhythm: t(rhythm === "organized" ? "events.rosc" : `rhythms.${rhythm}.name`),
  });
}

/** The time of an error, followed by its detail. */
export function describeTimedError(error: CriticalError, t: TFunction): string {
  return joinTextParts([
    error.tMs !== null && `+${formatOffset(error.tMs)}`,
    describeErrorDetail(error, t),
  ]);
}

export function describeEvidence({ textKey, value, event }: Evidence, t: TFunction): string {
  return t(`megacode.evidence.${textKey}`, {
    value,
    action: event && describeEvent(event, t),
    offset: event && formatOffset(event.tMs),
  });
}

/** Says who decided an item, and on what evidence. */
export function describeItemBasis({ evidence, mark }: GradedItem, t: TFunction): string {
  if (evidence) {
    const isOverridden = mark !== undefined && mark !== evidence.isPassed;
    const sourceKey = evidence.isPassed ? "megacode.fromTimeline" : "megacode.notMetOnTimeline";
    return t(isOverridden ? "megacode.overridden" : sourceKey, {
      evidence: describeEvidence(evidence, t),
    });
  }
  if (mark === undefined) return t("megacode.yoursToJudge");
  return t(mark ? "megacode.markedByYou" : "megacode.markedNotMet");
}

export function describeStory(
  scenarioId: ScenarioId,
  t: TFunction,
  ageYears = SCENARIOS[scenarioId].ageYears,
): string {
  return t(`scenarios.cases.${scenarioId}.story`, { ageYears });
}
