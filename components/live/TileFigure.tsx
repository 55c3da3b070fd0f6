import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { NO_VALUE } from "../../src/format/formatDuration";
import { useAppSelector } from "../../src/store/hooks";
import { selectPhase } from "../../src/store/selectors/sessionSelectors";
import type { Tone } from "../../src/ui/themes";
import { AppText } from "../ui/AppText";
import { NumericReadout } from "../ui/NumericReadout";
import { ProgressBar } from "../ui/ProgressBar";
import { useLiveLayout } from "./useLiveLayout";

interface Props {
  value: string;
  unit?: string;
  tone: Tone;
  caption: string;
  /** From 0 to 1. A compact layout has no room for the bar. */
  progress?: number;
}

/** The figure of an `EventTile`. It is gray once efforts have stopped. */
export function TileFigure({ value, unit, tone, caption, progress }: Props): ReactElement {
  const { isCompact, heightRatio } = useLiveLayout();
  const isStopped = useAppSelector(selectPhase) === "stopped";

  return (
    <View>
      <NumericReadout
        value={value}
        unit={unit}
        tone={isStopped || value === NO_VALUE ? "neutral" : tone}
        fontSize={Math.round(28 + 12 * heightRatio)}
      />
      <AppText variant={isCompact ? "caption" : "footnote"} tone="neutral">
        {caption}
      </AppText>
      {progress !== undefined && !isCompact && (
        <View style={styles.bar}>
          <ProgressBar tone={tone} progress={progress} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ bar: { bottom: -9, left: 0, position: "absolute", right: 6 } });
