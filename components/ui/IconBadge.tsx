import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAppearance } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { Icon, type IconName } from "./Icon";

interface Props {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

/** An icon on a tinted, rounded square. */
export function IconBadge({ icon, tone = "primary", size = 40 }: Props): ReactElement {
  const { theme, windowScale } = useAppearance();
  const colors = theme.tones[tone];
  const scaledSize = size * windowScale;
  const shape = { width: scaledSize, height: scaledSize, borderRadius: scaledSize / 3 };
  return (
    <View style={[styles.badge, shape, { backgroundColor: colors.tint }]}>
      <Icon name={icon} color={colors.text} size={Math.round(size * 0.52)} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: "center", justifyContent: "center" } });
