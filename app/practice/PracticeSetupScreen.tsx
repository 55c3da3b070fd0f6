import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { useStartPractice } from "../../components/practice/useStartPractice";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { ListCard } from "../../components/ui/ListCard";
import { RadioCard } from "../../components/ui/RadioCard";
import { SectionLabel } from "../../components/ui/SectionLabel";
import { Column } from "../../components/ui/Stack";
import { SwitchItem } from "../../components/ui/SwitchItem";
import { TitleBar } from "../../components/ui/TitleBar";
import { SCENARIO_IDS, type ScenarioId } from "../../src/record/megacodeRecord";

/** Lists the cases by title alone, so that no rhythm is given away. */
export function PracticeSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const startPractice = useStartPractice();
  const [scenarioId, setScenarioId] = useState<ScenarioId | null>(null);
  const [isCoached, setIsCoached] = useState(false);

  return (
    <ScreenLayout
      header={<TitleBar overline={t("megacode.training")} title={t("practice.title")} />}
      footer={
        <Button
          label={t("practice.start")}
          icon="play"
          onPress={() => startPractice(scenarioId ? [scenarioId] : SCENARIO_IDS, isCoached)}
        />
      }
    >
      <Banner tone="primary" icon="information-circle-outline" message={t("practice.howTo")} />
      <ListCard>
        <SwitchItem
          icon="bulb-outline"
          title={t("practice.coach")}
          subtitle={t("practice.coachHint")}
          isOn={isCoached}
          onChange={setIsCoached}
        />
      </ListCard>
      <SectionLabel>{t("practice.case")}</SectionLabel>
      <Column gap="sm" role="radiogroup" aria-label={t("practice.case")}>
        <RadioCard
          title={t("practice.randomCase")}
          isSelected={scenarioId === null}
          onPress={() => setScenarioId(null)}
        />
        {SCENARIO_IDS.map((id) => (
          <RadioCard
            key={id}
            title={t(`scenarios.cases.${id}.title`)}
            isSelected={id === scenarioId}
            onPress={() => setScenarioId(id)}
          />
        ))}
      </Column>
    </ScreenLayout>
  );
}
