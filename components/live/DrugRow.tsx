import { type ReactElement, useState } from "react";
import { shallowEqual } from "react-redux";
import type { RemindedRegimenId } from "../../src/drugs/regimens";
import { useAppSelector } from "../../src/store/hooks";
import { selectDueRegimenIds } from "../../src/store/selectors/sessionSelectors";
import { DueDosePrompt } from "./DueDosePrompt";
import { GivenDrugsPrompt } from "./GivenDrugsPrompt";

/** Shows a due dose, or else what has been given or is on hold. */
export function DrugRow(): ReactElement {
  const dueIds = useAppSelector(selectDueRegimenIds, shallowEqual);
  const [chosenId, setChosenId] = useState<RemindedRegimenId | undefined>();
  if (chosenId && !dueIds.includes(chosenId)) setChosenId(undefined);

  const regimenId = chosenId ?? dueIds[0];
  if (!regimenId) return <GivenDrugsPrompt />;

  const index = dueIds.indexOf(regimenId);
  const pager = {
    number: index + 1,
    count: dueIds.length,
    onNext: () => setChosenId(dueIds[index + 1]),
  };
  return <DueDosePrompt regimenId={regimenId} pager={dueIds.length > 1 ? pager : undefined} />;
}
