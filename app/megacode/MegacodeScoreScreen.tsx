import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { RubricList } from "../../components/megacode/RubricList";
import { FailureReasons, ScoreSummary } from "../../components/megacode/ScoreSummary";
import { ShockWarning } from "../../components/megacode/ShockWarning";
import { AppText } from "../../components/ui/AppText";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { TitleBar } from "../../components/ui/TitleBar";
import { joinTextParts } from "../../src/format/joinTextParts";
import { gradeMegacode } from "../../src/megacode/scoring";
import { getRecordedMs } from "../../src/record/sessionRecord";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { saveScore } from "../../src/store/thunks/megacodeThunks";
import type { RouteProps } from "../navigation/routes";

/** Opens above the session's review, which has loaded the record. The total stays in view. */
export function MegacodeScoreScreen({
  navigation,
  route,
}: RouteProps<"MegacodeScore">): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { sessionId } = route.params;
  const record = useAppSelector((state) => state.history.records[sessionId]);
  const grading = record && gradeMegacode(record, getRecordedMs(record));
  if (!grading || !record.session.scenarioId) return null;

  function saveAndClose(): void {
    dispatch(saveScore(sessionId));
    navigation.goBack();
  }

  const header = (
    <>
      <TitleBar
        overline={joinTextParts([t("review.kinds.megacode"), record.session.studentLabel])}
        title={t("megacode.score")}
      />
      <Card>
        <ScoreSummary score={grading.score} scenarioId={record.session.scenarioId} />
      </Card>
    </>
  );
  return (
    <ScreenLayout
      header={header}
      footer={<Button label={t("megacode.saveScore")} onPress={saveAndClose} />}
    >
      <ShockWarning entries={record} />
      <RubricList grading={grading} />
      <FailureReasons score={grading.score} />
      <AppText variant="caption" tone="neutral" align="center">
        {t("megacode.saveHint")} {t("megacode.practiceOnly")}
      </AppText>
    </ScreenLayout>
  );
}
