import { isBreathDue } from "../../session/sessionCues";
import type { Runtime } from "../runtime";
import { selectBreathOriginMs } from "../selectors/audioSelectors";
import { selectAreCuesEnabled, selectElapsedMs, selectEvents } from "../selectors/sessionSelectors";
import { observeChanges, observeCues } from "./observers";

export function startHapticsListener(runtime: Runtime): void {
  const { store, services } = runtime;

  observeCues(runtime, async (cues) => {
    if (cues.some((cue) => cue.kind !== "elapsedTime")) await services.playHaptic("alert");
  });

  observeChanges(runtime, selectElapsedMs, async (elapsedMs, previousMs) => {
    const state = store.getState();
    const breathOriginMs = selectAreCuesEnabled(state) ? selectBreathOriginMs(state) : null;
    if (breathOriginMs !== null && isBreathDue(breathOriginMs, previousMs, elapsedMs)) {
      await services.playHaptic("breath");
    }
  });

  observeChanges(
    runtime,
    (state) => selectEvents(state).length,
    async (eventCount, previousCount) => {
      if (eventCount > previousCount) await services.playHaptic("confirmation");
    },
  );
}
