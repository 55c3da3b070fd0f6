import Ionicons from "@expo/vector-icons/Ionicons";
import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import type { ReactElement } from "react";

/** The two glyphs that Ionicons lacks. */
type MedicalIconName = "needle" | "lungs";

export type IconName = keyof typeof Ionicons.glyphMap | MedicalIconName;

export const ICON_FONTS = { ...Ionicons.font, ...MaterialCommunityIcons.font };

interface Props {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: the control that holds an icon carries the accessible name. */
export function Icon({ name, color, size = 20 }: Props): ReactElement {
  const glyph = { color, size, style: { lineHeight: size }, "aria-hidden": true };
  if (name === "needle" || name === "lungs")
    return <MaterialCommunityIcons name={name} {...glyph} />;
  return <Ionicons name={name} {...glyph} />;
}
