import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatSpokenDuration } from "../../src/format/formatDuration";
import { BREATH_INTERVAL_MS, getTimeSinceBreathMs } from "../../src/session/ventilation";
import type { RootState } from "../../src/store/createStore";
import { useAppSelector } from "../../src/store/hooks";
import { selectBreathOriginMs } from "../../src/store/selectors/audioSelectors";
import { selectElapsedMs } from "../../src/store/selectors/sessionSelectors";
import { ceilToSecond, SECOND_MS } from "../../src/time/time";
import { useAppearance } from "../../src/ui/appearance";
import { NumericReadout } from "../ui/NumericReadout";
import { ProgressRing } from "../ui/ProgressRing";
import { ReadoutFigure, ReadoutTile } from "./ReadoutTile";
import { useLiveLayout } from "./useLiveLayout";

/** Shows 30:2, or with an advanced airway the countdown to the next breath. */
export function BreathTile(): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useAppearance();
  const baseSize = useLiveLayout().isCompact ? 42 : 56;
  const remainingMs = useAppSelector(selectBreathRemainingMs);

  if (remainingMs === null) {
    return (
      <ReadoutTile
        label={t("session.breaths")}
        accessibleName={`${t("session.breaths")}, 30:2, ${t("session.bagMask")}`}
      >
        <ReadoutFigure value="30:2" caption={t("session.bagMask")} />
      </ReadoutTile>
    );
  }
  return (
    <ReadoutTile
      label={t("session.breathIn")}
      accessibleName={`${t("session.breathIn")} ${formatSpokenDuration(remainingMs, t)}`}
      isCentered
    >
      <ProgressRing
        progress={remainingMs / BREATH_INTERVAL_MS}
        size={baseSize * Math.min(fontScale, 2)}
        strokeWidth={5}
        tone="primary"
      >
        <NumericReadout
          value={String(remainingMs / SECOND_MS)}
          fontSize={baseSize / 2}
          align="center"
        />
      </ProgressRing>
    </ReadoutTile>
  );
}

function selectBreathRemainingMs(state: RootState): number | null {
  const breathOriginMs = selectBreathOriginMs(state);
  if (breathOriginMs === null) return null;
  return ceilToSecond(
    BREATH_INTERVAL_MS - getTimeSinceBreathMs(breathOriginMs, selectElapsedMs(state)),
  );
}
