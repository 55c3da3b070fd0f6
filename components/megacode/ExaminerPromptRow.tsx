import type { ReactElement } from "react";
import { useAppSelector } from "../../src/store/hooks";
import { selectActionPrompt, selectIsIdle } from "../../src/store/selectors/sessionSelectors";
import { ActionRow } from "../live/ActionRow";
import { DrugRow } from "../live/DrugRow";

/** Under the stage: the one-tap rhythms and shock while they apply, and otherwise the drugs. */
export function ExaminerPromptRow(): ReactElement {
  const hasAction = useAppSelector(
    (state) =>
      selectIsIdle(state) || ["pickRhythm", "shock"].includes(selectActionPrompt(state).kind),
  );
  return hasAction ? <ActionRow /> : <DrugRow />;
}
