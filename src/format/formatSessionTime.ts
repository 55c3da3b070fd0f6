import { addMilliseconds } from "date-fns/addMilliseconds";
import { addMinutes } from "date-fns/addMinutes";
import type { TFunction } from "i18next";
import type { Session } from "../record/sessionRecord";
import { formatFullOffset } from "../time/formatTime";
import { getPeriodOffsetMs, MINUTE_MS } from "../time/time";

export type SessionStart = Pick<Session, "startedAt" | "utcOffsetMinutes">;

/**
 * Returns `2027-01-09` and `14:30:05` for the instant `tMs` into a session, at the UTC offset in
 * force when it started. The device's present time zone has no effect.
 */
export function getLocalTimestamp(session: SessionStart, tMs = 0): { date: string; time: string } {
  const shifted = addMinutes(addMilliseconds(session.startedAt, tMs), session.utcOffsetMinutes);
  const isoText = shifted.toISOString();
  return { date: isoText.slice(0, 10), time: isoText.slice(11, 19) };
}

/** `14:30`. */
export function formatClockMinute(session: SessionStart, tMs = 0): string {
  return getLocalTimestamp(session, tMs).time.slice(0, "HH:mm".length);
}

/** `2027-01-09T14:30:05+08:00`. */
export function formatIsoClockTime(session: SessionStart, tMs: number): string {
  const { date, time } = getLocalTimestamp(session, tMs);
  return `${date}T${time}${formatUtcOffset(session)}`;
}

/** `+08:00`. */
export function formatUtcOffset({ utcOffsetMinutes }: SessionStart): string {
  const magnitude = formatFullOffset(Math.abs(utcOffsetMinutes) * MINUTE_MS).slice(
    0,
    "HH:mm".length,
  );
  return (utcOffsetMinutes < 0 ? "-" : "+") + magnitude;
}

/** `9 Jan 2027` or `2027年1月9日`. */
export function formatSessionDate(session: SessionStart, t: TFunction): string {
  const [year, monthNumber, day] = getLocalTimestamp(session).date.split("-");
  const month = t("common.monthNames").split(" ")[Number(monthNumber) - 1];
  return t("common.date", { day: Number(day), month, year });
}

/** Returns the `tMs` at which the clock minute that contains `tMs` began. */
export function floorToClockMinute(session: SessionStart, tMs: number): number {
  return tMs - getPeriodOffsetMs(0, Date.parse(session.startedAt) + tMs, MINUTE_MS);
}
