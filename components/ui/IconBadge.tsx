import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { Icon, type IconName } from "./Icon";

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted, rounded square. */
export function IconBadge({ icon, tone = "primary", size = 40 }: Props): ReactElement {
  const colors = useTheme().tones[tone];
  const shape = { width: size, height: size, borderRadius: size / 3 };
  return (
    <View style={[styles.badge, shape, { backgroundColor: colors.tint }]}>
      <Icon name={icon} color={colors.text} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: "center", justifyContent: "center" } });
