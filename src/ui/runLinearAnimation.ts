import { Animated, Easing } from "react-native";

interface LinearChange {
  from: number;
  by: number;
  durationMs: number;
}

/** Changes `value` at a constant rate on the UI thread, and returns the function that stops it. */
export function runLinearAnimation(
  value: Animated.Value,
  { from, by, durationMs }: LinearChange,
): () => void {
  value.setValue(from);
  const animation = Animated.timing(value, {
    toValue: from + by,
    duration: durationMs,
    easing: Easing.linear,
    useNativeDriver: true,
    isInteraction: false,
  });
  animation.start();
  return () => animation.stop();
}
