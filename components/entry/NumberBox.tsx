import type { ReactElement } from "react";
import { NO_VALUE } from "../../src/format/formatDuration";
import { createStylesHook } from "../../src/ui/appearance";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { useSurfaceStyles } from "../ui/Card";
import { NumericReadout } from "../ui/NumericReadout";
import { Touchable } from "../ui/Touchable";

interface Props {
  label: string;
  text: string;
  unit: string;
  isActive: boolean;
  isInvalid: boolean;
  /** A wide box has its unit beside its label, which saves a line. */
  isWide: boolean;
  onPress: () => void;
}

/** A field that the keypad fills. */
export function NumberBox({
  label,
  text,
  unit,
  isActive,
  isInvalid,
  isWide,
  onPress,
}: Props): ReactElement {
  const styles = useStyles();
  const surfaces = useSurfaceStyles();

  return (
    <Touchable
      isUnguarded
      role="radio"
      aria-checked={isActive}
      aria-label={`${label}, ${text || NO_VALUE} ${unit}`}
      style={[surfaces.tile, styles.box, isActive && styles.active, isInvalid && styles.invalid]}
      onPress={onPress}
    >
      <AppText variant="caption" tone="neutral">
        {isWide ? `${label} (${unit})` : label}
      </AppText>
      <NumericReadout value={text || NO_VALUE} tone={text ? undefined : "neutral"} fontSize={26} />
      {!isWide && (
        <AppText variant="caption" tone="neutral">
          {unit}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ theme }) => ({
  box: {
    borderWidth: 2,
    flex: 1,
    paddingLeft: SPACING.sm,
    paddingRight: 2,
    paddingVertical: SPACING.xs,
  },
  active: { borderColor: theme.tones.primary.graphic },
  invalid: { borderColor: theme.tones.danger.graphic },
}));
