export const algorithms = {
  name: "Algorithm",
  steps: "Steps",
  allSteps: "All steps",
  hint: "Tap a box for its step. Reading logs nothing.",
  reachedBy: "Reached by: {{condition}}",
  arrows: {
    yes: "Yes",
    no: "No",
    narrow: "Narrow",
    wide: "Wide",
    noBetter: "No better",
    lowPressure: "MAP under 65",
    adequatePressure: "MAP 65 or more",
  },
  boxes: {
    arrestStart: { title: "Start CPR", lines: ["100–120/min, 30:2, oxygen, defibrillator"] },
    arrestRhythm: { title: "Shockable rhythm?", lines: ["Check every 2 min, in 10 s at most"] },
    firstShock: {
      title: "VF, pVT: shock 1",
      lines: ["Biphasic {{dose.biphasicEnergy}}", "CPR 2 min; IV or IO"],
    },
    secondShock: {
      title: "Shock 2, CPR",
      lines: ["Epinephrine {{firstDose.epinephrineArrest}} every 3–5 min", "Consider an airway"],
    },
    thirdShock: {
      title: "Shocks 3 and 5",
      lines: [
        "Amiodarone {{firstDose.amiodaroneArrest}}, then {{laterDose.amiodaroneArrest}}; or lidocaine {{firstDose.lidocaineArrest}}, then {{laterDose.lidocaineArrest}}",
      ],
    },
    earlyEpinephrine: {
      title: "PEA, asystole",
      lines: ["Epinephrine {{firstDose.epinephrineArrest}} now"],
      prohibition: "No shock",
    },
    arrestCauses: {
      title: "CPR; treat causes",
      lines: [
        "Volume, oxygen, acid, potassium, cold, toxin, tension, tamponade, lung or coronary clot",
      ],
    },
    arrestContinue: {
      title: "Continue CPR",
      lines: [
        "Epinephrine {{firstDose.epinephrineArrest}} every 3–5 min",
        "Turns shockable: shock",
      ],
    },
    rosc: { title: "Pulse at any check: post-ROSC care" },
    tachySupport: {
      title: "Monitor, IV, 12-lead ECG",
      lines: ["Sinus tachycardia: treat the cause only"],
    },
    tachyStability: {
      title: "Unstable because of the rhythm?",
      lines: ["Low BP, confusion, shock, chest pain, heart failure"],
    },
    cardioversion: {
      title: "Cardiovert; sedate if you can",
      lines: [
        "AF {{joules.atrialFibrillation}} J, flutter {{joules.atrialFlutter}} J",
        "SVT {{joules.svt}} J, VT {{joules.monomorphicVt}} J",
        "Polymorphic: unsynchronised",
      ],
    },
    qrsWidth: { title: "QRS 0.12 s or wider?" },
    narrowRegular: {
      title: "Regular: SVT",
      lines: [
        "1. Modified Valsalva",
        "2. Adenosine {{firstDose.adenosineStandard}}, then {{laterDose.adenosineStandard}}",
        "3. One nodal blocker",
      ],
      prohibition: "No adenosine in asthma",
    },
    narrowIrregular: {
      title: "Irregular: AF, flutter",
      lines: [
        "Diltiazem {{firstDose.diltiazemRateControl}} or metoprolol {{firstDose.metoprololRateControl}}",
        "Heart failure: amiodarone {{firstDose.amiodaroneRateControl}} over 1 h instead",
      ],
    },
    wideRegular: {
      title: "Regular: assume VT",
      lines: [
        "Amiodarone {{firstDose.amiodaroneWideComplex}} over 10 min, or procainamide {{firstDose.procainamideWideComplex}}",
      ],
      prohibition: "No diltiazem, verapamil",
    },
    wideIrregular: {
      title: "Irregular",
      lines: [
        "Torsades: shock, then magnesium {{firstDose.magnesiumWithPulse}}",
        "Pre-excited: cardiovert",
      ],
      prohibition: "No adenosine, nodal blocker or amiodarone",
    },
    bradyRate: {
      title: "Too slow, usually under 50/min",
      lines: ["Airway, oxygen, monitor, IV, 12-lead; find the cause"],
    },
    bradyCompromise: {
      title: "Compromised by the slow rate?",
      lines: ["Low BP, confusion, shock, chest pain, heart failure"],
    },
    atropineCheck: {
      title: "Can atropine work?",
      lines: ["Not in Mobitz II, wide 2:1 or complete block, or after a transplant"],
    },
    observation: { title: "Observe", lines: ["Pads on if at risk of asystole"] },
    atropine: {
      title: "Atropine",
      lines: [
        "{{firstDose.atropineBradycardia}} every 3–5 min, up to {{maximum.atropineBradycardia}}",
      ],
    },
    pacing: {
      title: "Pace at 60–80/min",
      lines: ["Raise the current to capture, then feel a femoral pulse"],
    },
    bradyInfusion: {
      title: "And/or infuse",
      lines: [
        "Epinephrine {{firstDose.epinephrineBradycardia}}",
        "or dopamine {{firstDose.dopamineBradycardia}}",
      ],
    },
    transvenousPacing: { title: "Expert help; transvenous pacing" },
    roscAirway: { title: "Airway, breathing, pressure", lines: ["SpO₂ 90–98%; PaCO₂ 35–45 mmHg"] },
    vasopressor: {
      title: "Raise the pressure",
      lines: [
        "Crystalloid {{dose.crystalloidBolus}} if hypovolaemic",
        "Norepinephrine {{firstDose.norepinephrinePostRosc}}",
        "or epinephrine {{firstDose.epinephrinePostRosc}}",
        "or dopamine {{firstDose.dopaminePostRosc}}",
      ],
    },
    roscEcg: {
      title: "12-lead ECG: ST elevation?",
      lines: ["Or cardiogenic shock, recurrent VT or VF, ischaemia"],
    },
    angiography: { title: "Angiography now, awake or not" },
    commandCheck: { title: "Follows commands?" },
    temperatureControl: {
      title: "Temperature",
      lines: ["32–37.5 °C for 36 h or more; prompt EEG"],
    },
    criticalCare: { title: "Critical care", lines: ["Glucose 70–180 mg/dL; consider CT and echo"] },
  },
};
