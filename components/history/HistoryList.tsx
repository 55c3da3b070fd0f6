import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { SectionList } from "react-native";
import { describeDay, groupByDay } from "../../src/review/historyDays";
import type { HistoryEntry } from "../../src/review/historyEntry";
import { useContentPadding } from "../layout/ScreenLayout";
import { useScrollHairline } from "../ui/ContentScrollView";
import { ItemLayout } from "../ui/ItemLayout";
import { ListCell } from "../ui/ListCell";
import { GroupLabel } from "../ui/SectionLabel";
import { DeletableRow } from "./DeletableRow";
import { EndedSessionItem } from "./SessionItem";
import { useTodayNumber } from "./useTodayNumber";

interface Props {
  entries: HistoryEntry[];
  unreadableIds: string[];
  header: ReactNode;
}

/** The unreadable records, then the ended sessions by day. */
export function HistoryList({ entries, unreadableIds, header }: Props): ReactElement {
  const { t } = useTranslation();
  const contentPadding = useContentPadding(false);
  const hairlineProps = useScrollHairline();
  const todayNumber = useTodayNumber();
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const sections = groupByDay(entries).map((data) => ({
    data,
    key: data[0].id,
    firstEntry: data[0],
  }));

  function handleSwipeChange(sessionId: string, isSwiped: boolean): void {
    if (isSwiped) setSwipedId(sessionId);
    else setSwipedId((currentId) => (currentId === sessionId ? null : currentId));
  }

  function renderRow(
    sessionId: string,
    index: number,
    cellCount: number,
    content: ReactElement,
  ): ReactElement {
    return (
      <ListCell key={sessionId} index={index} cellCount={cellCount}>
        <DeletableRow
          sessionId={sessionId}
          isSwiped={sessionId === swipedId}
          onSwipeChange={handleSwipeChange}
        >
          {content}
        </DeletableRow>
      </ListCell>
    );
  }

  const unreadableItem = (
    <ItemLayout
      icon="alert-circle-outline"
      tone="warning"
      title={t("history.unreadable.title")}
      subtitle={t("history.unreadable.subtitle")}
    />
  );

  return (
    <SectionList
      {...hairlineProps}
      sections={sections}
      extraData={swipedId}
      contentContainerStyle={contentPadding}
      stickySectionHeadersEnabled={false}
      initialNumToRender={12}
      windowSize={5}
      ListHeaderComponent={
        <>
          {header}
          {unreadableIds.length > 0 && <GroupLabel text={t("history.unreadable.section")} />}
          {unreadableIds.map((sessionId, index) =>
            renderRow(sessionId, index, unreadableIds.length, unreadableItem),
          )}
        </>
      }
      renderSectionHeader={({ section }) => (
        <GroupLabel text={describeDay(section.firstEntry, todayNumber, t)} />
      )}
      renderItem={({ item: entry, index, section }) =>
        renderRow(entry.id, index, section.data.length, <EndedSessionItem entry={entry} />)
      }
    />
  );
}
