import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { CorrectionPanel } from "../../components/session/CorrectionPanel";
import { ProgressSummary } from "../../components/session/ProgressSummary";
import { TimelineList } from "../../components/session/TimelineList";
import { BottomSheet } from "../../components/ui/BottomSheet";
import { Button } from "../../components/ui/Button";
import { SegmentedChoice } from "../../components/ui/SegmentedChoice";
import { createProgressFile } from "../../src/export/createExportFile";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import { useAppSelector, useAppStore } from "../../src/store/hooks";
import {
  selectActiveRecord,
  selectElapsedMs,
  selectEvent,
} from "../../src/store/selectors/sessionSelectors";
import { shareExportFile } from "../../src/store/thunks/exportThunks";
import type { RouteProps } from "../navigation/routes";

/** The open session so far: as a handover, or as a timeline whose entries can be corrected. */
export function ProgressSheet({ route }: RouteProps<"Progress">): ReactElement | null {
  const { t } = useTranslation();
  const store = useAppStore();
  const record = useAppSelector(selectActiveRecord);
  const [viewId, setViewId] = useState(route.params.viewId);
  const [selectedId, setSelectedId] = useState("");
  const selectedEvent = useAppSelector((state) => selectEvent(state, selectedId));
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
            guardMs={LOG_GUARD_MS}
            onPress={shareSummary}
          />
        ) : (
          selectedEvent && <CorrectionPanel event={selectedEvent} />
        )
      }
    >
      {isSummary ? (
        <ProgressSummary session={record.session} />
      ) : (
        <TimelineList session={record.session} onSelect={setSelectedId} />
      )}
    </BottomSheet>
  );
}
