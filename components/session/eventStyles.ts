import { getRhythm, type RhythmCategory, type RhythmCode } from "../../src/clinical/rhythms";
import type { EventData } from "../../src/record/eventData";
import type { Outcome } from "../../src/record/sessionRecord";
import type { Tone } from "../../src/ui/themes";
import type { IconName } from "../ui/Icon";

interface IconStyle {
  icon: IconName;
  tone: Tone;
}

const RHYTHM_TONES: Record<RhythmCategory, Tone> = {
  shockable: "danger",
  nonShockable: "primary",
  fast: "primary",
  slow: "primary",
  organized: "success",
};

export function getRhythmTone(code: RhythmCode): Tone {
  return RHYTHM_TONES[getRhythm(code).category];
}

export const OUTCOME_STYLES: Record<Outcome | "none", IconStyle> = {
  rosc: { icon: "heart", tone: "success" },
  terminated: { icon: "stop-circle-outline", tone: "neutral" },
  transferred: { icon: "arrow-redo-outline", tone: "primary" },
  none: { icon: "checkmark-circle-outline", tone: "neutral" },
};

const EVENT_STYLES: Record<Exclude<EventData["type"], "rhythm">, IconStyle> = {
  cpr_start: { icon: "play", tone: "primary" },
  cpr_stop: { icon: "pause", tone: "neutral" },
  arrest: { icon: "heart-dislike", tone: "danger" },
  rosc: OUTCOME_STYLES.rosc,
  efforts_stopped: OUTCOME_STYLES.terminated,
  shock: { icon: "flash", tone: "warning" },
  drug: { icon: "needle", tone: "drug" },
  airway: { icon: "lungs", tone: "primary" },
  infusion: { icon: "water", tone: "drug" },
  airway_details: { icon: "lungs", tone: "primary" },
  access: { icon: "git-commit-outline", tone: "primary" },
  pacing: { icon: "hardware-chip-outline", tone: "warning" },
  procedure: { icon: "checkmark", tone: "primary" },
  etco2: { icon: "analytics-outline", tone: "neutral" },
  vitals: { icon: "speedometer-outline", tone: "neutral" },
  blood_result: { icon: "flask-outline", tone: "neutral" },
  fluid: { icon: "water-outline", tone: "primary" },
  observation: { icon: "eye-outline", tone: "neutral" },
  finding: { icon: "clipboard-outline", tone: "warning" },
  cause: { icon: "list-outline", tone: "neutral" },
  assessment: { icon: "body-outline", tone: "primary" },
  stage: { icon: "school-outline", tone: "neutral" },
  rate_sample: { icon: "speedometer-outline", tone: "neutral" },
  note: { icon: "create-outline", tone: "neutral" },
  reminder_dismissed: { icon: "notifications-off-outline", tone: "neutral" },
};

export function getEventStyle(event: EventData): IconStyle {
  return event.type === "rhythm"
    ? { icon: "pulse", tone: getRhythmTone(event.payload.rhythm) }
    : EVENT_STYLES[event.type];
}
