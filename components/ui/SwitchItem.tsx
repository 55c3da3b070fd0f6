import type { ReactElement } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";
import { createStylesHook } from "../../src/ui/appearance";
import { RADII, TRANSITION_MS } from "../../src/ui/tokens";
import { ItemLayout, type ItemLayoutProps } from "./ItemLayout";
import { Touchable } from "./Touchable";

const THUMB_TRAVEL = 20;

interface Props extends Pick<ItemLayoutProps, "icon" | "title" | "subtitle"> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so a gloved finger cannot miss it. */
export function SwitchItem({ isOn, onChange, ...layout }: Props): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));
  const track = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, thumbPosition]} />
    </View>
  );
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <ItemLayout {...layout} accessory={track} />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ theme }) => ({
  track: {
    backgroundColor: theme.controlOutline,
    borderRadius: RADII.round,
    padding: 2,
    width: 50,
  },
  trackOn: { backgroundColor: theme.tones.primary.solid },
  thumb: {
    backgroundColor: theme.tones.primary.onSolid,
    borderRadius: RADII.round,
    height: 26,
    width: 26,
  },
}));
