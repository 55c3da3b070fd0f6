import { useNavigation } from "@react-navigation/native";
import type { TFunction } from "i18next";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import { formatAmount } from "../../src/drugs/doseAmounts";
import { DRUGS } from "../../src/drugs/drugs";
import { getDrugName } from "../../src/drugs/regimens";
import { getGivenDrugName } from "../../src/format/describeDose";
import { joinTextParts } from "../../src/format/joinTextParts";
import type { DoseGiven } from "../../src/record/eventData";
import { getDrugTotals } from "../../src/session/drugTotals";
import { getDrugKey } from "../../src/session/patient/applyTreatment";
import type { GivenDose, PatientState } from "../../src/session/patient/patientState";
import { useAppSelector } from "../../src/store/hooks";
import { selectPatient, selectSnapshot } from "../../src/store/selectors/sessionSelectors";
import { LastDoseAge } from "../session/LastDoseAge";
import { PromptCard } from "./PromptCard";

/** What is on hold and why, or else what has been given. It opens the summary. */
export function GivenDrugsPrompt(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const patient = useAppSelector(selectPatient);
  // A pulse or a stop holds every arrest drug, which needs no explanation.
  const held = useAppSelector(
    (state) =>
      selectSnapshot(state).reminders.flatMap(({ regimenId, holdReasonId }) =>
        holdReasonId && holdReasonId !== "phase" ? { regimenId, holdReasonId } : [],
      )[0],
    shallowEqual,
  );

  const text = held
    ? {
        title: t("prompts.onHold", { drug: getDrugName(held.regimenId) }),
        message: t(`holdReasons.${held.holdReasonId}`),
      }
    : { title: describeGivenDrug(patient, t), message: <CareLine patient={patient} /> };

  return (
    <PromptCard
      tone="neutral"
      variant="surface"
      {...text}
      linkLabel={t("review.summary")}
      onPress={() => navigation.navigate("Progress", { viewId: "summary" })}
    />
  );
}

/** Arrest epinephrine has its own tile, so any other drug takes this row. */
function findTitleDose({ doses }: PatientState): GivenDose | undefined {
  return doses.findLast(({ payload }) => payload.regimenId !== "epinephrineArrest") ?? doses.at(-1);
}

function describeGivenDrug(patient: PatientState, t: TFunction): string {
  const dose = findTitleDose(patient);
  if (!dose) return t("prompts.noDrugGiven");

  const name = dose.payload.drugId ? getGivenDrugName(dose.payload) : t("common.other");
  const isRunning = patient.infusions.some(
    ({ payload }) => getDrugKey(payload) === getDrugKey(dose.payload),
  );
  if (isRunning) return t("prompts.running", { drug: name });
  const total = getDrugTotals(patient).find(({ lastDose }) => lastDose === dose)?.total;
  return t("prompts.given", { drug: total ? `${name} ${formatAmount(total)}` : name });
}

function CareLine({ patient }: { patient: PatientState }): ReactNode {
  const { t } = useTranslation();
  const { phase, doses, infusions, accessRoute, airway, etco2 } = patient;
  const lastDose = doses.at(-1);
  if (infusions.length > 0)
    return joinTextParts(
      infusions.map(({ payload }) => describeRunningInfusion(payload, patient, t)),
    );
  if (phase === "pulse" && lastDose && !lastDose.isInArrest) {
    const doseCount = doses.filter(
      ({ payload }) => getDrugKey(payload) === getDrugKey(lastDose.payload),
    ).length;
    return (
      <>
        {t("drugs.given", { doseCount })} · <LastDoseAge dose={lastDose} />
      </>
    );
  }

  return joinTextParts([
    t(accessRoute ? `events.access.${accessRoute}` : "prompts.noAccess"),
    airway?.device && t(`events.airwayDevices.${airway.device}`),
    etco2 && `${t("measurements.etco2MmHg")} ${etco2.value}`,
  ]);
}

/** Leaves out the drug if it is the only infusion and the title names it. */
function describeRunningInfusion(infusion: DoseGiven, patient: PatientState, t: TFunction): string {
  const { drugId, doseText } = infusion;
  const rate = doseText ?? t("events.rateNotRecorded");
  const titleDose = findTitleDose(patient);
  if (
    patient.infusions.length === 1 &&
    titleDose &&
    getDrugKey(titleDose.payload) === getDrugKey(infusion)
  )
    return rate;
  return `${drugId ? DRUGS[drugId].abbreviation : t("common.other")} ${rate}`;
}
