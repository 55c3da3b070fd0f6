import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeFailedItems } from "../../src/format/describeScore";
import { joinTextParts } from "../../src/format/joinTextParts";
import { getStandingErrors, gradeMegacode } from "../../src/megacode/scoring";
import { DIMENSION_IDS } from "../../src/record/megacodeRecord";
import type { MegacodeRecord } from "../../src/record/sessionRecord";
import { AppText } from "../ui/AppText";
import { Badge } from "../ui/Badge";
import { BulletList } from "../ui/BulletList";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { Column, Row } from "../ui/Stack";
import { CriticalErrorList } from "./CriticalErrorList";
import { DimensionMeter } from "./DimensionMeter";
import { FailureReasons, ScoreSummary } from "./ScoreSummary";

/** A Megacode's locked score, or the offer to score it. */
export function ReviewScore({ record }: { record: MegacodeRecord }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session } = record;
  const { score, scenarioId } = session;
  const errors = getStandingErrors(gradeMegacode(record));
  const failedItems = score ? describeFailedItems(score, t) : [];

  return (
    <>
      <Card>
        <Row>
          <Badge
            label={joinTextParts([t("megacode.training"), session.studentLabel])}
            tone="primary"
            icon="school"
          />
        </Row>
        {score ? (
          <ScoreSummary score={score} scenarioId={scenarioId} errorCount={errors.length} />
        ) : (
          <>
            <Column>
              <AppText variant="title">{t("megacode.notScored")}</AppText>
              <AppText variant="footnote" tone="neutral">
                {t(`scenarios.cases.${scenarioId}.title`)}
              </AppText>
            </Column>
            <Button
              label={t("megacode.scoreNow")}
              onPress={() => navigation.navigate("MegacodeScore", { sessionId: session.id })}
            />
          </>
        )}
        <Button
          label={t("megacode.nextStudent")}
          icon="person-add-outline"
          variant="tinted"
          onPress={() => navigation.navigate("MegacodeSetup", { scenarioId })}
        />
      </Card>
      <CriticalErrorList session={session} errors={errors} />
      {score && (
        <Card>
          <FailureReasons score={score} />
          {DIMENSION_IDS.map((dimensionId) => (
            <DimensionMeter
              key={dimensionId}
              dimensionId={dimensionId}
              points={score.dimensions[dimensionId]}
            />
          ))}
          {failedItems.length > 0 && (
            <Column gap="sm">
              <AppText variant="overline" tone="neutral">
                {t("megacode.failedItems")}
              </AppText>
              <BulletList items={failedItems} variant="detail" bulletTone="warning" />
            </Column>
          )}
          <AppText variant="caption" tone="neutral" align="center">
            {t("megacode.practiceOnly")}
          </AppText>
        </Card>
      )}
    </>
  );
}
