import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { RADII } from "../../src/ui/tokens";

interface Props {
  /** From 0 to 1. */
  progress: number;
  tone?: Tone;
}

/** Decorative: text beside the bar states the value. */
export function ProgressBar({ progress, tone = "primary" }: Props): ReactElement {
  const { graphic } = useTheme().tones[tone];
  return (
    <View style={[styles.bar, { backgroundColor: `${graphic}22` }]}>
      <View style={[styles.bar, { backgroundColor: graphic, width: `${progress * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { borderRadius: RADII.round, height: 5 } });
