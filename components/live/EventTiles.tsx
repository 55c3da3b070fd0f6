import type { ReactElement } from "react";
import { View } from "react-native";
import { useAppSelector } from "../../src/store/hooks";
import { selectAreHintsHidden, selectPhase } from "../../src/store/selectors/sessionSelectors";
import { createStylesHook } from "../../src/ui/appearance";
import { SPACING } from "../../src/ui/tokens";
import { EpinephrineTile } from "./EpinephrineTile";
import { PacingTile } from "./PacingTile";
import { RhythmTile } from "./RhythmTile";
import { ShockTile } from "./ShockTile";

/** The three large tiles. The widths let the longest arrest rhythm keep its full size. */
export function EventTiles(): ReactElement {
  const styles = useStyles();
  // The Epinephrine tile would give a practicing student the drug, its dose and its time.
  const showsPacing = useAppSelector(
    (state) => selectPhase(state) === "pulse" || selectAreHintsHidden(state),
  );

  return (
    <View style={styles.row}>
      <View style={styles.rhythm}>
        <RhythmTile />
      </View>
      <View style={styles.shock}>
        <ShockTile />
      </View>
      <View style={styles.drug}>{showsPacing ? <PacingTile /> : <EpinephrineTile />}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  row: { flexDirection: isLargeText ? "column" : "row", flexGrow: 1, gap: SPACING.sm },
  rhythm: isLargeText ? {} : { flex: 1.14 },
  shock: isLargeText ? {} : { flex: 0.82 },
  drug: isLargeText ? {} : { flex: 1.1 },
}));
