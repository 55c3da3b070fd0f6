import type { RegimenId } from "../../drugs/regimens";
import type { RegimenText } from "../translation";
import { HIGH_DOSE_INSULIN_WARNING } from "./stepFragments";

const CALCIUM_BLOCKER_EXCLUSIONS = [
  "Low pressure or heart failure",
  "Pre-excitation or a wide QRS",
  "Acute coronary syndrome",
  "Second- or third-degree block or sick sinus, with no pacemaker",
  "Within a few hours of an IV beta blocker",
];

const BETA_BLOCKER_EXCLUSIONS = [
  "Low pressure or decompensated heart failure",
  "Asthma",
  "AV block or pre-excited AF",
];

export const regimens = {
  epinephrineArrest: {
    indication: "Cardiac arrest",
    caution: "Only for a patient with no pulse. Do not mix with bicarbonate.",
    notes: [
      "{{firstDose.epinephrineArrest}} is {{dose.epinephrineDiluteVolume}} or {{dose.epinephrineAmpouleVolume}}.",
      "PEA or asystole: as early as possible. VF or pVT: after shock 2 (ERC: after shock 3).",
    ],
    keywords: "VF pVT VT PEA asystole ventricular fibrillation pulseless electrical activity",
  },
  amiodaroneArrest: {
    indication: "VF or pVT despite shocks",
    caution: "Use this or lidocaine.",
    notes: ["First dose after shock 3, second after shock 5."],
    keywords: "pulseless VT ventricular fibrillation",
    avoidIn: ["PEA or asystole", "Torsades or long QT"],
  },
  lidocaineArrest: {
    indication: "VF or pVT despite shocks",
    caution: "Use this or amiodarone. Can cause confusion, seizures and heart block.",
    notes: ["ERC: {{dose.lidocaineErcFirst}}, then {{dose.lidocaineErcSecond}}."],
    keywords: "pulseless VT ventricular fibrillation",
  },
  magnesiumArrest: {
    indication: "Pulseless torsades de pointes",
    repeat: "Once, after 10–15 min",
    caution: "Not routine in cardiac arrest.",
    notes: ["A customary dose: AHA 2025 gives none."],
  },
  calciumChlorideArrest: {
    indication: "Arrest from hyperkalaemia",
    caution: "Not routine in cardiac arrest. Never in a line with bicarbonate.",
    notes: [
      "{{firstDose.calciumChlorideArrest}} is {{dose.calciumChlorideVolume}}. Check the strength: one product is 2%.",
      "The ERC dose. AHA considers the benefit unproven.",
    ],
  },
  bicarbonateArrest: {
    indication: "Arrest from hyperkalaemia",
    repeat: "Guided by blood gas",
    caution: "Not routine in cardiac arrest. Flush the line between this and calcium.",
    notes: [
      "The ERC dose. US custom is {{dose.bicarbonateByWeight}}.",
      "Check the strength: {{dose.bicarbonateStrength}}, but Taiwan often stocks 7%.",
    ],
  },
  atropineBradycardia: {
    indication: "Bradycardia with compromise",
    caution: "Not an arrest drug.",
    notes: [
      "Less than {{dose.atropineMinimum}} can slow the heart. A faster rate can worsen ischaemia.",
      "Organophosphate poisoning needs far more.",
      "ERC: {{dose.atropineErc}} a dose.",
    ],
    avoidIn: ["Mobitz II, or third-degree block with a wide QRS", "A transplanted heart"],
  },
  adenosineStandard: {
    indication: "SVT, or stable regular monomorphic wide QRS",
    notes: [
      "Use a vein near the heart and record a strip. Keep a defibrillator at hand.",
      "Expect brief flushing, chest pain, breathlessness and AV block. It can set off AF.",
      "Some protocols add a third dose: {{laterDose.adenosineStandard}}, or {{dose.adenosineErcThird}} (ERC).",
    ],
    keywords: "PSVT supraventricular tachycardia",
    avoidIn: [
      "Asthma",
      "Pre-excited AF",
      "A wide QRS that is unstable, irregular or polymorphic",
      "Second- or third-degree block or sinus node disease, with no pacemaker",
    ],
  },
  adenosineTransplant: {
    indication: "SVT after a heart transplant",
    repeat: "On expert advice",
    caution: "Never use the standard doses in a transplanted heart.",
  },
  adenosineCentralLine: {
    indication: "SVT, given by central line",
    repeat: "On expert advice",
    caution: "Never use the standard doses through a central line.",
  },
  adenosineInteraction: {
    indication: "SVT on dipyridamole or carbamazepine",
    repeat: "On expert advice",
    caution: "These drugs strengthen adenosine. Never use the standard doses.",
  },
  amiodaroneWideComplex: {
    indication: "Stable wide-QRS tachycardia (VT)",
    repeat: "If VT returns, after 10 min or more",
    caution: "Lowers pressure and rate. Do not combine with procainamide.",
    notes: ["Run the infusion for 6 h, then at {{dose.amiodaroneLateInfusion}} for 18 h."],
    keywords: "ventricular monomorphic",
    avoidIn: ["Pre-excited AF", "Torsades or long QT"],
  },
  amiodaroneRateControl: {
    indication: "Rate control in atrial fibrillation (AF)",
    caution: "It may convert the rhythm, with a risk of stroke.",
    notes: [
      "Run the infusion for 24 h.",
      "The 2023 AF guideline gives {{dose.amiodaroneAfRange}} as the first dose.",
    ],
    avoidIn: ["Pre-excited AF"],
  },
  procainamideWideComplex: {
    indication: "Stable wide-QRS tachycardia (VT)",
    caution: "Do not combine with amiodarone.",
    keywords: "ventricular monomorphic",
    avoidIn: ["Long QT", "Heart failure"],
    instruction:
      "Stop loading when the rhythm ends, pressure falls, the QRS widens by over 50%, or at the maximum.",
  },
  lidocaineWithPulse: {
    indication: "Recurrent polymorphic VT, normal QT",
    repeat: "After 5–10 min",
    caution: "Lower the infusion in liver disease and old age.",
    notes: ["A customary dose: AHA 2025 gives none."],
    instruction:
      "Inject at {{dose.lidocaineInjectionRate}}, and {{dose.lidocaineHourlyMaximum}} in an hour at most.",
  },
  magnesiumWithPulse: {
    indication: "Torsades de pointes with a pulse",
    caution: "Lowers pressure if given fast. Take care in renal failure.",
  },
  diltiazemRateControl: {
    indication: "Atrial fibrillation (AF), flutter or SVT",
    avoidIn: CALCIUM_BLOCKER_EXCLUSIONS,
    notes: ["Start the infusion at {{dose.diltiazemInfusionStart}}."],
  },
  verapamilRateControl: {
    indication: "Atrial fibrillation (AF), flutter or SVT",
    avoidIn: CALCIUM_BLOCKER_EXCLUSIONS,
    notes: [
      "By weight, the first dose is {{dose.verapamilByWeight}}.",
      "Give over 3 min in the elderly.",
    ],
  },
  metoprololRateControl: {
    indication: "Atrial fibrillation (AF), flutter or SVT",
    avoidIn: BETA_BLOCKER_EXCLUSIONS,
  },
  esmololRateControl: {
    indication: "Atrial fibrillation (AF), flutter or SVT",
    repeat: "Bolus before each step up",
    notes: ["Its half-life is 9 min."],
    avoidIn: BETA_BLOCKER_EXCLUSIONS,
  },
  dopamineBradycardia: {
    indication: "Bradycardia with compromise",
    repeat: "Titrate; wean slowly",
    caution: "Can cause fast rhythms, and damages tissue if it leaks.",
  },
  epinephrineBradycardia: {
    indication: "Bradycardia with compromise",
    repeat: "Titrate",
    caution: "This rate is per minute, not per kilogram.",
  },
  norepinephrinePostRosc: {
    indication: "Low pressure after ROSC",
    repeat: "Titrate to MAP 65 mmHg or more",
    caution: "Use a central line or a large vein, and watch for leakage.",
    notes: ["A customary dose: AHA 2025 gives none."],
  },
  epinephrinePostRosc: {
    indication: "Low pressure after ROSC",
    repeat: "Titrate",
    caution: "This rate is per minute, not per kilogram.",
    notes: ["A customary dose: AHA 2025 gives none."],
  },
  dopaminePostRosc: {
    indication: "Low pressure after ROSC",
    repeat: "Titrate",
    caution: "Can cause fast rhythms, and damages tissue if it leaks.",
    notes: ["A customary dose: AHA 2025 gives none."],
  },
  epinephrineAnaphylaxis: {
    indication: "Anaphylaxis (IM only)",
    caution: "Never give this dose IV.",
    notes: [
      "Inject into the outer thigh, using the {{dose.epinephrineImStrength}} strength. This is the ERC dose.",
    ],
  },
  naloxoneOverdose: {
    indication: "Opioid overdose",
    caution:
      "CPR and breaths come first. It can cause withdrawal, and may wear off before the opioid.",
    notes: ["By nose: {{dose.naloxoneNasal}}.", "Repeat until breathing returns."],
  },
  calciumGluconateHyperkalemia: {
    indication: "Hyperkalaemia with ECG changes",
    repeat: "After 5–10 min if the ECG is no better",
    caution: "Never in a line with bicarbonate.",
    notes: [
      "{{firstDose.calciumGluconateHyperkalemia}} is {{dose.calciumGluconateVolume}}.",
      "Gentler on peripheral veins than calcium chloride.",
    ],
  },
  calciumChlorideHyperkalemia: {
    indication: "Hyperkalaemia with ECG changes",
    repeat: "After 5–10 min if the ECG is no better",
    caution: "Holds three times the calcium of gluconate. Never in a line with bicarbonate.",
    notes: [
      "{{firstDose.calciumChlorideHyperkalemia}} is {{dose.calciumChlorideVolume}}. Check the strength: one product is 2%.",
      "A central line is preferred.",
    ],
  },
  calciumGluconatePoisoning: {
    indication: "Calcium channel or beta blocker poisoning",
    caution: "Keep ionised calcium to 1.5–2 times the upper limit of normal at most.",
    notes: ["{{firstDose.calciumGluconatePoisoning}} is {{dose.calciumGluconatePoisoningVolume}}."],
  },
  calciumChloridePoisoning: {
    indication: "Calcium channel or beta blocker poisoning",
    caution: "Keep ionised calcium to 1.5–2 times the upper limit of normal at most.",
    notes: ["{{firstDose.calciumChloridePoisoning}} is {{dose.calciumChloridePoisoningVolume}}."],
  },
  bicarbonatePoisoning: {
    indication: "Tricyclic or sodium channel blocker poisoning",
    repeat: "Guided by QRS and pressure",
    caution: "Do not exceed pH 7.55 or a sodium of 155 mEq/L. Lowers potassium.",
    notes: ["Then infuse at {{dose.bicarbonateInfusion}}."],
  },
  glucagonPoisoning: { indication: "Beta blocker poisoning", caution: "Causes vomiting." },
  calciumGluconateArrest: {
    indication: "Arrest from hyperkalaemia",
    caution: "Not routine in cardiac arrest. Never in a line with bicarbonate.",
    notes: ["{{firstDose.calciumGluconateArrest}} is {{dose.calciumGluconateVolume}}."],
    instruction: "Use it if there is no calcium chloride.",
  },
  alteplaseArrest: {
    indication: "Arrest from pulmonary embolism",
    caution: "For a confirmed embolism. Consider it for a suspected one.",
    notes: [
      "A customary bolus: AHA 2025 gives no dose.",
      "ERC: consider 60–90 min of CPR afterwards.",
    ],
    keywords: "PE thrombolysis",
  },
  lipidArrest: {
    indication: "Arrest from local anaesthetic toxicity",
    instruction:
      "Over 70 kg: {{dose.lipidFixedBolus}}, then {{dose.lipidFixedInfusion}} over 15–20 min.",
    caution:
      "Keep each epinephrine dose under {{dose.epinephrineToxicityLimit}}. No lidocaine, beta blocker or calcium blocker.",
    notes: ["These are the ASRA doses."],
  },
  digoxinRateControl: {
    indication: "Rate control in atrial fibrillation (AF) or flutter",
    repeat: "After 6 h",
    caution: "Take care in renal failure.",
    notes: ["It acts slowly. Use it as an add-on, or in heart failure."],
    avoidIn: ["Pre-excited AF"],
  },
  insulinHyperkalemia: {
    indication: "Hyperkalaemia with ECG changes",
    instruction: "Regular insulin, with glucose {{dose.glucoseHyperkalemia}} IV.",
    caution:
      "Recheck the glucose. If it began under 7 mmol/L (126 mg/dL), add glucose at {{dose.glucoseInfusion}} for 5 h.",
  },
  insulinPoisoning: {
    indication: "Calcium channel or beta blocker poisoning",
    instruction: "Regular insulin, always with glucose.",
    caution: HIGH_DOSE_INSULIN_WARNING,
  },
} satisfies Record<RegimenId, RegimenText>;
