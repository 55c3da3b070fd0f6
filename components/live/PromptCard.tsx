import type { ReactElement, ReactNode } from "react";
import { type StyleProp, View, type ViewStyle } from "react-native";
import { createStylesHook, useAppearance } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { RADII, SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { Icon, type IconName } from "../ui/Icon";
import { Column, Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";
import { DismissButton } from "./DismissButton";
import { useLiveLayout } from "./useLiveLayout";

/** A longer title is set smaller, so that it stays on one line beside the buttons. */
const MAX_LARGE_TITLE_LENGTH = 19;

interface Props {
  tone: Tone;
  /** `solid` is for what is due now. */
  variant?: "solid" | "tinted" | "surface";
  icon?: IconName;
  title: string;
  message?: ReactNode;
  /** Makes the text a button. */
  onPress?: () => unknown;
  /** Ends the text with a chevron, after this label if it is not empty. */
  linkLabel?: string;
  onDismiss?: () => unknown;
  style?: StyleProp<ViewStyle>;
  /** The prompt's buttons. */
  children?: ReactNode;
}

/** The frame of the action row and of the drug row. */
export function PromptCard({
  tone,
  variant = "tinted",
  icon,
  title,
  message,
  onPress,
  linkLabel,
  onDismiss,
  style,
  children,
}: Props): ReactElement {
  const { theme, isNarrow, isLargeText } = useAppearance();
  const styles = useStyles();
  const { isCompact } = useLiveLayout();
  const colors = theme.tones[tone];
  const fills = {
    solid: { backgroundColor: colors.solid, borderColor: colors.solid, color: colors.onSolid },
    tinted: {
      backgroundColor: colors.tint,
      borderColor: `${colors.graphic}26`,
      color: tone === "neutral" ? theme.text : colors.text,
    },
    surface: { backgroundColor: theme.surface, borderColor: theme.border, color: theme.text },
  };
  const { color, ...fill } = fills[variant];
  const isCrowded =
    (Boolean(children) || Boolean(linkLabel)) && title.length > MAX_LARGE_TITLE_LENGTH;
  const compactVariant = isNarrow ? "footnote" : "detail";
  const crowdedVariant = isCompact ? compactVariant : "label";
  const roomyVariant = icon ? "title" : "heading";
  const titleVariant = isCrowded ? crowdedVariant : roomyVariant;
  const linkColor = variant === "surface" ? theme.tones.primary.text : color;

  const isStacked = isLargeText && Boolean(children);
  const textStyle = [styles.text, !isStacked && styles.flexible];

  const content = (
    <>
      {icon && <Icon name={icon} color={color} size={26} />}
      <Column grows>
        <AppText
          variant={titleVariant}
          weight={isCrowded ? "bold" : "heavy"}
          color={color}
          style={isCompact && !icon && styles.compactTitle}
        >
          {title}
        </AppText>
        {message !== undefined && (
          <AppText
            variant={isCompact ? "caption" : "footnote"}
            tone="neutral"
            color={variant === "solid" ? color : undefined}
          >
            {message}
          </AppText>
        )}
      </Column>
      {linkLabel !== undefined && (
        <Row gap="none">
          {linkLabel !== "" && (
            <AppText variant="detail" weight="bold" color={linkColor} style={styles.linkLabel}>
              {linkLabel}
            </AppText>
          )}
          <Icon name="chevron-forward" color={linkColor} size={18} />
        </Row>
      )}
    </>
  );

  return (
    <View style={[styles.card, isStacked && styles.stacked, fill, style]}>
      {onPress ? (
        <Touchable style={textStyle} onPress={onPress}>
          {content}
        </Touchable>
      ) : (
        <View style={textStyle}>{content}</View>
      )}
      <View style={styles.buttons}>
        {children}
        {onDismiss && <DismissButton subject={title} color={color} onPress={onDismiss} />}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ isLargeText, isNarrow, fontScale }) => ({
  card: {
    borderRadius: RADII.tile + 2,
    borderWidth: 1,
    flexDirection: "row",
    flexGrow: 1,
    paddingHorizontal: SPACING.xs,
  },
  stacked: { flexDirection: "column" },
  flexible: { flex: 1 },
  text: {
    alignItems: "center",
    flexDirection: "row",
    gap: 6,
    paddingLeft: SPACING.sm,
    paddingRight: isNarrow ? 0 : SPACING.xs,
    paddingVertical: isLargeText ? SPACING.sm : 0,
  },
  compactTitle: isLargeText ? {} : { lineHeight: 20 },
  linkLabel: isLargeText ? { display: "none" } : {},
  buttons: {
    flexDirection: "row",
    flexWrap: isLargeText ? "wrap" : "nowrap",
    gap: SPACING.xs,
    paddingVertical: SPACING.xs,
    ...(isLargeText ? {} : { marginVertical: "auto", height: "100%", maxHeight: 66 * fontScale }),
  },
}));
