/** A control ignores the second tap of a double tap for this long. */
const DOUBLE_TAP_MS = 700;

/** Whatever appears near a tap that logged ignores touches for this long. */
export const AFTER_ENTRY_MS = 1000;

/** A touch this soon after a sheet, dialog or step opened was aimed at what was there before. */
const VIEW_OPENING_MS = 400;

/** The same, after a timer changed what a control does. Nobody expects that, so it lasts longer. */
const TIMER_CHANGE_MS = 600;

/** Two touches closer than this many points can be one double tap. */
const DOUBLE_TAP_RADIUS = 48;

export interface Touch {
  startMs: number;
  /** `null` for a press that has no touch, as from a screen reader. */
  position: { x: number; y: number } | null;
}

interface Press extends Touch {
  controlId: string;
  endMs: number;
  mountedAtMs: number;
  /** When a timer last changed what the control does. */
  timerChangeMs: number;
}

export interface PressGuard {
  /** Tells whether `press` was aimed at its control. If so, it guards the presses that follow. */
  acceptPress(press: Press): boolean;
  noteViewOpened(timeMs: number): void;
  /** For controls that were already mounted, but covered or hidden. */
  noteViewRevealed(timeMs: number): void;
  /** Marks the last accepted press as one that logged. */
  noteEntryLogged(): void;
}

export function createPressGuard(): PressGuard {
  let recentPresses: (Press & { hasLogged: boolean })[] = [];
  let viewOpenedMs = -Infinity;
  let viewRevealedMs = -Infinity;

  function isSecondTap(earlier: (typeof recentPresses)[number], press: Press): boolean {
    const gapMs = press.startMs - earlier.endMs;
    if (earlier.controlId === press.controlId && gapMs < DOUBLE_TAP_MS) return true;

    const hasAppeared = Math.max(press.mountedAtMs, viewOpenedMs, viewRevealedMs) >= earlier.endMs;
    if (!hasAppeared || !isNear(earlier, press)) return false;
    if (earlier.hasLogged) return gapMs < AFTER_ENTRY_MS;
    // A view that the earlier tap opened has its own, shorter guard.
    return viewOpenedMs < earlier.endMs && gapMs < DOUBLE_TAP_MS;
  }

  return {
    acceptPress(press) {
      recentPresses = recentPresses.filter(({ endMs }) => press.startMs - endMs < AFTER_ENTRY_MS);
      const isTooEarly =
        press.startMs - viewOpenedMs < VIEW_OPENING_MS ||
        press.startMs - press.timerChangeMs < TIMER_CHANGE_MS;
      if (isTooEarly || recentPresses.some((earlier) => isSecondTap(earlier, press))) return false;
      recentPresses.push({ ...press, hasLogged: false });
      return true;
    },
    noteViewOpened(timeMs) {
      viewOpenedMs = timeMs;
    },
    noteViewRevealed(timeMs) {
      viewRevealedMs = timeMs;
    },
    noteEntryLogged() {
      const lastPress = recentPresses.at(-1);
      if (lastPress) lastPress.hasLogged = true;
    },
  };
}

function isNear({ position: first }: Touch, { position: second }: Touch): boolean {
  return (
    first !== null &&
    second !== null &&
    Math.hypot(first.x - second.x, first.y - second.y) < DOUBLE_TAP_RADIUS
  );
}
