export const postRoscSteps = {
  roscAirway: {
    title: "Secure airway and breathing",
    points: [
      "Place or confirm the airway",
      "100% oxygen until SpO₂ reads reliably, then 90–98%",
      "PaCO₂ 35–45 mmHg, unless severely acidaemic; start near 10 breaths/min",
    ],
    details: [
      "The PaO₂ target is 60–105 mmHg.",
      "Oximeters can over-read on dark skin.",
      "ERC: SpO₂ 94–98%.",
    ],
    question: "Is the MAP at least 65 mmHg?",
  },
  roscVasopressor: {
    title: "Raise the pressure",
    body: "If hypovolaemic, give {{dose.crystalloidBolus}} of crystalloid.",
    details: [
      "AHA 2025 prefers no agent and gives no dose. These doses are customary.",
      "ERC: norepinephrine, dobutamine or both.",
    ],
    question: "What is the MAP now?",
  },
  roscEcg: {
    title: "Record a 12-lead ECG",
    body: "Then look for:",
    points: [
      "Persistent ST elevation",
      "Cardiogenic shock",
      "Recurrent ventricular arrhythmia, or ongoing ischaemia",
    ],
    question: "Does any apply?",
  },
  roscAngiography: {
    title: "Arrange angiography now",
    body: "This applies whether the patient is awake or comatose.",
    question: "Does the patient follow commands?",
  },
  roscCommands: { title: "Does the patient follow commands?" },
  roscTemperature: {
    title: "Control the temperature",
    points: ["Hold 32–37.5 °C for at least 36 h", "Get a prompt EEG, and treat seizures"],
    doNotGive: ["Seizure prophylaxis", "Routine cold fluid before hospital"],
    details: [
      "Rewarm at 0.5 °C/h or slower.",
      "Judge prognosis from several tests together, off sedation and at least 72 h after normothermia.",
      "ERC: 37.5 °C or less for 36–72 h.",
    ],
  },
  roscCriticalCare: {
    title: "Continue critical care",
    points: [
      "Keep glucose within 70–180 mg/dL",
      "Consider head-to-pelvis CT and cardiac ultrasound",
      "Angiography before discharge if the cause may be cardiac",
    ],
  },
};
