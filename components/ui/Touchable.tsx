import type { ReactElement, ReactNode } from "react";
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from "react-native";
import { usePressGuard } from "./PressGuardProvider";

export interface TouchableProps extends Omit<PressableProps, "style" | "onPress" | "children"> {
  onPress: () => unknown;
  /** How long a press suppresses the second tap of a double tap. */
  guardMs?: number;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of every control: a button role, a pressed state and the double-tap guard. */
export function Touchable({
  onPress,
  guardMs = 0,
  style,
  disabled,
  ...props
}: TouchableProps): ReactElement {
  const acceptPress = usePressGuard(guardMs);
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={() => {
        if (acceptPress()) onPress();
      }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
