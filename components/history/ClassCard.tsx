import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { calculateClassResults } from "../../src/review/classResults";
import type { HistoryEntry } from "../../src/review/historyEntry";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { FactRow } from "../ui/FactRow";
import { PeriodCard, type PeriodProps } from "./PeriodCard";
import { TallyRow } from "./TallyRow";

export function ClassCard({
  entries,
  ...period
}: PeriodProps & { entries: HistoryEntry[] }): ReactElement {
  const { t } = useTranslation();
  const { scoredCount, passCount, unscoredCount, missedItems, errors } =
    calculateClassResults(entries);

  return (
    <PeriodCard
      title={
        scoredCount > 0
          ? t("history.students", { count: scoredCount, passCount })
          : t("history.noScores.title")
      }
      {...period}
    >
      {scoredCount === 0 && (
        <AppText variant="detail" tone="neutral">
          {t("history.noScores.message")}
        </AppText>
      )}
      {missedItems.length > 0 && (
        <AppText variant="overline" tone="neutral">
          {t("history.teachAgain")}
        </AppText>
      )}
      {missedItems.map(({ itemId, ...counts }) => (
        <TallyRow key={itemId} label={t(`megacode.items.${itemId}`)} {...counts} />
      ))}
      {errors.length > 0 && (
        <AppText variant="overline" tone="danger" style={styles.errors}>
          {t("megacode.criticalErrors")}
        </AppText>
      )}
      {errors.map(({ errorId, runCount }) => (
        <FactRow
          key={errorId}
          label={t(`megacode.errors.${errorId}`)}
          value={t("history.runCount", { count: runCount })}
        />
      ))}
      {unscoredCount > 0 && (
        <AppText variant="footnote" tone="warning">
          {t("history.unscored", { count: unscoredCount })}
        </AppText>
      )}
    </PeriodCard>
  );
}

const styles = StyleSheet.create({ errors: { marginTop: SPACING.sm } });
