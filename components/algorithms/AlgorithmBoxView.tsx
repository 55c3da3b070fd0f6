import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { describeArrows, splitFigures } from "../../src/format/describeAlgorithm";
import type { BoxText } from "../../src/i18n/translation";
import { ALGORITHM_BOXES, type BoxId } from "../../src/protocols/algorithmBoxes";
import type { Arrow } from "../../src/protocols/algorithms";
import { createStylesHook, useAppearance } from "../../src/ui/appearance";
import { RADII, SPACING, TARGET_SIZES } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { Touchable } from "../ui/Touchable";

interface Props {
  boxId: BoxId;
  /** The arrows that lead to the box. */
  arrows: Arrow[];
  isFullWidth: boolean;
  isCurrent: boolean;
  onPress: () => void;
}

export function AlgorithmBoxView({
  boxId,
  arrows,
  isFullWidth,
  isCurrent,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { theme, isLargeText } = useAppearance();
  const styles = useStyles();
  const { kind } = ALGORITHM_BOXES[boxId];
  const {
    title,
    lines = [],
    prohibition,
  }: BoxText = t(`algorithms.boxes.${boxId}`, { returnObjects: true });
  const conditions = describeArrows(arrows, t);
  const color = kind === "question" ? theme.tones.primary.onSolid : undefined;
  const isCentered = !isLargeText && (kind === "question" || isFullWidth);
  const align = isCentered ? "center" : undefined;
  const spokenParts = [
    title,
    ...lines,
    prohibition,
    ...conditions.map((condition) => t("algorithms.reachedBy", { condition })),
    isCurrent && t("protocols.currentStep"),
  ];

  return (
    <Touchable
      aria-label={spokenParts.filter(Boolean).join("\n")}
      style={[
        styles.box,
        styles[kind],
        (isCentered || lines.length === 0) && styles.centered,
        isCurrent && styles.current,
      ]}
      onPress={onPress}
    >
      {isLargeText &&
        conditions.map((condition) => (
          <AppText key={condition} variant="caption" tone="neutral" color={color}>
            {condition}
          </AppText>
        ))}
      <AppText variant="detail" weight="bold" color={color} align={align}>
        {title}
      </AppText>
      {lines.map((line) => (
        <AppText key={line} variant="footnote" color={color} align={align}>
          {splitFigures(line).map(({ text, figureKind }, index) =>
            figureKind ? (
              <AppText
                key={index}
                variant="footnote"
                weight="bold"
                tone={figureKind === "energy" ? "warning" : "drug"}
              >
                {text}
              </AppText>
            ) : (
              text
            ),
          )}
        </AppText>
      ))}
      {prohibition !== undefined && (
        <AppText variant="footnote" weight="bold" tone="danger" align={align}>
          {prohibition}
        </AppText>
      )}
      {isCurrent && (
        <View style={styles.marker}>
          <Icon name="location" color={theme.page} size={13} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ theme }) => ({
  box: {
    borderRadius: RADII.badge + 2,
    borderWidth: 1,
    flexGrow: 1,
    minHeight: TARGET_SIZES.standard,
    paddingHorizontal: 9,
    paddingVertical: SPACING.sm,
  },
  centered: { justifyContent: "center" },
  question: { backgroundColor: theme.tones.primary.solid, borderColor: theme.tones.primary.solid },
  action: { backgroundColor: theme.surface, borderColor: theme.border },
  shock: { backgroundColor: theme.tones.warning.tint, borderColor: theme.tones.warning.graphic },
  current: { outlineColor: theme.text, outlineStyle: "solid", outlineWidth: 2 },
  marker: {
    backgroundColor: theme.text,
    borderRadius: RADII.round,
    padding: 3,
    position: "absolute",
    right: -4,
    top: -4,
  },
}));
