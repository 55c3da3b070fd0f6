import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "./AppText";

export function SectionLabel({ children }: { children: string }): ReactElement {
  return (
    <AppText variant="overline" tone="neutral" role="heading" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: -SPACING.xs, marginTop: SPACING.xs, paddingHorizontal: SPACING.xs },
});
