import type { DrugId } from "./drugs";

/** `shockable` is an arrest regimen that applies to VF and pVT only. */
type RegimenContext = "arrest" | "shockable" | "pulse";

type Route = "iv" | "ivIo" | "ivIoPush" | "ivRapid" | "im" | "ivIoIm" | "infusion";

/** One drug for one indication. Dose counts and reminders are per regimen. */
export interface Regimen {
  drugId: DrugId;
  context: RegimenContext;
  /** Dose 1, dose 2 and so on. The last entry applies to every later dose. */
  doses: [string, ...string[]];
  route: Route;
  /** Duration of one dose in minutes, as a number or a range. */
  overMinutes?: string;
  /** The infusion that follows the bolus doses. */
  maintenance?: string;
  /** Repeat interval in minutes. A regimen without it has no reminder. */
  timer?: { intervalMinMin: number; intervalMaxMin: number };
  maxDoses?: number;
  maxTotal?: string;
}

/** Stored events refer to these keys, so a key is never renamed or removed. */
export const REGIMEN_TABLE = {
  epinephrineArrest: {
    drugId: "epinephrine",
    context: "arrest",
    doses: ["1 mg"],
    route: "ivIo",
    timer: { intervalMinMin: 3, intervalMaxMin: 5 },
  },
  amiodaroneArrest: {
    drugId: "amiodarone",
    context: "shockable",
    doses: ["300 mg", "150 mg"],
    route: "ivIoPush",
    timer: { intervalMinMin: 3, intervalMaxMin: 5 },
    maxDoses: 2,
    maxTotal: "450 mg",
  },
  lidocaineArrest: {
    drugId: "lidocaine",
    context: "shockable",
    doses: ["1–1.5 mg/kg", "0.5–0.75 mg/kg"],
    route: "ivIo",
    timer: { intervalMinMin: 5, intervalMaxMin: 10 },
    maxDoses: 2,
  },
  magnesiumArrest: {
    drugId: "magnesium",
    context: "arrest",
    doses: ["1–2 g", "2 g"],
    route: "ivIo",
    overMinutes: "1–2",
  },
  calciumChlorideArrest: {
    drugId: "calciumChloride",
    context: "arrest",
    doses: ["1 g"],
    route: "ivIoPush",
  },
  bicarbonateArrest: { drugId: "bicarbonate", context: "arrest", doses: ["50 mEq"], route: "ivIo" },
  atropineBradycardia: {
    drugId: "atropine",
    context: "pulse",
    doses: ["1 mg"],
    route: "iv",
    timer: { intervalMinMin: 3, intervalMaxMin: 5 },
    maxDoses: 3,
    maxTotal: "3 mg",
  },
  adenosineStandard: {
    drugId: "adenosine",
    context: "pulse",
    doses: ["6 mg", "12 mg"],
    route: "ivRapid",
    timer: { intervalMinMin: 1, intervalMaxMin: 2 },
    maxDoses: 2,
  },
  amiodaroneWideComplex: {
    drugId: "amiodarone",
    context: "pulse",
    doses: ["150 mg"],
    route: "iv",
    overMinutes: "10",
    maintenance: "1 mg/min",
    maxTotal: "2.2 g/24 h",
  },
  amiodaroneRateControl: {
    drugId: "amiodarone",
    context: "pulse",
    doses: ["300 mg"],
    route: "iv",
    overMinutes: "60",
    maintenance: "10–50 mg/h",
    maxTotal: "2.2 g/24 h",
  },
  procainamideWideComplex: {
    drugId: "procainamide",
    context: "pulse",
    doses: ["20–50 mg/min"],
    route: "infusion",
    maintenance: "1–4 mg/min",
    maxTotal: "17 mg/kg",
  },
  lidocaineWithPulse: {
    drugId: "lidocaine",
    context: "pulse",
    doses: ["1–1.5 mg/kg", "0.5–0.75 mg/kg"],
    route: "iv",
    maintenance: "1–4 mg/min",
    maxTotal: "3 mg/kg",
  },
  magnesiumWithPulse: {
    drugId: "magnesium",
    context: "pulse",
    doses: ["2 g"],
    route: "iv",
    overMinutes: "10",
    maintenance: "0.5–1 g/h",
  },
  diltiazemRateControl: {
    drugId: "diltiazem",
    context: "pulse",
    doses: ["0.25 mg/kg", "0.35 mg/kg"],
    route: "iv",
    overMinutes: "2",
    maintenance: "5–15 mg/h",
    timer: { intervalMinMin: 15, intervalMaxMin: 15 },
    maxDoses: 2,
  },
  verapamilRateControl: {
    drugId: "verapamil",
    context: "pulse",
    doses: ["5–10 mg", "≤ 10 mg"],
    route: "iv",
    overMinutes: "2",
    timer: { intervalMinMin: 30, intervalMaxMin: 30 },
    maxDoses: 2,
    maxTotal: "20 mg",
  },
  metoprololRateControl: {
    drugId: "metoprolol",
    context: "pulse",
    doses: ["2.5–5 mg"],
    route: "iv",
    overMinutes: "2",
    timer: { intervalMinMin: 10, intervalMaxMin: 10 },
    maxDoses: 3,
    maxTotal: "15 mg",
  },
  esmololRateControl: {
    drugId: "esmolol",
    context: "pulse",
    doses: ["500 mcg/kg"],
    route: "iv",
    overMinutes: "1",
    maintenance: "50–300 mcg/kg/min",
    maxTotal: "300 mcg/kg/min",
  },
  dopamineBradycardia: {
    drugId: "dopamine",
    context: "pulse",
    doses: ["5–20 mcg/kg/min"],
    route: "infusion",
    maxTotal: "20 mcg/kg/min",
  },
  epinephrineBradycardia: {
    drugId: "epinephrine",
    context: "pulse",
    doses: ["2–10 mcg/min"],
    route: "infusion",
  },
  norepinephrinePostRosc: {
    drugId: "norepinephrine",
    context: "pulse",
    doses: ["0.1–0.5 mcg/kg/min"],
    route: "infusion",
  },
  epinephrinePostRosc: {
    drugId: "epinephrine",
    context: "pulse",
    doses: ["2–10 mcg/min"],
    route: "infusion",
  },
  dopaminePostRosc: {
    drugId: "dopamine",
    context: "pulse",
    doses: ["5–20 mcg/kg/min"],
    route: "infusion",
  },
  epinephrineAnaphylaxis: {
    drugId: "epinephrine",
    context: "pulse",
    doses: ["0.5 mg"],
    route: "im",
    timer: { intervalMinMin: 5, intervalMaxMin: 5 },
  },
  naloxoneOverdose: {
    drugId: "naloxone",
    context: "pulse",
    doses: ["0.2–2 mg"],
    route: "ivIoIm",
    timer: { intervalMinMin: 2, intervalMaxMin: 3 },
  },
  calciumGluconateHyperkalemia: {
    drugId: "calciumGluconate",
    context: "pulse",
    doses: ["3 g"],
    route: "iv",
    overMinutes: "10",
  },
  calciumChlorideHyperkalemia: {
    drugId: "calciumChloride",
    context: "pulse",
    doses: ["1 g"],
    route: "iv",
    overMinutes: "5",
  },
  adenosineTransplant: { drugId: "adenosine", context: "pulse", doses: ["1 mg"], route: "ivRapid" },
  adenosineCentralLine: {
    drugId: "adenosine",
    context: "pulse",
    doses: ["1–3 mg"],
    route: "ivRapid",
  },
  adenosineInteraction: {
    drugId: "adenosine",
    context: "pulse",
    doses: ["≤ 3 mg"],
    route: "ivRapid",
  },
  calciumGluconatePoisoning: {
    drugId: "calciumGluconate",
    context: "pulse",
    doses: ["6 g"],
    route: "iv",
    overMinutes: "5–10",
    maintenance: "60–120 mg/kg/h",
  },
  calciumChloridePoisoning: {
    drugId: "calciumChloride",
    context: "pulse",
    doses: ["2 g"],
    route: "iv",
    overMinutes: "5–10",
    maintenance: "20–40 mg/kg/h",
  },
  bicarbonatePoisoning: {
    drugId: "bicarbonate",
    context: "pulse",
    doses: ["50–150 mEq"],
    route: "iv",
  },
  glucagonPoisoning: {
    drugId: "glucagon",
    context: "pulse",
    doses: ["2–10 mg"],
    route: "iv",
    overMinutes: "3–5",
    maintenance: "1–15 mg/h",
  },
} satisfies Record<string, Regimen>;
