import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { ScenarioOption } from "../../components/megacode/ScenarioOption";
import { useStudentForm } from "../../components/megacode/useStudentForm";
import { SectionLabel } from "../../components/ui/SectionLabel";
import { Column } from "../../components/ui/Stack";
import { TitleBar } from "../../components/ui/TitleBar";
import { SCENARIO_IDS, type ScenarioId } from "../../src/record/megacodeRecord";

export function MegacodeSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const [selectedId, setSelectedId] = useState<ScenarioId>(SCENARIO_IDS[0]);
  const { labelField, startButton } = useStudentForm(selectedId);
  return (
    <ScreenLayout
      header={<TitleBar overline={t("megacode.training")} title={t("review.kinds.megacode")} />}
      footer={startButton}
    >
      {labelField}
      <SectionLabel>{t("megacode.scenario")}</SectionLabel>
      <Column gap="sm" role="radiogroup" aria-label={t("megacode.scenario")}>
        {SCENARIO_IDS.map((scenarioId) => (
          <ScenarioOption
            key={scenarioId}
            scenarioId={scenarioId}
            isSelected={scenarioId === selectedId}
            onPress={() => setSelectedId(scenarioId)}
          />
        ))}
      </Column>
    </ScreenLayout>
  );
}
