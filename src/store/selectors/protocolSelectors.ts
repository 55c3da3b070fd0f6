import type { EventData } from "../../record/eventData";
import type { ProtocolPosition } from "../../record/sessionRecord";
import type { PatientState } from "../../session/patient/patientState";
import type { TimelineEvent } from "../../session/timeline";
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

/** Returns the offset of the last event of its type in this phase, if that event states `data`. */
export function selectLoggedOffsetMs(state: RootState, data: EventData): number | null {
  const patient = selectProtocolPatient(state);
  const statesData = (event: TimelineEvent): boolean =>
    JSON.stringify(event.payload) === JSON.stringify(data.payload);
  // A later assessment outdates an earlier one. Any other entry stands beside those of its type.
  const event = selectTimeline(state).findLast(
    (candidate) =>
      candidate.type === data.type && (data.type === "assessment" || statesData(candidate)),
  );
  const isCurrent = event && statesData(event) && event.after.phaseEvent === patient?.phaseEvent;
  return isCurrent ? event.tMs - selectOriginMs(state) : null;
}
