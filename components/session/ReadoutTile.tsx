import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { createStylesHook } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { useSurfaceStyles } from "../ui/Card";
import { NumericReadout } from "../ui/NumericReadout";
import { Touchable } from "../ui/Touchable";
import { useLiveLayout } from "./useLiveLayout";

interface TileProps {
  label: string;
  accessibleName: string;
  isCentered?: boolean;
  /** Makes the tile a pad with a dashed outline and no double-tap guard. */
  onPress?: () => void;
  children: ReactNode;
}

export function ReadoutTile({
  label,
  accessibleName,
  isCentered,
  onPress,
  children,
}: TileProps): ReactElement {
  const styles = useStyles();
  const tileStyle = [useSurfaceStyles().tile, styles.tile, isCentered && styles.centered];
  const heading = (
    <AppText variant="overline" tone="neutral">
      {label}
    </AppText>
  );
  if (!onPress) {
    return (
      <View accessible role="group" aria-label={accessibleName} style={tileStyle}>
        {heading}
        {children}
      </View>
    );
  }
  return (
    <Touchable aria-label={accessibleName} onPress={onPress} style={[tileStyle, styles.pad]}>
      {heading}
      {children}
    </Touchable>
  );
}

interface FigureProps {
  value: string;
  unit?: string;
  tone?: Tone;
  caption: string;
}

export function ReadoutFigure({ caption, ...readout }: FigureProps): ReactElement {
  const { isCompact } = useLiveLayout();
  return (
    <>
      <NumericReadout fontSize={isCompact ? 23 : 30} {...readout} />
      <AppText variant="caption" tone="neutral">
        {caption}
      </AppText>
    </>
  );
}

const useStyles = createStylesHook(({ theme, fontScale }) => ({
  tile: {
    justifyContent: "center",
    paddingLeft: 10 * fontScale,
    paddingRight: 6,
    paddingVertical: Math.max(fontScale - 1, 0) * SPACING.lg,
  },
  centered: { alignItems: "center", gap: 1, paddingLeft: 6 },
  pad: { borderColor: theme.tones.primary.graphic, borderStyle: "dashed" },
}));
