/** A control that logs in one tap ignores a second press for this long. */
export const LOG_GUARD_MS = 700;
/** The same, for the CPR toggle and for controls that only replace what is on screen. */
export const TOGGLE_GUARD_MS = 300;

/** Two touches closer than this many points can be one double tap. */
const DOUBLE_TAP_RADIUS = 24;

export interface Press {
  controlId: string;
  timeMs: number;
  /** How long this press suppresses its own repetition. */
  guardMs: number;
  /** `null` for a press that has no touch, as from a screen reader. */
  position: { x: number; y: number } | null;
}

/**
 * Returns a function that accepts or rejects each press. It rejects a repeat of the same control,
 * and also a press on whichever control has appeared under the finger in the meantime.
 */
export function createPressGuard(): (press: Press) => boolean {
  let guardedPresses: Press[] = [];
  return function acceptPress(press) {
    guardedPresses = guardedPresses.filter(
      (earlier) => press.timeMs - earlier.timeMs < earlier.guardMs,
    );
    if (guardedPresses.some((earlier) => isRepetition(earlier, press))) return false;
    guardedPresses.push(press);
    return true;
  };
}

function isRepetition(earlier: Press, press: Press): boolean {
  if (earlier.controlId === press.controlId) return true;
  if (!earlier.position || !press.position) return false;
  const distance = Math.hypot(
    press.position.x - earlier.position.x,
    press.position.y - earlier.position.y,
  );
  return distance < DOUBLE_TAP_RADIUS;
}
