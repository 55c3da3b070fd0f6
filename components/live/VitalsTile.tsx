import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeVitalFigures, type VitalRating } from "../../src/format/describeVitalFigures";
import { formatApproximateDuration } from "../../src/format/formatDuration";
import { useAppSelector } from "../../src/store/hooks";
import { selectPatient } from "../../src/store/selectors/sessionSelectors";
import { MINUTE_MS } from "../../src/time/time";
import { createStylesHook } from "../../src/ui/appearance";
import { getFontFamily } from "../../src/ui/fontFamily";
import type { Tone } from "../../src/ui/themes";
import { SPACING } from "../../src/ui/tokens";
import { useAgeMs } from "../session/useAgeMs";
import { AppText } from "../ui/AppText";
import { useSurfaceStyles } from "../ui/Card";
import { IconBadge } from "../ui/IconBadge";
import { Column, Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";
import { BreathCountdown } from "./BreathCountdown";
import { useLiveLayout } from "./useLiveLayout";

/** The last vital signs, with the age of the oldest. It opens the keypad for a new set. */
export function VitalsTile(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const surfaces = useSurfaceStyles();
  const navigation = useNavigation();
  const { isCompact } = useLiveLayout();
  const patient = useAppSelector(selectPatient);
  const timesMs = Object.values(patient.vitals).flatMap((measurement) => measurement?.tMs ?? []);
  const figures = describeVitalFigures(patient, t);
  const openKeypad = (): void => navigation.navigate("Vitals", {});

  return (
    <Row gap="xs" style={[surfaces.tile, styles.tile]}>
      {timesMs.length === 0 ? (
        <Touchable style={styles.content} onPress={openKeypad}>
          <IconBadge icon="add" size={34} />
          <Column grows>
            <AppText variant="label" tone="primary">
              {t("measurements.vitals")}
            </AppText>
            <AppText variant="caption" tone="neutral">
              {t(patient.episodeCount > 0 ? "session.roscTargets" : "session.noneYet")}
            </AppText>
          </Column>
        </Touchable>
      ) : (
        <Touchable style={styles.content} onPress={openKeypad}>
          {figures.map(({ label, value, rating }) => (
            <Column key={label}>
              <AppText variant="caption" weight="bold" tone="neutral">
                {label}
              </AppText>
              <AppText
                variant={isCompact || patient.airway ? "title" : "headline"}
                tone={rating && RATING_TONES[rating]}
                style={styles.figure}
              >
                {value}
                {rating && (
                  <AppText variant="caption" weight="heavy" tone={RATING_TONES[rating]}>
                    {RATING_MARKS[rating]}
                  </AppText>
                )}
              </AppText>
            </Column>
          ))}
          <VitalsAge tMs={Math.min(...timesMs)} />
        </Touchable>
      )}
      {patient.airway && <BreathCountdown />}
    </Row>
  );
}

const RATING_TONES: Record<VitalRating, Tone> = {
  low: "danger",
  high: "danger",
  onTarget: "success",
};
const RATING_MARKS: Record<VitalRating, string> = { low: "↓", high: "↑", onTarget: "" };

function VitalsAge({ tMs }: { tMs: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const ageMs = useAgeMs(tMs);
  return (
    <AppText variant="caption" tone="neutral" align="right" style={styles.age}>
      {ageMs < MINUTE_MS
        ? t("session.justNow")
        : t("session.age", { duration: formatApproximateDuration(ageMs, t) })}
    </AppText>
  );
}

const useStyles = createStylesHook(({ isLargeText, fontScale }) => ({
  tile: { paddingRight: 6, paddingVertical: isLargeText ? SPACING.sm : 0 },
  content: {
    alignItems: "center",
    alignSelf: "stretch",
    flex: 1,
    flexDirection: "row",
    flexWrap: isLargeText ? "wrap" : "nowrap",
    gap: isLargeText ? SPACING.md : 6,
    justifyContent: "space-between",
  },
  figure: { fontFamily: getFontFamily("heavy"), letterSpacing: 0 },
  age: { maxWidth: 42 * fontScale },
}));
