import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { describeFailureReasons, describeVerdict } from "../../src/format/describeScore";
import { getVerdict } from "../../src/megacode/verdict";
import type { MegacodeScore, ScenarioId } from "../../src/record/megacodeRecord";
import type { TrainingResult } from "../../src/review/trainingResult";
import type { Tone } from "../../src/ui/themes";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { Banner } from "../ui/Banner";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { NumericReadout } from "../ui/NumericReadout";
import { ProgressRing } from "../ui/ProgressRing";
import { Column, Row } from "../ui/Stack";
import { useAnnouncement } from "../ui/useAnnouncement";

interface Props {
  score: MegacodeScore;
  scenarioId: ScenarioId;
  unjudgedCount?: number;
  errorCount: number;
}

/** The total, the verdict and any critical errors. Its height is fixed, so a tick moves nothing. */
export function ScoreSummary({
  score,
  scenarioId,
  unjudgedCount = 0,
  errorCount,
}: Props): ReactElement {
  const { t } = useTranslation();
  const tone = unjudgedCount > 0 ? "primary" : getVerdictTone(getVerdict(score), errorCount);
  const verdict =
    unjudgedCount > 0
      ? t("megacode.itemsToJudge", { count: unjudgedCount })
      : describeVerdict(score, t);
  const errorText = errorCount > 0 && t("megacode.errorCount", { count: errorCount });
  const accessibleName = [`${t("megacode.score")} ${score.total}`, verdict, errorText]
    .filter(Boolean)
    .join(", ");
  useAnnouncement(accessibleName);

  return (
    <FontScaleLimit maxScale={1.1}>
      <Row gap="lg" accessible role="group" aria-label={accessibleName} style={styles.row}>
        <ProgressRing progress={score.total / 100} size={84} strokeWidth={9} tone={tone}>
          <NumericReadout value={String(score.total)} fontSize={30} align="center" />
        </ProgressRing>
        <Column grows gap="xs" align="flex-start">
          <AppText variant="title" tone={tone}>
            {verdict}
          </AppText>
          <AppText variant="footnote" tone="neutral">
            {t(`scenarios.cases.${scenarioId}.title`)}
          </AppText>
          {errorText ? (
            <Badge label={errorText} tone="danger" icon="alert-circle" />
          ) : (
            <Badge label={t(`megacode.standards.${score.standard}`)} tone="neutral" />
          )}
        </Column>
      </Row>
    </FontScaleLimit>
  );
}

/** A pass is green only if it has no critical error. */
export function getVerdictTone(verdict: TrainingResult["verdict"], errorCount: number): Tone {
  if (verdict === "pass") return errorCount > 0 ? "warning" : "success";
  return verdict === "notPassed" ? "danger" : "neutral";
}

export function FailureReasons({ score }: { score: MegacodeScore }): ReactElement | null {
  const { t } = useTranslation();
  const reasons = describeFailureReasons(score, t);
  return reasons.length === 0 ? null : (
    <Banner tone="warning" icon="alert-circle-outline" message={reasons.join(" ")} />
  );
}

const styles = StyleSheet.create({ row: { minHeight: 88 } });
