import { findTreatmentNodeId } from "../../src/protocols/pulseCare";
import { createObservationData } from "../../src/record/eventFactories";
import { useAppStore } from "../../src/store/hooks";
import { selectIsTraining } from "../../src/store/selectors/megacodeSelectors";
import { selectPatient } from "../../src/store/selectors/sessionSelectors";
import { logEvent } from "../../src/store/thunks/eventThunks";
import { useShowPosition } from "./useProtocolNavigation";

/** Returns a function that logs stable or unstable, and opens the rhythm's treatment step. */
export function useLogStability(): (stability: "stable" | "unstable") => void {
  const store = useAppStore();
  const showPosition = useShowPosition();

  return (stability) => {
    store.dispatch(logEvent(createObservationData(stability)));
    // An instructor who records the student's judgment needs the examiner's screen next.
    if (selectIsTraining(store.getState())) return;
    const { rhythm } = selectPatient(store.getState());
    const nodeId = rhythm && findTreatmentNodeId(rhythm.code, stability);
    if (nodeId) showPosition({ nodeId, path: [] });
  };
}
