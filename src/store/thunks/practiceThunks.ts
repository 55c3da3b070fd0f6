import type { SessionEvent } from "../../record/sessionEvent";
import { type AppStore, type AppThunk, createStore } from "../createStore";
import { activeRecordChanged } from "../slices/activeRecordSlice";
import { settingsChanged } from "../slices/settingsSlice";
import { tickClock } from "./clockThunks";
import { startSession } from "./sessionThunks";

/**
 * Returns a separate store with a session in progress, for the controls shown in Quick Start.
 * No listener is attached to it, so nothing in it is stored, sounded or scheduled.
 */
export function createPracticeStore(events: SessionEvent[], elapsedMs: number): AppThunk<AppStore> {
  return (_dispatch, getState, dependencies) => {
    const store = createStore(dependencies);
    const clockAnchor = { ...dependencies.services.clock.getReading(), elapsedMs };
    store.dispatch(settingsChanged(getState().settings));
    store.dispatch(startSession());
    store.dispatch(activeRecordChanged({ events, clockAnchor }));
    store.dispatch(tickClock());
    return store;
  };
}
