import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet, View } from "react-native";
import { ScreenLayout, useContentPadding } from "../../components/layout/ScreenLayout";
import { DeletableRow } from "../../components/review/DeletableRow";
import { EndedSessionItem, OpenSessionItem } from "../../components/review/SessionItem";
import { useTodayNumber } from "../../components/review/useTodayNumber";
import { Button } from "../../components/ui/Button";
import { ItemLayout } from "../../components/ui/ItemLayout";
import { LargeTitle } from "../../components/ui/LargeTitle";
import { ListCard } from "../../components/ui/ListCard";
import { ListCell } from "../../components/ui/ListCell";
import { MessagePanel } from "../../components/ui/MessagePanel";
import { SectionLabel } from "../../components/ui/SectionLabel";
import { Touchable } from "../../components/ui/Touchable";
import { describeDay, groupByDay } from "../../src/review/historyDays";
import { useAppSelector } from "../../src/store/hooks";
import { selectHasOpenSession } from "../../src/store/selectors/sessionSelectors";
import { SPACING } from "../../src/ui/tokens";

export function HistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const contentPadding = useContentPadding(false);
  const todayNumber = useTodayNumber();
  const entries = useAppSelector((state) => state.history.entries);
  const hasOtherRows = useAppSelector(
    (state) => selectHasOpenSession(state) || state.history.unreadableIds.length > 0,
  );
  const sections = useMemo(
    () => groupByDay(entries).map((data) => ({ data, key: data[0].id, firstEntry: data[0] })),
    [entries],
  );
  const header = <LargeTitle>{t("common.tabs.history")}</LargeTitle>;

  if (entries.length === 0 && !hasOtherRows) {
    return (
      <ScreenLayout header={header}>
        <MessagePanel
          icon="time-outline"
          title={t("history.empty.title")}
          message={t("history.empty.message")}
        >
          <Button
            label={t("home.megacodeHint")}
            icon="school-outline"
            variant="tinted"
            size="medium"
            onPress={() => navigation.navigate("MegacodeSetup")}
          />
        </MessagePanel>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout header={header} hasOwnScrolling>
      <SectionList
        sections={sections}
        contentContainerStyle={contentPadding}
        stickySectionHeadersEnabled={false}
        initialNumToRender={16}
        windowSize={5}
        ListHeaderComponent={
          <>
            <OpenSessionSection />
            <UnreadableSection />
          </>
        }
        renderSectionHeader={({ section }) => (
          <GroupLabel text={describeDay(section.firstEntry, todayNumber, t)} />
        )}
        renderItem={({ item: entry, index, section }) => (
          <ListCell index={index} cellCount={section.data.length}>
            <DeletableRow sessionId={entry.id}>
              <EndedSessionItem entry={entry} />
            </DeletableRow>
          </ListCell>
        )}
      />
    </ScreenLayout>
  );
}

function OpenSessionSection(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useAppSelector((state) => state.activeRecord?.session);
  if (!session) return null;
  return (
    <>
      <GroupLabel text={t("history.inProgress")} />
      <ListCard>
        <Touchable onPress={() => navigation.navigate("LiveSession")}>
          <OpenSessionItem session={session} />
        </Touchable>
      </ListCard>
    </>
  );
}

function UnreadableSection(): ReactElement | null {
  const { t } = useTranslation();
  const sessionIds = useAppSelector((state) => state.history.unreadableIds);
  if (sessionIds.length === 0) return null;
  return (
    <>
      <GroupLabel text={t("history.unreadable.section")} />
      {sessionIds.map((sessionId, index) => (
        <ListCell key={sessionId} index={index} cellCount={sessionIds.length}>
          <DeletableRow sessionId={sessionId}>
            <ItemLayout
              icon="alert-circle-outline"
              tone="warning"
              title={t("history.unreadable.title")}
              subtitle={t("history.unreadable.subtitle")}
            />
          </DeletableRow>
        </ListCell>
      ))}
    </>
  );
}

function GroupLabel({ text }: { text: string }): ReactElement {
  return (
    <View style={styles.groupLabel}>
      <SectionLabel>{text}</SectionLabel>
    </View>
  );
}

const styles = StyleSheet.create({ groupLabel: { paddingVertical: SPACING.md } });
