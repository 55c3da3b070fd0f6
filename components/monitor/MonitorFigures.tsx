import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { NO_VALUE } from "../../src/format/formatDuration";
import type { MonitorState } from "../../src/megacode/monitorState";
import { MONITOR_COLORS } from "../../src/ui/themes";
import { AppText } from "../ui/AppText";
import { NumericReadout } from "../ui/NumericReadout";
import { Column, Row } from "../ui/Stack";

interface Props {
  state: MonitorState;
  /** To be read from across a room. An upright screen then has two figures to a row. */
  isLarge?: boolean;
}

export function MonitorFigures({ state, isLarge }: Props): ReactElement {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const hasTwoRows = isLarge && height > width;
  const largeFontSize = hasTwoRows ? 54 : 88;
  const figures = [
    { label: t("monitor.rate"), value: state.displayedRateBpm, color: MONITOR_COLORS.ecg, flex: 1 },
    {
      label: t("measurements.bloodPressure"),
      value: state.bloodPressure,
      color: MONITOR_COLORS.pressure,
      flex: 1.7,
    },
    {
      label: t("measurements.spo2Percent"),
      value: state.spo2Percent,
      color: MONITOR_COLORS.spo2,
      flex: 1,
    },
    {
      label: t("measurements.etco2MmHg"),
      value: state.etco2MmHg,
      color: MONITOR_COLORS.etco2,
      flex: hasTwoRows ? 1.7 : 0.8,
    },
  ];
  const rows = hasTwoRows ? [figures.slice(0, 2), figures.slice(2)] : [figures];

  return (
    <Column gap="sm">
      {rows.map((row, rowIndex) => (
        <Row key={rowIndex}>
          {row.map(({ label, value, color, flex }) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label} ${value ?? t("monitor.noReading")}`}
              style={{ flex }}
            >
              <AppText variant={isLarge ? "label" : "caption"} weight="bold" color={color}>
                {label}
              </AppText>
              <NumericReadout
                value={String(value ?? NO_VALUE)}
                fontSize={isLarge ? largeFontSize : 26}
                color={color}
              />
            </View>
          ))}
        </Row>
      ))}
    </Column>
  );
}
