import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { createStripPath, type StripId } from "../../src/ecg/strips";
import { useTheme } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";

interface Props {
  stripId: StripId;
  tone?: Tone;
  height?: number;
}

/** A schematic ECG strip that fills its parent's width, with a text alternative. */
export function EcgStrip({ stripId, tone = "primary", height = 52 }: Props): ReactElement {
  const { t } = useTranslation();
  const color = useTheme().tones[tone].text;
  const [width, setWidth] = useState(0);
  const path = width > 0 ? createStripPath(stripId, width, height) : null;
  return (
    <View
      accessible
      role="img"
      aria-label={t(`strips.${stripId}`)}
      style={{ alignSelf: "stretch", height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {path !== null && (
        <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
          <Path d={path} fill="none" stroke={color} strokeWidth={1.7} strokeLinejoin="round" />
        </Svg>
      )}
    </View>
  );
}
