import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "./AppText";

/** A label and its value on one line, or on two if they do not fit. */
export function FactRow({ label, value }: { label: string; value: string }): ReactElement {
  return (
    <View accessible style={styles.row}>
      <AppText variant="detail" tone="neutral">
        {label}
      </AppText>
      <AppText variant="detail" weight="bold">
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    columnGap: SPACING.lg,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
  },
});
