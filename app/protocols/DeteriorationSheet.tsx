import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { OptionCard } from "../../components/protocols/OptionCard";
import { BottomSheet } from "../../components/ui/BottomSheet";
import { advancePosition } from "../../src/protocols/protocolPosition";
import { getNode, PROTOCOLS } from "../../src/protocols/protocols";
import type { RouteProps } from "../navigation/routes";

export function DeteriorationSheet({
  navigation,
  route,
}: RouteProps<"Deterioration">): ReactElement {
  const { t } = useTranslation();
  const position = route.params;
  return (
    <BottomSheet title={t("protocols.gettingWorse")} subtitle={t("protocols.whatChanged")}>
      {PROTOCOLS[getNode(position.nodeId).protocolId].deteriorations.map((option) => (
        <OptionCard
          key={option.answerId}
          option={option}
          onPress={() =>
            navigation.popTo("Protocol", advancePosition(position, option.nextId, option.answerId))
          }
        />
      ))}
    </BottomSheet>
  );
}
