import { HOUR_MS, MINUTE_MS, SECOND_MS } from "./time";

/** `3:05`, or `1:03:05` from one hour. */
export function formatDuration(durationMs: number): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  return hours > 0
    ? `${hours}:${padDigits(minutes)}:${padDigits(seconds)}`
    : `${minutes}:${padDigits(seconds)}`;
}

/** `03:05`, or `1:03:05` from one hour. */
export function formatOffset(offsetMs: number): string {
  return formatSign(offsetMs) + formatDuration(Math.abs(offsetMs)).padStart("00:00".length, "0");
}

/** Like `formatOffset`, with dashes for an unknown time. */
export function formatRowOffset(offsetMs: number | null): string {
  return offsetMs === null ? "--:--" : formatOffset(offsetMs);
}

/** Always `HH:MM:SS`. */
export function formatFullOffset(offsetMs: number): string {
  const { hours, minutes, seconds } = splitDuration(Math.abs(offsetMs));
  return formatSign(offsetMs) + [hours, minutes, seconds].map(padDigits).join(":");
}

/** Rounds up to a tenth of a second, so a pause over its limit never reads as the limit. */
export function roundPauseToSeconds(durationMs: number): number {
  return Math.ceil(durationMs / 100) / 10;
}

export function splitDuration(durationMs: number): Record<"hours" | "minutes" | "seconds", number> {
  return {
    hours: Math.floor(durationMs / HOUR_MS),
    minutes: Math.floor((durationMs % HOUR_MS) / MINUTE_MS),
    seconds: Math.floor((durationMs % MINUTE_MS) / SECOND_MS),
  };
}

/** An offset is negative only for a voided or corrected time from before a late start. */
function formatSign(offsetMs: number): string {
  return offsetMs < 0 ? "−" : "";
}

function padDigits(value: number): string {
  return String(value).padStart(2, "0");
}
