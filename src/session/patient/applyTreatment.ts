import type { ObservationId } from "../../clinical/findings";
import type { RegimenId } from "../../drugs/regimens";
import { RHYTHM_REGIMENS } from "../../drugs/table/rhythmRegimens";
import { normalizeInput } from "../../input/parseInput";
import type { DoseGiven, PayloadOf } from "../../record/eventData";
import type { EventOf, SessionEvent } from "../../record/sessionEvent";
import { isDefibrillation } from "./applyArrestRhythm";
import type { PatientState } from "./patientState";

const RHYTHM_RESOLVED_IDS: ObservationId[] = ["converted", "improved", "rateControlled"];

/** Updates the shocks, doses, infusions and pacing, and the repeat reminders that they end. */
export function applyTreatment(patient: PatientState, event: SessionEvent): PatientState {
  switch (event.type) {
    case "shock":
      return isDefibrillation(event, patient)
        ? { ...patient, defibrillations: [...patient.defibrillations, event] }
        : endRhythmReminders({ ...patient, cardioversions: [...patient.cardioversions, event] });
    case "drug":
      return startRepeatReminder(addDose(patient, event), event.payload.regimenId);
    case "infusion":
      return applyInfusion(patient, event);
    case "pacing":
      return applyPacing(patient, event.payload);
    case "observation":
      return RHYTHM_RESOLVED_IDS.includes(event.payload.observationId)
        ? endRhythmReminders(patient)
        : patient;
    case "rhythm":
      return event.payload.rhythm === "sinus" ? endRhythmReminders(patient) : patient;
    default:
      return patient;
  }
}

/** A drug outside the table is identified by its name, as typed in any case or width. */
export function getDrugKey({ drugId, drugName, doseText }: DoseGiven): string {
  return drugId ?? normalizeInput(drugName ?? doseText ?? "");
}

function isPulseless({ phase }: PatientState): boolean {
  return phase === "arrest" || phase === "stopped";
}

function addDose(patient: PatientState, event: EventOf<"drug" | "infusion">): PatientState {
  return { ...patient, doses: [...patient.doses, { ...event, isInArrest: isPulseless(patient) }] };
}

function startRepeatReminder(patient: PatientState, regimenId: RegimenId | null): PatientState {
  if (regimenId === null || isPulseless(patient)) return patient;
  return { ...patient, repeatingRegimenIds: [...patient.repeatingRegimenIds, regimenId] };
}

function endRhythmReminders(patient: PatientState): PatientState {
  return {
    ...patient,
    repeatingRegimenIds: patient.repeatingRegimenIds.filter((id) => !(id in RHYTHM_REGIMENS)),
  };
}

function applyInfusion(patient: PatientState, event: EventOf<"infusion">): PatientState {
  const otherInfusions = patient.infusions.filter(
    ({ payload }) => getDrugKey(payload) !== getDrugKey(event.payload),
  );
  if (event.payload.action === "stop") return { ...patient, infusions: otherInfusions };
  const isStart = otherInfusions.length === patient.infusions.length;
  return {
    ...(isStart ? addDose(patient, event) : patient),
    infusions: [...otherInfusions, event],
  };
}

function applyPacing(
  previous: PatientState,
  { action, rateBpm, currentMa, capture }: PayloadOf<"pacing">,
): PatientState {
  if (action === "stop") return { ...previous, pacing: null };
  const pacing = {
    rateBpm: rateBpm ?? previous.pacing?.rateBpm ?? null,
    currentMa: currentMa ?? previous.pacing?.currentMa ?? null,
    capture: capture ?? previous.pacing?.capture ?? null,
  };
  const patient = { ...previous, pacing };
  return capture === "electrical" || capture === "mechanical"
    ? endRhythmReminders(patient)
    : patient;
}
