import { type ReactElement, useEffect, useMemo, useRef } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, FlatList, StyleSheet } from "react-native";
import { ScreenLayout, useContentPadding } from "../../components/layout/ScreenLayout";
import { ReviewScore } from "../../components/megacode/ReviewScore";
import { ExportButtons } from "../../components/review/ExportButtons";
import { ReviewSummary } from "../../components/review/ReviewSummary";
import { SessionNotes } from "../../components/review/SessionNotes";
import { useDeleteSession } from "../../components/review/useDeleteSession";
import { TimelineRow } from "../../components/session/TimelineRow";
import { Banner } from "../../components/ui/Banner";
import { IconButton } from "../../components/ui/IconButton";
import { ListCell } from "../../components/ui/ListCell";
import { MessagePanel } from "../../components/ui/MessagePanel";
import { SectionLabel } from "../../components/ui/SectionLabel";
import { Column } from "../../components/ui/Stack";
import { TitleBar } from "../../components/ui/TitleBar";
import { useScrollAboveKeyboard } from "../../components/ui/useScrollAboveKeyboard";
import { formatClockMinute, formatSessionDate } from "../../src/format/formatSessionTime";
import { joinTextParts } from "../../src/format/joinTextParts";
import type { SessionRecord } from "../../src/record/sessionRecord";
import { type EventRow, getEventRows } from "../../src/session/eventRows";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { loadRecord } from "../../src/store/thunks/historyThunks";
import { useTheme } from "../../src/ui/appearance";
import { SPACING } from "../../src/ui/tokens";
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

  useEffect(() => {
    void dispatch(loadRecord(sessionId));
  }, [dispatch, sessionId]);

  async function requestDeletion(): Promise<void> {
    if (await deleteSession(sessionId)) navigation.goBack();
  }

  const header = (
    <TitleBar
      overline={
        record &&
        joinTextParts([formatSessionDate(record.session, t), formatClockMinute(record.session)])
      }
      title={t("review.title")}
      trailing={
        <IconButton icon="trash-outline" label={t("common.delete")} onPress={requestDeletion} />
      }
    />
  );
  if (record) {
    return (
      <ScreenLayout header={header} footer={<ExportButtons record={record} />} hasOwnScrolling>
        <ReviewList record={record} />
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

function ReviewList({ record }: { record: SessionRecord }): ReactElement {
  const { t } = useTranslation();
  const contentPadding = useContentPadding(true);
  const list = useRef<FlatList>(null);
  const handleNotesLayout = useScrollAboveKeyboard(list);
  const { session, events, corrections } = record;
  // The record changes on each keystroke in the notes, and its entries do not.
  const rows = useMemo(() => getEventRows({ events, corrections }), [events, corrections]);

  return (
    <FlatList<EventRow>
      ref={list}
      data={rows}
      keyExtractor={(row) => row.event.id}
      contentContainerStyle={contentPadding}
      keyboardShouldPersistTaps="handled"
      removeClippedSubviews={false}
      windowSize={7}
      ListHeaderComponent={
        <Column gap="md" style={styles.listHeader}>
          {session.kind === "megacode" && <ReviewScore entries={record} session={session} />}
          <ReviewSummary record={record} />
          <Column onLayout={handleNotesLayout}>
            <SessionNotes session={session} />
          </Column>
          <SectionLabel>{t("sheets.timeline.title")}</SectionLabel>
        </Column>
      }
      ListEmptyComponent={
        <Banner tone="neutral" icon="list-outline" message={t("review.noEvents")} />
      }
      renderItem={({ item: row, index }) => (
        <ListCell index={index} cellCount={events.length}>
          <Column accessible>
            <TimelineRow row={row} session={session} />
          </Column>
        </ListCell>
      )}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flex: 1 },
  listHeader: { paddingBottom: SPACING.md },
});
