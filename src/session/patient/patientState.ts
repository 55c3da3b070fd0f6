import type { FindingId, ProcedureId } from "../../clinical/findings";
import type { CauseId } from "../../clinical/reversibleCauses";
import { getRhythm, type QrsWidth, type RhythmCode } from "../../clinical/rhythms";
import type { DrugId } from "../../drugs/drugs";
import type { RegimenId } from "../../drugs/regimens";
import type { AirwayMode, PayloadOf, ReminderId } from "../../record/eventData";
import type { EventOf, SessionEvent } from "../../record/sessionEvent";

/** In `stopped`, efforts have stopped and the session is still open. */
export type SessionPhase = "unknown" | "arrest" | "pulse" | "stopped";

export interface LoggedRhythm {
  code: RhythmCode;
  tMs: number;
}

/** A bolus or the start of an infusion, with the phase in which it was given. */
export type GivenDose = EventOf<"drug" | "infusion"> & { isInArrest: boolean };

type VitalSignId = keyof PayloadOf<"vitals">;

export interface Measurement {
  value: number;
  tMs: number;
}

/** What lasts for one episode of arrest, or for one period with a pulse. */
interface PhaseState {
  rhythm: LoggedRhythm | null;
  /** As answered. `getQrsWidth` also counts what the rhythm's name implies. */
  statedQrsWidth: QrsWidth | null;
  stability: "stable" | "unstable" | null;
  /** True once torsades has been logged in this episode. */
  hasTorsades: boolean;
  /** The last live defibrillation. It is rechecked by a new pause, PEA or asystole. */
  recentShock: { tMs: number; isRechecked: boolean } | null;
  /** A shockable rhythm with nothing after it. A late entry describes the shock before it. */
  unshockedRhythm: (LoggedRhythm & { isLateEntry: boolean }) | null;
  vitals: Partial<Record<VitalSignId, Measurement>>;
  /** The regimens for a pulse whose repeat reminder still runs. */
  repeatingRegimenIds: RegimenId[];
}

/** Everything that the record says about the patient, after some event. */
export interface PatientState extends PhaseState {
  phase: SessionPhase;
  /** The event that began the phase; `null` in `unknown`. */
  phaseEvent: SessionEvent | null;
  episodeCount: number;
  isCprOn: boolean;
  /** Starts only at a `cpr_stop`. */
  pause: { startMs: number; hasShock: boolean; rhythmMs: number | null } | null;
  /** Unsynchronized shocks in arrest, from every episode. */
  defibrillations: EventOf<"shock">[];
  /** Every other shock. */
  cardioversions: EventOf<"shock">[];
  doses: GivenDose[];
  /** The last entry of each infusion that is running. */
  infusions: EventOf<"infusion">[];
  pacing: Omit<PayloadOf<"pacing">, "action"> | null;
  findingIds: FindingId[];
  causes: Partial<Record<CauseId, PayloadOf<"cause">["status"]>>;
  procedureIds: ProcedureId[];
  /** The route of the last access. */
  accessRoute: PayloadOf<"access">["route"] | null;
  /** The advanced airway in use. */
  airway: (PayloadOf<"airway_details"> & { placedMs: number }) | null;
  etco2: Measurement | null;
  /** When each reminder or hint was last dismissed. */
  dismissalsMs: Partial<Record<ReminderId, number>>;
}

export const INITIAL_PHASE_STATE: PhaseState = {
  rhythm: null,
  statedQrsWidth: null,
  stability: null,
  hasTorsades: false,
  recentShock: null,
  unshockedRhythm: null,
  vitals: {},
  repeatingRegimenIds: [],
};

export const INITIAL_PATIENT_STATE: PatientState = {
  ...INITIAL_PHASE_STATE,
  phase: "unknown",
  phaseEvent: null,
  episodeCount: 0,
  isCprOn: false,
  pause: null,
  defibrillations: [],
  cardioversions: [],
  doses: [],
  infusions: [],
  pacing: null,
  findingIds: [],
  causes: {},
  procedureIds: [],
  accessRoute: null,
  airway: null,
  etco2: null,
  dismissalsMs: {},
};

export function hasFinding(patient: PatientState, findingId: FindingId): boolean {
  return patient.findingIds.includes(findingId);
}

export function getAirwayMode(patient: PatientState): AirwayMode {
  return patient.airway ? "advanced" : "standard";
}

export function getQrsWidth({ statedQrsWidth, rhythm }: PatientState): QrsWidth | null {
  return statedQrsWidth ?? (rhythm && getRhythm(rhythm.code).qrsWidth) ?? null;
}

/** Returns a regimen's boluses. Its infusion is not a dose, and starts no reminder. */
export function getRegimenDoses(patient: PatientState, regimenId: RegimenId): GivenDose[] {
  return patient.doses.filter(
    (dose) => dose.type === "drug" && dose.payload.regimenId === regimenId,
  );
}

/** Returns the rhythm on record, or `organized` for a pulse whose rhythm has not been named. */
export function getDisplayedRhythm({ rhythm, phase }: PatientState): RhythmCode | undefined {
  return rhythm?.code ?? (phase === "pulse" ? "organized" : undefined);
}

/** Returns the last entry of a drug's infusion, if it is running. */
export function findInfusion(
  { infusions }: PatientState,
  drugId: DrugId,
): EventOf<"infusion"> | undefined {
  return infusions.find(({ payload }) => payload.drugId === drugId);
}
