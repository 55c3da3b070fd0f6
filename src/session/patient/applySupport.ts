import type { EventOf, SessionEvent } from "../../record/sessionEvent";
import type { Measurement, PatientState } from "./patientState";

/** Updates the airway, access, measurements, causes, procedures and dismissals. */
export function applySupport(patient: PatientState, event: SessionEvent): PatientState {
  const { tMs } = event;
  switch (event.type) {
    case "airway": {
      const placedAirway = { placedMs: tMs, device: null, size: null, isConfirmed: false };
      return { ...patient, airway: event.payload.mode === "advanced" ? placedAirway : null };
    }
    case "airway_details":
      return { ...patient, airway: patient.airway && { ...patient.airway, ...event.payload } };
    case "access":
      return { ...patient, accessRoute: event.payload.route };
    case "etco2":
      return { ...patient, etco2: { value: event.payload.etco2MmHg, tMs } };
    case "vitals":
      return { ...patient, vitals: mergeVitals(patient.vitals, event) };
    case "cause":
      return {
        ...patient,
        causes: { ...patient.causes, [event.payload.causeId]: event.payload.status },
      };
    case "procedure":
      return { ...patient, procedureIds: [...patient.procedureIds, event.payload.procedureId] };
    case "reminder_dismissed":
      return {
        ...patient,
        dismissalsMs: { ...patient.dismissalsMs, [event.payload.reminderId]: tMs },
      };
    default:
      return patient;
  }
}

/** A sign that was left out keeps its last value. The two pressures are replaced together. */
function mergeVitals(
  vitals: PatientState["vitals"],
  { payload, tMs }: EventOf<"vitals">,
): PatientState["vitals"] {
  const createMeasurement = (value: number | null): Measurement | undefined =>
    value === null ? undefined : { value, tMs };
  const hasPressure = payload.systolicMmHg !== null || payload.diastolicMmHg !== null;
  return {
    systolicMmHg: hasPressure ? createMeasurement(payload.systolicMmHg) : vitals.systolicMmHg,
    diastolicMmHg: hasPressure ? createMeasurement(payload.diastolicMmHg) : vitals.diastolicMmHg,
    heartRateBpm: createMeasurement(payload.heartRateBpm) ?? vitals.heartRateBpm,
    spo2Percent: createMeasurement(payload.spo2Percent) ?? vitals.spo2Percent,
  };
}
