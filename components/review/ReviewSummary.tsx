import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeSummary, type FigureId } from "../../src/format/describeSummary";
import type { Outcome } from "../../src/record/sessionRecord";
import { summarizeSession } from "../../src/session/sessionSummary";
import type { Timeline } from "../../src/session/timeline";
import type { Tone } from "../../src/ui/themes";
import { SPACING } from "../../src/ui/tokens";
import { getCcfPresentation } from "../session/ccfPresentation";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { Card, useSurfaceStyles } from "../ui/Card";
import { FactRow } from "../ui/FactRow";
import { Grid } from "../ui/Grid";
import { NumericReadout } from "../ui/NumericReadout";
import { OverviewCard } from "./OverviewCard";

const LISTED_FIGURE_IDS: FigureId[] = ["firstRhythm", "rosc", "longestPause", "longPauses"];

interface Props {
  timeline: Timeline;
  durationMs: number;
  outcome: Outcome | null;
}

/** Memoized, because its screen renders on each keystroke in the notes. */
export const ReviewSummary = memo(function ReviewSummary({
  timeline,
  durationMs,
  outcome,
}: Props): ReactElement {
  const { t } = useTranslation();
  const summary = summarizeSession(timeline, durationMs);
  const figures = describeSummary(summary, outcome, t);
  const longPauseCount = summary.longPauseCount ?? 0;

  function describeDelay(delayMs: number | null): Pick<FigureTileProps, "caption" | "tone"> {
    if (delayMs === null) return { caption: t("review.noneLogged"), tone: "neutral" };
    return { caption: t(summary.arrestOnsetMs === 0 ? "review.fromStart" : "review.fromArrest") };
  }

  return (
    <>
      <OverviewCard timeline={timeline} summary={summary} outcome={outcome} />
      <Grid columnCount={3}>
        <FigureTile
          label={t("review.figures.ccf")}
          {...getCcfPresentation(summary.ccfPercent, t)}
        />
        <FigureTile
          label={t("review.firstShock")}
          value={figures.firstShock}
          {...describeDelay(summary.timeToFirstShockMs)}
        />
        <FigureTile
          label={t("review.firstEpinephrine")}
          value={figures.firstEpinephrine}
          {...describeDelay(summary.timeToFirstEpinephrineMs)}
        />
      </Grid>
      {longPauseCount > 0 && (
        <Banner
          tone="warning"
          icon="hand-left-outline"
          message={t("review.longPauses", {
            count: longPauseCount,
            longestPause: figures.longestPause,
          })}
        />
      )}
      <Card>
        {LISTED_FIGURE_IDS.map((figureId) => (
          <FactRow
            key={figureId}
            label={t(`review.figures.${figureId}`)}
            value={figures[figureId]}
          />
        ))}
      </Card>
    </>
  );
});

interface FigureTileProps {
  label: string;
  value: string;
  unit?: string;
  tone?: Tone;
  caption: string;
}

function FigureTile({ label, caption, ...readout }: FigureTileProps): ReactElement {
  const surfaces = useSurfaceStyles();
  return (
    <View accessible style={[surfaces.tile, styles.tile]}>
      <AppText variant="caption" weight="semibold" tone="neutral">
        {label}
      </AppText>
      <NumericReadout fontSize={26} {...readout} />
      <AppText variant="caption" tone="neutral">
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ tile: { paddingRight: SPACING.xs, paddingVertical: 10 } });
