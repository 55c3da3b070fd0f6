import {
  createContext,
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useRef,
  useState,
} from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { createPressGuard, type PressGuard, type Touch } from "../../src/input/pressGuard";
import { useServices } from "../../src/services/ServicesContext";
import { SECOND_MS } from "../../src/time/time";
import { useRequiredContext } from "../../src/ui/useRequiredContext";

/** An older touch was a scroll or was canceled, and does not belong to the present press. */
const MAX_TOUCH_MS = 5 * SECOND_MS;

interface PressGuardContextValue {
  guard: PressGuard;
  /** Returns the touch that led to the present press, once. */
  takeTouch(): Touch;
}

const PressGuardContext = createContext<PressGuardContextValue | null>(null);

/** Observes when and where each touch begins, so that one guard covers all screens. */
export function PressGuardProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const lastTouch = useRef<Touch | null>(null);
  const [value] = useState<PressGuardContextValue>(() => ({
    guard: createPressGuard(),
    takeTouch() {
      const touch = lastTouch.current;
      const nowMs = clock.getReading().monotonicMs;
      lastTouch.current = null;
      return touch && nowMs - touch.startMs < MAX_TOUCH_MS
        ? touch
        : { startMs: nowMs, position: null };
    },
  }));

  function recordTouch({ nativeEvent }: GestureResponderEvent): boolean {
    lastTouch.current = {
      startMs: clock.getReading().monotonicMs,
      position: { x: nativeEvent.pageX, y: nativeEvent.pageY },
    };
    return false;
  }

  return (
    <PressGuardContext value={value}>
      <View style={styles.root} onStartShouldSetResponderCapture={recordTouch}>
        {children}
      </View>
    </PressGuardContext>
  );
}

export function usePressGuard(): PressGuardContextValue {
  return useRequiredContext(PressGuardContext, "PressGuardContext");
}

/** Tells the guard when the calling sheet, dialog or step opens, changes to `viewKey` or closes. */
export function useGuardedView(viewKey?: string): void {
  const { clock } = useServices();
  const { guard } = usePressGuard();
  useLayoutEffect(() => {
    guard.noteViewOpened(clock.getReading().monotonicMs);
    return () => guard.noteViewRevealed(clock.getReading().monotonicMs);
  }, [clock, guard, viewKey]);
}

const styles = StyleSheet.create({ root: { flex: 1 } });
