import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeDrugsGiven } from "../../src/format/describeSummary";
import { formatSpokenDuration } from "../../src/format/formatDuration";
import { joinTextParts } from "../../src/format/joinTextParts";
import type { Outcome } from "../../src/record/sessionRecord";
import type { SessionSummary } from "../../src/session/sessionSummary";
import { getPatientState, type Timeline } from "../../src/session/timeline";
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
  const { durationMs, cycleCount, defibrillationCount, cardioversionCount } = summary;
  const drugTexts = describeDrugsGiven(summary, t);
  const outcomeKey = outcome ?? "none";
  const { phase, doses } = getPatientState(timeline);
  const roscMs = summary.roscTimesMs.at(-1);
  const outcomeLabel =
    outcome === "rosc" && phase === "pulse" && roscMs !== undefined
      ? t("review.roscAt", { offset: formatOffset(roscMs) })
      : t(`review.outcomes.${outcomeKey}`);
  const counts = joinTextParts([
    cycleCount !== null && t("review.cycleCount", { count: cycleCount }),
    t("review.shockCount", { count: defibrillationCount }),
    cardioversionCount > 0 && t("review.cardioversionCount", { count: cardioversionCount }),
    t("review.doseCount", { count: doses.length }),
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
      {drugTexts.length > 0 && (
        <Row wraps gap="xs">
          {drugTexts.map((text) => (
            <Badge key={text} label={text} tone="drug" />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ duration: { flexBasis: 150, flexGrow: 1 } });
