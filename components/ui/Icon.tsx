import createIconSet from "@expo/vector-icons/createIconSet";
import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactElement } from "react";
import { useAppearance } from "../../src/ui/appearance";
import { MEDICAL_GLYPHS } from "../../src/ui/tokens";

const MedicalIcons = createIconSet(
  MEDICAL_GLYPHS,
  "MedicalIcons",
  require("../../assets/fonts/materialdesignicons-webfont.ttf"),
);

export type IconName = keyof typeof Ionicons.glyphMap | keyof typeof MEDICAL_GLYPHS;

export const ICON_FONTS = { ...Ionicons.font, ...MedicalIcons.font };

interface Props {
  name: IconName;
  color: string;
  size?: number;
}

/** Decorative: the control that holds an icon carries the accessible name. */
export function Icon({ name, color, size = 20 }: Props): ReactElement {
  const scaledSize = size * useAppearance().windowScale;
  const glyph = { color, size: scaledSize, style: { lineHeight: scaledSize }, "aria-hidden": true };
  if (name === "needle" || name === "lungs") return <MedicalIcons name={name} {...glyph} />;
  return <Ionicons name={name} {...glyph} />;
}
