import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { joinTextParts } from "../../src/format/joinTextParts";
import { STAGES } from "../../src/megacode/stages";
import type { Debrief } from "../../src/practice/debrief";
import type { ScenarioId } from "../../src/record/megacodeRecord";
import { useAppearance } from "../../src/ui/appearance";
import { SPACING, TARGET_SIZES } from "../../src/ui/tokens";
import { EcgStrip } from "../protocols/EcgStrip";
import { getRhythmTone } from "../session/eventStyles";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { ListCard } from "../ui/ListCard";
import { Column, Row } from "../ui/Stack";
import { CountCard } from "./CountCard";
import { DecisionRow } from "./DecisionRow";

interface Props {
  scenarioId: ScenarioId;
  debrief: Debrief;
}

/** The count of right decisions, then each stage with its own. */
export function DebriefView({ scenarioId, debrief }: Props): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useAppearance();

  return (
    <>
      <DebriefSummary debrief={debrief} />
      {debrief.stages.map(({ stageId, decisions }, stageIndex) => (
        <ListCard key={stageIndex}>
          <Row style={styles.stage}>
            <Column grows>
              <AppText variant="heading" role="heading">
                {joinTextParts([String(stageIndex + 1), t(`scenarios.stages.${stageId}.title`)])}
              </AppText>
            </Column>
            {!isLargeText && (
              <View style={styles.strip}>
                <EcgStrip
                  stripId={STAGES[stageId].stripId}
                  tone={getRhythmTone(STAGES[stageId].rhythm)}
                  height={34}
                />
              </View>
            )}
          </Row>
          {decisions.map((decision, index) => (
            <DecisionRow
              key={index}
              scenarioId={scenarioId}
              stageId={stageId}
              decision={decision}
            />
          ))}
        </ListCard>
      ))}
    </>
  );
}

function DebriefSummary({
  debrief: { rightCount, decisionCount, errors },
}: Pick<Props, "debrief">): ReactElement {
  const { t } = useTranslation();

  return (
    <CountCard
      rightCount={rightCount}
      totalCount={decisionCount}
      title={t("practice.rightAndOnTime")}
    >
      {errors.length > 0 ? (
        <Badge
          label={t("megacode.errorCount", { count: errors.length })}
          tone="danger"
          icon="alert-circle"
        />
      ) : (
        <Badge label={t("practice.noErrors")} tone="success" icon="checkmark" />
      )}
    </CountCard>
  );
}

const styles = StyleSheet.create({
  stage: { minHeight: TARGET_SIZES.gloved, paddingVertical: SPACING.sm },
  strip: { width: 120 },
});
