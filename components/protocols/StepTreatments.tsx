import type { ReactElement } from "react";
import { shallowEqual } from "react-redux";
import { isArrestRegimen } from "../../src/drugs/regimens";
import { isReadingOnly } from "../../src/protocols/currentStep";
import { getNode } from "../../src/protocols/protocols";
import type { ProtocolPosition } from "../../src/record/sessionRecord";
import { useAppSelector } from "../../src/store/hooks";
import { selectProtocolPatient } from "../../src/store/selectors/protocolSelectors";
import { selectDueRegimenIds } from "../../src/store/selectors/sessionSelectors";
import { DoseAlternatives } from "./DoseAlternatives";
import { DoseCard } from "./DoseCard";
import { ShockCard } from "./ShockCard";

/** A step's shock and doses. An arrest step also shows any other arrest dose that is due. */
export function StepTreatments({ position }: { position: ProtocolPosition }): ReactElement {
  const { protocolId, shock, regimenIds, additionalRegimenIds } = getNode(position.nodeId);
  const patient = useAppSelector(selectProtocolPatient);
  const dueIds = useAppSelector(selectDueRegimenIds, shallowEqual);
  const followsArrest =
    protocolId === "cardiacArrest" && patient && !isReadingOnly(patient, position);
  const otherDueIds = followsArrest
    ? dueIds.filter((id) => isArrestRegimen(id) && !regimenIds?.includes(id))
    : [];

  return (
    <>
      {shock && <ShockCard position={position} order={shock} />}
      {otherDueIds.map((regimenId) => (
        <DoseCard key={regimenId} position={position} regimenId={regimenId} />
      ))}
      {regimenIds && <DoseAlternatives position={position} regimenIds={regimenIds} />}
      {additionalRegimenIds && (
        <DoseAlternatives position={position} regimenIds={additionalRegimenIds} isAdditional />
      )}
    </>
  );
}
