import { type ReactElement, useEffect, useState } from "react";
import { Animated } from "react-native";
import { useAppSelector, useAppStore } from "../../src/store/hooks";
import { selectElapsedMs } from "../../src/store/selectors/sessionSelectors";
import { getPeriodOffsetMs, MINUTE_MS, SECOND_MS } from "../../src/time/time";
import { useAppearance } from "../../src/ui/appearance";
import { runLinearAnimation } from "../../src/ui/runLinearAnimation";
import { Icon } from "../ui/Icon";

/** The animation is restarted from the session clock when half of it has run. */
const ANIMATION_MS = 10 * SECOND_MS;
const RESTART_INTERVAL_MS = ANIMATION_MS / 2;

const SCALE_OVER_BEAT = { inputRange: [0, 0.2, 0.5, 1], outputRange: [1.25, 1.03, 0.86, 0.8] };

/** A heart that swells on each metronome beat. It runs on the UI thread, and also while muted. */
export function BeatPulse(): ReactElement {
  const { theme, isMotionReduced } = useAppearance();
  const store = useAppStore();
  const rateBpm = useAppSelector((state) => state.settings.metronomeRate);
  const beatOriginMs = useAppSelector((state) => state.live.beatOriginMs);
  const restartCount = useAppSelector((state) =>
    Math.floor(selectElapsedMs(state) / RESTART_INTERVAL_MS),
  );
  const [beatCount] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (isMotionReduced) return;
    const beatMs = MINUTE_MS / rateBpm;
    const beatFraction =
      getPeriodOffsetMs(beatOriginMs, selectElapsedMs(store.getState()), beatMs) / beatMs;
    return runLinearAnimation(beatCount, {
      from: beatFraction,
      by: ANIMATION_MS / beatMs,
      durationMs: ANIMATION_MS,
    });
  }, [beatCount, beatOriginMs, rateBpm, store, restartCount, isMotionReduced]);

  const scale = isMotionReduced ? 1 : Animated.modulo(beatCount, 1).interpolate(SCALE_OVER_BEAT);
  return (
    <Animated.View style={{ transform: [{ scale }] }}>
      <Icon name="heart" color={theme.tones.danger.graphic} size={20} />
    </Animated.View>
  );
}
