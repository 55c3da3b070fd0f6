import type { Session } from "../record/sessionRecord";
import { getStartDayNumber } from "./historyDays";
import type { HistoryEntry } from "./historyEntry";

export const HISTORY_VIEW_IDS = ["all", "patients", "training"] as const;
export type HistoryViewId = (typeof HISTORY_VIEW_IDS)[number];

/** The calendar days that each period covers, today included. */
const PERIOD_DAY_COUNTS = { today: 1, month: 30, quarter: 90, year: 365, all: Infinity };
export type PeriodId = keyof typeof PERIOD_DAY_COUNTS;
export const PERIOD_IDS = Object.keys(PERIOD_DAY_COUNTS) as PeriodId[];

export const DEFAULT_PERIOD_IDS: Record<HistoryViewId, PeriodId> = {
  all: "all",
  patients: "quarter",
  training: "today",
};

export function isInView({ kind }: Pick<Session, "kind">, viewId: HistoryViewId): boolean {
  return viewId === "all" || (kind === "live") === (viewId === "patients");
}

export function filterEntries(
  entries: HistoryEntry[],
  viewId: HistoryViewId,
  periodId: PeriodId,
  todayNumber: number,
): HistoryEntry[] {
  return entries.filter(
    (entry) =>
      isInView(entry, viewId) &&
      (periodId === "all" || todayNumber - getStartDayNumber(entry) < PERIOD_DAY_COUNTS[periodId]),
  );
}
