import { REDUCED_ADENOSINE } from "./stepFragments";

export const tachycardiaNarrowSteps = {
  svtVagal: {
    title: "Try a modified Valsalva",
    points: [
      "Half-sitting, blow hard for 15 s",
      "Then lie flat with legs raised to 45° for 15 s",
      "Repeat once if needed",
    ],
    details: [
      "The strain is about 40 mmHg: enough to move the plunger of a {{dose.valsalvaSyringe}} syringe.",
      "In the REVERT trial 43% converted, against 17% with the standard manoeuvre.",
      "Carotid massage is an alternative: one side, for 5–10 s. Not with a bruit, or after a stroke or TIA.",
    ],
    question: "Has the rhythm converted?",
  },
  adenosineCheck: { title: "Before adenosine: does any apply?" },
  adenosineGive: {
    title: "Give adenosine",
    points: [
      "Use a vein near the heart, and record a strip",
      "Give the second dose if the first fails",
    ],
    doNotGive: ["More once it reveals flutter or AF"],
    details: [
      "Warn the patient of brief flushing, chest pain and breathlessness.",
      "It can set off AF, so keep a defibrillator at hand.",
      "Theophylline and caffeine weaken its effect.",
    ],
    question: "Has the rhythm converted?",
  },
  adenosineTransplant: { ...REDUCED_ADENOSINE, title: "Adenosine after a transplant" },
  adenosineCentralLine: { ...REDUCED_ADENOSINE, title: "Adenosine by central line" },
  adenosineInteraction: { ...REDUCED_ADENOSINE, title: "Adenosine with an interacting drug" },
  svtNodalBlocker: {
    title: "Give one nodal blocker",
    question: "Has the rhythm converted?",
    body: "Do not combine them.",
  },
  svtAsthma: {
    title: "Asthma: use diltiazem or verapamil",
    doNotGive: ["Adenosine or a beta blocker"],
    question: "Has the rhythm converted?",
  },
  svtConductionDisease: {
    title: "Conduction disease: ask an expert first",
    doNotGive: ["Adenosine or digoxin", "Diltiazem, verapamil or a beta blocker"],
    question: "Has the rhythm converted?",
  },
  narrowIrregularRhythm: { title: "Which irregular rhythm is it?" },
  afProfile: { title: "Before rate control: does any apply?" },
  afRateControl: {
    title: "Slow the rate with one drug",
    question: "Has the rate come down?",
    body: "Do not combine them.",
  },
  afHeartFailure: {
    title: "Heart failure: amiodarone or digoxin",
    doNotGive: ["Diltiazem, verapamil or an IV beta blocker"],
    details: [
      "Digoxin acts slowly. Take care with it in renal failure.",
      "Amiodarone may convert the rhythm, with a risk of stroke.",
    ],
    question: "Has the rate come down?",
  },
  afAmiodarone: {
    title: "Critically ill: use amiodarone",
    warning: "It may convert the rhythm, with a risk of stroke.",
    question: "Has the rate come down?",
  },
  afAddOn: {
    title: "Get expert help; consider digoxin",
    doNotGive: [
      "An IV calcium blocker with a beta blocker",
      "Either in decompensated heart failure",
      "Digoxin within 6 h of the last dose",
    ],
    question: "Has the rate come down?",
    body: "Digoxin is a slow-acting add-on. Take care in renal failure.",
  },
  afStrokeRisk: {
    title: "Weigh the stroke risk, and keep monitoring",
    body: "If AF has lasted 48 h or more, or its onset is unknown, elective cardioversion needs:",
    points: [
      "Before: 3 weeks of anticoagulation, or imaging",
      "After: at least 4 weeks of anticoagulation",
    ],
    warning: "An unstable patient is shocked at once, and then needs the same 4 weeks.",
    details: ["ERC's threshold is 24 h."],
    question: "If the rhythm changes",
  },
  multifocalCare: {
    title: "Multifocal: treat the cause",
    doNotGive: ["A shock: it does not work for this rhythm"],
    question: "Is the rate settling?",
  },
};
