import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { joinTextParts } from "../../src/format/joinTextParts";
import type { DrillQuestion } from "../../src/practice/drill";
import {
  DRILL_RHYTHMS,
  type DrillRhythmId,
  getDrillStripId,
  hasDrillPulse,
} from "../../src/practice/drillRhythms";
import { MONITOR_COLORS, type Tone } from "../../src/ui/themes";
import { SPACING } from "../../src/ui/tokens";
import { useLiveLayout } from "../live/useLiveLayout";
import { MonitorPanel } from "../monitor/MonitorPanel";
import { EcgStrip } from "../protocols/EcgStrip";
import { useReadStep } from "../protocols/useProtocolNavigation";
import { AppText } from "../ui/AppText";
import { Button, type ButtonProps } from "../ui/Button";
import { Card } from "../ui/Card";
import { Divider } from "../ui/Divider";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { Grid } from "../ui/Grid";
import { Column } from "../ui/Stack";
import { useAnnouncement } from "../ui/useAnnouncement";

interface Props {
  question: DrillQuestion;
  answerId: DrillRhythmId | undefined;
  onAnswer: (answerId: DrillRhythmId) => void;
}

export function DrillQuestionView({
  question: { rhythmId, signal, choiceIds },
  answerId,
  onAnswer,
}: Props): ReactElement {
  const { t } = useTranslation();
  const readStep = useReadStep();
  const { isCompact, contentScale } = useLiveLayout();
  const isMiss = answerId !== undefined && answerId !== rhythmId;
  useAnnouncement(
    answerId
      ? t(isMiss ? "drill.itWas" : "drill.right", { rhythm: t(`drill.rhythms.${rhythmId}.name`) })
      : null,
  );

  function getChoiceStyle(
    choiceId: DrillRhythmId,
  ): Pick<ButtonProps, "tone" | "variant" | "caption"> {
    if (answerId && choiceId === rhythmId)
      return { tone: "success", variant: "solid", caption: t("practice.statuses.right") };
    return choiceId === answerId
      ? { tone: "danger", variant: "tinted", caption: t("drill.yourAnswer") }
      : { tone: "neutral", variant: "outlined" };
  }

  const heading = (
    <AppText variant="label" color={MONITOR_COLORS.ecg}>
      {joinTextParts([
        t(hasDrillPulse(rhythmId) ? "rhythms.organized.name" : "answers.noPulse.label"),
        signal.rateBpm !== null && signal.rateBpm > 0 && `${signal.rateBpm}/min`,
      ])}
    </AppText>
  );

  return (
    <>
      <FontScaleLimit maxScale={1.15}>
        <MonitorPanel
          signal={signal}
          heading={heading}
          style={{ height: (isCompact ? 140 : 190) * contentScale }}
        />
      </FontScaleLimit>
      <Grid columnCount={2}>
        {choiceIds.map((choiceId) => (
          <Button
            key={choiceId}
            {...getChoiceStyle(choiceId)}
            label={t(`drill.rhythms.${choiceId}.name`)}
            size="medium"
            style={styles.choice}
            onPress={() => answerId ?? onAnswer(choiceId)}
          />
        ))}
      </Grid>
      {answerId && (
        <Card style={styles.feedback}>
          <RhythmFeature rhythmId={rhythmId} />
          {isMiss && (
            <>
              <Divider />
              <RhythmFeature rhythmId={answerId} tone="danger" />
              <EcgStrip stripId={getDrillStripId(answerId)} tone="danger" height={44} />
            </>
          )}
          <Button
            label={t("drill.openTreatment")}
            variant="plain"
            size="small"
            onPress={() => readStep(DRILL_RHYTHMS[rhythmId].nodeId)}
          />
        </Card>
      )}
    </>
  );
}

/** A rhythm's name, and the feature that tells it from the others. */
export function RhythmFeature({
  rhythmId,
  tone,
}: {
  rhythmId: DrillRhythmId;
  tone?: Tone;
}): ReactElement {
  const { t } = useTranslation();

  return (
    <Column>
      <AppText variant="label" tone={tone}>
        {t(`drill.rhythms.${rhythmId}.name`)}
      </AppText>
      <AppText variant="detail" tone="neutral">
        {t(`drill.rhythms.${rhythmId}.feature`)}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  choice: { flexGrow: 1, minHeight: 66, paddingHorizontal: SPACING.xs },
  feedback: { gap: SPACING.sm, paddingBottom: SPACING.xs },
});
