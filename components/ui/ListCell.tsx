import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { createStylesHook } from "../../src/ui/appearance";
import { RADII } from "../../src/ui/tokens";

interface Props {
  index: number;
  cellCount: number;
  children: ReactNode;
}

/** One row of a virtualized list, drawn so that the rows together form a card. */
export function ListCell({ index, cellCount, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[styles.cell, index === 0 && styles.first, index === cellCount - 1 && styles.last]}
    >
      {children}
    </View>
  );
}

const useStyles = createStylesHook(({ theme }) => ({
  cell: {
    backgroundColor: theme.surface,
    borderColor: theme.border,
    borderTopWidth: 0,
    borderWidth: 1,
    overflow: "hidden",
  },
  first: { borderTopLeftRadius: RADII.card, borderTopRightRadius: RADII.card, borderTopWidth: 1 },
  last: { borderBottomLeftRadius: RADII.card, borderBottomRightRadius: RADII.card },
}));
