import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useAppDispatch } from "../../src/store/hooks";
import { logRhythm } from "../../src/store/thunks/eventThunks";
import { useAppearance } from "../../src/ui/appearance";
import { TARGET_SIZES } from "../../src/ui/tokens";
import { getRhythmTone } from "../session/eventStyles";
import { Button } from "../ui/Button";
import { Row } from "../ui/Stack";

const CHOICES = [
  { rhythm: "vf", labelKey: "rhythms.vf.short" },
  { rhythm: "pvt", labelKey: "rhythms.pvt.short" },
  { rhythm: "pea", labelKey: "rhythms.pea.short" },
  { rhythm: "asystole", labelKey: "rhythms.asystole.name" },
  { rhythm: "organized", labelKey: "events.rosc" },
] as const;

export function RhythmChoices(): ReactElement {
  const { t } = useTranslation();
  const { theme, isLargeText } = useAppearance();
  const dispatch = useAppDispatch();
  return (
    <Row gap="xs" align="stretch" wraps={isLargeText} style={styles.row}>
      {CHOICES.map(({ rhythm, labelKey }) => (
        <Button
          key={rhythm}
          label={t(labelKey)}
          tone={getRhythmTone(rhythm)}
          variant="tinted"
          style={[
            styles.choice,
            !isLargeText && styles.narrowChoice,
            { borderColor: theme.tones[getRhythmTone(rhythm)].graphic },
          ]}
          onPress={() => dispatch(logRhythm(rhythm))}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignContent: "stretch", flexGrow: 1 },
  choice: { flexGrow: 1, minWidth: TARGET_SIZES.standard },
  narrowChoice: { paddingHorizontal: 2 },
});
