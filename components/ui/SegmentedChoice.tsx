import SegmentedControl from "@react-native-segmented-control/segmented-control";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { PixelRatio, Platform } from "react-native";
import { useAppearance } from "../../src/ui/appearance";
import { type FontWeight, getFontFamily } from "../../src/ui/fontFamily";
import { RADII, TARGET_SIZES } from "../../src/ui/tokens";
import { useGuardedPress } from "./useGuardedPress";

const FONT_SIZE = 14;
/** A label has one line, so it grows only as far as the longest one fits. */
const MAX_LABEL_SCALE = 1.4;

interface Props<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  /** May ask for a confirmation; the control shows `value` again once the promise settles. */
  onChange: (value: Value) => unknown;
  testID: string;
}

export function SegmentedChoice<Value>({
  options,
  value,
  onChange,
  testID,
}: Props<Value>): ReactElement {
  const { t } = useTranslation();
  const { theme, fontScale } = useAppearance();
  const runGuarded = useGuardedPress();
  const [lastRequest, setLastRequest] = useState<{ value: Value } | null>(null);
  const [refusalCount, setRefusalCount] = useState(0);
  if (lastRequest) {
    setLastRequest(null);
    if (lastRequest.value !== value) setRefusalCount(refusalCount + 1);
  }
  const isIos = Platform.OS === "ios";
  const labelScale = Math.min(fontScale, MAX_LABEL_SCALE);
  const labels = options.map((option) => option.label);
  // The iOS control cannot resolve fonts loaded at run time, and then drops the text color too.
  const getFamily = (weight: FontWeight): string | undefined =>
    isIos ? undefined : getFontFamily(weight, labels.join(""));
  const font = {
    // Only the iOS control leaves out the system text size. The other multiplies by it again.
    fontSize: Math.round(FONT_SIZE * labelScale) / (isIos ? 1 : PixelRatio.getFontScale()),
    fontWeight: "normal",
  } as const;
  // Android reads `testIDS` as the accessible names. The library's types omit both props.
  const androidAccessibility = {
    testIDS: labels,
    accessibilityHintSeperator: t("common.positionSeparator"),
  };

  async function selectIndex(index: number): Promise<void> {
    const option = options[index];
    if (!option || option.value === value) return;
    await runGuarded(() => onChange(option.value), index);
    setLastRequest(option);
  }

  return (
    <SegmentedControl
      // iOS moves its own selection on a tap; remounting restores `value` after a refusal.
      key={isIos ? refusalCount : undefined}
      testID={testID}
      values={labels}
      selectedIndex={options.findIndex((option) => option.value === value)}
      onChange={(event) => void selectIndex(event.nativeEvent.selectedSegmentIndex)}
      appearance={theme.isDark ? "dark" : "light"}
      backgroundColor={theme.isDark ? theme.surface : theme.border}
      tintColor={theme.isDark ? theme.tones.neutral.solid : theme.surface}
      fontStyle={{ ...font, color: theme.secondaryText, fontFamily: getFamily("semibold") }}
      activeFontStyle={{ ...font, color: theme.text, fontFamily: getFamily("bold") }}
      tabStyle={{ alignSelf: "stretch" }}
      sliderStyle={{ borderRadius: RADII.badge }}
      style={{
        borderRadius: RADII.badge + 2,
        height: TARGET_SIZES.standard * Math.max(labelScale * 0.85, 1),
      }}
      {...androidAccessibility}
    />
  );
}
