import type { TFunction } from "i18next";
import { type ReactElement, useRef } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { describeNumberedRow } from "../../src/format/describeAnnotations";
import { formatPause } from "../../src/format/formatDuration";
import { isMegacodeRecord, type SessionRecord } from "../../src/record/sessionRecord";
import {
  groupEventRows,
  type ReviewRow,
  type TimelineGroup,
} from "../../src/review/timelineGroups";
import { getEventRows } from "../../src/session/eventRows";
import { useContentPadding } from "../layout/ScreenLayout";
import { ReviewScore } from "../megacode/ReviewScore";
import { TimelineRow } from "../session/TimelineRow";
import { Banner } from "../ui/Banner";
import { useScrollHairline } from "../ui/ContentScrollView";
import { ListCell } from "../ui/ListCell";
import { GroupLabel } from "../ui/SectionLabel";
import { Column } from "../ui/Stack";
import { useScrollAboveKeyboard } from "../ui/useScrollAboveKeyboard";
import { ReviewSummary } from "./ReviewSummary";
import { SessionNotes } from "./SessionNotes";

interface Props {
  record: SessionRecord;
  onNotesValidityChange: (isValid: boolean) => void;
}

/** The summary and the notes, over the timeline by cycle. */
export function ReviewList({ record, onNotesValidityChange }: Props): ReactElement {
  const { t } = useTranslation();
  const contentPadding = useContentPadding(true);
  const hairlineProps = useScrollHairline();
  const list = useRef<FlatList>(null);
  const handleNotesLayout = useScrollAboveKeyboard(list);
  const { session, events, corrections } = record;
  // The record changes on each keystroke in the notes, and its entries do not.
  const items = groupEventRows(getEventRows({ events, corrections })).flatMap((group) =>
    group.data.map((row, rowIndex) => ({ group, row, rowIndex })),
  );

  return (
    <FlatList<(typeof items)[number]>
      {...hairlineProps}
      ref={list}
      data={items}
      keyExtractor={({ row }) => row.event.id}
      contentContainerStyle={contentPadding}
      keyboardShouldPersistTaps="handled"
      removeClippedSubviews={false}
      windowSize={7}
      ListHeaderComponent={
        <Column gap="md">
          {isMegacodeRecord(record) && <ReviewScore record={record} />}
          <ReviewSummary record={record} />
          {events.length === 0 && (
            <Banner tone="neutral" icon="list-outline" message={t("review.noEvents")} />
          )}
          <Column onLayout={handleNotesLayout}>
            <SessionNotes session={session} onValidityChange={onNotesValidityChange} />
          </Column>
        </Column>
      }
      renderItem={({ item: { group, row, rowIndex } }) => (
        <>
          {rowIndex === 0 && <GroupLabel text={describeGroup(group, t)} />}
          <ListCell index={rowIndex} cellCount={group.data.length}>
            <Column accessible>
              <TimelineRow row={row} description={describeRow(row, t)} session={session} />
            </Column>
          </ListCell>
        </>
      )}
    />
  );
}

function describeGroup({ groupId }: TimelineGroup, t: TFunction): string {
  return typeof groupId === "number"
    ? t("review.groups.cycle", { cycleNumber: groupId })
    : t(`review.groups.${groupId}`);
}

function describeRow(row: ReviewRow, t: TFunction): string {
  return row.pauseMs === undefined
    ? describeNumberedRow(row, t)
    : t("review.pausedFor", { duration: formatPause(row.pauseMs, t) });
}
