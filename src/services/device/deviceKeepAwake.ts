import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import pLimit from "p-limit";

const TAG = "session";

const runSerially = pLimit(1);
let isTagActive = false;

/**
 * Android sets the window flag only when no tag is held, and a recreated activity loses the flag,
 * so a repeated activation releases the tag first.
 */
export function setKeepAwake(isEnabled: boolean): Promise<void> {
  return runSerially(async () => {
    if (isTagActive) await deactivateKeepAwake(TAG);
    isTagActive = false;
    if (isEnabled) await activateKeepAwakeAsync(TAG);
    isTagActive = isEnabled;
  });
}
