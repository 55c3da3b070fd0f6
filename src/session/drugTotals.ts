import { type Amount, sumAmounts } from "../drugs/doseAmounts";
import { getDrugKey } from "./patient/applyTreatment";
import type { GivenDose, PatientState } from "./patient/patientState";

/** The boluses of one drug, across its regimens. */
export interface DrugTotal {
  doses: GivenDose[];
  lastDose: GivenDose;
  /** `null` if any dose has no amount, or if their units do not add up. */
  total: Amount | null;
}

/** Returns one total per drug, in the order of their first doses. Infusions are left out. */
export function getDrugTotals(patient: PatientState): DrugTotal[] {
  const totals = new Map<string, Omit<DrugTotal, "total">>();
  for (const dose of patient.doses.filter(({ type }) => type === "drug")) {
    const drugKey = getDrugKey(dose.payload);
    totals.set(drugKey, { doses: [...(totals.get(drugKey)?.doses ?? []), dose], lastDose: dose });
  }
  return [...totals.values()].map(({ doses, lastDose }) => ({
    doses,
    lastDose,
    total: sumAmounts(doses.map((dose) => dose.payload.amount)),
  }));
}
