import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeDrugsGiven, describeOutcome } from "../../src/format/describeSummary";
import { formatSpokenDuration } from "../../src/format/formatDuration";
import { joinTextParts } from "../../src/format/joinTextParts";
import type { Outcome } from "../../src/record/sessionRecord";
import type { SessionSummary } from "../../src/session/sessionSummary";
import type { Timeline } from "../../src/session/timeline";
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
  const { durationMs, originMs, cycleCount, patient, episodes } = summary;
  const { doses, defibrillations, cardioversions } = patient;
  const drugTexts = describeDrugsGiven(patient, t);
  const end = episodes.at(-1)?.end;
  const outcomeLabel =
    outcome === "rosc" && end?.kind === "rosc" && end.tMs !== null
      ? t("review.roscAt", { offset: formatOffset(end.tMs - originMs) })
      : describeOutcome(outcome, episodes.length > 0, t);
  const counts = joinTextParts([
    cycleCount !== null && t("review.cycleCount", { count: cycleCount }),
    t("review.shockCount", { count: defibrillations.length }),
    cardioversions.length > 0 && t("review.cardioversionCount", { count: cardioversions.length }),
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
          <Badge label={outcomeLabel} {...OUTCOME_STYLES[outcome ?? "none"]} />
        </Row>
        <AppText variant="footnote" tone="neutral">
          {counts}
        </AppText>
      </Column>
      {timeline.length > 0 && (
        <SessionChart timeline={timeline} durationMs={durationMs + originMs} />
      )}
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
