import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeStory } from "../../src/format/describeScore";
import { opensWithPulse, SCENARIOS } from "../../src/megacode/scenarios";
import { STAGES } from "../../src/megacode/stages";
import type { ScenarioId } from "../../src/record/megacodeRecord";
import { createStylesHook, useTheme } from "../../src/ui/appearance";
import { SPACING } from "../../src/ui/tokens";
import { EcgStrip } from "../protocols/EcgStrip";
import { AppText } from "../ui/AppText";
import { useSurfaceStyles } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { ItemLayout } from "../ui/ItemLayout";
import { Column } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";

interface Props {
  scenarioId: ScenarioId;
  isSelected: boolean;
  onPress: () => void;
}

/** A scenario in the setup list. The selected one also shows its case and opening rhythm. */
export function ScenarioOption({ scenarioId, isSelected, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = useStyles();
  const surfaces = useSurfaceStyles();
  const { title, sequence } = t(`scenarios.cases.${scenarioId}`, { returnObjects: true });
  const hasPulse = opensWithPulse(scenarioId);
  const tone = hasPulse ? "primary" : "danger";
  const radio = isSelected ? (
    <Icon name="checkmark-circle" color={theme.tones.primary.graphic} size={26} />
  ) : (
    <Icon name="ellipse-outline" color={theme.controlOutline} size={26} />
  );
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      style={[surfaces.card, styles.option, isSelected && styles.selected]}
      onPress={onPress}
    >
      <ItemLayout
        icon={hasPulse ? "pulse" : "heart-dislike-outline"}
        tone={tone}
        title={title}
        subtitle={sequence}
        trailing={radio}
      />
      {isSelected && (
        <Column gap="sm" style={styles.details}>
          <AppText variant="detail">{describeStory(scenarioId, t)}</AppText>
          <EcgStrip
            stripId={STAGES[SCENARIOS[scenarioId].stageIds[0]].stripId}
            tone={tone}
            height={44}
          />
        </Column>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ theme }) => ({
  option: { gap: 0, paddingVertical: 2 },
  selected: {
    borderColor: theme.tones.primary.graphic,
    boxShadow: `0 0 0 1px ${theme.tones.primary.graphic}`,
  },
  details: { paddingBottom: SPACING.md },
}));
