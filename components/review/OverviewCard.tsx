import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeDrugCount } from "../../src/format/describeSummary";
import { formatSpokenDuration } from "../../src/format/formatDuration";
import { joinTextParts } from "../../src/format/joinTextParts";
import type { Outcome } from "../../src/record/sessionRecord";
import type { SessionSummary } from "../../src/session/sessionSummary";
import { findPulseOnset, isRosc, type Timeline } from "../../src/session/timeline";
import { getDoses } from "../../src/session/treatments";
import { formatOffset } from "../../src/time/formatTime";
import { OUTCOME_STYLES } from "../session/eventStyles";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { NumericReadout } from "../ui/NumericReadout";
import { Column, Row } from "../ui/Stack";
import { SessionChart } from "./SessionChart";

interface Props {
  timeline: Timeline;
  summary: SessionSummary;
  outcome: Outcome | null;
}

/** The duration, the outcome and the chart. */
export function OverviewCard({ timeline, summary, outcome }: Props): ReactElement {
  const { t } = useTranslation();
  const { durationMs, cycleCount, defibrillationCount, cardioversionCount, drugCounts } = summary;
  const outcomeKey = outcome ?? "none";
  const pulseOnset = findPulseOnset(timeline);
  const outcomeLabel =
    outcome === "rosc" && pulseOnset && isRosc(pulseOnset)
      ? t("review.roscAt", { offset: formatOffset(pulseOnset.tMs) })
      : t(`review.outcomes.${outcomeKey}`);
  const counts = joinTextParts([
    cycleCount !== null && t("review.cycleCount", { count: cycleCount }),
    t("review.shockCount", { count: defibrillationCount }),
    cardioversionCount > 0 && t("review.cardioversionCount", { count: cardioversionCount }),
    t("review.doseCount", { count: getDoses(timeline).length }),
  ]);

  return (
    <Card>
      <Column>
        <Row wraps>
          <View
            accessible
            role="group"
            aria-label={`${t("review.figures.duration")}, ${formatSpokenDuration(durationMs, t)}`}
            style={styles.duration}
          >
            <NumericReadout value={formatOffset(durationMs)} fontSize={40} />
          </View>
          <Badge label={outcomeLabel} {...OUTCOME_STYLES[outcomeKey]} />
        </Row>
        <AppText variant="footnote" tone="neutral">
          {counts}
        </AppText>
      </Column>
      {timeline.length > 0 && <SessionChart timeline={timeline} durationMs={durationMs} />}
      {drugCounts.length > 0 && (
        <Row wraps gap="xs">
          {drugCounts.map((drugCount) => (
            <Badge key={drugCount.drugId} label={describeDrugCount(drugCount, t)} tone="drug" />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ duration: { flexBasis: 150, flexGrow: 1 } });
