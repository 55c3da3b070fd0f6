import { DIMENSION_IDS, type DimensionId, type MegacodeScore } from "../record/megacodeRecord";

export const MAX_DIMENSION_POINTS = 20;
export const MIN_DIMENSION_POINTS = 10;
export const PASS_TOTAL = 80;

type Points = Pick<MegacodeScore, "dimensions" | "total">;

export function getFailingDimensions({ dimensions }: Points): DimensionId[] {
  return DIMENSION_IDS.filter((dimensionId) => dimensions[dimensionId] < MIN_DIMENSION_POINTS);
}

export function isPassingScore(points: Points): boolean {
  return points.total >= PASS_TOTAL && getFailingDimensions(points).length === 0;
}

export function getVerdict(points: Points): "pass" | "notPassed" {
  return isPassingScore(points) ? "pass" : "notPassed";
}
