import { shallowEqual } from "react-redux";
import { runBestEffort } from "../../services/runBestEffort";
import { getDueCues, type SessionCue } from "../../session/sessionCues";
import type { SessionSnapshot } from "../../session/sessionSnapshot";
import type { RootState } from "../createStore";
import type { Runtime } from "../runtime";
import { selectAreHintsHidden, selectIsInUse, selectSnapshot } from "../selectors/sessionSelectors";

/**
 * Runs `effect` whenever the selected value changes under shallow comparison.
 * A failure in `effect` is logged and affects neither the store nor another observer.
 */
export function observeChanges<Value>(
  { store, services }: Runtime,
  selectValue: (state: RootState) => Value,
  effect: (value: Value, previousValue: Value) => unknown,
): void {
  let lastValue = selectValue(store.getState());
  store.subscribe(() => {
    const previousValue = lastValue;
    const value = selectValue(store.getState());
    lastValue = value;
    if (!shallowEqual(value, previousValue))
      runBestEffort(services, () => effect(value, previousValue));
  });
}

/** Like `observeChanges`, and also runs `effect` once with the current value. */
export function observeValue<Value>(
  runtime: Runtime,
  selectValue: (state: RootState) => Value,
  effect: (value: Value) => unknown,
): void {
  observeChanges(runtime, selectValue, (value) => effect(value));
  runBestEffort(runtime.services, () => effect(selectValue(runtime.store.getState())));
}

/** Runs `effect` with the cues of each state change that has any. */
export function observeCues(runtime: Runtime, effect: (cues: SessionCue[]) => unknown): void {
  observeChanges(runtime, selectCueSnapshot, (snapshot, previousSnapshot) => {
    const cues = snapshot && previousSnapshot ? getDueCues(previousSnapshot, snapshot) : [];
    return cues.length > 0 ? effect(cues) : undefined;
  });
}

function selectCueSnapshot(state: RootState): SessionSnapshot | null {
  return selectIsInUse(state) && !selectAreHintsHidden(state) ? selectSnapshot(state) : null;
}
