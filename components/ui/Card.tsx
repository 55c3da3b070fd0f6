import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { createStylesHook } from "../../src/ui/appearance";
import { RADII, SPACING } from "../../src/ui/tokens";

export function Card({ style, ...props }: ViewProps): ReactElement {
  const surfaces = useSurfaceStyles();
  return <View style={[surfaces.card, style]} {...props} />;
}

/** The two raised surfaces, for controls that look like a card or a tile. */
export const useSurfaceStyles = createStylesHook(({ theme }) => {
  const surface = {
    backgroundColor: theme.surface,
    borderColor: theme.border,
    borderWidth: 1,
    boxShadow: theme.cardBoxShadow,
  };
  return {
    card: { ...surface, borderRadius: RADII.card, gap: SPACING.md, padding: SPACING.lg },
    tile: { ...surface, borderRadius: RADII.tile, flexGrow: 1, paddingHorizontal: 10 },
  };
});
