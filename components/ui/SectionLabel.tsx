import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "./AppText";

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="overline" tone="neutral" role="heading" style={styles.label}>
      {children}
    </AppText>
  );
}

/** A section's label in a virtualized list, which has no gaps of its own. */
export function GroupLabel({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.group}>
      <SectionLabel>{text}</SectionLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: SPACING.md },
  label: { marginBottom: -SPACING.xs, marginTop: SPACING.xs, paddingHorizontal: SPACING.xs },
});
