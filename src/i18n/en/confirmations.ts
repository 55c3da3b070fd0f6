export const confirmations = {
  replaceSession: {
    title: "End current session?",
    message: "It will be saved with no outcome, and the new one starts.",
    confirm: "End and start new",
  },
  revertAirway: {
    title: "Go back to 30:2?",
    message:
      "Do this if the advanced airway is out. The breath cue stops, and the change is logged.",
    confirm: "Go back to 30:2",
  },
  pulseLost: {
    title: "Is the pulse lost?",
    confirm: "Pulse lost: log it",
    doseWithPulse: "Still has a pulse: log dose",
    shockWithPulse: "Still has a pulse: log shock",
  },
  treatment: { title: "{{treatment}}: was it given?", confirm: "Log it anyway" },
  warnings: {
    pulseOnRecord: "A pulse is on record, and {{treatment}} is an arrest treatment.",
    maxDoses: "Max doses reached",
    unusualEnergy: "That energy is outside the usual range for an adult.",
    repeatedDose: "The same dose was logged less than 10 s ago.",
  },
  circumstance: { title: "{{circumstance}}?", confirm: "Confirm" },
  idle: {
    title: "Is this a new patient?",
    message:
      "This session has had no entry for 60 min or more. A new one ends it at its last entry.",
    confirm: "Start a new session",
    alternative: "Resume this session",
  },
};
