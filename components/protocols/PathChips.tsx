import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";
import type { PathEntry } from "../../src/protocols/protocolPosition";
import { getNode } from "../../src/protocols/protocols";
import { SPACING, TARGET_SIZES } from "../../src/ui/tokens";
import { Badge } from "../ui/Badge";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { Touchable } from "../ui/Touchable";

interface Props {
  path: PathEntry[];
  onSelect: (pathIndex: number) => void;
}

/** The answers so far, newest in view. Each chip returns to its step. */
export function PathChips({ path, onSelect }: Props): ReactElement {
  const { t } = useTranslation();
  const scrollView = useRef<ScrollView>(null);
  return (
    <FontScaleLimit maxScale={1.5}>
      <ScrollView
        ref={scrollView}
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.chips}
        onContentSizeChange={() => scrollView.current?.scrollToEnd({ animated: false })}
      >
        {path.map(({ nodeId, answerId }, pathIndex) => {
          const isDecision = answerId !== null && getNode(nodeId).options.length > 1;
          const label = isDecision ? t(`answers.${answerId}.label`) : t(`steps.${nodeId}.title`);
          return (
            <Touchable
              key={pathIndex}
              aria-label={t("protocols.returnToStep", { label, stepNumber: pathIndex + 1 })}
              style={styles.chip}
              onPress={() => onSelect(pathIndex)}
            >
              <Badge
                isOutlined
                label={label}
                tone="primary"
                icon={answerId ? "checkmark" : "arrow-undo-outline"}
              />
            </Touchable>
          );
        })}
      </ScrollView>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginHorizontal: -SPACING.lg, marginVertical: -SPACING.sm },
  chips: { gap: 6, paddingHorizontal: SPACING.lg },
  chip: { justifyContent: "center", minHeight: TARGET_SIZES.standard },
});
