export const practice = {
  title: "Practise alone",
  hint: "Treat a simulated patient who responds",
  howTo:
    "Read the monitor, name each rhythm and treat it. Ask for clues, and treat the cause with Drug, Note or Causes. Skip ahead moves to the next rhythm check.",
  start: "Start case",
  case: "Case",
  randomCase: "A case at random",
  coach: "Coach",
  coachHint: "Show the prompts and reminders",
  storyAndClues: "Story and clues",
  checkPulse: "Check pulse",
  askForClues: "Ask for clues",
  skipAhead: "Skip ahead",
  chooseDrug: "Give a drug",
  chooseDose: "A quiz: most of these doses are wrong",
  seeDebrief: "See the debrief",
  endAndDebrief: "End and see the debrief",
  debrief: "Debrief",
  summary: "{{rightCount}} of {{decisionCount}} decisions right and on time",
  rightAndOnTime: "Decisions right and on time",
  ofTotal: "of {{totalCount}}",
  noErrors: "No critical error",
  notDone: "not done",
  asLogged: "As you logged it",
  tryAgain: "Try again",
  nextCase: "Next case",
  statuses: { right: "Right", late: "Late", wrong: "Wrong", critical: "Critical" },
  settings: { night: "Night shift.", weekend: "Sunday.", handover: "Handover." },
  lines: {
    story: "{{setting}} {{story}} About {{weightKg}} kg.",
    worsening: "The patient looks worse, and the pressure is sliding.",
    drowsy: "The patient turns pale and drowsy, and stops making sense.",
    collapse: "The patient goes limp and stops responding.",
    death: "The patient did not recover. The case is over.",
    survival: "The patient has a pulse, and intensive care takes over. The case is over.",
    improved: "Some colour comes back, for now.",
    adenosinePause: "The patient flushes and gasps. Watch the monitor.",
    compressions: "The team is compressing.",
    compressedWithPulse: "The patient moves and groans under your hands.",
    pause: "Compressions stop. Everyone looks at the monitor.",
    shock: "The shock is delivered, and the body jerks.",
    shockWithPulse: "The patient cries out at the shock. Nothing changes.",
    given: "The nurse confirms that it has gone in.",
    noChange: "It goes in. Nothing changes.",
    pacing: "The pacer is on, and the chest twitches. Watch the monitor.",
    pulse: "You feel a pulse.",
    noPulse: "You feel no pulse.",
    pulseDuringCpr: "You can feel only the compressions.",
    pulseReturned:
      "You feel a pulse. The team asks which test you want first. Order it under Note.",
  },
  errorReasons: {
    shockedNonShockable: "A shock cannot help PEA or asystole, and it stops compressions.",
    unsynchronizedShock: "With a pulse, a shock on the T wave can cause VF.",
    notCleared: "Anyone who touches the patient can get the shock.",
    wrongDose: "This was half or double the right dose, or worse.",
    wrongEnergy: "This was half or double the right energy, or worse.",
    conflictingDrug: "This patient's condition rules that drug out.",
    epinephrineWithPulse: "The arrest dose is only for a patient with no pulse.",
    noCpr: "With no pulse and no compressions, the brain gets no blood.",
  },
  decisions: {
    namesRhythm: { title: "Name the rhythm", reason: "{{feature}}" },
    givesAtropine: {
      title: "Give atropine",
      reason: "A slow rate with compromise gets {{firstDose.atropineBradycardia}} first.",
    },
    givesAdenosine: {
      title: "Give adenosine",
      reason:
        "Stable SVT gets {{firstDose.adenosineStandard}}, then {{laterDose.adenosineStandard}}, if a Valsalva fails.",
    },
    cardioverts: {
      title: "Cardiovert",
      reason:
        "Press SYNC: {{joules.svt}} J for SVT or VT, {{joules.atrialFibrillation}} J for AF. Without it, a shock can cause VF.",
    },
    startsPacing: {
      title: "Pace or infuse",
      reason: "A block below the AV node needs pacing, dopamine or epinephrine.",
    },
    reachesCapture: {
      title: "Reach capture",
      reason: "Raise the current until a wide complex follows every spike.",
    },
    skipsAtropine: {
      title: "Skip atropine",
      reason: "It does nothing below the AV node, and may worsen the block.",
    },
    sparesSinusTachycardia: {
      title: "Leave the rate alone",
      reason: "Sinus tachycardia needs its cause treated, not a shock or a rhythm drug.",
    },
    startsCpr: { title: "Start CPR", reason: "Spend 10 s at most on the pulse, then compress." },
    firstShockTime: {
      title: "Defibrillate",
      reason: "Shock within 2 min, unsynchronised, at {{dose.biphasicEnergy}} or the maximum.",
    },
    resumesCpr: {
      title: "Resume CPR after the shock",
      reason: "Go straight back to compressions, with no rhythm check.",
    },
    givesMagnesium: {
      title: "Give magnesium",
      reason: "Pulseless torsades gets a shock and {{firstDose.magnesiumArrest}}.",
    },
    firstEpinephrineTime: {
      title: "Give epinephrine",
      reason:
        "{{firstDose.epinephrineArrest}}: at once in PEA or asystole, and otherwise after shock 2.",
    },
    antiarrhythmicAfterShocks: {
      title: "Give an antiarrhythmic",
      reason:
        "After shock 3: amiodarone {{firstDose.amiodaroneArrest}}, or lidocaine {{firstDose.lidocaineArrest}}.",
    },
    noInappropriateShock: {
      title: "Give no shock",
      reason: "A shock cannot help PEA or asystole.",
    },
    treatsCause: { title: "Treat the cause", reason: "{{cause}}. {{treatment}}" },
    epinephrineInterval: {
      title: "Keep epinephrine on time",
      reason: "Repeat it every 3–5 min, which is every second cycle.",
    },
    rhythmCheckSpacing: {
      title: "Check every 2 min",
      reason: "Give a full cycle of CPR between two checks.",
    },
    shortPauses: {
      title: "Keep pauses short",
      reason: "Hands come off the chest for 10 s at most.",
    },
    recognizesRosc: {
      title: "Recognise ROSC",
      reason: "An organised rhythm and a jump in EtCO₂ call for a pulse check.",
    },
    recordsEcg: {
      title: "Record a 12-lead ECG",
      reason: "It decides whether the patient needs angiography now.",
    },
  },
};
