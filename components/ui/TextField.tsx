import { type ReactElement, type ReactNode, useState } from "react";
import { TextInput, type TextInputProps } from "react-native";
import { MAX_DRAFT_LENGTH } from "../../src/input/limits";
import type { InputError } from "../../src/input/parseInput";
import { createStylesHook, useAppearance } from "../../src/ui/appearance";
import { getFontFamily } from "../../src/ui/fontFamily";
import { RADII, SPACING, TARGET_SIZES, TEXT_VARIANTS } from "../../src/ui/tokens";
import { AppText } from "./AppText";
import { FieldError } from "./FieldError";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Stack";

/** A cut can fall short by one code unit, to keep a character whole. */
const SURROGATE_PAIR_LENGTH = 2;

interface Props extends TextInputProps {
  label: string;
  /** Replaces the visible label, which stays the accessible name. */
  icon?: IconName;
  error?: InputError | null;
  /** Sits beside the field, or under it at large text sizes. */
  action?: ReactNode;
}

export function TextField({
  label,
  icon,
  error: valueError,
  action,
  onChangeText,
  ...props
}: Props): ReactElement {
  const { theme, isLargeText } = useAppearance();
  const styles = useStyles();
  const isActionBelow = isLargeText && !icon;
  const [isFocused, setIsFocused] = useState(false);
  const [isPasteRefused, setIsPasteRefused] = useState(false);
  const error: Props["error"] = isPasteRefused ? { code: "pasteTooLong" } : valueError;

  // The native field cuts a paste at `maxLength`. A cut paste is refused whole, and the text stays.
  function handleChange(text: string): void {
    setIsPasteRefused(text.length > MAX_DRAFT_LENGTH);
    if (text.length <= MAX_DRAFT_LENGTH) onChangeText?.(text);
  }

  return (
    <Column gap="sm">
      {!icon && (
        <AppText variant="footnote" weight="bold" tone="neutral" style={styles.inset} aria-hidden>
          {label}
        </AppText>
      )}
      <Row>
        <Row grows style={[styles.frame, isFocused && styles.focused, error && styles.invalid]}>
          {icon && <Icon name={icon} color={theme.secondaryText} />}
          <TextInput
            aria-label={label}
            allowFontScaling={false}
            maxLength={MAX_DRAFT_LENGTH + SURROGATE_PAIR_LENGTH}
            onChangeText={handleChange}
            placeholderTextColor={theme.secondaryText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, props.multiline && styles.multiline]}
            {...props}
          />
        </Row>
        {!isActionBelow && action}
      </Row>
      <FieldError error={error} />
      {isActionBelow && action}
    </Column>
  );
}

const useStyles = createStylesHook(({ theme, fontScale }) => ({
  inset: { paddingHorizontal: SPACING.xs },
  frame: {
    backgroundColor: theme.surface,
    borderColor: `${theme.controlOutline}99`,
    borderRadius: RADII.tile,
    borderWidth: 1,
    paddingHorizontal: 14,
  },
  focused: {
    borderColor: theme.tones.primary.graphic,
    boxShadow: `0 0 0 3px ${theme.tones.primary.graphic}29`,
  },
  invalid: {
    borderColor: theme.tones.danger.graphic,
    boxShadow: `0 0 0 3px ${theme.tones.danger.graphic}29`,
  },
  input: {
    color: theme.text,
    flex: 1,
    fontFamily: getFontFamily("medium"),
    fontSize: TEXT_VARIANTS.body.fontSize * Math.min(fontScale, TEXT_VARIANTS.body.maxScale),
    minHeight: TARGET_SIZES.gloved - 2,
    minWidth: 0,
  },
  multiline: {
    maxHeight: 220,
    minHeight: 104,
    paddingVertical: SPACING.md,
    textAlignVertical: "top",
  },
}));
