import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import { useAppearance } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { RADII, SPACING } from "../../src/ui/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Column } from "./Stack";
import { Touchable } from "./Touchable";

interface Props {
  tone: Tone;
  icon: IconName;
  title?: string;
  message?: string;
  onPress?: () => unknown;
  style?: StyleProp<ViewStyle>;
}

/** A tinted notice. With `onPress` it is a button and shows a chevron. */
export function Banner({ tone, icon, title, message, onPress, style }: Props): ReactElement {
  const { theme, isLargeText } = useAppearance();
  const colors = theme.tones[tone];
  const bannerStyle = [
    styles.banner,
    { backgroundColor: colors.tint, borderColor: `${colors.graphic}26` },
    style,
  ];
  const content = (
    <>
      {!isLargeText && <Icon name={icon} color={colors.text} size={22} />}
      <Column grows>
        {title !== undefined && (
          <AppText variant={onPress ? "heading" : "label"} tone={tone}>
            {title}
          </AppText>
        )}
        {message !== undefined && (
          <AppText variant={onPress ? "footnote" : "detail"} tone={onPress ? "neutral" : tone}>
            {message}
          </AppText>
        )}
      </Column>
    </>
  );
  if (!onPress) return <View style={bannerStyle}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={bannerStyle}>
      {content}
      <Icon name="chevron-forward" color={colors.text} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: "center",
    borderRadius: RADII.tile,
    borderWidth: 1,
    flexDirection: "row",
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
});
