import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useTheme } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { RADII, SPACING } from "../../src/ui/tokens";
import { AppLogo } from "../ui/AppLogo";
import { AppText } from "../ui/AppText";
import { Touchable } from "../ui/Touchable";

const MAX_DIAMETER = 200;
const DIAMETER_TO_WINDOW_HEIGHT = 0.2;

interface Props {
  tone: Tone;

  title: string;
  hint: string;
  onPress: () => unknown;
}

/** The large ringed button on Home. */
export function StartButton({ tone, title, hint, onPress }: Props): ReactElement {
  const theme = useTheme();
  const { solid } = theme.tones[tone];
  const diameter = Math.min(useWindowDimensions().height * DIAMETER_TO_WINDOW_HEIGHT, MAX_DIAMETER);
  return (
    <Touchable aria-label={title} style={styles.button} onPress={onPress}>
      <View
        style={[
          styles.ring,
          {
            backgroundColor: theme.surface,
            borderColor: solid,
            boxShadow: `0 12px 32px ${solid}40`,
          },
        ]}
      >
        <View style={[styles.disc, { backgroundColor: solid, height: diameter, width: diameter }]}>
          <AppLogo size={diameter * 0.92} backgroundColor="transparent" />
        </View>
      </View>
      <AppText variant="title" align="center">
        {title}
      </AppText>
      <AppText variant="footnote" tone="neutral" align="center">
        {hint}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", alignSelf: "center", gap: 2, maxWidth: "100%" },
  ring: {
    borderRadius: RADII.round,
    borderWidth: 3,
    marginBottom: SPACING.md,
    padding: SPACING.sm,
  },
  disc: { alignItems: "center", borderRadius: RADII.round, justifyContent: "center" },
});
