import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { describeHeadline, describeOutcome } from "../../src/format/describeSummary";
import { formatWordedDuration } from "../../src/format/formatDuration";
import { joinTextParts } from "../../src/format/joinTextParts";
import type { Outcome } from "../../src/record/sessionRecord";
import { getChartViews } from "../../src/review/chartViews";
import type { SessionReview } from "../../src/review/sessionReview";
import { OUTCOME_STYLES } from "../session/eventStyles";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { FilterChips } from "../ui/FilterChips";
import { Column, Row } from "../ui/Stack";
import { SessionChart } from "./SessionChart";

interface Props {
  review: SessionReview;
  outcome: Outcome | null;
}

/** What happened, in a line and as a chart. */
export function OverviewCard({ review, outcome }: Props): ReactElement {
  const { t } = useTranslation();
  const { summary, timeline } = review;
  const { durationMs, cycleCount, episodes } = summary;
  const { views, initialIndex } = getChartViews(summary);
  const [viewIndex, setViewIndex] = useState(initialIndex);
  const viewOptions = views.map((_, index) => ({
    value: index,
    label: index === 0 ? t("review.chart.whole") : t("review.episode", { episodeNumber: index }),
  }));

  return (
    <Card>
      <Column gap="xs">
        <AppText variant="title" role="heading">
          {describeHeadline(summary, t)}
        </AppText>
        <Row wraps justify="space-between">
          <AppText variant="footnote" tone="neutral">
            {joinTextParts([
              t("review.totalDuration", { duration: formatWordedDuration(durationMs, t) }),
              cycleCount !== null && t("review.cycleCount", { count: cycleCount }),
            ])}
          </AppText>
          <Badge
            label={describeOutcome(outcome, episodes.length > 0, t)}
            {...OUTCOME_STYLES[outcome ?? "none"]}
          />
        </Row>
      </Column>
      {timeline.length > 0 && <SessionChart review={review} view={views[viewIndex] ?? views[0]} />}
      {views.length > 1 && (
        <FilterChips options={viewOptions} value={viewIndex} onChange={setViewIndex} />
      )}
    </Card>
  );
}
