import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ProgressSummary } from "../../components/session/ProgressSummary";
import { TimelineList } from "../../components/session/TimelineList";
import { BottomSheet } from "../../components/ui/BottomSheet";
import { Button } from "../../components/ui/Button";
import { SegmentedChoice } from "../../components/ui/SegmentedChoice";
import { createProgressFile } from "../../src/export/createExportFile";
import { useAppSelector, useAppStore } from "../../src/store/hooks";
import { selectActiveRecord, selectElapsedMs } from "../../src/store/selectors/sessionSelectors";
import { shareExportFile } from "../../src/store/thunks/exportThunks";
import type { RouteProps } from "../navigation/routes";

/** The open session so far: as a handover, or as a timeline whose entries can be corrected. */
export function ProgressSheet({ navigation, route }: RouteProps<"Progress">): ReactElement | null {
  const { t } = useTranslation();
  const store = useAppStore();
  const record = useAppSelector(selectActiveRecord);
  const [viewId, setViewId] = useState(route.params.viewId);

  if (!record) return null;

  const isSummary = viewId === "summary";
  const options = [
    { value: "summary", label: t("review.summary") },
    { value: "timeline", label: t("sheets.timeline.title") },
  ] as const;
  const shareSummary = (): Promise<void> =>
    store.dispatch(
      shareExportFile(createProgressFile(record, selectElapsedMs(store.getState()), t)),
    );

  return (
    <BottomSheet
      isFullHeight
      hasOwnScrolling={!isSummary}
      title={t("summary.title")}
      subtitle={t(isSummary ? "summary.subtitle" : "sheets.timeline.subtitle")}
      toolbar={
        <SegmentedChoice
          testID="progress-view"
          options={[...options]}
          value={viewId}
          onChange={setViewId}
        />
      }
      footer={
        isSummary ? (
          <Button
            label={t("summary.share")}
            icon="share-outline"
            tone="neutral"
            variant="outlined"
            onPress={shareSummary}
          />
        ) : (
          <Button
            label={t("sheets.missed.title")}
            icon="add"
            tone="neutral"
            variant="outlined"
            onPress={() => navigation.navigate("MissedEntry", { isReported: false })}
          />
        )
      }
    >
      {isSummary ? <ProgressSummary session={record.session} /> : <TimelineList />}
    </BottomSheet>
  );
}
