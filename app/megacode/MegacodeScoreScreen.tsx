import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { CriticalErrorList } from "../../components/megacode/CriticalErrorList";
import { RubricList } from "../../components/megacode/RubricList";
import { FailureReasons, ScoreSummary } from "../../components/megacode/ScoreSummary";
import { AppText } from "../../components/ui/AppText";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { useConfirmation } from "../../components/ui/ConfirmationProvider";
import { Grid } from "../../components/ui/Grid";
import { TitleBar } from "../../components/ui/TitleBar";
import { joinTextParts } from "../../src/format/joinTextParts";
import { getStandingErrors, getUnjudgedItems, gradeMegacode } from "../../src/megacode/scoring";
import { isMegacodeRecord } from "../../src/record/sessionRecord";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { scoreSaved } from "../../src/store/slices/historySlice";
import { markItems } from "../../src/store/thunks/megacodeThunks";
import { SPACING } from "../../src/ui/tokens";
import type { RouteProps } from "../navigation/routes";

/** Opens for a run that has just ended or is in Review, so its record is loaded. The total stays in view. */
export function MegacodeScoreScreen({
  navigation,
  route,
}: RouteProps<"MegacodeScore">): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const requestConfirmation = useConfirmation();
  const { sessionId } = route.params;
  const record = useAppSelector((state) => state.history.records[sessionId]);
  if (!isMegacodeRecord(record)) return null;

  const { session } = record;
  const grading = gradeMegacode(record);
  const unjudgedIds = getUnjudgedItems(grading.items).map(({ id }) => id);

  async function saveScore(): Promise<void> {
    if (unjudgedIds.length > 0) {
      const answer = await requestConfirmation({
        icon: "help-circle-outline",
        tone: "warning",
        isRisky: true,
        title: t("megacode.saveUnjudged.title", { count: unjudgedIds.length }),
        message: t("megacode.saveUnjudged.message"),
        confirmLabel: t("megacode.saveUnjudged.confirm"),
      });
      if (answer === "cancel") return;
    }
    dispatch(scoreSaved(grading.score));
    navigation.popTo("SessionReview", { sessionId });
  }

  const header = (
    <>
      <TitleBar
        overline={joinTextParts([t("review.kinds.megacode"), session.studentLabel])}
        title={t("megacode.score")}
      />
      <Card style={styles.summary}>
        <ScoreSummary
          score={grading.score}
          scenarioId={session.scenarioId}
          unjudgedCount={unjudgedIds.length}
          errorCount={getStandingErrors(grading).length}
        />
      </Card>
    </>
  );

  const footer = (
    <Grid columnCount={2}>
      <Button
        label={t("megacode.tickRest")}
        variant="tinted"
        size="medium"
        disabled={unjudgedIds.length === 0}
        onPress={() => dispatch(markItems(session, unjudgedIds, true))}
      />
      <Button label={t("megacode.saveScore")} size="medium" onPress={saveScore} />
    </Grid>
  );

  return (
    <ScreenLayout header={header} footer={footer}>
      {/* An error that comes from a mark is only counted above, so that marking it moves no row. */}
      <CriticalErrorList
        session={session}
        errors={grading.errors.filter(({ tMs }) => tMs !== null)}
      />
      <RubricList session={session} grading={grading} />
      {unjudgedIds.length === 0 && <FailureReasons score={grading.score} />}
      <AppText variant="caption" tone="neutral" align="center">
        {t("megacode.saveHint")} {t("megacode.practiceOnly")}
      </AppText>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({ summary: { paddingVertical: SPACING.md } });
