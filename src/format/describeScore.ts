import type { TFunction } from "i18next";
import { findInappropriateShocks } from "../megacode/evidence/shockEvidence";
import type { GradedItem } from "../megacode/scoring";
import {
  getFailingDimensions,
  isPassingScore,
  MIN_DIMENSION_POINTS,
  PASS_TOTAL,
} from "../megacode/verdict";
import type { MegacodeScore } from "../record/megacodeRecord";
import type { Entries } from "../record/sessionEvent";
import { buildTimeline } from "../session/timeline";
import { formatOffset } from "../time/formatTime";

export function describeVerdict(score: MegacodeScore, t: TFunction): string {
  return t(isPassingScore(score) ? "megacode.pass" : "megacode.notPassed");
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

/** Comes from the events alone, so neither a pass nor an override hides it. */
export function describeInappropriateShocks(entries: Entries, t: TFunction): string | null {
  const offsets = findInappropriateShocks(buildTimeline(entries)).map((shock) =>
    formatOffset(shock.tMs),
  );
  return offsets.length === 0
    ? null
    : t("megacode.inappropriateShock", { offsets: offsets.join(t("common.listSeparator")) });
}

/** Says who decided an item, and on what evidence. */
export function describeItemBasis({ evidence, isPassed }: GradedItem, t: TFunction): string {
  if (!evidence) return t(isPassed ? "megacode.markedByYou" : "megacode.yoursToJudge");
  return t(evidence.isPassed === isPassed ? "megacode.fromTimeline" : "megacode.overridden", {
    evidence: t(`megacode.evidence.${evidence.textKey}`, { value: evidence.value }),
  });
}
