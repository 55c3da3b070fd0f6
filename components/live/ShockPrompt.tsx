import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { describeOwedShock } from "../../src/format/describeCue";
import { formatEnergy } from "../../src/format/describeEvent";
import { createShockData } from "../../src/record/eventFactories";
import type { OwedShock } from "../../src/session/shocks";
import { useAppDispatch } from "../../src/store/hooks";
import { dismissReminder, logEvent } from "../../src/store/thunks/eventThunks";
import { PromptButton } from "./PromptButton";
import { PromptCard } from "./PromptCard";

export function ShockPrompt({ shock }: { shock: OwedShock }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { energyJoules, isAdvisedAgainst } = shock;

  return (
    <PromptCard
      tone="warning"
      title={describeOwedShock(shock, t)}
      message={t(isAdvisedAgainst ? "prompts.shock.oneShockAdvice" : "prompts.shock.message")}
      onDismiss={isAdvisedAgainst ? () => dispatch(dismissReminder("shock")) : undefined}
    >
      <PromptButton
        label={
          energyJoules === null
            ? t("prompts.logShock")
            : t("session.logAmount", { amount: formatEnergy(energyJoules) })
        }
        icon={isAdvisedAgainst ? undefined : "flash"}
        tone="warning"
        variant={isAdvisedAgainst ? "outlined" : "solid"}
        style={!isAdvisedAgainst && styles.wide}
        onPress={() => dispatch(logEvent(createShockData(energyJoules, false)))}
      />
    </PromptCard>
  );
}

const styles = StyleSheet.create({ wide: { minWidth: 124 } });
