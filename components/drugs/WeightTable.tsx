import type { ReactElement } from "react";
import { View } from "react-native";
import { type DoseOrder, formatDoseOrder } from "../../src/drugs/doseAmounts";
import type { RegimenId } from "../../src/drugs/regimens";
import { getWeightTable } from "../../src/drugs/weightTable";
import { createStylesHook, useAppearance } from "../../src/ui/appearance";
import { RADII, SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { FactRow } from "../ui/FactRow";
import { Column, Row } from "../ui/Stack";

/** A longer dose does not fit a fifth of a phone's width, so its unit takes a line of its own. */
const MAX_ONE_LINE_LENGTH = 7;

interface Props {
  regimenId: RegimenId;
  order: DoseOrder;
}

/** A bolus by weight, worked out for five fixed weights. Any other order shows nothing. */
export function WeightTable({ regimenId, order }: Props): ReactElement | null {
  const { fontScale } = useAppearance();
  const styles = useStyles();
  const columns = getWeightTable(regimenId, order).map(({ weightKg, dose }) => ({
    label: `${weightKg} kg`,
    value: formatDoseOrder(dose),
  }));
  if (columns.length === 0) return null;

  if (fontScale > 1) {
    return (
      <View style={[styles.table, styles.list]}>
        {columns.map((column) => (
          <FactRow key={column.label} {...column} />
        ))}
      </View>
    );
  }

  const isStacked = columns.some(({ value }) => value.length > MAX_ONE_LINE_LENGTH);
  return (
    <Row gap="none" justify="space-evenly" style={styles.table}>
      {columns.map(({ label, value }) => (
        <Column key={label} accessible align="center">
          <AppText variant="caption" tone="neutral">
            {label}
          </AppText>
          <AppText variant="footnote" weight="bold" tone="drug" align="center">
            {isStacked ? value.replace(" ", "\n") : value}
          </AppText>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createStylesHook(({ theme }) => ({
  table: { backgroundColor: theme.tones.drug.tint, borderRadius: RADII.badge, paddingVertical: 6 },
  list: { paddingHorizontal: SPACING.md },
}));
