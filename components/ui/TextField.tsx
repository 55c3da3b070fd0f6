import { type ReactElement, type ReactNode, useState } from "react";
import { TextInput, type TextInputProps } from "react-native";
import type { InputError } from "../../src/input/parseInput";
import { createStylesHook, useAppearance } from "../../src/ui/appearance";
import { RADII, SPACING, TARGET_SIZES, TEXT_VARIANTS } from "../../src/ui/tokens";
import { AppText } from "./AppText";
import { FieldError } from "./FieldError";
import { Icon, type IconName } from "./Icon";
import { Column, Row } from "./Stack";

interface Props extends TextInputProps {
  label: string;
  /** Replaces the visible label, which stays the accessible name. */
  icon?: IconName;
  error?: InputError | null;
  /** Sits beside the field, or under it at large text sizes. */
  action?: ReactNode;
}

export function TextField({ label, icon, error, action, ...props }: Props): ReactElement {
  const { theme, isLargeText } = useAppearance();
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);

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
            placeholderTextColor={theme.secondaryText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={[styles.input, props.multiline && styles.multiline]}
            {...props}
          />
        </Row>
        {!isLargeText && action}
      </Row>
      <FieldError error={error} />
      {isLargeText && action}
    </Column>
  );
}

const useStyles = createStylesHook(({ theme, fontFamilies, fontScale }) => ({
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
    fontFamily: fontFamilies.medium,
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
