import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EcgStrip } from "../../components/protocols/EcgStrip";
import { RHYTHM_TONES } from "../../components/session/eventStyles";
import { useLiveLayout } from "../../components/session/useLiveLayout";
import { AppText } from "../../components/ui/AppText";
import { BottomSheet, useCloseSheet } from "../../components/ui/BottomSheet";
import { useSurfaceStyles } from "../../components/ui/Card";
import { Grid } from "../../components/ui/Grid";
import { SectionLabel } from "../../components/ui/SectionLabel";
import { Row } from "../../components/ui/Stack";
import { Touchable } from "../../components/ui/Touchable";
import type { StripId } from "../../src/ecg/strips";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import type { RhythmCode } from "../../src/record/sessionEvent";
import { useAppDispatch } from "../../src/store/hooks";
import { logRhythm } from "../../src/store/thunks/eventThunks";
import { createStylesHook } from "../../src/ui/appearance";
import { SPACING } from "../../src/ui/tokens";

const STRIP_IDS: Record<RhythmCode, StripId> = {
  vf: "vf",
  pvt: "monomorphicVt",
  pea: "pea",
  asystole: "asystole",
  organized: "sinus",
};

export function RhythmPickerSheet(): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t("session.rhythm")} subtitle={t("sheets.rhythm.subtitle")}>
      <SectionLabel>{t("sheets.rhythm.shockable")}</SectionLabel>
      <Grid columnCount={2}>
        <RhythmOption rhythm="vf" />
        <RhythmOption rhythm="pvt" />
      </Grid>
      <SectionLabel>{t("sheets.rhythm.nonShockable")}</SectionLabel>
      <Grid columnCount={2}>
        <RhythmOption rhythm="pea" />
        <RhythmOption rhythm="asystole" />
      </Grid>
      <SectionLabel>{t("events.rhythms.organized")}</SectionLabel>
      <RhythmOption rhythm="organized" />
    </BottomSheet>
  );
}

function RhythmOption({ rhythm }: { rhythm: RhythmCode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const surfaces = useSurfaceStyles();
  const dispatch = useAppDispatch();
  const closeSheet = useCloseSheet();
  const { isCompact } = useLiveLayout();
  const hasPulse = rhythm === "organized";
  return (
    <Touchable
      guardMs={LOG_GUARD_MS}
      style={[surfaces.tile, styles.option, hasPulse && styles.pulseOption]}
      onPress={() => closeSheet(() => dispatch(logRhythm(rhythm)))}
    >
      <Row align="baseline">
        <AppText variant="heading" tone={hasPulse ? "success" : undefined}>
          {hasPulse ? t("sheets.rhythm.organized") : t(`events.rhythms.${rhythm}`)}
        </AppText>
        {rhythm === "pea" && (
          <AppText variant="footnote" tone="neutral">
            {t("sheets.rhythm.noPulse")}
          </AppText>
        )}
      </Row>
      <EcgStrip
        stripId={STRIP_IDS[rhythm]}
        tone={RHYTHM_TONES[rhythm]}
        height={isCompact ? 34 : 46}
      />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ theme }) => ({
  option: { gap: SPACING.sm, paddingHorizontal: 14, paddingVertical: SPACING.md },
  pulseOption: {
    backgroundColor: theme.tones.success.tint,
    borderColor: `${theme.tones.success.graphic}44`,
  },
}));
