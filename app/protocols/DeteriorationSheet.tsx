import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OptionCard } from "../../components/protocols/OptionCard";
import { useAnswerStep } from "../../components/protocols/useProtocolNavigation";
import { BottomSheet } from "../../components/ui/BottomSheet";
import { getNode, PROTOCOLS } from "../../src/protocols/protocols";
import type { RouteProps } from "../navigation/routes";

export function DeteriorationSheet({ route }: RouteProps<"Deterioration">): ReactElement {
  const { t } = useTranslation();
  const answerStep = useAnswerStep();
  const position = route.params;
  return (
    <BottomSheet title={t("protocols.gettingWorse")} subtitle={t("protocols.whatChanged")}>
      {PROTOCOLS[getNode(position.nodeId).protocolId].deteriorations.map((option) => (
        <OptionCard
          key={option.answerId}
          option={option}
          position={position}
          onPress={() => answerStep(position, option)}
        />
      ))}
    </BottomSheet>
  );
}
