import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useTheme } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { RADII, SPACING } from "../../src/ui/tokens";
import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Row } from "./Stack";

export interface BadgeProps {
  label: string;
  tone: Tone;
  icon?: IconName;
  /** Solid and larger, for a state that needs attention. */
  isProminent?: boolean;
}

export function Badge({ label, tone, icon, isProminent }: BadgeProps): ReactElement {
  const colors = useTheme().tones[tone];
  const color = isProminent ? colors.onSolid : colors.text;
  return (
    <Row
      gap="xs"
      style={[styles.badge, { backgroundColor: isProminent ? colors.solid : colors.tint }]}
    >
      {icon && <Icon name={icon} color={color} size={isProminent ? 16 : 13} />}
      <AppText variant={isProminent ? "label" : "caption"} weight="bold" color={color}>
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
});
