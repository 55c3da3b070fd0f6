import { getAnswerFacts } from "../../protocols/answerFacts";
import { isReadingOnly } from "../../protocols/currentStep";
import type { NodeOption } from "../../protocols/protocolNode";
import { advancePosition } from "../../protocols/protocolPosition";
import type { EventData } from "../../record/eventData";
import type { ProtocolPosition } from "../../record/sessionRecord";
import type { AppThunk } from "../createStore";
import { selectPhaseEventId, selectProtocolPatient } from "../selectors/protocolSelectors";
import { protocolPositionSaved } from "../slices/activeRecordSlice";
import { logEvent, logEvents } from "./eventThunks";

/** Makes `position` the session's own, unless it is only being read. Tells whether it did. */
export function saveProtocolPosition(position: ProtocolPosition): AppThunk<boolean> {
  return (dispatch, getState) => {
    const patient = selectProtocolPatient(getState());
    if (!patient || isReadingOnly(patient, position)) return false;
    dispatch(protocolPositionSaved({ position, phaseEventId: selectPhaseEventId(getState()) }));
    return true;
  };
}

/** Logs what the answer states, and returns the position that it leads to. */
export function answerProtocolStep(
  position: ProtocolPosition,
  option: NodeOption,
): AppThunk<ProtocolPosition> {
  return (dispatch, getState) => {
    const patient = selectProtocolPatient(getState());
    const eventId = patient && dispatch(logEvents(getAnswerFacts(patient, position, option)));
    return advancePosition(position, option.nextId, option.answerId, eventId ?? undefined);
  };
}

/** Logs `data` from a step, which stays current even if `data` changes the phase. */
export function logStepEntry(position: ProtocolPosition, data: EventData): AppThunk<string | null> {
  return (dispatch) => {
    const eventId = dispatch(logEvent(data));
    dispatch(saveProtocolPosition(position));
    return eventId;
  };
}
