import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { CauseRow } from "../../components/entry/CauseRow";
import { FindingItem } from "../../components/entry/FindingItem";
import { BottomSheet } from "../../components/ui/BottomSheet";
import { ListCard } from "../../components/ui/ListCard";
import { SegmentedChoice } from "../../components/ui/SegmentedChoice";
import { CIRCUMSTANCE_IDS, HISTORY_FINDING_IDS } from "../../src/clinical/findings";
import { CAUSE_IDS } from "../../src/clinical/reversibleCauses";
import { useAppSelector } from "../../src/store/hooks";
import { selectAreHintsHidden } from "../../src/store/selectors/sessionSelectors";
import type { RouteProps } from "../navigation/routes";

const LIST_IDS = ["causes", "circumstances", "history"] as const;

/** The reversible causes, the special circumstances, and the history that rules drugs out. */
export function CausesSheet({ route }: RouteProps<"Causes">): ReactElement {
  const { t } = useTranslation();
  const [listId, setListId] = useState(route.params.listId);
  const areHintsHidden = useAppSelector(selectAreHintsHidden);
  const options = LIST_IDS.map((value) => ({
    value,
    label: t(`sheets.causes.lists.${value}.tab`),
  }));

  return (
    <BottomSheet
      isFullHeight
      scrollResetKey={listId}
      title={t(`sheets.causes.lists.${listId}.title`)}
      subtitle={areHintsHidden ? undefined : t(`sheets.causes.lists.${listId}.subtitle`)}
      toolbar={
        <SegmentedChoice
          testID="cause-list"
          options={options}
          value={listId}
          onChange={setListId}
        />
      }
    >
      <ListCard>
        {listId === "causes" && CAUSE_IDS.map((id) => <CauseRow key={id} causeId={id} />)}
        {listId === "circumstances" &&
          CIRCUMSTANCE_IDS.map((id) => <FindingItem key={id} findingId={id} />)}
        {listId === "history" &&
          HISTORY_FINDING_IDS.map((id) => <FindingItem key={id} findingId={id} />)}
      </ListCard>
    </BottomSheet>
  );
}
