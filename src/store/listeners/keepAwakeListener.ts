import type { Runtime } from "../runtime";
import { selectAreCuesEnabled } from "../selectors/sessionSelectors";
import { observeValue } from "./observers";

export function startKeepAwakeListener(runtime: Runtime): void {
  observeValue(
    runtime,
    (state) => state.settings.keepAwake && state.device.isForeground && selectAreCuesEnabled(state),
    runtime.services.setKeepAwake,
  );
}
