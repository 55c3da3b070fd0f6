import type { TFunction } from "i18next";
import { getDrugName } from "../drugs/regimens";
import type { BarStatus } from "../session/barStatus";
import { formatDuration } from "../time/formatTime";
import { describeOwedShock } from "./describeCue";

export function describeBarStatus(status: BarStatus, t: TFunction): string {
  switch (status.kind) {
    case "shock":
      return describeOwedShock(status, t);
    case "longPause":
      return t("prompts.resumeCpr.title");
    case "rhythmCheck":
      return t("session.checkRhythm");
    case "upcomingRhythmCheck":
      return t("session.rhythmCheckIn", { duration: formatDuration(status.remainingMs) });
    case "upcomingDose":
      return t("session.drugDueIn", {
        drug: getDrugName(status.regimenId),
        duration: formatDuration(status.remainingMs),
      });
    case "pulse":
      return t("rhythms.organized.name");
    case "practice":
      return t("home.resumeTrainingHint");
    case "stopped":
      return t("events.efforts_stopped");
  }
}
