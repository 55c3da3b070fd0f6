import { getPulseCheckFacts } from "../../practice/narration";
import { getSkipMs } from "../../practice/simulation";
import type { AppThunk } from "../createStore";
import { selectSimulation } from "../selectors/practiceSelectors";
import { selectPatient, selectSnapshot } from "../selectors/sessionSelectors";
import { timeSkipped } from "../slices/activeRecordSlice";
import { tickClock } from "./clockThunks";
import { logEvents } from "./eventThunks";

export function checkPulse(): AppThunk {
  return (dispatch, getState) => {
    const simulation = selectSimulation(getState());
    if (simulation) dispatch(logEvents(getPulseCheckFacts(simulation, selectPatient(getState()))));
  };
}

export function skipAhead(): AppThunk {
  return (dispatch, getState) => {
    const clockAnchor = dispatch(tickClock());
    const simulation = selectSimulation(getState());
    if (!clockAnchor || !simulation) return;

    dispatch(
      timeSkipped({
        ...clockAnchor,
        elapsedMs: clockAnchor.elapsedMs + getSkipMs(simulation, selectSnapshot(getState())),
      }),
    );
    dispatch(tickClock());
  };
}
