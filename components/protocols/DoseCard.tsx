import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  getDrugName,
  getNextDoseText,
  getRegimen,
  hasReachedMaxDoses,
  type RegimenId,
} from "../../src/drugs/regimens";
import { describeSchedule } from "../../src/format/describeDose";
import type { ProtocolPosition } from "../../src/record/sessionRecord";
import { findConflict } from "../../src/session/conflicts";
import { isDoseEarly } from "../../src/session/drugReminders";
import { getRegimenDoses } from "../../src/session/patient/patientState";
import { useAppSelector } from "../../src/store/hooks";
import { selectProtocolPatient } from "../../src/store/selectors/protocolSelectors";
import { selectReminder } from "../../src/store/selectors/sessionSelectors";
import { DoseHistory } from "../drugs/DoseHistory";
import { useLogNextDose } from "../entry/useLogNextDose";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { StepLogButton } from "./StepLogButton";
import { TreatmentCard } from "./TreatmentCard";

interface Props {
  position: ProtocolPosition;
  regimenId: RegimenId;
}

/** Shows a regimen's next dose, links to the drug, and logs the dose. A conflict replaces all that. */
export function DoseCard({ position, regimenId }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const logNextDose = useLogNextDose();
  const patient = useAppSelector(selectProtocolPatient);
  const isEarly = useAppSelector(
    (state) =>
      patient !== null && isDoseEarly(patient, regimenId, selectReminder(state, regimenId)),
  );
  const doseCount = patient ? getRegimenDoses(patient, regimenId).length : 0;
  const conflictId = patient && findConflict(patient, regimenId);
  const name = getDrugName(regimenId);
  const doseText = getNextDoseText(regimenId, doseCount);

  if (conflictId)
    return (
      <Banner tone="danger" icon="ban" title={name} message={t(`holdReasons.${conflictId}`)} />
    );

  return (
    <TreatmentCard
      tone="drug"
      name={name}
      amount={doseText}
      logButton={
        <StepLogButton
          position={position}
          label={t("prompts.logDose")}
          aria-label={`${t("prompts.logDose")}, ${name} ${doseText}`}
          tone="drug"
          variant={isEarly ? "outlined" : "solid"}
          onLog={() => logNextDose(regimenId)}
        />
      }
      onOpen={() =>
        navigation.navigate("DrugDetail", { drugId: getRegimen(regimenId).drugId, regimenId })
      }
    >
      {isEarly && !hasReachedMaxDoses(regimenId, doseCount) && (
        <AppText variant="label">{t("protocols.notDueYet")}</AppText>
      )}
      <AppText variant="footnote" weight="semibold">
        {t(`regimens.${regimenId}.indication`)}
      </AppText>
      <AppText variant="footnote" tone="neutral">
        {describeSchedule(regimenId, t)}
      </AppText>
      {patient && <DoseHistory regimenId={regimenId} />}
    </TreatmentCard>
  );
}
