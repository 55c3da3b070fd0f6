import type { TFunction } from "i18next";
import { formatSessionDate, type SessionStart } from "../format/formatSessionTime";
import { HOUR_MS, MINUTE_MS } from "../time/time";
import type { HistoryEntry } from "./historyEntry";

const DAY_MS = 24 * HOUR_MS;

/** Counts local calendar days from the epoch. */
export function getDayNumber(wallClockMs: number, utcOffsetMinutes: number): number {
  return Math.floor((wallClockMs + utcOffsetMinutes * MINUTE_MS) / DAY_MS);
}

/** Groups entries by the local day on which each started, and keeps their order. */
export function groupByDay(entries: HistoryEntry[]): [HistoryEntry, ...HistoryEntry[]][] {
  const groups = new Map<number, [HistoryEntry, ...HistoryEntry[]]>();
  for (const entry of entries) {
    const dayNumber = getStartDayNumber(entry);
    const group = groups.get(dayNumber);
    if (group) group.push(entry);
    else groups.set(dayNumber, [entry]);
  }
  return [...groups.values()];
}

export function describeDay(session: SessionStart, todayNumber: number, t: TFunction): string {
  const ageDays = todayNumber - getStartDayNumber(session);
  if (ageDays === 0) return t("history.today");
  return ageDays === 1 ? t("history.yesterday") : formatSessionDate(session, t);
}

export function getStartDayNumber({ startedAt, utcOffsetMinutes }: SessionStart): number {
  return getDayNumber(Date.parse(startedAt), utcOffsetMinutes);
}
