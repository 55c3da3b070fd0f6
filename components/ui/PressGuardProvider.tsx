import {
  createContext,
  type ReactElement,
  type ReactNode,
  useCallback,
  useId,
  useRef,
  useState,
} from "react";
import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { createPressGuard, type Press } from "../../src/input/pressGuard";
import { useServices } from "../../src/services/ServicesContext";
import { useRequiredContext } from "../../src/ui/useRequiredContext";

const PressGuardContext = createContext<((controlId: string, guardMs: number) => boolean) | null>(
  null,
);

/** Observes where each touch begins, so one guard covers double taps across all screens. */
export function PressGuardProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const [acceptPress] = useState(createPressGuard);
  const touchPosition = useRef<Press["position"]>(null);

  const acceptControlPress = useCallback(
    (controlId: string, guardMs: number) => {
      const position = touchPosition.current;
      touchPosition.current = null;
      return acceptPress({ controlId, guardMs, position, timeMs: clock.getReading().monotonicMs });
    },
    [acceptPress, clock],
  );

  function recordTouch({ nativeEvent }: GestureResponderEvent): boolean {
    touchPosition.current = { x: nativeEvent.pageX, y: nativeEvent.pageY };
    return false;
  }

  return (
    <PressGuardContext value={acceptControlPress}>
      <View style={styles.root} onStartShouldSetResponderCapture={recordTouch}>
        {children}
      </View>
    </PressGuardContext>
  );
}

/** Returns a function that registers a press of the calling control and tells if it counts. */
export function usePressGuard(guardMs: number): () => boolean {
  const acceptControlPress = useRequiredContext(PressGuardContext, "PressGuardContext");
  const controlId = useId();
  return () => acceptControlPress(controlId, guardMs);
}

const styles = StyleSheet.create({ root: { flex: 1 } });
