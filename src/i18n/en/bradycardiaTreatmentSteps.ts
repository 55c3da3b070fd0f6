import { INSTABILITY_SIGNS } from "./stepFragments";

export const bradycardiaTreatmentSteps = {
  bradyRate: {
    title: "Is the rate too slow for this patient?",
    body: "Symptoms typically start under 50/min.",
  },
  bradyCompromise: { title: "Is the slow rate causing compromise?", points: INSTABILITY_SIGNS },
  bradyAsystoleRisk: {
    title: "Is there a risk of asystole?",
    points: [
      "Recent asystole",
      "Mobitz II block",
      "2:1 or complete block with a wide QRS",
      "A pause over 3 s",
    ],
    details: ["This check comes from ERC."],
  },
  bradyObserve: {
    title: "Observe and find the cause",
    points: ["12-lead ECG", "Consider oxygen", "Stay on the monitor"],
  },
  bradyPadsOn: {
    title: "Put the pacing pads on now",
    body: "Be ready to pace if the patient becomes compromised.",
    question: "Is the patient compromised?",
  },
  bradySupport: {
    title: "Support and monitor",
    points: [
      "Airway and oxygen; assist breaths if needed",
      "Monitor, IV access and 12-lead ECG",
      "Treat causes as you go",
    ],
    question: "Is the patient still compromised?",
  },
  atropineCheck: {
    title: "Before atropine: does any apply?",
    details: [
      "Third-degree block with a narrow QRS may respond. Try atropine while pacing is set up.",
    ],
  },
  atropineGive: {
    title: "Give atropine",
    details: [
      "Less than {{dose.atropineMinimum}} can slow the heart.",
      "A faster rate can worsen ischaemia.",
      "ERC: {{dose.atropineErc}} a dose.",
    ],
    question: "Has perfusion improved?",
    body: "If it is not working, move on before the third dose.",
  },
  atropineSkip: {
    title: "Skip atropine",
    points: ["Keep up airway, oxygen, monitor and IV access"],
    body: "The block is below the AV node.",
    doNotGive: ["Atropine: it may worsen the block"],
    details: ["This follows ERC. AHA's 2025 flowchart shows no exception."],
    question: "Use either, or both",
  },
  bradyTransplant: {
    title: "Transplanted heart: skip atropine",
    doNotGive: ["Atropine: it can cause high-grade block or sinus arrest"],
    details: ["ERC lists aminophylline, on expert advice. It is also used in spinal cord injury."],
    question: "Use either, or both",
  },
  bradySecondLine: {
    title: "Pace, infuse, or both?",
    body: "Neither ranks first. Start whichever is ready.",
  },
  bradyInfusion: {
    title: "Start one infusion",
    body: "Titrate it to the response.",
    details: ["ERC also lists isoprenaline, starting at {{dose.isoproterenolErcStart}}."],
    question: "Has perfusion improved?",
  },
  pacingStart: {
    title: "Pace at 60–80/min",
    points: [
      "Pads front and back, and the pacer's ECG leads",
      "Demand mode",
      "Raise the current in 10 mA steps until it captures",
      "If awake, ease the pain per local protocol, but do not delay in a crashing patient",
    ],
    details: [
      "Capture is a wide QRS and a broad T after every spike. It usually comes at 50–100 mA.",
      "Close to arrest, start high and come down.",
      "These figures come from course and textbook teaching, not from the 2025 guideline.",
    ],
    question: "Does every spike capture?",
  },
  pacingElectricalCapture: {
    title: "Does every spike capture?",
    body: "Look for a wide QRS and a broad T after each one.",
  },
  pacingMechanicalCapture: {
    title: "Does the femoral pulse match?",
    body: "An arterial trace or ultrasound also confirms it.",
    warning: "Twitching muscle can mimic a carotid pulse.",
  },
  pacingMargin: {
    title: "Set 5–10 mA above capture",
    points: ["Recheck capture and pressure often", "This is only a bridge to transvenous pacing"],
    question: "Has perfusion improved?",
  },
  pacingNoCapture: {
    title: "Fix the failed capture",
    points: [
      "Raise the current in 10 mA steps, up to 120–130 mA",
      "If that fails, move the pads",
      "Correct hypoxia, acidosis and potassium",
      "Start an infusion meanwhile",
    ],
    question: "What next?",
  },
  bradyTransvenous: {
    title: "Get expert help for transvenous pacing",
    body: "A temporary wire is reasonable if the patient stays unstable.",
    question: "How is the patient now?",
  },
};
