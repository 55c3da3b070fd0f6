import { CARDIOVERSION_PROCEDURE, INSTABILITY_SIGNS, REGULARITY_QUESTION } from "./stepFragments";

export const tachycardiaTriageSteps = {
  tachySinus: {
    title: "Is it sinus tachycardia?",
    body: "Gradual onset, a normal P before each QRS, and a reason: fever, pain, bleeding or hypoxia.",
    points: [
      "Meanwhile: open airway, and oxygen if hypoxaemic",
      "Monitor, IV access and 12-lead ECG",
    ],
    details: [
      "A true tachyarrhythmia typically runs at 150/min or more, but that is not a hard limit.",
    ],
  },
  tachySinusCare: {
    title: "Treat the cause",
    body: "The rate is a response to another illness.",
    doNotGive: ["A shock or an antiarrhythmic"],
    question: "Is the rate settling?",
  },
  tachyPolymorphic: {
    title: "Is it sustained polymorphic VT?",
    body: "That rhythm always counts as unstable.",
  },
  tachyStability: {
    title: "Is the rhythm causing instability?",
    points: INSTABILITY_SIGNS,
    details: ["ERC also counts syncope."],
  },
  tachyQrsWidth: { title: "How wide is the QRS?" },
  narrowRegularity: REGULARITY_QUESTION,
  wideRegularity: REGULARITY_QUESTION,
  cardioversionRhythm: {
    title: "Cardiovert: which rhythm?",
    points: [
      "Do not shock sinus or multifocal atrial tachycardia",
      "At 150/min or less, an immediate shock is seldom needed",
      "If syncing delays the shock in a critical patient, shock unsynchronised",
    ],
  },
  cardiovertAf: {
    ...CARDIOVERSION_PROCEDURE,
    title: "Cardiovert the AF",
    details: [
      "Shock an unstable patient at once, however long the AF has lasted.",
      "ERC: the device maximum.",
    ],
  },
  cardiovertFlutter: {
    ...CARDIOVERSION_PROCEDURE,
    title: "Cardiovert the flutter",
    details: ["ERC: {{dose.ercNarrowComplexEnergy}}."],
  },
  cardiovertSvt: {
    ...CARDIOVERSION_PROCEDURE,
    title: "Cardiovert the SVT",
    details: [
      "Adenosine may be tried while you set up. Its page lists the exceptions and the reduced doses.",
      "ERC: {{dose.ercNarrowComplexEnergy}}.",
    ],
    body: "If the patient is stable, get expert help first.",
  },
  cardiovertVt: {
    ...CARDIOVERSION_PROCEDURE,
    title: "Cardiovert the VT",
    doNotGive: ["Verapamil or diltiazem", "Adenosine, if unstable"],
    details: ["ERC: {{dose.ercWideComplexEnergy}}."],
  },
  cardioversionRetry: {
    title: "Raise the energy and repeat",
    warning: "Check that SYNC is on again before every shock.",
    details: ["If syncing delays the shock in a critical patient, shock unsynchronised."],
    question: CARDIOVERSION_PROCEDURE.question,
  },
  cardioversionRefractory: {
    title: "Shocks are failing: get expert help",
    points: ["Look for the cause", "Add an antiarrhythmic, then shock again"],
    doNotGive: [
      "Amiodarone or a nodal blocker in pre-excited AF",
      "Amiodarone with procainamide",
      "Procainamide in long QT or heart failure",
    ],
    details: [
      "ERC, after 3 shocks: amiodarone {{dose.amiodaroneErcCardioversion}} over 10–20 min, or procainamide {{dose.procainamideErcCardioversion}} ({{dose.procainamideErcMaximum}} at most) over 20 min.",
    ],
    question: "Has the rhythm converted?",
  },
  tachyMonitor: {
    title: "Keep monitoring",
    points: [
      "Repeat the 12-lead ECG",
      "Treat the cause",
      "Get expert advice",
      "After cardioverting AF or flutter: anticoagulate for at least 4 weeks",
    ],
    question: "If the rhythm changes",
  },
  afAnticoagulation: {
    title: "Anticoagulate and keep monitoring",
    points: [
      "Anticoagulation for at least 4 weeks",
      "Repeat the 12-lead ECG",
      "Treat the cause, and get expert advice",
    ],
    question: "If the rhythm changes",
  },
};
