import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { formatApproximateDuration } from "../../src/format/formatDuration";
import {
  getRateBand,
  RATE_SAMPLE_TAP_COUNT,
  type RateBand,
} from "../../src/session/compressionRate";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectRateReading } from "../../src/store/selectors/rateSelectors";
import { logRateTap } from "../../src/store/thunks/rateThunks";
import { createStylesHook } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { SPACING, TEXT_VARIANTS } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { useSurfaceStyles } from "../ui/Card";
import { Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";

const BAND_TONES: Record<RateBand, Tone> = { slow: "warning", inRange: "success", fast: "danger" };

/** The pad that the recorder taps along with compressions. It has no double-tap guard. */
export function RateTile(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const surfaces = useSurfaceStyles();
  const dispatch = useAppDispatch();
  const { rateBpm, staleAgeMs, pendingTapCount } = useAppSelector(selectRateReading, shallowEqual);
  const band = rateBpm === null || staleAgeMs !== null ? null : getRateBand(rateBpm);
  const tone = band ? BAND_TONES[band] : "neutral";

  function describeReading(): string {
    if (band) return t(`session.rateBands.${band}`);
    if (staleAgeMs !== null)
      return t("session.age", { duration: formatApproximateDuration(staleAgeMs, t) });
    return pendingTapCount > 0
      ? t("session.tapProgress", { tapCount: pendingTapCount, total: RATE_SAMPLE_TAP_COUNT })
      : t("session.tapAlong");
  }

  return (
    <Touchable
      isUnguarded
      aria-label={[t("session.tapRate"), rateBpm !== null && `${rateBpm}/min`, describeReading()]
        .filter(Boolean)
        .join(", ")}
      style={[surfaces.tile, styles.pad]}
      onPress={() => dispatch(logRateTap())}
    >
      <AppText variant="overline" tone="neutral">
        {t("session.tapRate")}
      </AppText>
      <Row align="baseline" style={styles.reading}>
        {rateBpm !== null && (
          <AppText variant="headline" tone={tone} style={styles.figure}>
            {rateBpm}
          </AppText>
        )}
        <AppText
          variant={rateBpm === null ? "detail" : "caption"}
          weight="semibold"
          tone={rateBpm === null ? "primary" : tone}
        >
          {describeReading()}
        </AppText>
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ theme, fontScale, isLargeText }) => ({
  pad: {
    borderColor: theme.tones.primary.graphic,
    borderStyle: "dashed",
    justifyContent: "center",
    paddingRight: 2,
    paddingVertical: isLargeText ? SPACING.sm : 0,
  },
  reading: { gap: 3, minHeight: 28 * Math.min(fontScale, TEXT_VARIANTS.headline.maxScale) },
  figure: { flexShrink: 0, letterSpacing: 0 },
}));
