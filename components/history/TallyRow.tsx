import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useTheme } from "../../src/ui/appearance";
import { SPACING, TARGET_SIZES } from "../../src/ui/tokens";
import { AppText } from "../ui/AppText";
import { Icon } from "../ui/Icon";
import { ProgressBar } from "../ui/ProgressBar";
import { Row } from "../ui/Stack";
import { Touchable } from "../ui/Touchable";

/** The share at which a bar turns green. */
const GOOD_RATIO = 0.85;

interface Props {
  label: string;
  metCount: number;
  totalCount: number;
  footnote?: string;
  onPress?: () => void;
}

/** "4 of 5", over a bar. */
export function TallyRow({ label, metCount, totalCount, footnote, onPress }: Props): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const ratio = metCount / Math.max(totalCount, 1);
  const ratioTone = ratio >= GOOD_RATIO ? "success" : "warning";

  const content = (
    <>
      <Row wraps justify="space-between" style={styles.line}>
        <AppText variant="detail" tone="neutral">
          {label}
        </AppText>
        <Row wraps style={styles.figures}>
          {footnote !== undefined && (
            <AppText variant="caption" tone="neutral">
              {footnote}
            </AppText>
          )}
          {totalCount > 0 && (
            <AppText variant="label">{t("history.tally", { metCount, totalCount })}</AppText>
          )}
          {onPress && <Icon name="chevron-forward" color={theme.secondaryText} size={14} />}
        </Row>
      </Row>
      <ProgressBar progress={ratio} tone={totalCount === 0 ? "neutral" : ratioTone} />
    </>
  );

  return onPress ? (
    <Touchable style={styles.row} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.xs, justifyContent: "center", minHeight: TARGET_SIZES.standard },
  line: { rowGap: 0 },
  figures: { maxWidth: "100%" },
});
