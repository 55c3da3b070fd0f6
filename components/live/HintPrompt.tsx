import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { isCircumstanceId } from "../../src/clinical/findings";
import type { HintId } from "../../src/record/eventData";
import { useAppDispatch } from "../../src/store/hooks";
import { dismissReminder } from "../../src/store/thunks/eventThunks";
import { PromptCard } from "./PromptCard";

/** A hint opens a sheet, and logs nothing. */
export function HintPrompt({ hintId }: { hintId: HintId }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();

  function openSheet(): void {
    if (isCircumstanceId(hintId)) navigation.navigate("Circumstance", { circumstanceId: hintId });
    else if (hintId === "causes") navigation.navigate("Causes", { listId: "causes" });
    else if (hintId === "access") navigation.navigate("Note", {});
    else navigation.navigate("Airway", {});
  }

  return (
    <PromptCard
      tone={isCircumstanceId(hintId) ? "danger" : "primary"}
      {...t(`prompts.hints.${hintId}`, { returnObjects: true })}
      linkLabel=""
      onPress={openSheet}
      onDismiss={() => dispatch(dismissReminder(hintId))}
    />
  );
}
