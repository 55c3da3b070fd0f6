import type { TFunction } from "i18next";
import { roundPauseToSeconds, splitDuration } from "../time/formatTime";
import { MINUTE_MS, SECOND_MS } from "../time/time";

export const NO_VALUE = "—";

/** `23.6 s`. */
export function formatPause(durationMs: number, t: TFunction): string {
  return t("common.seconds", { value: roundPauseToSeconds(durationMs) });
}

/** `13 min`, or `45 s` under one minute. */
export function formatApproximateDuration(durationMs: number, t: TFunction): string {
  return durationMs < MINUTE_MS
    ? t("common.seconds", { value: Math.floor(durationMs / SECOND_MS) })
    : t("common.minutes", { value: Math.round(durationMs / MINUTE_MS) });
}

/** `9 min 36 s`, for a duration that could be mistaken for a clock time. */
export function formatWordedDuration(durationMs: number, t: TFunction): string {
  const { hours, minutes, seconds } = splitDuration(Math.max(durationMs, 0));
  const parts = [
    hours > 0 && t("common.hours", { value: hours }),
    minutes > 0 && t("common.minutes", { value: minutes }),
    (seconds > 0 || durationMs < MINUTE_MS) && t("common.seconds", { value: seconds }),
  ];
  return parts.filter(Boolean).join(" ");
}

/** `three minutes, twenty seconds` or `三分二十秒`. */
export function formatSpokenDuration(durationMs: number, t: TFunction): string {
  const { hours, minutes, seconds } = splitDuration(durationMs);
  const spellUnit = (
    unit: "hours" | "minutes" | "wholeMinutes" | "seconds",
    count: number,
  ): string =>
    t(`cues.spoken.${unit}`, {
      count,
      words: count === 2 ? t("cues.spoken.quantityTwo") : spellNumber(count, t),
    });

  const parts: string[] = [];
  if (hours > 0) parts.push(spellUnit("hours", hours));
  if (minutes > 0) parts.push(spellUnit(seconds > 0 ? "minutes" : "wholeMinutes", minutes));
  if (seconds > 0 || parts.length === 0) parts.push(spellUnit("seconds", seconds));
  return parts.join(t("cues.spoken.separator"));
}

/** Spells 0 to 59. A larger `value` stays in digits. */
function spellNumber(value: number, t: TFunction): string {
  const underTwenty = t("cues.spoken.underTwenty").split(" ");
  const tens = t("cues.spoken.tensFromTwenty").split(" ")[Math.floor(value / 10) - 2];
  if (tens === undefined) return underTwenty[value] ?? String(value);
  return value % 10 === 0
    ? tens
    : t("cues.spoken.compound", { tens, ones: underTwenty[value % 10] });
}
