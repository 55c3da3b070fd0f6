import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { RADII, SPACING } from "../../src/ui/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Stack";

interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  /** Larger, to be read at arm's length. */
  isProminent?: boolean;
  /** For a badge on the page, where a tint would not show. */
  isOutlined?: boolean;
}

export function Badge({ label, tone, icon, isProminent, isOutlined }: BadgeProps): ReactElement {
  const theme = useTheme();
  const { text: color, tint } = theme.tones[tone];
  const fill = isOutlined
    ? { backgroundColor: theme.surface, boxShadow: `0 0 0 1px ${theme.border}` }
    : { backgroundColor: tint };
  return (
    <Row gap="xs" style={[styles.badge, isProminent && styles.prominent, fill]}>
      {icon && <Icon name={icon} color={color} size={isProminent ? 16 : 13} />}
      <AppText
        variant={isProminent ? "heading" : "caption"}
        weight={isProminent ? "heavy" : "bold"}
        color={color}
      >
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: RADII.tile,
    maxWidth: "100%",
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
  },
  prominent: { paddingVertical: 1 },
});
