import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { formatApproximateDuration, NO_VALUE } from "../../src/format/formatDuration";
import {
  getRateBand,
  RATE_SAMPLE_TAP_COUNT,
  type RateBand,
} from "../../src/session/compressionRate";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectRateReading } from "../../src/store/selectors/rateSelectors";
import { logRateTap } from "../../src/store/thunks/eventThunks";
import type { Tone } from "../../src/ui/themes";
import { ReadoutFigure, ReadoutTile } from "./ReadoutTile";

const BAND_TONES: Record<RateBand, Tone> = { slow: "warning", inRange: "success", fast: "danger" };

/** The pad that the recorder taps along with compressions. */
export function RateTile(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { rateBpm, staleAgeMs, pendingTapCount } = useAppSelector(selectRateReading, shallowEqual);

  const hint =
    pendingTapCount > 0
      ? t("session.tapProgress", { tapCount: pendingTapCount, total: RATE_SAMPLE_TAP_COUNT })
      : t("session.tapAlong");
  const band = rateBpm === null ? null : getRateBand(rateBpm);
  const figure = band
    ? {
        value: String(rateBpm),
        unit: "/min",
        tone: BAND_TONES[band],
        caption: t(`session.rateBands.${band}`),
      }
    : { value: NO_VALUE, unit: "", tone: "neutral" as const, caption: hint };
  const age =
    staleAgeMs === null
      ? null
      : t("session.age", { duration: formatApproximateDuration(staleAgeMs, t) });
  const nameParts = [age, t("session.tapRate"), figure.value + figure.unit, figure.caption];

  return (
    <ReadoutTile
      label={age ?? t("session.tapRate")}
      accessibleName={nameParts.filter(Boolean).join(", ")}
      onPress={() => dispatch(logRateTap())}
    >
      <ReadoutFigure {...figure} />
    </ReadoutTile>
  );
}
