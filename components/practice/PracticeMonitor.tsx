import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { StyleProp, ViewStyle } from "react-native";
import { shallowEqual } from "react-redux";
import { formatSpokenDuration } from "../../src/format/formatDuration";
import { useAppSelector } from "../../src/store/hooks";
import { selectPracticeMonitor } from "../../src/store/selectors/practiceSelectors";
import { selectDisplayedElapsedMs } from "../../src/store/selectors/sessionSelectors";
import { formatOffset } from "../../src/time/formatTime";
import { MONITOR_COLORS } from "../../src/ui/themes";
import { useLiveLayout } from "../live/useLiveLayout";
import { MonitorFigures } from "../monitor/MonitorFigures";
import { MonitorPanel } from "../monitor/MonitorPanel";
import { AppText } from "../ui/AppText";
import { FontScaleLimit } from "../ui/FontScaleLimit";

export function PracticeMonitor({ style }: { style: StyleProp<ViewStyle> }): ReactElement | null {
  const { contentScale } = useLiveLayout();
  const state = useAppSelector(selectPracticeMonitor, shallowEqual);
  if (!state) return null;

  return (
    <FontScaleLimit minScale={contentScale} maxScale={contentScale}>
      <MonitorPanel signal={state} heading={<ElapsedTime />} style={style}>
        <MonitorFigures state={state} />
      </MonitorPanel>
    </FontScaleLimit>
  );
}

function ElapsedTime(): ReactElement {
  const { t } = useTranslation();
  const elapsedMs = useAppSelector(selectDisplayedElapsedMs);

  return (
    <AppText
      variant="heading"
      weight="heavy"
      color={MONITOR_COLORS.text}
      isTabular
      role="timer"
      aria-label={formatSpokenDuration(elapsedMs, t)}
    >
      {formatOffset(elapsedMs)}
    </AppText>
  );
}
