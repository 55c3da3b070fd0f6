import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { PERIOD_IDS, type PeriodId } from "../../src/review/historyFilter";
import { useTheme } from "../../src/ui/appearance";
import { SPACING, TARGET_SIZES } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { Card } from "../ui/Card";
import { FilterChips } from "../ui/FilterChips";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";

export interface PeriodProps {
  periodId: PeriodId;
  onPeriodChange: (periodId: PeriodId) => void;
}

interface Props extends PeriodProps {
  title: string;
  children: ReactNode;
}

/** A card of figures, with the choice of the period that they cover. */
export function PeriodCard({ title, periodId, onPeriodChange, children }: Props): ReactElement {
  const { t } = useTranslation();
  const { text: color } = useTheme().tones.primary;
  const [isChoosing, setIsChoosing] = useState(false);

  function choosePeriod(chosenId: PeriodId): void {
    onPeriodChange(chosenId);
    setIsChoosing(false);
  }

  return (
    <Card style={styles.card}>
      <Row wraps justify="space-between" style={styles.heading}>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
        <Touchable
          aria-expanded={isChoosing}
          style={styles.period}
          onPress={() => setIsChoosing(!isChoosing)}
        >
          <AppText variant="label" tone="primary">
            {t(`history.periods.${periodId}`)}
          </AppText>
          <Icon name={isChoosing ? "caret-up" : "caret-down"} color={color} size={14} />
        </Touchable>
      </Row>
      {isChoosing && (
        <FilterChips
          options={PERIOD_IDS.map((value) => ({ value, label: t(`history.periods.${value}`) }))}
          value={periodId}
          onChange={choosePeriod}
        />
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingTop: SPACING.sm },
  heading: { rowGap: 0 },
  period: {
    alignItems: "center",
    flexDirection: "row",
    gap: 2,
    minHeight: TARGET_SIZES.standard,
    minWidth: TARGET_SIZES.standard,
  },
});
