import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { useAppDispatch } from "../../src/store/hooks";
import { resumeIdleSession } from "../../src/store/thunks/sessionThunks";
import { useStartSession } from "../session/useStartSession";
import { PromptButton } from "./PromptButton";
import { PromptCard } from "./PromptCard";

/** An idle session takes no entry until it is replaced, resumed, or ended at its last entry. */
export function IdlePrompt(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const startSession = useStartSession();

  return (
    <PromptCard tone="warning" title={t("prompts.idle.title")} message={t("prompts.idle.message")}>
      <PromptButton label={t("prompts.idle.startNew")} onPress={() => startSession()} />
      <PromptButton
        label={t("prompts.idle.resume")}
        variant="outlined"
        onPress={() => dispatch(resumeIdleSession())}
      />
      <PromptButton
        label={t("prompts.idle.end")}
        tone="danger"
        variant="outlined"
        onPress={() => navigation.navigate("EndSession")}
      />
    </PromptCard>
  );
}
