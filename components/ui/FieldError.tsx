import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { InputError } from "../../src/input/parseInput";
import { SPACING } from "../../src/ui/tokens";
import { AppText } from "./AppText";
import { useAnnouncement } from "./useAnnouncement";

/** Shows and announces why an input was refused. */
export function FieldError({
  error,
}: {
  error: InputError | null | undefined;
}): ReactElement | null {
  const { t } = useTranslation();
  const message = error ? t(`common.inputErrors.${error.code}`, error) : null;
  useAnnouncement(message);
  if (message === null) return null;

  return (
    <AppText variant="footnote" weight="semibold" tone="danger" role="alert" style={styles.text}>
      {message}
    </AppText>
  );
}

const styles = StyleSheet.create({ text: { paddingHorizontal: SPACING.xs } });
