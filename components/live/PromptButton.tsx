import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useAppearance } from "../../src/ui/appearance";
import { RADII, TARGET_SIZES } from "../../src/ui/tokens";
import { Button, type ButtonProps } from "../ui/Button";

/** A button inside a prompt. It takes the prompt's height. */
export function PromptButton({ style, ...props }: ButtonProps): ReactElement {
  const { isLargeText } = useAppearance();
  return (
    <Button size="medium" style={[styles.button, isLargeText && styles.wide, style]} {...props} />
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: RADII.tile - 2,
    minHeight: TARGET_SIZES.standard,
    paddingHorizontal: 10,
    paddingVertical: 0,
  },
  wide: { flexGrow: 1, minHeight: TARGET_SIZES.gloved },
});
