import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useTheme } from "../../src/ui/appearance";
import { LIGHT_THEME, type Theme, type Tone } from "../../src/ui/themes";
import { RADII, SPACING, TARGET_SIZES } from "../../src/ui/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

type Variant = "solid" | "tinted" | "outlined" | "plain" | "white";

export interface ButtonProps extends TouchableProps {
  label: string;
  /** A smaller second line, which says what the button does. */
  caption?: string;
  icon?: IconName;
  tone?: Tone;
  variant?: Variant;
  size?: keyof typeof SIZES;
  isBusy?: boolean;
}

export function Button({
  label,
  caption,
  icon,
  tone = "primary",
  variant = "solid",
  size = "regular",
  isBusy,
  style,
  "aria-label": name = label,
  ...props
}: ButtonProps): ReactElement {
  const { color, ...fill } = getColors(useTheme(), tone, variant);
  const { textVariant, ...shape } = SIZES[size];
  return (
    <Touchable
      aria-label={caption ? `${name}, ${caption}` : name}
      aria-busy={isBusy}
      style={[styles.button, shape, fill, style]}
      {...props}
    >
      {isBusy && <ActivityIndicator color={color} aria-hidden />}
      {icon && !isBusy && <Icon name={icon} color={color} size={size === "small" ? 17 : 20} />}
      <View style={styles.text}>
        <AppText variant={textVariant} color={color} align="center" isTabular={size === "large"}>
          {label}
        </AppText>
        {caption !== undefined && (
          <AppText variant="caption" color={color} align="center">
            {caption}
          </AppText>
        )}
      </View>
    </Touchable>
  );
}

const SIZES = {
  large: { textVariant: "title", minHeight: TARGET_SIZES.gloved, borderRadius: RADII.card },
  regular: { textVariant: "heading", minHeight: TARGET_SIZES.gloved, borderRadius: RADII.tile + 2 },
  medium: { textVariant: "label", minHeight: TARGET_SIZES.gloved, borderRadius: RADII.tile },
  small: { textVariant: "label", minHeight: TARGET_SIZES.standard, borderRadius: RADII.card },
} as const;

function getColors(
  theme: Theme,
  tone: Tone,
  variant: Variant,
): Record<"color" | "backgroundColor" | "borderColor", string> {
  const { solid, onSolid, text, tint, graphic } = theme.tones[tone];
  switch (variant) {
    case "solid":
      return { color: onSolid, backgroundColor: solid, borderColor: solid };
    case "tinted":
      return { color: text, backgroundColor: tint, borderColor: `${graphic}33` };
    case "outlined":
      return {
        color: tone === "neutral" ? theme.text : text,
        backgroundColor: theme.surface,
        borderColor: `${graphic}66`,
      };
    // For use on a solid background, which is the same in both themes.
    case "white":
      return {
        color: LIGHT_THEME.tones[tone].text,
        backgroundColor: LIGHT_THEME.surface,
        borderColor: LIGHT_THEME.surface,
      };
    case "plain":
      return { color: text, backgroundColor: "transparent", borderColor: "transparent" };
  }
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    borderWidth: 1,
    flexDirection: "row",
    gap: 6,
    justifyContent: "center",
    maxWidth: "100%",
    minWidth: TARGET_SIZES.standard,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
  text: { flexShrink: 1 },
});
