import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import { RHYTHM_CODES } from "../../src/record/sessionEvent";
import { useAppDispatch } from "../../src/store/hooks";
import { logRhythm } from "../../src/store/thunks/eventThunks";
import { useAppearance } from "../../src/ui/appearance";
import { Button } from "../ui/Button";
import { Row } from "../ui/Stack";
import { RHYTHM_TONES } from "./eventStyles";

export function RhythmChoices(): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useAppearance();
  const dispatch = useAppDispatch();
  return (
    <Row gap="xs" align="stretch" wraps={isLargeText} style={styles.row}>
      {RHYTHM_CODES.map((rhythm) => (
        <Button
          key={rhythm}
          label={rhythm === "organized" ? t("events.rosc") : t(`events.shortRhythms.${rhythm}`)}
          tone={RHYTHM_TONES[rhythm]}
          variant="tinted"
          size="medium"
          guardMs={LOG_GUARD_MS}
          style={
            isLargeText
              ? styles.wrappingChoice
              : [styles.choice, rhythm === "asystole" && styles.wideChoice]
          }
          onPress={() => dispatch(logRhythm(rhythm))}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignContent: "stretch", flexGrow: 1 },
  choice: { flex: 1, paddingHorizontal: 0 },
  wideChoice: { flex: 1.4 },
  wrappingChoice: { flexGrow: 1 },
});
