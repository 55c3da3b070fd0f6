import { type ReactElement, useEffect } from "react";
import type { ViewProps } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { TRANSITION_MS } from "../../src/ui/tokens";

interface Props extends ViewProps {
  /** How far below its final position the view starts, in points. */
  offsetY?: number;
}

/** Slides a short way in when it mounts. It is opaque from the start, so a stalled animation hides nothing. */
export function EntranceView({ offsetY = 8, style, ...props }: Props): ReactElement {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: TRANSITION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  const entrance = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * offsetY }],
  }));
  return <Animated.View style={[style, entrance]} {...props} />;
}
