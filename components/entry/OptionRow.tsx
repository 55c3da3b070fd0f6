import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { createStylesHook } from "../../src/ui/appearance";
import { SPACING } from "../../src/ui/tokens";

interface Props {
  buttons: ReactNode;
  /** The lines of text. */
  children: ReactNode;
}

/** Text with its buttons beside it, or under it at large text sizes. */
export function OptionRow({ buttons, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.text}>{children}</View>
      <View style={styles.buttons}>{buttons}</View>
    </View>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  row: {
    alignItems: isLargeText ? "stretch" : "center",
    flexDirection: isLargeText ? "column" : "row",
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  text: isLargeText ? {} : { flex: 1, gap: 1 },
  buttons: { minWidth: 112 },
}));
