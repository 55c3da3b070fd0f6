import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { useAppearance } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { SPACING } from "../../src/ui/tokens";
import { Button } from "./Button";
import { Row } from "./Stack";

interface Props<Value> {
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** Follows each label in its accessible name, where several groups share a screen. */
  groupName?: string;
  tone?: Tone;
}

/** A row of buttons of which at most one is selected. It wraps at large text sizes. */
export function ChoiceChips<Value>({
  options,
  value,
  onChange,
  groupName,
  tone = "primary",
}: Props<Value>): ReactElement {
  const { isLargeText } = useAppearance();

  return (
    <Row
      role="radiogroup"
      aria-label={groupName}
      align="stretch"
      wraps={isLargeText}
      style={styles.row}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Button
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            aria-label={groupName ? `${option.label}, ${groupName}` : option.label}
            label={option.label}
            tone={isSelected ? tone : "neutral"}
            variant={isSelected ? "solid" : "outlined"}
            size="medium"
            style={[styles.chip, !isLargeText && styles.narrowChip]}
            onPress={() => onChange(option.value)}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6 },
  chip: { flexGrow: 1, minHeight: 48 },
  narrowChip: { paddingHorizontal: SPACING.xs },
});
