import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { describeOutcome } from "../../src/format/describeSummary";
import { type Outcome, OUTCOMES } from "../../src/record/sessionRecord";
import { createStylesHook } from "../../src/ui/appearance";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { useSurfaceStyles } from "../ui/Card";
import { Grid } from "../ui/Grid";
import { IconBadge } from "../ui/IconBadge";
import { Touchable } from "../ui/Touchable";
import { OUTCOME_STYLES } from "./eventStyles";

interface Props {
  outcomes: readonly (Outcome | null)[];
  value: Outcome | null | undefined;
  onChange: (outcome: Outcome | null) => void;
}

/** Selects an outcome, and ends nothing. */
export function OutcomeChoice({ outcomes, value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const surfaces = useSurfaceStyles();

  return (
    <View role="radiogroup" aria-label={t("review.figures.outcome")}>
      <Grid columnCount={outcomes.length === OUTCOMES.length ? outcomes.length : 2}>
        {outcomes.map((outcome) => (
          <Touchable
            key={outcome}
            role="radio"
            aria-checked={outcome === value}
            style={[surfaces.tile, styles.option, outcome === value && styles.selected]}
            onPress={() => onChange(outcome)}
          >
            <IconBadge {...OUTCOME_STYLES[outcome ?? "none"]} size={36} />
            <AppText variant="detail" weight="bold">
              {describeOutcome(outcome, false, t)}
            </AppText>
          </Touchable>
        ))}
      </Grid>
    </View>
  );
}

const useStyles = createStylesHook(({ theme, isLargeText }) => ({
  option: {
    alignItems: "center",
    borderWidth: 2,
    flexDirection: isLargeText ? "row" : "column",
    gap: isLargeText ? SPACING.md : SPACING.xs,
    paddingHorizontal: isLargeText ? SPACING.md : 0,
    paddingVertical: SPACING.sm,
  },
  selected: { backgroundColor: theme.tones.primary.tint, borderColor: theme.tones.primary.graphic },
}));
