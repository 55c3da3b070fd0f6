import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { RubricList } from "../../components/megacode/RubricList";
import { StageCard } from "../../components/megacode/StageCard";
import { AppText } from "../../components/ui/AppText";
import { BottomSheet } from "../../components/ui/BottomSheet";
import { Button } from "../../components/ui/Button";
import { Grid } from "../../components/ui/Grid";
import { SegmentedChoice } from "../../components/ui/SegmentedChoice";
import { SCENARIOS } from "../../src/megacode/scenarios";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import {
  selectMegacodeSession,
  selectRunningGrading,
  selectStageIndex,
} from "../../src/store/selectors/megacodeSelectors";
import { enterStage } from "../../src/store/thunks/megacodeThunks";

/** The stage and the rubric of a running Megacode. The clock keeps running above it. */
export function InstructorSheet(): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectMegacodeSession);
  const stageIndex = useAppSelector(selectStageIndex);
  const grading = useAppSelector(selectRunningGrading);
  const [showsRubric, setShowsRubric] = useState(false);
  if (!grading || !session) return null;

  const { scenarioId } = session;
  const { stageIds } = SCENARIOS[scenarioId];
  const viewOptions = [
    { value: false, label: t("megacode.stage") },
    { value: true, label: t("megacode.rubric") },
  ];
  const stageButtons = (
    <Grid columnCount={2}>
      <Button
        label={t("protocols.previousStep")}
        tone="neutral"
        variant="outlined"
        size="small"
        disabled={stageIndex === 0}
        onPress={() => dispatch(enterStage(stageIndex - 1))}
      />
      <Button
        label={t("megacode.nextStage")}
        size="small"
        disabled={stageIndex >= stageIds.length - 1}
        onPress={() => dispatch(enterStage(stageIndex + 1))}
      />
    </Grid>
  );

  return (
    <BottomSheet
      isFullHeight
      title={t("megacode.stagePosition", {
        stageNumber: stageIndex + 1,
        stageCount: stageIds.length,
      })}
      subtitle={t("megacode.runningScore", { total: grading.score.total })}
      toolbar={
        <SegmentedChoice
          testID="instructor-view"
          options={viewOptions}
          value={showsRubric}
          onChange={setShowsRubric}
        />
      }
      footer={!showsRubric && stageButtons}
    >
      {showsRubric ? (
        <RubricList grading={grading} />
      ) : (
        <>
          <StageCard stageId={stageIds[stageIndex] ?? stageIds[0]} />
          <AppText variant="footnote" tone="neutral">
            {t(`scenarios.cases.${scenarioId}.story`)}
          </AppText>
        </>
      )}
    </BottomSheet>
  );
}
