import { type ReactElement, useState } from "react";
import { Text, View } from "react-native";
import { useAppearance } from "../../src/ui/appearance";
import { getFontFamily } from "../../src/ui/fontFamily";
import type { Tone } from "../../src/ui/themes";

const UNIT_SIZE_RATIO = 0.5;
const LINE_HEIGHT_RATIO = 1.15;
const MAX_SCALE = 2;

const CHINESE_CHARACTER = /[\u3000-\u9FFF]/;
const DIGIT_WIDTH_EM = 0.66;
const CHARACTER_WIDTHS_EM: [RegExp, number][] = [
  [/[ :.ilI]/, 0.32],
  [/[/rt]/, 0.44],
  [/[mMW%—]/, 1.04],
  [CHINESE_CHARACTER, 1],
  [/[ADGHNOQUV]/, 0.78],
];

interface Props {
  value: string;
  unit?: string;
  /** The size at the default text scale, if the width allows it. */
  fontSize: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
  align?: "left" | "center";
}

/** A one-line figure that follows the system text size as far as its width allows. */
export function NumericReadout({
  value,
  unit = "",
  fontSize,
  tone,
  color,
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
          color: color ?? (tone ? theme.tones[tone].text : theme.text),
          fontFamily: getFontFamily("heavy", value),
          fontSize: fittedSize,
          fontVariant: ["tabular-nums"],

          lineHeight,
          textAlign: align,
        }}
      >
        {value}
        {unit !== "" && <Text style={{ fontSize: fittedSize * UNIT_SIZE_RATIO }}>{unit}</Text>}
      </Text>
    </View>
  );
}

/** Returns an upper bound on the width of `text` in Inter ExtraBold with tabular digits. */
function estimateWidthEm(text: string): number {
  return [...text].reduce((totalEm, character) => {
    const [, widthEm = DIGIT_WIDTH_EM] =
      CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character)) ?? [];
    return totalEm + widthEm;
  }, 0);
}
