import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { formatDoseOrder } from "../../src/drugs/doseAmounts";
import {
  getDrugName,
  getNextDoseOrder,
  getRegimen,
  type RegimenId,
} from "../../src/drugs/regimens";
import { describeSchedule, getRegimenText } from "../../src/format/describeDose";
import { describeEvent } from "../../src/format/describeEvent";
import type { ProtocolPosition } from "../../src/record/sessionRecord";
import { findInfusion, getRegimenDoses } from "../../src/session/patient/patientState";
import { useAppSelector } from "../../src/store/hooks";
import { selectProtocolPatient } from "../../src/store/selectors/protocolSelectors";
import { DoseHistory } from "../drugs/DoseHistory";
import { ProhibitionList } from "../drugs/ProhibitionList";
import { WeightTable } from "../drugs/WeightTable";
import { AppText } from "../ui/AppText";
import { FactRow } from "../ui/FactRow";
import { Column } from "../ui/Stack";
import { DoseButtons } from "./DoseButtons";
import { TreatmentCard } from "./TreatmentCard";

interface Props {
  position: ProtocolPosition;
  regimenId: RegimenId;
}

/** Shows a regimen's next dose, links to the drug, and logs the dose. */
export function DoseCard({ position, regimenId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const patient = useAppSelector(selectProtocolPatient);
  const { drugId } = getRegimen(regimenId);
  const { instruction, avoidIn } = getRegimenText(regimenId, t);
  const order = getNextDoseOrder(
    regimenId,
    patient ? getRegimenDoses(patient, regimenId).length : 0,
  );
  const infusion = patient && findInfusion(patient, drugId);

  return (
    <TreatmentCard
      tone="drug"
      name={getDrugName(regimenId)}
      amount={formatDoseOrder(order)}
      buttons={<DoseButtons position={position} regimenId={regimenId} />}
      onOpen={() => navigation.navigate("DrugDetail", { drugId, regimenId })}
    >
      {patient && <DoseHistory regimenId={regimenId} />}
      {infusion && (
        <AppText variant="footnote" weight="bold" tone="drug">
          {describeEvent(infusion, t)}
        </AppText>
      )}
      <WeightTable regimenId={regimenId} order={order} />
      <Column gap="xs">
        {describeSchedule(regimenId, t).map((fact) => (
          <FactRow key={fact.label} {...fact} />
        ))}
      </Column>
      {instruction !== undefined && <AppText variant="label">{instruction}</AppText>}
      {avoidIn && <ProhibitionList title={t("drugs.avoidIn")} items={avoidIn} />}
    </TreatmentCard>
  );
}
