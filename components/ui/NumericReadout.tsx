import { type ReactElement, useState } from "react";
import { Text, View } from "react-native";
import { useAppearance } from "../../src/ui/appearance";
import type { Tone } from "../../src/ui/themes";
import { FONT_FAMILIES } from "../../src/ui/tokens";

const UNIT_SIZE_RATIO = 0.5;
const LINE_HEIGHT_RATIO = 1.15;
const MAX_SCALE = 2;

interface Props {
  value: string;
  unit?: string;
  /** The size at the default text scale, if the width allows it. */
  fontSize: number;
  tone?: Tone;
  align?: "left" | "center";
}

/** A one-line figure that follows the system text size as far as its width allows. */
export function NumericReadout({
  value,
  unit = "",
  fontSize,
  tone,
  align = "left",
}: Props): ReactElement {
  const { theme, fontScale } = useAppearance();
  const [width, setWidth] = useState(0);
  const scaledSize = fontSize * Math.min(fontScale, MAX_SCALE);
  // Independent of `value`, so a longer figure moves nothing around it.
  const lineHeight = Math.round(scaledSize * LINE_HEIGHT_RATIO);
  const widthEm = estimateWidthEm(value) + estimateWidthEm(unit) * UNIT_SIZE_RATIO;
  const fittedSize = width > 0 ? Math.min(scaledSize, Math.floor(width / widthEm)) : fontSize;

  return (
    <View
      style={{ alignSelf: "stretch", height: lineHeight }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={1}
        style={{
          color: tone ? theme.tones[tone].text : theme.text,
          fontFamily: FONT_FAMILIES.en.heavy,
          fontSize: fittedSize,
          fontVariant: ["tabular-nums"],
          letterSpacing: fittedSize * -0.03,
          lineHeight,
          textAlign: align,
        }}
      >
        {value}
        {unit !== "" && (
          <Text style={{ fontSize: fittedSize * UNIT_SIZE_RATIO, letterSpacing: 0 }}>{unit}</Text>
        )}
      </Text>
    </View>
  );
}

/** Returns an upper bound on the width of `text` in Inter ExtraBold with tabular digits. */
function estimateWidthEm(text: string): number {
  const narrowCount = text.match(/[ :./il]/g)?.length ?? 0;
  const wideCount = text.match(/[m%—]/g)?.length ?? 0;
  return narrowCount * 0.34 + wideCount + (text.length - narrowCount - wideCount) * 0.65;
}
