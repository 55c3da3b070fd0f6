import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeFailureReasons, describeVerdict } from "../../src/format/describeScore";
import { isPassingScore } from "../../src/megacode/verdict";
import type { MegacodeScore, ScenarioId } from "../../src/record/megacodeRecord";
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
}

/** The total and the verdict. Its height is the same for any score, so a tick moves nothing. */
export function ScoreSummary({ score, scenarioId }: Props): ReactElement {
  const { t } = useTranslation();
  const isPass = isPassingScore(score);
  const tone = isPass ? "success" : "warning";
  const verdict = describeVerdict(score, t);
  const accessibleName = `${t("megacode.score")} ${score.total}, ${verdict}`;
  useAnnouncement(accessibleName);
  return (
    <FontScaleLimit maxScale={1.2}>
      <Row
        gap="lg"
        accessible
        role="group"

        aria-label={accessibleName}
      >
        <ProgressRing progress={score.total / 100} size={84} strokeWidth={9} tone={tone}>
          <NumericReadout value={String(score.total)} fontSize={30} align="center" />
        </ProgressRing>
        <Column grows gap="xs" align="flex-start">
          <Badge label={verdict} tone={tone} icon={isPass ? "checkmark-circle" : "alert-circle"} />
          <AppText variant="label">{t(`scenarios.cases.${scenarioId}.title`)}</AppText>
          <AppText variant="footnote" tone="neutral">
            {t(`megacode.standards.${score.standard}`)}
          </AppText>
        </Column>
      </Row>
    </FontScaleLimit>
  );
}

export function FailureReasons({ score }: { score: MegacodeScore }): ReactElement | null {
  const { t } = useTranslation();
  const reasons = describeFailureReasons(score, t);
  return reasons.length === 0 ? null : (
    <Banner tone="warning" icon="alert-circle-outline" message={reasons.join(" ")} />
  );
}
