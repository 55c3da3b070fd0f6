import type { HistoryEntry } from "./historyEntry";
import { TARGET_IDS, type TargetId, type TargetStatus } from "./targets";

const MAX_TREND_LENGTH = 20;

interface TargetTally {
  targetId: TargetId;
  metCount: number;
  /** Those met or missed. */
  knownCount: number;
  unknownCount: number;
}

interface QualityFigures {
  /** Sessions with an arrest. A re-arrest is not counted again. */
  arrestCount: number;
  roscCount: number;
  medianCcfPercent: number | null;
  /** The latest CCFs, oldest first. */
  ccfTrend: number[];
  /** Only the targets that applied to any arrest. */
  tallies: TargetTally[];
}

/** `entries` are newest first. Training never counts. */
export function calculateQuality(entries: HistoryEntry[]): QualityFigures {
  const arrests = entries.filter(({ kind, hasArrest }) => kind === "live" && hasArrest);
  const ccfPercents = arrests.flatMap(({ ccfPercent }) => ccfPercent ?? []);

  return {
    arrestCount: arrests.length,
    roscCount: arrests.filter(({ hasRosc }) => hasRosc).length,
    medianCcfPercent: calculateRoundedMedian(ccfPercents),
    ccfTrend: ccfPercents.slice(0, MAX_TREND_LENGTH).reverse(),
    tallies: TARGET_IDS.map((targetId) => tallyTarget(arrests, targetId)).filter(
      ({ knownCount, unknownCount }) => knownCount + unknownCount > 0,
    ),
  };
}

function tallyTarget(arrests: HistoryEntry[], targetId: TargetId): TargetTally {
  const countStatus = (status: TargetStatus): number =>
    arrests.filter(({ targets }) => targets[targetId] === status).length;
  const metCount = countStatus("met");
  return {
    targetId,
    metCount,
    knownCount: metCount + countStatus("missed"),
    unknownCount: countStatus("unknown"),
  };
}

function calculateRoundedMedian(values: number[]): number | null {
  const sorted = [...values].sort((first, second) => first - second);
  const lower = sorted[Math.ceil(sorted.length / 2) - 1];
  const upper = sorted[Math.floor(sorted.length / 2)];
  return lower === undefined || upper === undefined ? null : Math.round((lower + upper) / 2);
}
