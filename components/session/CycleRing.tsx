import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { shallowEqual } from "react-redux";
import { formatSpokenDuration } from "../../src/format/formatDuration";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import { CYCLE_MS } from "../../src/session/cprCycle";
import { isRosc, type TimelineEvent } from "../../src/session/timeline";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import {
  selectElapsedMs,
  selectIsRhythmCheckDue,
  selectPulseOnset,
  selectSnapshot,
} from "../../src/store/selectors/sessionSelectors";
import { dismissReminder } from "../../src/store/thunks/eventThunks";
import { formatDuration } from "../../src/time/formatTime";
import { ceilToSecond, floorToSecond } from "../../src/time/time";
import { createStylesHook, useTheme } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { RADII } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { Icon } from "../ui/Icon";
import { NumericReadout } from "../ui/NumericReadout";
import { ProgressRing } from "../ui/ProgressRing";
import { Touchable } from "../ui/Touchable";

/** Counts down to the next rhythm check or, with a pulse, up from when the pulse was recorded. */
export function CycleRing({ size }: { size: number }): ReactElement {
  const pulseOnset = useAppSelector(selectPulseOnset);
  return pulseOnset ? (
    <PulseRing size={size} pulseOnset={pulseOnset} />
  ) : (
    <CountdownRing size={size} />
  );
}

/** While the rhythm-check prompt shows, the ring is the button that dismisses it. */
function CountdownRing({ size }: { size: number }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isRhythmCheckDue = useAppSelector(selectIsRhythmCheckDue);
  const { number, remainingMs } = useAppSelector((state) => {
    const { cycle } = selectSnapshot(state);
    return { number: cycle.number, remainingMs: ceilToSecond(cycle.remainingMs) };
  }, shallowEqual);

  const label = t("session.cycleRemaining", {
    number,
    duration: formatSpokenDuration(remainingMs, t),
  });
  const ring = (
    <DurationRing
      size={size}
      tone={isRhythmCheckDue ? "warning" : "primary"}
      progress={remainingMs / CYCLE_MS}
      durationMs={remainingMs}
      caption={t("session.cycle", { number })}
    />
  );
  if (!isRhythmCheckDue)
    return (
      <View accessible role="timer" aria-label={label}>
        {ring}
      </View>
    );
  return (
    <Touchable
      aria-label={`${label}. ${t("session.dismissRhythmCheck")}`}
      guardMs={LOG_GUARD_MS}
      onPress={() => dispatch(dismissReminder("rhythmCheck"))}
    >
      {ring}
      <View style={styles.dismissMark}>
        <Icon name="close" color={theme.text} size={14} />
      </View>
    </Touchable>
  );
}

function PulseRing({
  size,
  pulseOnset,
}: {
  size: number;
  pulseOnset: TimelineEvent;
}): ReactElement {
  const { t } = useTranslation();
  const durationMs = useAppSelector((state) =>
    floorToSecond(selectElapsedMs(state) - pulseOnset.tMs),
  );
  const caption = t(isRosc(pulseOnset) ? "session.sinceRosc" : "session.withPulse");
  return (
    <View accessible role="timer" aria-label={`${formatSpokenDuration(durationMs, t)}, ${caption}`}>
      <DurationRing
        size={size}
        tone="success"
        progress={1}
        durationMs={durationMs}
        caption={caption}
      />
    </View>
  );
}

interface DurationRingProps {
  size: number;
  tone: Tone;
  progress: number;
  durationMs: number;
  caption: string;
}

function DurationRing({ size, durationMs, caption, ...ring }: DurationRingProps): ReactElement {
  return (
    <FontScaleLimit maxScale={1}>
      <ProgressRing size={size} strokeWidth={Math.round(size / 13)} {...ring}>
        <NumericReadout value={formatDuration(durationMs)} fontSize={size * 0.27} align="center" />
        <AppText variant="caption" tone="neutral">
          {caption}
        </AppText>
      </ProgressRing>
    </FontScaleLimit>
  );
}

const useStyles = createStylesHook(({ theme }) => ({
  dismissMark: {
    backgroundColor: theme.surface,
    borderColor: theme.tones.warning.graphic,
    borderRadius: RADII.round,
    borderWidth: 1,
    padding: 3,
    position: "absolute",
    right: -4,
    top: 0,
  },
}));
