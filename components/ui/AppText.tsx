import { Children, type ReactElement, type ReactNode } from "react";
import { Text, type TextProps, type TextStyle } from "react-native";
import { attachUnits } from "../../src/format/attachUnits";
import { useAppearance } from "../../src/ui/appearance";
import { type FontWeight, getFontFamily } from "../../src/ui/fontFamily";
import type { Tone } from "../../src/ui/themes";
import { TEXT_VARIANTS, type TextVariant } from "../../src/ui/tokens";

/** The Chinese font has no subscript, and its middle dot is a whole character wide. */
const LATIN_FONT_CHARACTER = /([₂·])/;

interface Props extends TextProps {
  variant?: TextVariant;
  weight?: FontWeight;
  /** `neutral` is the secondary text color. With no tone, text takes the main color. */
  tone?: Tone;
  /** Overrides `tone`, for text on a solid background. */
  color?: string;
  align?: TextStyle["textAlign"];
  /** Gives digits equal widths, for text that counts. */
  isTabular?: boolean;
}

/** Applies the system text size itself, because Android's cap does not cover the line height. */
export function AppText({
  variant = "body",
  weight,
  tone,
  color,
  align,
  isTabular,
  style,
  children,
  ...props
}: Props): ReactElement {
  const { theme, fontScale } = useAppearance();
  const text = [children]
    .flat()
    .filter((child) => typeof child !== "object")
    .join("");
  const metrics = TEXT_VARIANTS[variant];
  const scale = Math.min(fontScale, metrics.maxScale);
  const latinFontFamily = getFontFamily(weight ?? metrics.weight);
  const fontFamily = getFontFamily(weight ?? metrics.weight, text);
  const textStyle: TextStyle = {
    color: color ?? (tone ? theme.tones[tone].text : theme.text),
    flexShrink: 1,
    fontFamily,
    fontSize: metrics.fontSize * scale,
    fontVariant: isTabular ? ["tabular-nums"] : undefined,
    // Negative tracking makes digits touch, and closes the space before a unit.
    letterSpacing: /\d/.test(text) ? Math.max(metrics.letterSpacing, 0) : metrics.letterSpacing,
    lineHeight: metrics.lineHeight * scale,
    textAlign: align,
    textTransform: variant === "overline" ? "uppercase" : undefined,
  };
  function formatChild(child: ReactNode): ReactNode {
    if (typeof child !== "string") return child;
    if (fontFamily === latinFontFamily) return attachUnits(child);
    return attachUnits(child)
      .split(LATIN_FONT_CHARACTER)
      .map((part, index) =>
        LATIN_FONT_CHARACTER.test(part) ? (
          <Text key={index} style={{ fontFamily: latinFontFamily }}>
            {part}
          </Text>
        ) : (
          part
        ),
      );
  }

  return (
    <Text allowFontScaling={false} style={[textStyle, style]} {...props}>
      {Array.isArray(children) ? Children.map(children, formatChild) : formatChild(children)}
    </Text>
  );
}
