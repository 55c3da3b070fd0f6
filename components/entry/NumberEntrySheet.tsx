import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { applyKey } from "../../src/input/keypad";
import { NUMBER_RANGES, type NumberFieldId, type NumberRange } from "../../src/input/limits";
import { getRangeError, type InputError } from "../../src/input/parseInput";
import type { Tone } from "../../src/ui/themes";
import { BottomSheet, useCloseSheet } from "../ui/BottomSheet";
import { Button } from "../ui/Button";
import { FieldError } from "../ui/FieldError";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { Grid } from "../ui/Grid";
import { Column, Row } from "../ui/Stack";
import { useDiscardConfirmation } from "../ui/useDiscardConfirmation";
import { Keypad } from "./Keypad";
import { NumberBox } from "./NumberBox";

/** `null` is a field that was left empty. */
type NumberValues<FieldId extends string> = Record<FieldId, number | null>;

interface Props<FieldId extends NumberFieldId> {
  title: string;
  describeValues: (values: NumberValues<FieldId>) => string;
  /** The fields in their order. The first key pressed in a field replaces its initial value. */
  initialValues: NumberValues<FieldId>;
  /** Replaces a field's range, where its unit can be chosen. */
  ranges?: Partial<Record<FieldId, NumberRange>>;
  allowsEmpty?: boolean;
  /** Checks the values against each other, once each is in its range. */
  validateValues?: (values: NumberValues<FieldId>) => InputError | null;
  submitLabel: string;
  tone?: Tone;
  /** Resolves with whether the values were saved. If so, the sheet closes. */
  onSubmit: (values: NumberValues<FieldId>) => Promise<boolean>;
  /** Sits beside the submit button. */
  secondaryButton?: ReactNode;
  /** Sits between the fields and the keypad. */
  children?: ReactNode;
}

/** A sheet of number fields over one keypad. A refused value stays in its field. */
export function NumberEntrySheet<FieldId extends NumberFieldId>({
  title,
  describeValues,
  initialValues,
  ranges,
  allowsEmpty,
  validateValues,
  submitLabel,
  tone,
  onSubmit,
  secondaryButton,
  children,
}: Props<FieldId>): ReactElement {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const fieldIds = Object.keys(initialValues) as [FieldId, ...FieldId[]];
  const [activeId, setActiveId] = useState(fieldIds[0]);
  const [typedTexts, setTypedTexts] = useState<Partial<Record<FieldId, string>>>({});
  const [error, setError] = useState<InputError | null>(null);
  const markDraftSaved = useDiscardConfirmation(Object.values(typedTexts).some(Boolean));

  const getRange = (fieldId: FieldId): NumberRange => ranges?.[fieldId] ?? NUMBER_RANGES[fieldId];
  const getText = (fieldId: FieldId): string =>
    typedTexts[fieldId] ?? String(initialValues[fieldId] ?? "");
  const values = Object.fromEntries(
    fieldIds.map((fieldId) => [fieldId, getText(fieldId) ? Number(getText(fieldId)) : null]),
  ) as NumberValues<FieldId>;

  function handleKey(key: string): void {
    setError(null);
    setTypedTexts((texts) => ({ ...texts, [activeId]: applyKey(texts[activeId] ?? "", key) }));
  }

  function activateNextField(): void {
    setActiveId(fieldIds[fieldIds.indexOf(activeId) + 1] ?? fieldIds[0]);
  }

  function getFieldError(fieldId: FieldId): InputError | null {
    const value = values[fieldId];
    return value === null ? null : getRangeError(value, getRange(fieldId));
  }

  function getFormError(): InputError | null {
    if (!allowsEmpty && fieldIds.every((fieldId) => values[fieldId] === null))
      return { code: "empty" };
    return validateValues?.(values) ?? null;
  }

  async function submitValues(): Promise<void> {
    const invalidId = fieldIds.find(getFieldError);
    const submitError = invalidId ? getFieldError(invalidId) : getFormError();
    setActiveId(invalidId ?? activeId);
    setError(submitError);
    if (!submitError && (await onSubmit(values))) closeSheet(markDraftSaved);
  }

  return (
    <BottomSheet
      mayCoverTimer
      title={title}
      subtitle={describeValues(values)}
      footer={
        <Grid columnCount={2}>
          {secondaryButton}
          <Button label={submitLabel} tone={tone} onPress={submitValues} />
        </Grid>
      }
    >
      <FontScaleLimit maxScale={1}>
        <Column gap="sm">
          <FieldError error={error} />
          <Row role="radiogroup" align="stretch" gap="xs">
            {fieldIds.map((fieldId: FieldId) => (
              <NumberBox
                key={fieldId}
                label={t(`measurements.${fieldId as NumberFieldId}`)}
                text={getText(fieldId)}
                unit={getRange(fieldId).unit}
                isWide={fieldIds.length <= 2}
                isActive={fieldId === activeId}
                isInvalid={fieldId === activeId && error !== null}
                onPress={() => setActiveId(fieldId)}
              />
            ))}
          </Row>
          {children}
          <Keypad
            allowsDecimals={getRange(activeId).allowsDecimals ?? false}
            onKey={handleKey}
            onNext={fieldIds.length > 1 ? activateNextField : undefined}
          />
        </Column>
      </FontScaleLimit>
    </BottomSheet>
  );
}
