import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { describeStep } from "../../src/format/describeStep";
import { getStartPosition } from "../../src/protocols/protocolPosition";
import { getNode } from "../../src/protocols/protocols";
import { getPulsePrompt, isStepTreated } from "../../src/protocols/pulseCare";
import { useAppSelector } from "../../src/store/hooks";
import { selectProtocolPosition } from "../../src/store/selectors/protocolSelectors";
import { selectPatient } from "../../src/store/selectors/sessionSelectors";
import { useLogStability } from "../protocols/useLogStability";
import { useShowPosition } from "../protocols/useProtocolNavigation";
import { PromptButton } from "./PromptButton";
import { PromptCard } from "./PromptCard";

/** With a pulse: the current protocol step, or the question that leads to one. */
export function PulseCarePrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showPosition = useShowPosition();
  const logStability = useLogStability();
  const patient = useAppSelector(selectPatient);
  const position = useAppSelector(selectProtocolPosition);
  const prompt = getPulsePrompt(patient, position);

  switch (prompt.kind) {
    case "step": {
      const { nodeId } = prompt.position;
      const { title, question } = describeStep(nodeId, patient, t);
      const protocolName = t(`protocols.names.${getNode(nodeId).protocolId}`);
      const asksResult = question !== undefined && isStepTreated(patient, nodeId);
      return (
        <PromptCard
          tone="primary"
          title={asksResult ? question : title}
          message={protocolName}
          linkLabel=""
          onPress={() => showPosition(prompt.position)}
        />
      );
    }
    case "postRoscCare":
      return (
        <PromptCard
          tone="primary"
          {...t("prompts.postRoscCare", { returnObjects: true })}
          linkLabel=""
          onPress={() => showPosition(getStartPosition("postRosc"))}
        />
      );
    case "nameRhythm":
      return (
        <PromptCard
          tone="primary"
          {...t("prompts.nameRhythm", { returnObjects: true })}
          linkLabel=""
          onPress={() => navigation.navigate("RhythmPicker", {})}
        />
      );
    case "judgeStability":
      return (
        <PromptCard tone="primary" title={t("prompts.judgeStability")}>
          <PromptButton label={t("answers.stable.label")} onPress={() => logStability("stable")} />
          <PromptButton
            label={t("answers.unstable.label")}
            tone="danger"
            onPress={() => logStability("unstable")}
          />
        </PromptCard>
      );
  }
}
