import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { formatSpokenDuration } from "../../src/format/formatDuration";
import { BREATH_INTERVAL_MS, getTimeSinceBreathMs } from "../../src/session/ventilation";
import type { RootState } from "../../src/store/createStore";
import { useAppSelector } from "../../src/store/hooks";
import { selectBreathOriginMs } from "../../src/store/selectors/audioSelectors";
import { selectElapsedMs } from "../../src/store/selectors/sessionSelectors";
import { ceilToSecond, SECOND_MS } from "../../src/time/time";
import { useAppearance } from "../../src/ui/appearance";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { Icon } from "../ui/Icon";
import { NumericReadout } from "../ui/NumericReadout";
import { ProgressRing } from "../ui/ProgressRing";
import { Column } from "../ui/Stack";
import { useLiveLayout } from "./useLiveLayout";

/** With an advanced airway, the countdown to the next breath. Otherwise an icon of the same size. */
export function BreathCountdown(): ReactElement {
  const { t } = useTranslation();
  const { theme, fontScale } = useAppearance();
  const baseSize = useLiveLayout().isCompact ? 42 : 48;
  const size = baseSize * Math.min(fontScale, 1.6);
  const remainingMs = useAppSelector(selectBreathRemainingMs);

  if (remainingMs === null) {
    return (
      <Column align="center" style={{ width: size }}>
        <Icon name="lungs" color={theme.secondaryText} size={size * 0.55} />
      </Column>
    );
  }
  return (
    <View
      accessible
      role="timer"
      aria-label={`${t("session.breathIn")} ${formatSpokenDuration(remainingMs, t)}`}
    >
      <FontScaleLimit maxScale={1}>
        <ProgressRing
          progress={remainingMs / BREATH_INTERVAL_MS}
          size={size}
          strokeWidth={5}
          tone="primary"
        >
          <NumericReadout
            value={String(remainingMs / SECOND_MS)}
            fontSize={size / 2}
            align="center"
          />
        </ProgressRing>
      </FontScaleLimit>
    </View>
  );
}

function selectBreathRemainingMs(state: RootState): number | null {
  const breathOriginMs = selectBreathOriginMs(state);
  if (breathOriginMs === null) return null;
  return ceilToSecond(
    BREATH_INTERVAL_MS - getTimeSinceBreathMs(breathOriginMs, selectElapsedMs(state)),
  );
}
