import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { shallowEqual } from "react-redux";
import { LOG_GUARD_MS } from "../../src/input/pressGuard";
import { getStartPosition } from "../../src/protocols/protocolPosition";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import {
  selectHasCprStarted,
  selectIsIdle,
  selectPrompt,
} from "../../src/store/selectors/sessionSelectors";
import { setAirwayMode, setCprOn } from "../../src/store/thunks/eventThunks";
import { Banner } from "../ui/Banner";
import { IdlePrompt } from "./IdlePrompt";
import { ReminderPrompt } from "./ReminderPrompt";
import { RhythmChoices } from "./RhythmChoices";
import { DosePrompt, PulsePrompt, ShockPrompt } from "./TreatmentPrompts";

/** Shows the one next step, with its action a single tap away. */
export function PromptArea(): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const prompt = useAppSelector(selectPrompt, shallowEqual);
  const hasCprStarted = useAppSelector(selectHasCprStarted);
  const isIdle = useAppSelector(selectIsIdle);

  if (isIdle) return <IdlePrompt />;
  switch (prompt.kind) {
    case "reminder":
      return <ReminderPrompt {...prompt} />;
    case "checkPulse":
      return <PulsePrompt />;
    case "shock":
      return <ShockPrompt {...prompt} />;
    case "dose":
      return <DosePrompt {...prompt} />;
    case "pickRhythm":
      return <RhythmChoices />;
    case "startCpr":
      return (
        <Suggestion
          name={hasCprStarted ? "resumeCpr" : "startCpr"}
          onPress={() => dispatch(setCprOn(true))}
        />
      );
    case "considerAirway":
      return <Suggestion name={prompt.kind} onPress={() => dispatch(setAirwayMode("advanced"))} />;
    case "checkRhythm":
      return <Suggestion name={prompt.kind} onPress={() => navigation.navigate("RhythmPicker")} />;
    case "reviewCauses":
      return <Suggestion name={prompt.kind} onPress={() => navigation.navigate("Causes")} />;
    case "postRoscCare":
      return (
        <Suggestion
          name={prompt.kind}
          onPress={() => navigation.navigate("Protocol", getStartPosition("postRosc"))}
        />
      );
    case "assessPatient":
      return (
        <Suggestion
          name={prompt.kind}
          onPress={() => navigation.navigate("Protocol", getStartPosition("assessment"))}
        />
      );
  }
}

interface SuggestionProps {
  name:
    | "startCpr"
    | "resumeCpr"
    | "considerAirway"
    | "checkRhythm"
    | "reviewCauses"
    | "postRoscCare"
    | "assessPatient";
  onPress: () => void;
}

function Suggestion({ name, onPress }: SuggestionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="primary"
      icon="arrow-forward-circle"
      title={t(`session.prompts.${name}.title`)}
      message={t(`session.prompts.${name}.message`)}
      guardMs={LOG_GUARD_MS}
      style={styles.suggestion}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ suggestion: { flexGrow: 1 } });
