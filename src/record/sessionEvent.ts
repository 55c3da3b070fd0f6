import type { AssessmentAnswerId } from "../clinical/answerIds";
import type { CauseId } from "../clinical/reversibleCauses";
import type { DrugId } from "../drugs/drugs";
import { getRegimen, type RegimenId, type TimedRegimenId } from "../drugs/regimens";

/** `organized` means that a pulse is present; an organized rhythm without one is `pea`. */
export const RHYTHM_CODES = ["vf", "pvt", "pea", "asystole", "organized"] as const;
export type RhythmCode = (typeof RHYTHM_CODES)[number];

export const AIRWAY_MODES = ["standard", "advanced"] as const;
export type AirwayMode = (typeof AIRWAY_MODES)[number];

export const NOTE_PRESETS = ["ivAccess", "ioAccess", "pacingStarted", "twelveLeadEcg"] as const;
export type NotePreset = (typeof NOTE_PRESETS)[number];

export interface ShockPayload {
  /** `null` is an unknown energy, as with an AED. */
  energyJoules: number | null;
  isSynchronized: boolean;
  /** The recorder confirmed a pulse, so the event does not start an arrest. */
  hasPulse?: true;
}

export interface DrugPayload {
  /** Both ids are `null` for a drug outside the table; `doseText` then includes its name. */
  drugId: DrugId | null;
  regimenId: RegimenId | null;
  doseText: string;
  hasPulse?: true;
}

export type NotePayload =
  | { kind: "text"; text: string }
  | { kind: "preset"; preset: NotePreset }
  | { kind: "etco2"; etco2MmHg: number }
  | { kind: "cause"; causeId: CauseId }
  | { kind: "assessment"; findingIds: AssessmentAnswerId[] };

export type ReminderId = TimedRegimenId | "rhythmCheck";

type EmptyPayload = Record<string, never>;

export type EventData =
  | { type: "cpr_start"; payload: EmptyPayload }
  | { type: "cpr_stop"; payload: EmptyPayload }
  | { type: "rosc"; payload: EmptyPayload }
  | { type: "rhythm"; payload: { rhythm: RhythmCode } }
  | { type: "shock"; payload: ShockPayload }
  | { type: "drug"; payload: DrugPayload }
  | { type: "airway"; payload: { mode: AirwayMode } }
  | { type: "rate_sample"; payload: { rateBpm: number } }
  | { type: "note"; payload: NotePayload }
  | { type: "reminder_dismissed"; payload: { reminderId: ReminderId } };

export type TreatmentData = Extract<EventData, { type: "shock" | "drug" }>;

export type SessionEvent = EventData & {
  id: string;
  sessionId: string;
  /** Offset from the start of the session. */
  tMs: number;
  /** The offset at which the event was entered. Present only after a move. */
  originalTMs?: number;
  isVoided?: boolean;
};

export function createDoseData(regimenId: RegimenId, doseText: string): TreatmentData {
  return { type: "drug", payload: { drugId: getRegimen(regimenId).drugId, regimenId, doseText } };
}

export function createUnlistedDoseData(drugName: string, doseText: string): TreatmentData {
  return {
    type: "drug",
    payload: { drugId: null, regimenId: null, doseText: `${drugName} ${doseText}` },
  };
}

export function getEntryTMs(event: SessionEvent): number {
  return event.originalTMs ?? event.tMs;
}

/** Orders by `tMs`, then by entry order. `events` must be in entry order. */
export function sortEvents(events: SessionEvent[]): SessionEvent[] {
  return [...events].sort((first, second) => first.tMs - second.tMs);
}

/** Returns the event that Undo voids: the last entry other than a rate sample. */
export function findUndoableEvent(events: SessionEvent[]): SessionEvent | undefined {
  return events.findLast((event) => !event.isVoided && event.type !== "rate_sample");
}
