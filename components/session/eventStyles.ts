import type { EventData, RhythmCode } from "../../src/record/sessionEvent";
import type { Outcome } from "../../src/record/sessionRecord";
import type { Tone } from "../../src/ui/themes";
import type { IconName } from "../ui/Icon";

interface IconStyle {
  icon: IconName;
  tone: Tone;
}

export const RHYTHM_TONES: Record<RhythmCode, Tone> = {
  vf: "danger",
  pvt: "danger",
  pea: "primary",
  asystole: "primary",
  organized: "success",
};

export const OUTCOME_STYLES: Record<Outcome | "none", IconStyle> = {
  rosc: { icon: "heart", tone: "success" },
  terminated: { icon: "stop-circle-outline", tone: "neutral" },
  transferred: { icon: "arrow-redo-outline", tone: "primary" },
  none: { icon: "checkmark-circle-outline", tone: "neutral" },
};

const EVENT_STYLES: Record<Exclude<EventData["type"], "rhythm">, IconStyle> = {
  cpr_start: { icon: "play", tone: "primary" },
  cpr_stop: { icon: "pause", tone: "neutral" },
  rosc: OUTCOME_STYLES.rosc,
  shock: { icon: "flash", tone: "warning" },
  drug: { icon: "needle", tone: "drug" },
  airway: { icon: "lungs", tone: "primary" },
  rate_sample: { icon: "speedometer-outline", tone: "neutral" },
  note: { icon: "create-outline", tone: "neutral" },
  reminder_dismissed: { icon: "notifications-off-outline", tone: "neutral" },
};

export function getEventStyle(event: EventData): IconStyle {
  return event.type === "rhythm"
    ? { icon: "pulse", tone: RHYTHM_TONES[event.payload.rhythm] }
    : EVENT_STYLES[event.type];
}
