import type { TFunction } from "i18next";
import { describeCase } from "../format/describeSummary";
import type { HistoryEntry } from "./historyEntry";

/** A patient's session is named by its rhythm, and a training run by its student. */
export function describeEntry(
  { kind, studentLabel, firstRhythm, hasArrest, training }: HistoryEntry,
  t: TFunction,
): string {
  if (training?.verdict === "practice") return t("megacode.practice");
  return kind === "live"
    ? describeCase(firstRhythm, hasArrest, t)
    : (studentLabel ?? t(`review.kinds.${kind}`));
}
