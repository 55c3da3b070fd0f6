import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeStory } from "../../src/format/describeScore";
import { getStageId, opensWithPulse } from "../../src/megacode/scenarios";
import { STAGES } from "../../src/megacode/stages";
import type { ScenarioId } from "../../src/record/megacodeRecord";
import { EcgStrip } from "../protocols/EcgStrip";
import { AppText } from "../ui/AppText";
import { RadioCard } from "../ui/RadioCard";

interface Props {
  scenarioId: ScenarioId;
  isSelected: boolean;
  onPress: () => void;
}

/** A scenario in the instructor's list. The selected one also shows its story and opening rhythm. */
export function ScenarioOption({ scenarioId, ...selection }: Props): ReactElement {
  const { t } = useTranslation();
  const tone = opensWithPulse(scenarioId) ? "primary" : "danger";

  return (
    <RadioCard
      title={t(`scenarios.cases.${scenarioId}.title`)}
      subtitle={t(`scenarios.cases.${scenarioId}.sequence`)}
      {...selection}
    >
      <AppText variant="detail">{describeStory(scenarioId, t)}</AppText>
      <EcgStrip stripId={STAGES[getStageId(scenarioId, 0)].stripId} tone={tone} height={44} />
    </RadioCard>
  );
}
