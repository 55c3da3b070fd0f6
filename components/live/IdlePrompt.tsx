import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../src/store/hooks";
import { resumeIdleSession } from "../../src/store/thunks/sessionThunks";
import { PromptButton } from "./PromptButton";
import { PromptCard } from "./PromptCard";

/** Offers to resume a session whose cues have stopped, or to end it at its last event. */
export function IdlePrompt(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (
    <PromptCard tone="warning" title={t("prompts.idle.title")} message={t("prompts.idle.message")}>
      <PromptButton
        label={t("prompts.idle.resume")}
        onPress={() => dispatch(resumeIdleSession())}
      />
      <PromptButton
        label={t("prompts.idle.end")}
        tone="danger"
        variant="outlined"
        onPress={() => navigation.navigate("EndSession", { endTime: "lastEvent" })}
      />
    </PromptCard>
  );
}
