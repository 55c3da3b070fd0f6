import { CARDIOVERSION_PROCEDURE } from "./stepFragments";

export const tachycardiaWideSteps = {
  vtAssume: {
    title: "Assume it is VT",
    points: [
      "Keep a defibrillator at hand",
      "Call for expert help",
      "Adenosine only if regular and monomorphic",
    ],
    doNotGive: ["Verapamil or diltiazem"],
    details: ["ERC cardioverts first when structural heart disease is known or possible."],
    question: "Which comes first?",
  },
  vtAdenosineCheck: {
    title: "Does anything rule out standard adenosine?",
    points: [
      "Irregular, polymorphic or pre-excited",
      "Asthma",
      "Second- or third-degree block, or sinus node disease",
      "Transplanted heart, or a central line",
      "Dipyridamole or carbamazepine",
    ],
  },
  vtAdenosine: {
    title: "Try adenosine",
    doNotGive: ["More once it reveals flutter or AF"],
    question: "Has the rhythm converted?",
  },
  vtInfusion: {
    title: "Give one infusion",
    doNotGive: ["Both together", "Verapamil or diltiazem"],
    question: "Has the rhythm converted?",
  },
  wideIrregularRhythm: { title: "Which wide, irregular rhythm is it?" },
  preexcitedAf: {
    ...CARDIOVERSION_PROCEDURE,
    title: "Cardiovert pre-excited AF",
    doNotGive: ["Adenosine, digoxin or IV amiodarone", "A beta blocker, diltiazem or verapamil"],
    details: ["ERC also allows procainamide."],
    body: "Blocking the AV node can cause VF.",
  },
  bundleBranchAf: {
    title: "Have an expert confirm it",
    body: "If in doubt, treat it as pre-excited AF. Otherwise slow the rate as in any AF.",
    doNotGive: [
      "Adenosine, diltiazem or verapamil",
      "A beta blocker, digoxin or IV amiodarone, until pre-excitation is ruled out",
    ],
    question: "Are pre-excitation and VT ruled out?",
  },
  polymorphicShock: {
    title: "Shock now, even with a pulse",
    doNotGive: ["A synchronised shock", "Adenosine"],
    question: CARDIOVERSION_PROCEDURE.question,
  },
  polymorphicQt: { title: "Is the QT long between runs?" },
  torsadesCare: {
    title: "Torsades: give magnesium",
    points: ["Correct potassium", "Stop QT-prolonging drugs"],
    doNotGive: [
      "Amiodarone or another QT-prolonging antiarrhythmic",
      "Isoproterenol in inherited long QT",
    ],
    details: [
      "If runs follow pauses or a slow rate, ask an expert about overdrive pacing or isoproterenol.",
    ],
    question: "Has it recurred?",
  },
  ischemicVtCare: {
    title: "Treat the ischaemia",
    body: "For recurring runs, give one antiarrhythmic.",
    doNotGive: ["Routine magnesium"],
    question: "Has it recurred?",
  },
};
