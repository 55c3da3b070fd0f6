import { EFFORTS_STOPPED } from "../../record/eventFactories";
import type { Runtime } from "../runtime";
import { selectIsCaseOver } from "../selectors/practiceSelectors";
import { selectIsInUse, selectPhase } from "../selectors/sessionSelectors";
import { logEvent } from "../thunks/eventThunks";
import { observeValue } from "./observers";

/** Silences a practice case that ends during its arrest. */
export function startPracticeListener(runtime: Runtime): void {
  observeValue(
    runtime,
    (state) => selectIsCaseOver(state) && selectIsInUse(state) && selectPhase(state) === "arrest",
    (mustStop) => mustStop && runtime.store.dispatch(logEvent(EFFORTS_STOPPED)),
  );
}
