import type { TFunction } from "i18next";
import { getDrugName } from "../drugs/regimens";
import type { NextDue } from "../session/nextDue";
import { formatDuration } from "../time/formatTime";

export function describeNextDue(nextDue: NextDue, t: TFunction): string {
  switch (nextDue.kind) {
    case "longPause":
      return t("session.prompts.resumeCpr.title");
    case "rhythmCheck":
      return t("session.checkRhythm");
    case "upcomingRhythmCheck":
      return t("session.rhythmCheckIn", { duration: formatDuration(nextDue.remainingMs) });
    case "upcomingDose":
      return t("session.drugDueIn", {
        drug: getDrugName(nextDue.regimenId),
        duration: formatDuration(nextDue.remainingMs),
      });
    case "none":
      return t("events.rhythms.organized");
  }
}
