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
  return formatDuration(offsetMs).padStart("00:00".length, "0");
}

/** Always `HH:MM:SS`. */
export function formatFullOffset(offsetMs: number): string {
  const { hours, minutes, seconds } = splitDuration(offsetMs);
  return [hours, minutes, seconds].map(padDigits).join(":");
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

function padDigits(value: number): string {
  return String(value).padStart(2, "0");
}
