import type { ReactElement } from "react";
import { Animated, View } from "react-native";
import { createStylesHook } from "../../src/ui/appearance";
import { RADII } from "../../src/ui/tokens";
import { ItemLayout, type ItemLayoutProps } from "./ItemLayout";
import { Touchable } from "./Touchable";
import { useEasedValue } from "./useEasedValue";

const THUMB_TRAVEL = 20;

interface Props extends Pick<ItemLayoutProps, "icon" | "title" | "subtitle"> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** The whole row is the switch, so a gloved finger cannot miss it. */
export function SwitchItem({ isOn, onChange, ...layout }: Props): ReactElement {
  const styles = useStyles();
  const translateX = useEasedValue(isOn ? THUMB_TRAVEL : 0);
  const track = (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX }] }]} />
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
