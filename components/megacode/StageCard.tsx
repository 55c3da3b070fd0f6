import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { type StageId, STAGES } from "../../src/megacode/scenarios";
import { createStylesHook } from "../../src/ui/appearance";
import { RADII, SPACING } from "../../src/ui/tokens";
import { EcgStrip } from "../protocols/EcgStrip";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { BulletList } from "../ui/BulletList";
import { Card } from "../ui/Card";
import { Grid } from "../ui/Grid";
import { NumericReadout } from "../ui/NumericReadout";
import { Row } from "../ui/Stack";

export function StageCard({ stageId }: { stageId: StageId }): ReactElement {
  const { t } = useTranslation();
  const { stripId, vitals } = STAGES[stageId];
  const { title, cue, actions } = t(`scenarios.stages.${stageId}`, { returnObjects: true });
  return (
    <Card>
      <Row wraps justify="space-between">
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {!vitals && <Badge label={t("answers.noPulse.label")} tone="danger" icon="heart-dislike" />}
      </Row>
      <EcgStrip stripId={stripId} tone={vitals ? "primary" : "danger"} />
      {vitals && (
        <Grid columnCount={3}>
          <VitalSign
            label={t("megacode.vitals.heartRate")}
            value={String(vitals.heartRateBpm)}
            unit="/min"
          />
          <VitalSign label={t("megacode.vitals.bloodPressure")} value={vitals.bloodPressureMmHg} />
          <VitalSign
            label={t("megacode.vitals.spo2")}
            value={String(vitals.spo2Percent)}
            unit="%"
          />
        </Grid>
      )}
      <AppText variant="detail">{cue}</AppText>
      <AppText variant="overline" tone="neutral">
        {t("megacode.expectedActions")}
      </AppText>
      <BulletList items={actions} variant="detail" />
    </Card>
  );
}

function VitalSign({
  label,
  ...readout
}: {
  label: string;
  value: string;
  unit?: string;
}): ReactElement {
  const styles = useStyles();
  return (
    <View accessible style={styles.vitalSign}>
      <AppText variant="caption" tone="neutral">
        {label}
      </AppText>
      <NumericReadout fontSize={21} {...readout} />
    </View>
  );
}

const useStyles = createStylesHook(({ theme }) => ({
  vitalSign: { backgroundColor: theme.inset, borderRadius: RADII.badge, padding: SPACING.sm },
}));
