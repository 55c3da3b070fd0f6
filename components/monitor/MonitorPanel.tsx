import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";
import type { Signal } from "../../src/ecg/sweep";
import { useTheme } from "../../src/ui/appearance";
import { MONITOR_COLORS } from "../../src/ui/themes";
import { RADII, SPACING } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { Row } from "../ui/Stack";
import { EcgTrace } from "./EcgTrace";

interface Props {
  signal: Signal;
  /** Sits at the top left, opposite the mark that the monitor is simulated. */
  heading: ReactNode;
  style?: StyleProp<ViewStyle>;
  /** The figures under the trace. */
  children?: ReactNode;
}

export function MonitorPanel({ signal, heading, style, children }: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();

  return (
    <View
      style={[
        styles.panel,
        { borderColor: theme.isDark ? theme.border : MONITOR_COLORS.screen },
        style,
      ]}
    >
      <Row justify="space-between">
        {heading}
        <AppText variant="caption" weight="semibold" color={MONITOR_COLORS.secondaryText}>
          {t("monitor.simulated")}
        </AppText>
      </Row>
      <View style={styles.traceArea}>
        <View style={styles.trace}>
          <EcgTrace signal={signal} />
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    backgroundColor: MONITOR_COLORS.screen,
    borderRadius: RADII.card,
    borderWidth: 1,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  traceArea: { flex: 1, justifyContent: "center" },
  trace: { flex: 1, maxHeight: 280 },
});
