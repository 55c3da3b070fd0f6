import type { ReactElement } from "react";
import { SPACING } from "../../src/ui/tokens";
import { Button } from "./Button";
import { Row } from "./Stack";

interface Props<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Pills that choose what a card shows. They wrap onto as many lines as they need. */
export function FilterChips<Value>({ options, value, onChange }: Props<Value>): ReactElement {
  return (
    <Row wraps gap="xs" role="radiogroup">
      {options.map((option) => (
        <Button
          key={option.label}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          tone={option.value === value ? "primary" : "neutral"}
          variant={option.value === value ? "tinted" : "outlined"}
          style={{ flexGrow: 1, minWidth: "26%", paddingHorizontal: SPACING.sm }}
          size="small"
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}
