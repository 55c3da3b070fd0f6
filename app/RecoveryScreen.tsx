import type { ReactElement } from "react";
import type { FallbackProps } from "react-error-boundary";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import { Button } from "../components/ui/Button";
import { MessagePanel } from "../components/ui/MessagePanel";
import { NumericReadout } from "../components/ui/NumericReadout";
import { PageBackground } from "../components/ui/PageBackground";
import { useAppSelector } from "../src/store/hooks";
import {
  selectDisplayedElapsedMs,
  selectHasOpenSession,
} from "../src/store/selectors/sessionSelectors";
import { formatOffset } from "../src/time/formatTime";
import { SPACING } from "../src/ui/tokens";

/** Replaces the navigator after a render error. The session runs outside React and goes on. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const hasOpenSession = useAppSelector(selectHasOpenSession);
  const elapsedMs = useAppSelector(selectDisplayedElapsedMs);
  return (
    <PageBackground>
      <ScrollView contentContainerStyle={styles.content}>
        <MessagePanel
          icon="construct-outline"
          tone="warning"
          title={t("common.recovery.title")}
          message={t(hasOpenSession ? "common.recovery.sessionMessage" : "common.recovery.message")}
        >
          {hasOpenSession && (
            <NumericReadout value={formatOffset(elapsedMs)} fontSize={56} align="center" />
          )}
          <Button label={t("common.recovery.reload")} icon="refresh" onPress={resetErrorBoundary} />
        </MessagePanel>
      </ScrollView>
    </PageBackground>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: "center", padding: SPACING.lg },
});
