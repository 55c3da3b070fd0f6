import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { CCF_TARGET_PERCENT } from "../../src/session/compressionFraction";
import { useTheme } from "../../src/ui/appearance";
import { SPACING, TEXT_VARIANTS } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { Row } from "../ui/Stack";

const HEIGHT = 60;

/** One bar per arrest, against the CCF target. */
export function CcfTrend({ percents }: { percents: number[] }): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const { primary, danger } = theme.tones;

  return (
    <Row
      accessible
      role="img"
      aria-label={t("history.ccfTrend", { percents: percents.join(t("common.listSeparator")) })}
      align="flex-end"
      gap="xs"
      style={styles.chart}
    >
      <Row grows align="flex-end" gap="xs" style={styles.plot}>
        {percents.map((percent, index) => (
          <View
            key={index}
            style={[
              styles.bar,
              {
                backgroundColor: (percent < CCF_TARGET_PERCENT ? danger : primary).graphic,
                height: `${percent}%`,
              },
            ]}
          />
        ))}
        <Svg height={1} width="100%" style={styles.target}>
          <Line x2="100%" stroke={theme.text} strokeWidth={2} strokeDasharray="3 3" />
        </Svg>
      </Row>
      <FontScaleLimit maxScale={1}>
        <AppText
          variant="caption"
          tone="neutral"
          style={styles.targetLabel}
        >{`${CCF_TARGET_PERCENT}%`}</AppText>
      </FontScaleLimit>
    </Row>
  );
}

const TARGET_Y = (HEIGHT * CCF_TARGET_PERCENT) / 100;

const styles = StyleSheet.create({
  chart: { marginBottom: SPACING.xs },
  plot: { height: HEIGHT },
  bar: { borderRadius: 4, flex: 1, maxWidth: 22, minHeight: 2 },
  target: { bottom: TARGET_Y, position: "absolute" },
  targetLabel: { marginBottom: TARGET_Y - TEXT_VARIANTS.caption.lineHeight / 2 },
});
