import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, StyleSheet } from "react-native";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { DebriefLayout } from "../../components/practice/DebriefLayout";
import { ExportButtons } from "../../components/review/ExportButtons";
import { ReviewList } from "../../components/review/ReviewList";
import { useDeleteSession } from "../../components/review/useDeleteSession";
import { IconButton } from "../../components/ui/IconButton";
import { MessagePanel } from "../../components/ui/MessagePanel";
import { TitleBar } from "../../components/ui/TitleBar";
import { formatClockMinute, formatSessionDate } from "../../src/format/formatSessionTime";
import { joinTextParts } from "../../src/format/joinTextParts";
import { debriefRecord } from "../../src/practice/debrief";
import { isMegacodeRecord } from "../../src/record/sessionRecord";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { loadRecord } from "../../src/store/thunks/historyThunks";
import { useTheme } from "../../src/ui/appearance";
import type { RouteProps } from "../navigation/routes";

export function SessionReviewScreen({
  navigation,
  route,
}: RouteProps<"SessionReview">): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const dispatch = useAppDispatch();
  const deleteSession = useDeleteSession();
  const { sessionId } = route.params;
  const record = useAppSelector((state) => state.history.records[sessionId]);
  const isUnreadable = useAppSelector((state) => state.history.unreadableIds.includes(sessionId));

  const [areNotesValid, setAreNotesValid] = useState(true);

  useEffect(() => {
    void dispatch(loadRecord(sessionId));
  }, [dispatch, sessionId]);

  async function requestDeletion(): Promise<void> {
    if (await deleteSession(sessionId)) navigation.goBack();
  }

  const deleteButton = (
    <IconButton icon="trash-outline" label={t("common.delete")} onPress={requestDeletion} />
  );
  const debrief = record && debriefRecord(record);
  if (debrief && isMegacodeRecord(record))
    return <DebriefLayout record={record} debrief={debrief} deleteButton={deleteButton} />;

  const header = (
    <TitleBar
      overline={
        record &&
        joinTextParts([formatSessionDate(record.session, t), formatClockMinute(record.session)])
      }
      title={t("review.title")}
      trailing={deleteButton}
    />
  );
  if (record) {
    return (
      <ScreenLayout
        header={header}
        footer={<ExportButtons record={record} hasUnsavedNotes={!areNotesValid} />}
        hasOwnScrolling
      >
        <ReviewList key={sessionId} record={record} onNotesValidityChange={setAreNotesValid} />
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout header={header}>
      {isUnreadable ? (
        <MessagePanel
          icon="alert-circle-outline"
          tone="warning"
          title={t("history.unreadable.title")}
          message={t("history.unreadable.message")}
        />
      ) : (
        <ActivityIndicator
          size="large"
          color={theme.tones.primary.graphic}
          aria-label={t("review.loading")}
          style={styles.spinner}
        />
      )}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
});
