import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useAppSelector } from "../../src/store/hooks";
import { selectActiveRecord } from "../../src/store/selectors/sessionSelectors";
import { SPACING } from "../../src/ui/tokens";
import { ProgressSummary } from "../session/ProgressSummary";
import { TimelineList } from "../session/TimelineList";
import { ContentScrollView } from "../ui/ContentScrollView";
import { FontScaleLimit } from "../ui/FontScaleLimit";
import { SectionLabel } from "../ui/SectionLabel";

/** The summary above the timeline, beside the Live Session's controls. */
export function ProgressPanel(): ReactElement | null {
  const { t } = useTranslation();
  const record = useAppSelector(selectActiveRecord);
  if (!record) return null;
  return (
    <FontScaleLimit maxScale={1}>
      <View style={styles.panel}>
        <View style={styles.summary}>
          <View style={styles.label}>
            <SectionLabel>{t("review.summary")}</SectionLabel>
          </View>
          <ContentScrollView contentStyle={styles.content}>
            <ProgressSummary session={record.session} />
          </ContentScrollView>
        </View>
        <View style={styles.label}>
          <SectionLabel>{t("sheets.timeline.title")}</SectionLabel>
        </View>
        <TimelineList />
      </View>
    </FontScaleLimit>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1 },
  summary: { maxHeight: "55%" },
  label: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
