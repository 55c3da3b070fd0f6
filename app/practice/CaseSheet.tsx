import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { AppText } from "../../components/ui/AppText";
import { Banner } from "../../components/ui/Banner";
import { BottomSheet } from "../../components/ui/BottomSheet";
import { BulletList } from "../../components/ui/BulletList";
import { Card } from "../../components/ui/Card";
import { describePracticeStory } from "../../src/format/describePractice";
import { countClueRequests } from "../../src/practice/narration";
import { useAppSelector } from "../../src/store/hooks";
import { selectSimulation } from "../../src/store/selectors/practiceSelectors";

/** The story, and the clues that the student has asked for. */
export function CaseSheet(): ReactElement | null {
  const { t } = useTranslation();
  const simulation = useAppSelector(selectSimulation);
  if (!simulation) return null;

  const { scenarioId, timeline } = simulation.run;
  const { title, clues } = t(`scenarios.cases.${scenarioId}`, { returnObjects: true });
  const knownClues = clues.slice(0, countClueRequests(timeline));

  return (
    <BottomSheet title={title}>
      <Card>
        <AppText>{describePracticeStory(simulation.practiceCase, t)}</AppText>
        {knownClues.length > 0 && <BulletList items={knownClues} />}
      </Card>
      <Banner tone="primary" icon="information-circle-outline" message={t("practice.howTo")} />
    </BottomSheet>
  );
}
