import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { CriticalErrorList } from "../../components/megacode/CriticalErrorList";
import { RubricItem } from "../../components/megacode/RubricItem";
import { RubricList } from "../../components/megacode/RubricList";
import { CauseCard, StageCard } from "../../components/megacode/StageCard";
import { useStage } from "../../components/megacode/useStage";
import { BottomSheet } from "../../components/ui/BottomSheet";
import { Button } from "../../components/ui/Button";
import { Grid } from "../../components/ui/Grid";
import { ListCard } from "../../components/ui/ListCard";
import { SegmentedChoice } from "../../components/ui/SegmentedChoice";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import {
  selectMegacodeSession,
  selectRunningGrading,
  selectStageItems,
} from "../../src/store/selectors/megacodeSelectors";
import { enterStage } from "../../src/store/thunks/megacodeThunks";
import type { RouteProps } from "../navigation/routes";

/** The stage and the rubric of a running Megacode. The clock keeps running above it. */
export function InstructorSheet({ route }: RouteProps<"Instructor">): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const session = useAppSelector(selectMegacodeSession);
  const grading = useAppSelector(selectRunningGrading);
  const stageItems = useAppSelector(selectStageItems);
  const { stageIndex, stageCount, stageId, nextStageId } = useStage();
  const [showsRubric, setShowsRubric] = useState(route.params?.showsRubric ?? false);
  if (!grading || !session) return null;

  const viewOptions = [
    { value: false, label: t("megacode.stage") },
    { value: true, label: t("megacode.rubric") },
  ];

  const stageButtons = (
    <Grid columnCount={2}>
      <Button
        label={t("common.back")}
        tone="neutral"
        variant="outlined"
        size="small"
        disabled={stageIndex === 0}
        onPress={() => dispatch(enterStage(stageIndex - 1))}
      />
      <Button
        label={t("megacode.nextStage")}
        size="small"
        disabled={!nextStageId}
        onPress={() => dispatch(enterStage(stageIndex + 1))}
      />
    </Grid>
  );

  return (
    <BottomSheet
      isFullHeight
      scrollResetKey={showsRubric ? "rubric" : stageIndex}
      title={t(`scenarios.stages.${stageId}.title`)}
      subtitle={t("megacode.stagePosition", { stageNumber: stageIndex + 1, stageCount })}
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
        <>
          <CriticalErrorList session={session} errors={grading.errors} />
          <RubricList session={session} grading={grading} />
        </>
      ) : (
        <>
          <StageCard scenarioId={session.scenarioId} stageIndex={stageIndex} />
          <ListCard>
            {stageItems.map((item) => (
              <RubricItem key={item.id} session={session} item={item} />
            ))}
          </ListCard>
          <CauseCard scenarioId={session.scenarioId} />
        </>
      )}
    </BottomSheet>
  );
}
