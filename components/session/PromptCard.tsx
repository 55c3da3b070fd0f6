import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { createStylesHook, useTheme } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { RADII, SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { Row } from "../ui/Stack";
import { useLiveLayout } from "./useLiveLayout";

interface Props {
  tone: Tone;
  title: string;
  message: ReactNode;
  isUrgent?: boolean;
  /** The prompt's buttons. */
  children: ReactNode;
}

export function PromptCard({ tone, title, message, isUrgent, children }: Props): ReactElement {
  const styles = useStyles();
  const { isCompact } = useLiveLayout();
  const colors = useTheme().tones[tone];
  const color = isUrgent ? colors.onSolid : undefined;
  return (
    <View
      style={[
        styles.card,
        {
          backgroundColor: isUrgent ? colors.solid : colors.tint,
          borderColor: `${colors.graphic}33`,
        },
      ]}
    >
      <View style={styles.text}>
        <AppText variant={isCompact ? "label" : "heading"} tone={tone} color={color}>
          {title}
        </AppText>
        <AppText variant={isCompact ? "caption" : "footnote"} tone="neutral" color={color}>
          {message}
        </AppText>
      </View>
      <Row gap="xs">{children}</Row>
    </View>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  card: {
    alignItems: isLargeText ? "stretch" : "center",
    borderRadius: RADII.tile + 2,
    borderWidth: 1,
    flexDirection: isLargeText ? "column" : "row",
    flexGrow: 1,
    gap: SPACING.xs,
    paddingLeft: 14,
    paddingRight: 6,
    paddingVertical: isLargeText ? SPACING.md : 3,
  },
  text: isLargeText ? {} : { flex: 1 },
}));
