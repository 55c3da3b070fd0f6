import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { HistoryEntry } from "../../src/review/historyEntry";
import { calculateQuality } from "../../src/review/qualityFigures";
import type { TargetId } from "../../src/review/targets";
import { AppText } from "../ui/AppText";
import { CcfTrend } from "./CcfTrend";
import { PeriodCard, type PeriodProps } from "./PeriodCard";
import { TallyRow } from "./TallyRow";

interface Props extends PeriodProps {
  entries: HistoryEntry[];
  unreadableCount: number;
  onShowMisses: (targetId: TargetId) => void;
}

export function QualityCard({
  entries,
  unreadableCount,
  onShowMisses,
  ...period
}: Props): ReactElement {
  const { t } = useTranslation();
  const { arrestCount, roscCount, medianCcfPercent, ccfTrend, tallies } = calculateQuality(entries);

  return (
    <PeriodCard
      title={
        arrestCount > 0
          ? t("history.arrests", { count: arrestCount, roscCount })
          : t("history.noArrests.title")
      }
      {...period}
    >
      {arrestCount === 0 && (
        <AppText variant="detail" tone="neutral">
          {t("history.noArrests.message")}
        </AppText>
      )}
      {medianCcfPercent !== null && (
        <>
          <AppText variant="detail" tone="neutral">
            {t("history.medianCcf", { percent: medianCcfPercent })}
          </AppText>
          <CcfTrend percents={ccfTrend} />
        </>
      )}
      {tallies.map(({ targetId, metCount, knownCount, unknownCount }) => (
        <TallyRow
          key={targetId}
          label={t(`review.targets.${targetId}`)}
          metCount={metCount}
          totalCount={knownCount}
          footnote={unknownCount > 0 ? t("history.unknownCount", { unknownCount }) : undefined}
          onPress={metCount < knownCount ? () => onShowMisses(targetId) : undefined}
        />
      ))}
      {unreadableCount > 0 && (
        <AppText variant="footnote" tone="warning">
          {t("history.unreadable.notCounted", { count: unreadableCount })}
        </AppText>
      )}
    </PeriodCard>
  );
}
