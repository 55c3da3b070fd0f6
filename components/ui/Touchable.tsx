import type { ReactElement, ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { useGuardedPress } from "./useGuardedPress";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress" | "children"> {
  onPress: () => unknown;
  /** For a control that is meant to be tapped in quick succession, such as a key or a stepper. */
  isUnguarded?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button role, a pressed state and the press guard. */
export function Touchable({
  onPress,
  isUnguarded,
  style,
  disabled,
  ...props
}: TouchableProps): ReactElement {
  const runGuarded = useGuardedPress(isUnguarded);

  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => runGuarded(onPress)}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
