import { type ReactElement, useState } from "react";
import type { TextInputProps } from "react-native";
import type { InputError, ParseResult } from "../../src/input/parseInput";
import { Button } from "./Button";
import { TextField } from "./TextField";

interface Props<Value> extends Pick<TextInputProps, "autoCorrect"> {
  label: string;
  submitLabel: string;
  text: string;
  onChangeText: (text: string) => void;
  parseText: (text: string) => ParseResult<Value>;
  onSubmit: (value: Value) => void;
}

/** A field with its own submit button. Invalid text stays in the field, with the reason under it. */
export function EntryField<Value>({
  submitLabel,
  text,
  onChangeText,
  parseText,
  onSubmit,
  ...field
}: Props<Value>): ReactElement {
  const [error, setError] = useState<InputError | null>(null);

  function handleChange(changedText: string): void {
    setError(null);
    onChangeText(changedText);
  }

  function submitText(): void {
    const result = parseText(text);
    setError(result.error);
    if (result.error === null) onSubmit(result.value);
  }

  return (
    <TextField
      {...field}
      value={text}
      error={error}
      enterKeyHint="done"
      onChangeText={handleChange}
      onSubmitEditing={submitText}
      action={
        <Button label={submitLabel} size="medium" style={{ minWidth: 108 }} onPress={submitText} />
      }
    />
  );
}
