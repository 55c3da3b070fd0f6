import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { describeEvent } from "../../src/format/describeEvent";
import { describeStory } from "../../src/format/describeScore";
import { getStageId, SCENARIOS } from "../../src/megacode/scenarios";
import { STAGES } from "../../src/megacode/stages";
import type { ScenarioId } from "../../src/record/megacodeRecord";
import { SPACING } from "../../src/ui/tokens";
import { EcgStrip } from "../protocols/EcgStrip";
import { AppText } from "../ui/AppText";
import { BulletList } from "../ui/BulletList";
import { Card } from "../ui/Card";

interface Props {
  scenarioId: ScenarioId;
  stageIndex: number;
}

/** What the instructor tells the student, and what the student should then do. */
export function StageCard({ scenarioId, stageIndex }: Props): ReactElement {
  const { t } = useTranslation();
  const stageId = getStageId(scenarioId, stageIndex);
  const { stripId, vitals, rateBpm } = STAGES[stageId];
  const { cue, actions } = t(`scenarios.stages.${stageId}`, { returnObjects: true });

  return (
    <Card style={styles.card}>
      {stageIndex === 0 && <AppText variant="detail">{describeStory(scenarioId, t)}</AppText>}
      <AppText variant="detail">{cue}</AppText>
      <EcgStrip stripId={stripId} tone={vitals ? "primary" : "danger"} height={40} />
      <AppText variant="footnote" weight="bold" tone={vitals ? "primary" : "danger"}>
        {vitals
          ? describeEvent({ type: "vitals", payload: { ...vitals, heartRateBpm: rateBpm } }, t)
          : t("answers.noPulse.label")}
      </AppText>
      <AppText variant="overline" tone="neutral">
        {t("megacode.expectedActions")}
      </AppText>
      <BulletList items={actions} variant="detail" gap="none" />
    </Card>
  );
}

export function CauseCard({ scenarioId }: Pick<Props, "scenarioId">): ReactElement {
  const { t } = useTranslation();
  const { clues, treatment } = t(`scenarios.cases.${scenarioId}`, { returnObjects: true });

  return (
    <Card style={styles.card}>
      <AppText variant="label">
        {t("megacode.cause", { cause: t(`causes.${SCENARIOS[scenarioId].causeId}.name`) })}
      </AppText>
      <AppText variant="overline" tone="neutral">
        {t("megacode.cluesIfAsked")}
      </AppText>
      <BulletList items={clues} variant="detail" gap="none" />
      <AppText variant="overline" tone="neutral">
        {t("megacode.treatment")}
      </AppText>
      <AppText variant="detail">{treatment}</AppText>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
