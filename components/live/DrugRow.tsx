import { type ReactElement, useState } from "react";
import { shallowEqual } from "react-redux";
import type { RegimenId, RemindedRegimenId } from "../../src/drugs/regimens";
import type { RootState } from "../../src/store/createStore";
import { useAppSelector } from "../../src/store/hooks";
import { selectDueRegimenIds } from "../../src/store/selectors/sessionSelectors";
import { TimedRegion } from "../session/TimedRegion";
import { DueDosePrompt } from "./DueDosePrompt";
import { GivenDrugsPrompt } from "./GivenDrugsPrompt";

/** Shows a due dose, or else what has been given or is on hold. */
export function DrugRow(): ReactElement {
  const dueIds = useAppSelector(selectDueRegimenIds, shallowEqual);
  const [chosenId, setChosenId] = useState<RemindedRegimenId | undefined>();
  if (chosenId && !dueIds.includes(chosenId)) setChosenId(undefined);

  const regimenId = chosenId ?? dueIds[0];
  const index = dueIds.findIndex((dueId) => dueId === regimenId);
  const pager =
    dueIds.length > 1
      ? { number: index + 1, count: dueIds.length, onNext: () => setChosenId(dueIds[index + 1]) }
      : undefined;

  return (
    <TimedRegion selectActionKey={selectFirstDueId}>
      {regimenId ? (
        <DueDosePrompt key={regimenId} regimenId={regimenId} pager={pager} />
      ) : (
        <GivenDrugsPrompt />
      )}
    </TimedRegion>
  );
}

function selectFirstDueId(state: RootState): RegimenId | undefined {
  return selectDueRegimenIds(state)[0];
}
