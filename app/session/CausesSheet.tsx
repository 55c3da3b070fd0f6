import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { BottomSheet } from "../../components/ui/BottomSheet";
import { CheckItem } from "../../components/ui/CheckItem";
import { ListCard } from "../../components/ui/ListCard";
import { MenuItem } from "../../components/ui/MenuItem";
import { CAUSE_IDS, type CauseId } from "../../src/clinical/reversibleCauses";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import type { Timeline, TimelineEvent } from "../../src/session/timeline";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectTimeline } from "../../src/store/selectors/sessionSelectors";
import { logNote, setEventVoided } from "../../src/store/thunks/eventThunks";
import type { RouteProps } from "../navigation/routes";

/** Each tick logs a note; removing the tick voids that note. */
export function CausesSheet({ navigation }: RouteProps<"Causes">): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const timeline = useAppSelector(selectTimeline);

  function toggleCause(causeId: CauseId): void {
    const note = findCauseNote(timeline, causeId);
    if (note) dispatch(setEventVoided(note.id, true));
    else dispatch(logNote({ kind: "cause", causeId }));
  }

  return (
    <BottomSheet title={t("sheets.causes.title")} subtitle={t("sheets.causes.subtitle")}>
      <ListCard>
        {CAUSE_IDS.map((causeId) => (
          <CheckItem
            key={causeId}
            title={t(`causes.${causeId}.name`)}
            subtitle={t(`causes.${causeId}.clue`)}
            isChecked={findCauseNote(timeline, causeId) !== undefined}
            guardMs={LOG_GUARD_MS}
            onPress={() => toggleCause(causeId)}
          />
        ))}
        <MenuItem
          icon="git-network-outline"
          title={t("sheets.causes.treatments")}
          onPress={() => navigation.replace("Protocol", { nodeId: "arrestCauses", path: [] })}
        />
      </ListCard>
    </BottomSheet>
  );
}

function findCauseNote(timeline: Timeline, causeId: CauseId): TimelineEvent | undefined {
  return timeline.findLast(
    (event) =>
      event.type === "note" && event.payload.kind === "cause" && event.payload.causeId === causeId,
  );
}
