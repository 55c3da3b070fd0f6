import { findStandingEvent } from "../../protocols/standingEvents";
import type { EventData } from "../../record/eventData";
import type { ProtocolPosition } from "../../record/sessionRecord";
import type { PatientState } from "../../session/patient/patientState";
import type { RootState } from "../createStore";
import { selectIsInUse, selectOriginMs, selectPatient, selectTimeline } from "./sessionSelectors";

/** Returns the session's position in a protocol, unless the phase has changed since. */
export function selectProtocolPosition(state: RootState): ProtocolPosition | null {
  const protocol = state.activeRecord?.protocol;
  return protocol?.phaseEventId === selectPhaseEventId(state) ? protocol.position : null;
}

export function selectPhaseEventId(state: RootState): string | null {
  return selectPatient(state).phaseEvent?.id ?? null;
}

/** Returns the patient whom a protocol concerns, or `null` if no session is taking entries. */
export function selectProtocolPatient(state: RootState): PatientState | null {
  return selectIsInUse(state) ? selectPatient(state) : null;
}

/** Returns the offset at which `data` was logged in this phase, unless a later entry outdates it. */
export function selectLoggedOffsetMs(state: RootState, data: EventData): number | null {
  const event = selectIsInUse(state) && findStandingEvent(selectTimeline(state), data);
  return event ? event.tMs - selectOriginMs(state) : null;
}
