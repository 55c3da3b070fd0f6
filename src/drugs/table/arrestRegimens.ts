import { createDoseRange, createFixedDose } from "../doseAmounts";
import type { Regimen } from "../regimen";

/** The regimens for a patient with no pulse. */
export const ARREST_REGIMENS = {
  epinephrineArrest: {
    drugId: "epinephrine",
    context: "arrest",
    doses: [createFixedDose(1, "mg")],
    route: "ivIo",
    timer: { intervalMinMin: 3, intervalMaxMin: 5 },
  },
  amiodaroneArrest: {
    drugId: "amiodarone",
    context: "shockable",
    doses: [createFixedDose(300, "mg"), createFixedDose(150, "mg")],
    route: "ivIoPush",
    timer: { intervalMinMin: 3, intervalMaxMin: 5 },
    maxDoses: 2,
    maxTotal: "450 mg",
  },
  lidocaineArrest: {
    drugId: "lidocaine",
    context: "shockable",
    doses: [createDoseRange(1, 1.5, "mg/kg"), createDoseRange(0.5, 0.75, "mg/kg")],
    route: "ivIo",
    timer: { intervalMinMin: 5, intervalMaxMin: 10 },
    maxDoses: 2,
  },
  magnesiumArrest: {
    drugId: "magnesium",
    context: "arrest",
    doses: [createDoseRange(1, 2, "g"), createFixedDose(2, "g")],
    route: "ivIo",
    overMinutes: "1–2",
  },
  calciumChlorideArrest: {
    drugId: "calciumChloride",
    context: "arrest",
    doses: [createFixedDose(1, "g")],
    route: "ivIoPush",
  },
  calciumGluconateArrest: {
    drugId: "calciumGluconate",
    context: "arrest",
    doses: [createFixedDose(3, "g")],
    route: "ivIoPush",
  },
  bicarbonateArrest: {
    drugId: "bicarbonate",
    context: "arrest",
    doses: [createFixedDose(50, "mEq")],
    route: "ivIo",
  },
  alteplaseArrest: {
    drugId: "alteplase",
    context: "arrest",
    doses: [createFixedDose(50, "mg")],
    route: "iv",
  },
  lipidArrest: {
    drugId: "lipid",
    context: "arrest",
    doses: [createFixedDose(1.5, "mL/kg")],
    fixedDose: { overKg: 70, dose: createFixedDose(100, "mL") },
    route: "iv",
    maintenance: createFixedDose(0.25, "mL/kg/min"),
    maxTotal: "12 mL/kg",
  },
} satisfies Record<string, Regimen>;
