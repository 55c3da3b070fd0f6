import type { TFunction } from "i18next";
import { getDrugName } from "../drugs/regimens";
import type { SessionAlert } from "../session/sessionAlerts";
import type { SessionCue } from "../session/sessionCues";
import type { OwedShock } from "../session/shocks";
import { describeDueDose, describeRepeatCondition } from "./describeDose";
import { formatSpokenDuration } from "./formatDuration";

/** Returns the spoken form of a cue. */
export function describeCue(cue: SessionCue, t: TFunction): string {
  switch (cue.kind) {
    case "elapsedTime":
      return formatSpokenDuration(cue.elapsedMs, t);
    case "reminder": {
      const isConditional = describeRepeatCondition(cue, t) !== null;
      return t(isConditional ? "cues.conditionalReminder" : "cues.reminder", {
        drug: getDrugName(cue.regimenId),
      });
    }
    default:
      return t(`cues.${cue.kind}`);
  }
}

export function describeAlert(alert: SessionAlert, t: TFunction): { title: string; body: string } {
  switch (alert.kind) {
    case "rhythmCheck":
      return { title: t("session.checkRhythm"), body: t("cues.cycleEnded") };
    case "handsOff":
      return { title: t("prompts.resumeCpr.title"), body: t("review.chart.longPause") };
    case "reminder":
      return {
        title: t("session.drugDue", { drug: getDrugName(alert.reminder.regimenId) }),
        body: describeDueDose(alert.reminder, t),
      };
  }
}

export function describeOwedShock(
  { rhythm, shockNumber, isAdvisedAgainst }: OwedShock,
  t: TFunction,
): string {
  return t(isAdvisedAgainst ? "prompts.shock.coldTitle" : "prompts.shock.title", {
    rhythm: t(`rhythms.${rhythm}.short`),
    shockNumber,
  });
}
