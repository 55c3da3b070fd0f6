import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { createStylesHook, useAppearance } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { RADII, SPACING } from "../../src/ui/tokens";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { EntranceView } from "./EntranceView";
import { FontScaleLimit } from "./FontScaleLimit";
import type { IconName } from "./Icon";
import { IconBadge } from "./IconBadge";
import { useGuardedView } from "./PressGuardProvider";
import { Column } from "./Stack";
import { useAndroidBack } from "./useAndroidBack";
import { useAnnouncement } from "./useAnnouncement";

export interface Confirmation {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
  confirmLabel: string;
  /** A second way to proceed, shown between the confirm and cancel buttons. */
  alternativeLabel?: string;
  /** Outlines the ways to proceed, and makes Cancel the solid button. */
  isRisky?: boolean;
}

export type ConfirmationAnswer = "confirm" | "alternative" | "cancel";

interface Props {
  confirmation: Confirmation;
  onAnswer: (answer: ConfirmationAnswer) => void;
}

export function ConfirmationDialog({ confirmation, onAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isLargeText } = useAppearance();
  const { icon, tone, title, message, confirmLabel, alternativeLabel, isRisky } = confirmation;

  useAnnouncement(`${title} ${message}`);
  useGuardedView();
  useAndroidBack(() => onAnswer("cancel"));

  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <EntranceView
        role="alertdialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => onAnswer("cancel")}
        style={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.content}>
          {!isLargeText && <IconBadge icon={icon} tone={tone} size={48} />}
          <Column gap="xs">
            <AppText variant="title" role="heading">
              {title}
            </AppText>
            <AppText variant="detail" tone="neutral">
              {message}
            </AppText>
          </Column>
        </ScrollView>
        <FontScaleLimit maxScale={1.3}>
          <Column gap="sm" style={styles.buttons}>
            <Button
              label={confirmLabel}
              variant={isRisky ? "outlined" : "solid"}
              tone={tone}
              onPress={() => onAnswer("confirm")}
            />
            {alternativeLabel !== undefined && (
              <Button
                label={alternativeLabel}
                variant={isRisky ? "outlined" : "tinted"}
                onPress={() => onAnswer("alternative")}
              />
            )}
            <Button
              label={t("common.cancel")}
              tone={isRisky ? "primary" : "neutral"}
              variant={isRisky ? "solid" : "outlined"}
              onPress={() => onAnswer("cancel")}
            />
          </Column>
        </FontScaleLimit>
      </EntranceView>
    </View>
  );
}

const useStyles = createStylesHook(({ theme, isLargeText }) => ({
  overlay: {
    alignItems: "center",
    backgroundColor: theme.dialogScrim,
    justifyContent: "center",
    padding: SPACING.lg,
  },
  dialog: {
    backgroundColor: theme.surface,
    borderColor: theme.border,
    borderRadius: RADII.sheet,
    borderWidth: 1,
    maxHeight: "88%",
    maxWidth: 380,
    width: "100%",
  },
  content: { gap: SPACING.lg, padding: 20, paddingBottom: SPACING.xs },
  buttons: {
    borderColor: theme.border,
    borderTopWidth: isLargeText ? 1 : 0,
    padding: 20,
    paddingTop: SPACING.md,
  },
}));
