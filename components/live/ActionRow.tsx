import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import type { ActionPrompt } from "../../src/session/actionPrompt";
import type { RootState } from "../../src/store/createStore";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectActionPrompt, selectIsIdle } from "../../src/store/selectors/sessionSelectors";
import { dismissReminder, logRhythm, setCprOn } from "../../src/store/thunks/eventThunks";
import { TimedRegion } from "../session/TimedRegion";
import { HintPrompt } from "./HintPrompt";
import { IdlePrompt } from "./IdlePrompt";
import { PromptButton } from "./PromptButton";
import { PromptCard } from "./PromptCard";
import { PulseCarePrompt } from "./PulseCarePrompt";
import { RhythmChoices } from "./RhythmChoices";
import { ShockPrompt } from "./ShockPrompt";
import { StoppedPrompt } from "./StoppedPrompt";

/** Shows the one next action. A due dose has its own row, and never displaces it. */
export function ActionRow(): ReactElement {
  const prompt = useAppSelector(selectActionPrompt, shallowEqual);
  const isIdle = useAppSelector(selectIsIdle);

  // The key gives each prompt its own controls, so the guard sees them as newly appeared.
  return (
    <TimedRegion selectActionKey={selectActionKey}>
      {isIdle ? <IdlePrompt /> : <ActionPromptView key={getPromptKey(prompt)} prompt={prompt} />}
    </TimedRegion>
  );
}

function getPromptKey(prompt: ActionPrompt): string {
  return prompt.kind === "hint" ? prompt.hintId : prompt.kind;
}

function selectActionKey(state: RootState): string {
  return selectIsIdle(state) ? "idle" : getPromptKey(selectActionPrompt(state));
}

function ActionPromptView({ prompt }: { prompt: ActionPrompt }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const openRhythmPicker = (): void => navigation.navigate("RhythmPicker", {});

  switch (prompt.kind) {
    case "stopped":
      return <StoppedPrompt />;
    case "checkPulse":
      return (
        <PromptCard tone="danger" {...t("prompts.checkPulse", { returnObjects: true })}>
          <PromptButton
            label={t("rhythms.organized.name")}
            tone="success"
            variant="outlined"
            onPress={() => dispatch(logRhythm("organized"))}
          />
        </PromptCard>
      );
    case "pulseCare":
      return <PulseCarePrompt />;
    case "shock":
      return <ShockPrompt shock={prompt} />;
    case "pickRhythm":
      return <RhythmChoices />;
    case "rhythmCheckDue":
      return (
        <PromptCard
          tone="warning"
          variant="solid"
          icon="pulse"
          title={t("session.checkRhythm")}
          onPress={openRhythmPicker}
          onDismiss={() => dispatch(dismissReminder("rhythmCheck"))}
        />
      );
    case "startCpr":
    case "resumeCpr":
      return (
        <PromptCard
          tone="primary"
          {...t(`prompts.${prompt.kind}`, { returnObjects: true })}
          linkLabel=""
          onPress={() => dispatch(setCprOn(true))}
        />
      );
    case "firstRhythm":
      return (
        <PromptCard
          tone="primary"
          {...t("prompts.firstRhythm", { returnObjects: true })}
          linkLabel=""
          onPress={openRhythmPicker}
        />
      );
    case "hint":
      return <HintPrompt hintId={prompt.hintId} />;
    case "continueCpr":
      return <PromptCard tone="neutral" {...t("prompts.continueCpr", { returnObjects: true })} />;
  }
}
