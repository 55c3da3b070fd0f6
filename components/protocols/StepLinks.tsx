import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { DRUGS } from "../../src/drugs/drugs";
import type { StepText } from "../../src/i18n/translation";
import { advancePosition } from "../../src/protocols/protocolPosition";
import { getNode } from "../../src/protocols/protocols";
import type { ProtocolPosition } from "../../src/record/sessionRecord";
import { useAppDispatch, useAppSelector } from "../../src/store/hooks";
import { selectHasOpenSession } from "../../src/store/selectors/sessionSelectors";
import { startSession } from "../../src/store/thunks/sessionThunks";
import { BulletList } from "../ui/BulletList";
import { Disclosure } from "../ui/Disclosure";
import { ItemLayout } from "../ui/ItemLayout";
import { ListCard } from "../ui/ListCard";
import { MenuItem } from "../ui/MenuItem";

interface Props {
  position: ProtocolPosition;
  onMove: (position: ProtocolPosition) => void;
}

/** The list under a step: its folded detail, its links, and the offer to start a session. */
export function StepLinks({ position, onMove }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hasOpenSession = useAppSelector(selectHasOpenSession);
  const node = getNode(position.nodeId);
  const { details }: StepText = t(`steps.${node.id}`, { returnObjects: true });
  const { relatedDrugId, protocolId } = node;
  const { hasPulse } = node.section;

  function startSessionHere(): void {
    dispatch(startSession({ hasPulse }));
    onMove(position);
  }

  return (
    <ListCard>
      {details && (
        <Disclosure
          summary={<ItemLayout icon="information-circle-outline" title={t("protocols.details")} />}
        >
          <BulletList items={details} variant="detail" />
        </Disclosure>
      )}
      {node.relatedNodeIds?.map((nodeId) => (
        <MenuItem
          key={nodeId}
          icon="pulse"
          title={t(`steps.${nodeId}.title`)}
          onPress={() => onMove(advancePosition(position, nodeId, null))}
        />
      ))}
      {relatedDrugId && (
        <MenuItem
          icon="needle"
          tone="drug"
          title={DRUGS[relatedDrugId].name}
          onPress={() => navigation.navigate("DrugDetail", { drugId: relatedDrugId })}
        />
      )}
      {!hasOpenSession && (
        <MenuItem
          icon="stopwatch-outline"
          tone="danger"
          title={t("protocols.startSession")}
          subtitle={t(hasPulse ? "protocols.startWithPulse" : "protocols.startWithoutPulse")}
          onPress={startSessionHere}
        />
      )}
      <MenuItem
        icon="library-outline"
        tone="neutral"
        title={t("protocols.references.title")}
        subtitle={t("protocols.edition")}
        onPress={() => navigation.navigate("References", { protocolId })}
      />
    </ListCard>
  );
}
