import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { describeSummary, type FigureId } from "../../src/format/describeSummary";
import { getRecordedMs, type SessionRecord } from "../../src/record/sessionRecord";
import type { Delay } from "../../src/session/episodeSummary";
import { summarizeSession } from "../../src/session/sessionSummary";
import { buildRecordTimeline } from "../../src/session/timeline";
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

const LISTED_FIGURE_IDS: FigureId[] = [
  "firstRhythm",
  "rosc",
  "stop",
  "longestPause",
  "longPauses",
  "details",
];

export function ReviewSummary({ record }: { record: SessionRecord }): ReactElement {
  const { t } = useTranslation();
  const { outcome } = record.session;
  const timeline = buildRecordTimeline(record);
  const summary = summarizeSession(timeline, getRecordedMs(record));
  const [firstEpisode] = summary.episodes;
  const figures = describeSummary(summary, record.session, t);
  const longPauseCount = summary.longPauseCount ?? 0;

  function getDelayCaption(delayMs: Delay = null): Pick<FigureTileProps, "caption" | "tone"> {
    if (delayMs === null) return { caption: t("review.noneLogged"), tone: "neutral" };
    return { caption: t(firstEpisode?.onsetMs === 0 ? "review.fromStart" : "review.fromArrest") };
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
          {...getDelayCaption(firstEpisode?.firstShockDelayMs)}
        />
        <FigureTile
          label={t("review.firstEpinephrine")}
          value={figures.firstEpinephrine}
          {...getDelayCaption(firstEpisode?.firstEpinephrineDelayMs)}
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
}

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
