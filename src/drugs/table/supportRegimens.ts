import { createDoseRange, createFixedDose } from "../doseAmounts";
import type { Regimen } from "../regimen";

/** Vasopressors, electrolytes and antidotes for a patient with a pulse. */
export const SUPPORT_REGIMENS = {
  dopamineBradycardia: {
    drugId: "dopamine",
    context: "pulse",
    doses: [createDoseRange(5, 20, "mcg/kg/min")],
    route: "infusion",
    maxTotal: "20 mcg/kg/min",
  },
  epinephrineBradycardia: {
    drugId: "epinephrine",
    context: "pulse",
    doses: [createDoseRange(2, 10, "mcg/min")],
    route: "infusion",
  },
  norepinephrinePostRosc: {
    drugId: "norepinephrine",
    context: "pulse",
    doses: [createDoseRange(0.1, 0.5, "mcg/kg/min")],
    route: "infusion",
  },
  epinephrinePostRosc: {
    drugId: "epinephrine",
    context: "pulse",
    doses: [createDoseRange(2, 10, "mcg/min")],
    route: "infusion",
  },
  dopaminePostRosc: {
    drugId: "dopamine",
    context: "pulse",
    doses: [createDoseRange(5, 20, "mcg/kg/min")],
    route: "infusion",
  },
  epinephrineAnaphylaxis: {
    drugId: "epinephrine",
    context: "pulse",
    doses: [createFixedDose(0.5, "mg")],
    route: "im",
    timer: { intervalMinMin: 5, intervalMaxMin: 5 },
  },
  naloxoneOverdose: {
    drugId: "naloxone",
    context: "pulse",
    doses: [createDoseRange(0.2, 2, "mg")],
    route: "ivIoIm",
    timer: { intervalMinMin: 2, intervalMaxMin: 3 },
  },
  calciumGluconateHyperkalemia: {
    drugId: "calciumGluconate",
    context: "pulse",
    doses: [createFixedDose(3, "g")],
    route: "iv",
    overMinutes: "10",
  },
  calciumChlorideHyperkalemia: {
    drugId: "calciumChloride",
    context: "pulse",
    doses: [createFixedDose(1, "g")],
    route: "iv",
    overMinutes: "5",
  },
  calciumGluconatePoisoning: {
    drugId: "calciumGluconate",
    context: "pulse",
    doses: [createFixedDose(6, "g")],
    route: "iv",
    overMinutes: "5–10",
    maintenance: createDoseRange(60, 120, "mg/kg/h"),
  },
  calciumChloridePoisoning: {
    drugId: "calciumChloride",
    context: "pulse",
    doses: [createFixedDose(2, "g")],
    route: "iv",
    overMinutes: "5–10",
    maintenance: createDoseRange(20, 40, "mg/kg/h"),
  },
  bicarbonatePoisoning: {
    drugId: "bicarbonate",
    context: "pulse",
    doses: [createDoseRange(50, 150, "mEq")],
    route: "iv",
  },
  insulinHyperkalemia: {
    drugId: "insulin",
    context: "pulse",
    doses: [createFixedDose(10, "units")],
    route: "iv",
  },
  insulinPoisoning: {
    drugId: "insulin",
    context: "pulse",
    doses: [createFixedDose(1, "units/kg")],
    route: "iv",
    maintenance: createDoseRange(1, 10, "units/kg/h"),
  },
  glucagonPoisoning: {
    drugId: "glucagon",
    context: "pulse",
    doses: [createDoseRange(2, 10, "mg")],
    route: "iv",
    overMinutes: "3–5",
    maintenance: createDoseRange(1, 15, "mg/h"),
  },
} satisfies Record<string, Regimen>;
