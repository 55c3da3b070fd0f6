import { HIGH_DOSE_INSULIN_WARNING } from "./stepFragments";

export const bradycardiaDiagnosisSteps = {
  blockGuide: { title: "Identify the block", body: "How do the P waves relate to the QRS?" },
  blockPrInterval: { title: "How long is the PR interval?" },
  blockDropPattern: { title: "What happens before a QRS drops?" },
  blockSinus: {
    title: "Sinus bradycardia",
    body: "A normal P precedes each QRS. Treat it only if it causes symptoms.",
    question: "Is the patient compromised?",
  },
  blockJunctional: {
    title: "Junctional escape",
    body: "Narrow complexes at 40–60/min. Look for the cause.",
    question: "Is the patient compromised?",
  },
  blockFirstDegree: {
    title: "First-degree block",
    body: "Every P conducts, slowly. The risk is low.",
    question: "Is the patient compromised?",
  },
  blockMobitzOne: {
    title: "Mobitz I block",
    body: "Second degree, usually in the AV node. It responds to atropine.",
    question: "Is the patient compromised?",
  },
  blockMobitzTwo: {
    title: "Mobitz II block",
    body: "Second degree, often with a wide QRS. High risk: it needs pacing.",
    doNotGive: ["Atropine"],
    question: "Is the patient compromised?",
  },
  blockTwoToOne: {
    title: "2:1 block",
    body: "It cannot be typed as Mobitz I or II.",
    warning: "A wide QRS suggests a block below the AV node, as in Mobitz II.",
    question: "Is the patient compromised?",
  },
  blockComplete: {
    title: "Third-degree block",
    body: "High risk. The escape is narrow at 40–60/min, or wide at 20–40/min.",
    doNotGive: ["Atropine, if the QRS is wide"],
    question: "Is the patient compromised?",
  },
  bradyCauses: {
    title: "Find the cause",
    body: "For any poisoning, call a poison centre.",
    details: ["AHA presents the antidote doses as commonly used, not as proven."],
  },
  hyperkalemiaCalcium: {
    title: "Protect the heart with calcium",
    warning: "Never in a line with bicarbonate.",
    question: "After 5–10 min, is the ECG better?",
  },
  hyperkalemiaShift: {
    title: "Shift potassium, then remove it",
    points: ["Nebulised salbutamol {{dose.salbutamolNebulized}}", "Dialysis if refractory"],
    warning:
      "Recheck the glucose. If it began under 7 mmol/L (126 mg/dL), add glucose at {{dose.glucoseInfusion}} for 5 h.",
    question: "Has perfusion improved?",
  },
  betaBlockerPoisoning: {
    title: "Beta blocker poisoning",
    body: "Start a vasopressor. If that fails, add high-dose insulin. Glucagon is also reasonable.",
    warning: HIGH_DOSE_INSULIN_WARNING,
    details: ["Calcium may be considered.", "ECMO is reasonable if refractory."],
    question: "Has perfusion improved?",
  },
  calciumBlockerPoisoning: {
    title: "Calcium blocker poisoning",
    body: "Start high-dose insulin and a vasopressor first.",
    warning: HIGH_DOSE_INSULIN_WARNING,
    details: ["The value of glucagon is uncertain.", "ECMO is reasonable if refractory."],
    question: "Has perfusion improved?",
  },
  digoxinPoisoning: {
    title: "Give digoxin immune Fab",
    points: [
      "Acute, critical, amount unknown: {{dose.digoxinFabEmpiricVials}} vials",
      "Amount known: 1 vial per {{dose.digoxinPerFabVial}} taken",
      "Chronic: vials = level (ng/mL) × kg ÷ 100",
    ],
    details: ["A vial holds {{dose.digoxinFabVial}}.", "Dialysis does not help."],
    question: "Has perfusion improved?",
  },
  bradyOtherCauses: {
    title: "Treat other causes",
    points: [
      "Ischaemia or infarction",
      "Hypoxia, hypothermia or hypothyroidism",
      "Other drugs, or infection",
      "High vagal tone, or raised intracranial pressure",
    ],
    question: "Has perfusion improved?",
  },
};
