import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { CountCard } from "../../components/practice/CountCard";
import { DrillQuestionView, RhythmFeature } from "../../components/practice/DrillQuestionView";
import { EcgStrip } from "../../components/protocols/EcgStrip";
import { Button } from "../../components/ui/Button";
import { Card } from "../../components/ui/Card";
import { useGuardedView } from "../../components/ui/PressGuardProvider";
import { ProgressBar } from "../../components/ui/ProgressBar";
import { SectionLabel } from "../../components/ui/SectionLabel";
import { TitleBar } from "../../components/ui/TitleBar";
import { joinTextParts } from "../../src/format/joinTextParts";
import { createDrill, DRILL_LENGTH } from "../../src/practice/drill";
import { type DrillRhythmId, getDrillStripId } from "../../src/practice/drillRhythms";
import { useServices } from "../../src/services/ServicesContext";

export function RhythmDrillScreen(): ReactElement {
  const { clock } = useServices();
  const [seed, setSeed] = useState(() => clock.getReading().wallClockMs);
  return <Drill key={seed} seed={seed} onRestart={() => setSeed(seed + 1)} />;
}

function Drill({ seed, onRestart }: { seed: number; onRestart: () => void }): ReactElement {
  const { t } = useTranslation();
  const [answerIds, setAnswerIds] = useState<DrillRhythmId[]>([]);
  const [questionIndex, setQuestionIndex] = useState(0);
  const questions = createDrill(seed, answerIds);
  const question = questions[questionIndex];
  const answerId = answerIds[questionIndex];
  const positionText =
    questionIndex < DRILL_LENGTH
      ? t("history.tally", { metCount: questionIndex + 1, totalCount: DRILL_LENGTH })
      : t("drill.secondLook");
  useGuardedView(String(questionIndex));

  const header = (
    <>
      <TitleBar
        overline={joinTextParts([t("drill.name"), question && positionText])}
        title={t(question ? "drill.prompt" : "drill.finished")}
      />
      <ProgressBar progress={answerIds.length / questions.length} />
    </>
  );

  if (!question) {
    const missedIds = questions
      .slice(0, DRILL_LENGTH)
      .map(({ rhythmId }) => rhythmId)
      .filter((rhythmId, index) => rhythmId !== answerIds[index]);
    return (
      <ScreenLayout
        header={header}
        footer={<Button label={t("drill.again")} onPress={onRestart} />}
      >
        <DrillResult missedIds={missedIds} />
      </ScreenLayout>
    );
  }

  return (
    <ScreenLayout
      header={header}
      scrollResetKey={questionIndex}
      footer={
        <Button
          label={t("common.next")}
          disabled={!answerId}
          onPress={() => setQuestionIndex(questionIndex + 1)}
        />
      }
    >
      <DrillQuestionView
        question={question}
        answerId={answerId}
        onAnswer={(chosenId) => setAnswerIds([...answerIds, chosenId])}
      />
    </ScreenLayout>
  );
}

function DrillResult({ missedIds }: { missedIds: DrillRhythmId[] }): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <CountCard
        rightCount={DRILL_LENGTH - missedIds.length}
        totalCount={DRILL_LENGTH}
        title={t("drill.rightFirstTime")}
      />
      {missedIds.length > 0 && <SectionLabel>{t("drill.toRemember")}</SectionLabel>}
      {missedIds.map((rhythmId) => (
        <Card key={rhythmId}>
          <RhythmFeature rhythmId={rhythmId} />
          <EcgStrip stripId={getDrillStripId(rhythmId)} />
        </Card>
      ))}
    </>
  );
}
