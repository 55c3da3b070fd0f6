import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ClassCard } from "../../components/history/ClassCard";
import { HistoryExportButton } from "../../components/history/HistoryExportButton";
import { HistoryList } from "../../components/history/HistoryList";
import type { PeriodProps } from "../../components/history/PeriodCard";
import { QualityCard } from "../../components/history/QualityCard";
import { OpenSessionItem } from "../../components/history/SessionItem";
import { useTodayNumber } from "../../components/history/useTodayNumber";
import { ScreenLayout } from "../../components/layout/ScreenLayout";
import { useShowLiveSession } from "../../components/session/useShowLiveSession";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { FontScaleLimit } from "../../components/ui/FontScaleLimit";
import { LargeTitle } from "../../components/ui/LargeTitle";
import { ListCard } from "../../components/ui/ListCard";
import { MessagePanel } from "../../components/ui/MessagePanel";
import { GroupLabel } from "../../components/ui/SectionLabel";
import { SegmentedChoice } from "../../components/ui/SegmentedChoice";
import { Row } from "../../components/ui/Stack";
import { Touchable } from "../../components/ui/Touchable";
import {
  DEFAULT_PERIOD_IDS,
  filterEntries,
  HISTORY_VIEW_IDS,
  type HistoryViewId,
  isInView,
} from "../../src/review/historyFilter";
import type { TargetId } from "../../src/review/targets";
import { useAppSelector } from "../../src/store/hooks";
import { selectHasOpenSession } from "../../src/store/selectors/sessionSelectors";

export function HistoryScreen(): ReactElement {
  const isEmpty = useAppSelector(
    (state) =>
      !selectHasOpenSession(state) &&
      state.history.entries.length + state.history.unreadableIds.length === 0,
  );
  return isEmpty ? <EmptyHistory /> : <FilteredHistory />;
}

function FilteredHistory(): ReactElement {
  const { t } = useTranslation();
  const todayNumber = useTodayNumber();
  const allEntries = useAppSelector((state) => state.history.entries);
  const allUnreadableIds = useAppSelector((state) => state.history.unreadableIds);
  const [viewId, setViewId] = useState<HistoryViewId>("all");
  const [periodIds, setPeriodIds] = useState(DEFAULT_PERIOD_IDS);
  const [missedId, setMissedId] = useState<TargetId | null>(null);

  const periodId = periodIds[viewId];
  const period: PeriodProps = {
    periodId,
    onPeriodChange: (id) => setPeriodIds({ ...periodIds, [viewId]: id }),
  };
  const entries = filterEntries(allEntries, viewId, periodId, todayNumber).filter(
    ({ targets }) => !missedId || targets[missedId] === "missed",
  );
  // An unreadable record may be a patient's, so it is never left out of their figures unnoticed.
  const unreadableIds = viewId === "training" || missedId ? [] : allUnreadableIds;

  function changeView(nextViewId: HistoryViewId): void {
    setViewId(nextViewId);
    setMissedId(null);
  }

  const header = (
    <>
      <Row justify="space-between">
        <LargeTitle>{t("common.tabs.history")}</LargeTitle>
        <HistoryExportButton
          viewId={viewId}
          sessionIds={[...entries.map(({ id }) => id), ...unreadableIds]}
        />
      </Row>
      <FontScaleLimit maxScale={1.3}>
        <SegmentedChoice
          testID="history-view"
          options={HISTORY_VIEW_IDS.map((value) => ({ value, label: t(`history.views.${value}`) }))}
          value={viewId}
          onChange={changeView}
        />
      </FontScaleLimit>
    </>
  );

  const listHeader = (
    <>
      {missedId && (
        <Banner
          tone="warning"
          icon="filter"
          title={t("history.missed", { target: t(`review.targets.${missedId}`) })}
          message={t("history.showAll")}
          onPress={() => setMissedId(null)}
        />
      )}
      {viewId === "patients" && !missedId && (
        <QualityCard
          entries={entries}
          unreadableCount={unreadableIds.length}
          onShowMisses={setMissedId}
          {...period}
        />
      )}
      {viewId === "training" && <ClassCard entries={entries} {...period} />}
      {!missedId && <OpenSessionSection viewId={viewId} />}
    </>
  );

  return (
    <ScreenLayout header={header} hasOwnScrolling>
      <HistoryList
        key={missedId ?? viewId}
        entries={entries}
        unreadableIds={unreadableIds}
        header={listHeader}
      />
    </ScreenLayout>
  );
}

function EmptyHistory(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <ScreenLayout header={<LargeTitle>{t("common.tabs.history")}</LargeTitle>}>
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

function OpenSessionSection({ viewId }: { viewId: HistoryViewId }): ReactElement | null {
  const { t } = useTranslation();
  const showLiveSession = useShowLiveSession();
  const session = useAppSelector((state) => state.activeRecord?.session);
  if (!session || !isInView(session, viewId)) return null;

  return (
    <>
      <GroupLabel text={t("history.inProgress")} />
      <ListCard>
        <Touchable onPress={showLiveSession}>
          <OpenSessionItem session={session} />
        </Touchable>
      </ListCard>
    </>
  );
}
