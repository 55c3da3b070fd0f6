import type { ReactElement } from "react";
import { View, type ViewProps, type ViewStyle } from "react-native";
import { SPACING } from "../../src/ui/tokens";

interface Props extends ViewProps {
  gap?: keyof typeof SPACING | "none";
  align?: ViewStyle["alignItems"];
  justify?: ViewStyle["justifyContent"];
  /** Takes the free space of its parent. */
  grows?: boolean;
  wraps?: boolean;
}

/** Lays out its children from top to bottom. */
export function Column({
  gap = "none",
  align,
  justify,
  grows,
  wraps,
  style,
  ...props
}: Props): ReactElement {
  const layout: ViewStyle = {
    gap: gap === "none" ? 0 : SPACING[gap],
    alignItems: align,
    justifyContent: justify,
    flex: grows ? 1 : undefined,
    flexWrap: wraps ? "wrap" : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

/** Lays out its children side by side, vertically centered by default. */
export function Row({ gap = "sm", align = "center", style, ...props }: Props): ReactElement {
  return <Column gap={gap} align={align} style={[{ flexDirection: "row" }, style]} {...props} />;
}
