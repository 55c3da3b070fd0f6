import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import { useAppDispatch } from "../../src/store/hooks";
import { resumeIdleSession } from "../../src/store/thunks/sessionThunks";
import { Button } from "../ui/Button";
import { PromptCard } from "./PromptCard";

/** Offers to resume a session whose cues have stopped, or to end it at its last event. */
export function IdlePrompt(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  return (
    <PromptCard
      tone="warning"
      title={t("session.prompts.idle.title")}
      message={t("session.prompts.idle.message")}
    >
      <Button
        label={t("session.prompts.idle.resume")}
        size="medium"
        guardMs={LOG_GUARD_MS}
        onPress={() => dispatch(resumeIdleSession())}
      />
      <Button
        label={t("session.prompts.idle.end")}
        tone="danger"
        variant="outlined"
        size="medium"
        guardMs={LOG_GUARD_MS}
        onPress={() => navigation.navigate("EndSession", { endTime: "lastEvent" })}
      />
    </PromptCard>
  );
}
