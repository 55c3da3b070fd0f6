import { useEffect, useState } from "react";
import { Animated, Easing } from "react-native";
import { useAppearance } from "../../src/ui/appearance";
import { TRANSITION_MS } from "../../src/ui/tokens";

/** Returns a value that eases to `target` on the UI thread. Under Reduce Motion it jumps there. */
export function useEasedValue(target: number, initialValue = target): Animated.Value {
  const { isMotionReduced } = useAppearance();
  const [value] = useState(() => new Animated.Value(isMotionReduced ? target : initialValue));

  useEffect(() => {
    Animated.timing(value, {
      toValue: target,
      duration: isMotionReduced ? 0 : TRANSITION_MS,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [value, target, isMotionReduced]);

  return value;
}
