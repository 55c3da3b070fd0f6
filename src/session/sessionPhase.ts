import { isArrestRegimen } from "../drugs/regimens";
import type { EventData } from "../record/sessionEvent";

export type SessionPhase = "unknown" | "arrest" | "pulse";

export function impliesArrest(event: EventData): boolean {
  switch (event.type) {
    case "cpr_start":
      return true;
    case "rhythm":
      return event.payload.rhythm !== "organized";
    case "shock":
      return !event.payload.isSynchronized && !event.payload.hasPulse;
    case "drug": {
      const { regimenId, hasPulse } = event.payload;
      return regimenId !== null && isArrestRegimen(regimenId) && !hasPulse;
    }
    default:
      return false;
  }
}

/** A pulse is only ever recorded, never inferred from a treatment. */
function recordsPulse(event: EventData): boolean {
  return event.type === "rosc" || (event.type === "rhythm" && event.payload.rhythm === "organized");
}

export function getNextPhase(phase: SessionPhase, event: EventData): SessionPhase {
  if (recordsPulse(event)) return "pulse";
  return impliesArrest(event) ? "arrest" : phase;
}
