export const arrestSteps = {
  arrestStart: {
    title: "Start CPR",
    points: [
      "100–120/min, 5–6 cm deep, full recoil",
      "30:2, with oxygen by bag-mask",
      "Attach the defibrillator",
    ],
    details: [
      "Give each breath over about 1 s, to a visible chest rise. Do not over-ventilate.",
      "Change compressor every 2 min, or sooner if tired.",
      "Aim for a compression fraction of at least 60%, and ideally over 80%.",
    ],
  },
  arrestRhythm: {
    title: "Is the rhythm shockable?",
    details: ["For a flat line, check leads and gain while CPR goes on. Fine VF is shocked."],
  },
  arrestShockFirst: {
    title: "Shock, then CPR for 2 min",
    points: ["Resume compressions at once", "Get IV access, or IO if that fails"],
    details: [
      "Later shocks use the same energy or more.",
      "Monophasic: {{dose.monophasicEnergy}}.",
      "ERC: at least {{dose.ercFirstShockEnergy}}.",
    ],
    question: "At the next rhythm check",
  },
  arrestShockSecond: {
    title: "Shock, CPR, then epinephrine",
    details: [
      "Epinephrine in every second cycle keeps the 3–5 min interval.",
      "Flush each peripheral dose with {{dose.salineFlush}}.",
      "ERC gives the first dose after shock 3.",
    ],
    question: "At the next rhythm check",
  },
  arrestShockThird: {
    title: "Shock, CPR, then an antiarrhythmic",
    body: "One drug: dose 1 after shock 3, and the smaller dose 2 after shock 5.",
    details: [
      "Check the pads, raise the energy and look for the cause.",
      "Vector change to front and back pads: value not established (AHA); consider it (ERC).",
      "Double sequential shocks: value not established (AHA); not routine (ERC).",
      "ECPR is for selected patients in an equipped, trained system.",
    ],
    question: "At the next rhythm check",
  },
  arrestEpinephrine: {
    title: "Epinephrine now, CPR for 2 min",
    doNotGive: ["A shock or an antiarrhythmic"],
    details: [
      "Use IV first, and IO if that fails. Flush each peripheral dose with {{dose.salineFlush}}.",
      "Not routine: calcium, bicarbonate, magnesium, vasopressin, high-dose epinephrine and pacing.",
    ],
    question: "At the next rhythm check",
  },
  arrestCauses: {
    title: "Treat reversible causes",
    body: "Keep CPR going while you look.",
    question: "At the next rhythm check",
  },
  arrestContinue: {
    title: "Continue CPR and epinephrine",
    body: "Give each dose 3–5 min after the last.",
    doNotGive: ["A shock or an antiarrhythmic"],
    question: "At the next rhythm check",
  },
  arrestAirway: {
    title: "Advanced airway and EtCO₂",
    points: [
      "Postpone it if it would interrupt compressions",
      "Once in: continuous compressions, 1 breath every 6 s",
      "Confirm it by waveform capnography",
    ],
    details: [
      "Aim for an EtCO₂ of at least 10 mmHg, and ideally 20 or more. If it is lower or falling, improve CPR.",
      "A sudden rise of more than 10 mmHg suggests ROSC.",
    ],
  },
  arrestDuration: {
    title: "Reading: a prolonged arrest",
    body: "How long to go on is the team's decision. Teams go on longer for:",
    points: [
      "Hypothermia or poisoning",
      "Fibrinolysis already given",
      "Continuing VF or pVT, or intermittent ROSC",
    ],
    details: [
      "An EtCO₂ of 10 mmHg or less after 20 min, in an intubated patient, is one factor and never decides alone.",
      "Out-of-hospital BLS rule, all three: not witnessed by EMS, no shock, no ROSC.",
      "Out-of-hospital ALS rule, all four: not witnessed, no bystander CPR, no shock, no ROSC.",
      "ERC has no stopping rule in hospital.",
    ],
  },
  arrestCircumstances: {
    title: "Special circumstances",
    body: "Each of these changes the sequence.",
  },
};
