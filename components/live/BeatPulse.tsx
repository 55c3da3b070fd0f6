import { type ReactElement, useEffect } from "react";
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { useAppSelector, useAppStore } from "../../src/store/hooks";
import { selectElapsedMs } from "../../src/store/selectors/sessionSelectors";
import { getPeriodOffsetMs, MINUTE_MS } from "../../src/time/time";
import { useTheme } from "../../src/ui/appearance";
import { Icon } from "../ui/Icon";

/** A heart that swells on each metronome beat. It runs on the UI thread, and also while muted. */
export function BeatPulse(): ReactElement {
  const theme = useTheme();
  const store = useAppStore();
  const rateBpm = useAppSelector((state) => state.settings.metronomeRate);
  const beatOriginMs = useAppSelector((state) => state.live.beatOriginMs);
  const beatCount = useSharedValue(0);

  useEffect(() => {
    const beatMs = MINUTE_MS / rateBpm;
    const beatFraction =
      getPeriodOffsetMs(beatOriginMs, selectElapsedMs(store.getState()), beatMs) / beatMs;
    beatCount.set(beatFraction);
    // One animation per minute: one per beat would lose up to a frame on every beat.
    beatCount.set(
      withRepeat(
        withTiming(beatFraction + rateBpm, { duration: MINUTE_MS, easing: Easing.linear }),
        -1,
      ),
    );
    return () => cancelAnimation(beatCount);
  }, [beatCount, beatOriginMs, rateBpm, store]);

  const pulse = useAnimatedStyle(() => ({
    transform: [{ scale: 0.8 + 0.45 * (1 - (beatCount.get() % 1)) ** 3 }],
  }));

  return (
    <Animated.View style={pulse}>
      <Icon name="heart" color={theme.tones.danger.graphic} size={20} />
    </Animated.View>
  );
}
