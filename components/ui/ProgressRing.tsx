import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { useTheme } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";

interface Props {
  /** From 0 to 1, drawn clockwise from the top. */
  progress: number;
  size: number;
  strokeWidth: number;
  tone: Tone;
  children: ReactNode;
}

export function ProgressRing({ progress, size, strokeWidth, tone, children }: Props): ReactElement {
  const center = size / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    fill: "none",
    stroke: useTheme().tones[tone].graphic,
    strokeWidth,
  };
  return (
    <View style={{ width: size, height: size }}>
      <Svg width={size} height={size} aria-hidden>
        <Circle {...circle} strokeOpacity={0.18} />
        {progress > 0 && (
          <Circle
            {...circle}
            strokeDasharray={[circumference * progress, circumference]}
            strokeLinecap="round"
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <View
        style={[StyleSheet.absoluteFill, styles.content, { paddingHorizontal: strokeWidth + 2 }]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { alignItems: "center", justifyContent: "center" } });
