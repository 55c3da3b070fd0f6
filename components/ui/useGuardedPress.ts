import { createContext, type RefObject, useContext, useId, useState } from "react";
import { useServices } from "../../src/services/ServicesContext";
import { usePressGuard } from "./PressGuardProvider";

/** Holds when a timer last changed what the controls inside it do. */
export const TimerChangeContext = createContext<RefObject<number>>({ current: -Infinity });

/** If set, each press inside it first waits for this question, and goes ahead on `true`. */
export const PressConditionContext = createContext<(() => Promise<boolean>) | null>(null);

/**
 * Returns a function that runs a control's action, unless the touch was aimed at something else.
 * `partId` tells apart the segments of one control.
 */
export function useGuardedPress(
  isUnguarded = false,
): (action: () => unknown, partId?: number) => Promise<void> {
  const { clock } = useServices();
  const { guard, takeTouch } = usePressGuard();
  const timerChange = useContext(TimerChangeContext);
  const checkCondition = useContext(PressConditionContext);
  const id = useId();
  const [mountedAtMs] = useState(() => clock.getReading().monotonicMs);

  return async (action, partId = 0) => {
    const press = {
      ...takeTouch(),
      controlId: `${id}:${partId}`,
      endMs: clock.getReading().monotonicMs,
      mountedAtMs,
      timerChangeMs: timerChange.current,
    };
    if (!isUnguarded && !guard.acceptPress(press)) return;
    if (!checkCondition || (await checkCondition())) await action();
  };
}
