import type { ReactElement } from "react";
import { Animated, type ViewProps } from "react-native";
import { useEasedValue } from "./useEasedValue";

interface Props extends ViewProps {
  /** How far below its final position the view starts, in points. */
  offsetY?: number;
}

/** Slides a short way in when it mounts. It is opaque from the start, so a stalled animation hides nothing. */
export function EntranceView({ offsetY = 8, style, ...props }: Props): ReactElement {
  const translateY = useEasedValue(0, offsetY);
  return <Animated.View style={[style, { transform: [{ translateY }] }]} {...props} />;
}
