import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { ScenarioOption } from "../../components/megacode/ScenarioOption";
import { useStartSession } from "../../components/session/useStartSession";
import { Button } from "../../components/ui/Button";
import { ListCard } from "../../components/ui/ListCard";
import { MenuItem } from "../../components/ui/MenuItem";
import { SectionLabel } from "../../components/ui/SectionLabel";
import { Column } from "../../components/ui/Stack";
import { TextField } from "../../components/ui/TextField";
import { TitleBar } from "../../components/ui/TitleBar";
import { MAX_STUDENT_LABEL_LENGTH } from "../../src/input/limits";
import { getLengthError, parseRequiredText } from "../../src/input/parseInput";
import { opensWithPulse } from "../../src/megacode/scenarios";
import { SCENARIO_IDS } from "../../src/record/megacodeRecord";
import type { RouteProps } from "../navigation/routes";

/** For the next student, it opens on the scenario that was just run. */
export function MegacodeSetupScreen({
  navigation,
  route,
}: RouteProps<"MegacodeSetup">): ReactElement {
  const { t } = useTranslation();
  const startSession = useStartSession();
  const [scenarioId, setScenarioId] = useState(route.params?.scenarioId ?? SCENARIO_IDS[0]);
  const [labelText, setLabelText] = useState("");
  const error = getLengthError(labelText.trim(), MAX_STUDENT_LABEL_LENGTH);

  function startMegacode(): Promise<void> {
    const studentLabel = parseRequiredText(labelText, MAX_STUDENT_LABEL_LENGTH).value;
    return startSession({
      megacode: { scenarioId, studentLabel, practice: null },
      hasPulse: opensWithPulse(scenarioId),
    });
  }

  return (
    <ScreenLayout
      header={<TitleBar overline={t("megacode.training")} title={t("review.kinds.megacode")} />}
      footer={
        <Button
          label={t("megacode.start")}
          caption={t(`scenarios.cases.${scenarioId}.title`)}
          disabled={error !== null}
          onPress={startMegacode}
        />
      }
    >
      {!route.params && (
        <>
          <ListCard>
            <MenuItem
              icon="person-outline"
              title={t("practice.title")}
              subtitle={t("practice.hint")}
              onPress={() => navigation.navigate("PracticeSetup")}
            />
            <MenuItem
              icon="pulse"
              title={t("drill.name")}
              subtitle={t("drill.hint")}
              onPress={() => navigation.navigate("RhythmDrill")}
            />
          </ListCard>
          <SectionLabel>{t("megacode.testStudent")}</SectionLabel>
        </>
      )}
      <TextField
        label={t("megacode.studentField")}
        placeholder={t("megacode.studentPlaceholder")}
        value={labelText}
        error={error}
        enterKeyHint="done"
        onChangeText={setLabelText}
      />

      <Column gap="sm" role="radiogroup" aria-label={t("megacode.scenario")}>
        {SCENARIO_IDS.map((id) => (
          <ScenarioOption
            key={id}
            scenarioId={id}
            isSelected={id === scenarioId}
            onPress={() => setScenarioId(id)}
          />
        ))}
      </Column>
    </ScreenLayout>
  );
}
