const PERSISTENT_SHOCKABLE_ACTIONS = [
  "Shock unsynchronised, with 2 min of CPR after each",
  "After shock 2: epinephrine {{firstDose.epinephrineArrest}}",
  "After shock 3: amiodarone {{firstDose.amiodaroneArrest}}, or lidocaine",
];

const NON_SHOCKABLE_ACTIONS = [
  "CPR for 2 min, with no shock",
  "Epinephrine {{firstDose.epinephrineArrest}} every 3–5 min",
  "Name the reversible causes",
];

export const scenarios = {
  cases: {
    sinusBradycardia: {
      title: "Faint on the ward",
      sequence: "Bradycardia → pVT → PEA",
      story:
        "A {{ageYears}}-year-old woman, admitted with chest pain, turns grey and nearly faints when she sits up.",
      clues: [
        "Her chest pain has come back, and spreads to the jaw.",
        "This morning's ECG shows new inferior ST elevation.",
      ],
      treatment: "Call for emergency angiography.",
    },
    completeBlock: {
      title: "Blackouts at home",
      sequence: "Complete block → VF → Asystole → PEA",
      story:
        "A {{ageYears}}-year-old man is brought in after three blackouts since breakfast. He is drowsy and cold.",
      clues: [
        "His daughter says that he has been muddling his tablets.",
        "A month's supply of his beta blocker has gone in a week.",
      ],
      treatment: "Give glucagon or high-dose insulin.",
    },
    unstableVt: {
      title: "Palpitations after an infarct",
      sequence: "Unstable VT → VF → PEA",
      story:
        "A {{ageYears}}-year-old man, two days after an infarct, calls out with a racing heart and crushing chest pain.",
      clues: [
        "He had a stent two days ago, and has vomited his tablets since.",
        "Telemetry showed anterior ST elevation just before this.",
      ],
      treatment: "Call for emergency angiography.",
    },
    stableSvt: {
      title: "Racing heart at triage",
      sequence: "SVT → PEA → VF",
      story:
        "A {{ageYears}}-year-old woman walks in with sudden palpitations. She has no asthma and takes no medicines.",
      clues: [
        "She flew in yesterday, and her left calf is swollen.",
        "Ultrasound shows a large right ventricle.",
      ],
      treatment: "Give alteplase.",
    },
    refractoryVf: {
      title: "Collapse in the corridor",
      sequence: "Shockable arrest: VF → PEA",
      story: "A {{ageYears}}-year-old visitor clutches his chest and collapses in front of you.",
      clues: [
        "His wife says that he has had chest pain for an hour.",
        "He smokes, and gets angina on the stairs.",
      ],
      treatment: "Call for emergency angiography.",
    },
    hypovolemicPea: {
      title: "Bleeding after surgery",
      sequence: "Non-shockable arrest: PEA → Asystole → VF",
      story:
        "A {{ageYears}}-year-old woman is found unresponsive on the night after hip surgery. Her drain is full of blood.",
      clues: [
        "She is white, and her thigh is tense and swollen.",
        "Ultrasound shows an empty heart and a collapsed IVC.",
      ],
      treatment: "Give fluid or blood, and stop the bleeding.",
    },
    mobitzTwo: {
      title: "Dizzy after a valve implant",
      sequence: "Mobitz II → VF → Asystole",
      story:
        "A {{ageYears}}-year-old man feels faint, six hours after an aortic valve was placed by catheter.",
      clues: [
        "His neck veins are full, and his lungs are clear.",
        "Ultrasound shows fluid around the heart.",
      ],
      treatment: "Drain the pericardium.",
    },
    hyperkalemia: {
      title: "Too weak to stand",
      sequence: "Junctional escape → VF → PEA",
      story: "A {{ageYears}}-year-old man is carried in after two days of growing weakness.",
      clues: [
        "He has a fistula, and has missed dialysis twice.",
        "The ambulance ECG shows tall, peaked T waves.",
      ],
      treatment: "Give calcium.",
    },
    unstableAf: {
      title: "Breathless at night",
      sequence: "Unstable AF → VF → PEA",
      story:
        "A {{ageYears}}-year-old woman wakes with sudden palpitations, and cannot catch her breath.",
      clues: [
        "There is pink froth at her mouth, and her lips are blue.",
        "Her chest barely rises with the bag-mask.",
      ],
      treatment: "Secure the airway, and ventilate with oxygen.",
    },
    torsades: {
      title: "Collapse after vomiting",
      sequence: "Torsades → PEA",
      story:
        "A {{ageYears}}-year-old woman, admitted after days of vomiting, slumps while she is talking to you.",
      clues: [
        "She takes a diuretic, and has had three doses of an antiemetic.",
        "Her last ECG shows flat T waves and U waves.",
      ],
      treatment: "Replace potassium, per local protocol.",
    },
    opioidAsystole: {
      title: "Found in the washroom",
      sequence: "Asystole → VF",
      story:
        "A {{ageYears}}-year-old man is found on the floor of the visitors' washroom. He is blue and not breathing.",
      clues: ["His pupils are pinpoint.", "There is a used syringe under him."],
      treatment: "Ventilate, and give naloxone without hindering CPR.",
    },
    pneumothorax: {
      title: "Struggling after a central line",
      sequence: "Sinus tachycardia → PEA → pVT",
      story:
        "A {{ageYears}}-year-old woman fights for breath, half an hour after a central line was placed.",
      clues: [
        "The right side of her chest does not rise.",
        "There are no breath sounds on the right.",
      ],
      treatment: "Decompress the chest with a needle.",
    },
  },
  stages: {
    sinusBradycardia: {
      title: "Sinus bradycardia",
      cue: "She is sweaty and slow to answer.",
      actions: [
        "Oxygen, monitor, IV and 12-lead ECG",
        "Atropine {{firstDose.atropineBradycardia}} IV",
        "Get pacing or an infusion ready",
      ],
      short: "Sinus brady",
    },
    completeBlock: {
      title: "Complete block, wide QRS",
      cue: "He opens his eyes only to voice.",
      actions: [
        "Oxygen, monitor, IV and 12-lead ECG",
        "Skip atropine",
        "Pace, and confirm capture at the femoral pulse",
      ],
      short: "3° block",
    },
    unstableVt: {
      title: "Unstable VT with a pulse",
      cue: "He is confused and clammy.",
      actions: [
        "Oxygen, monitor and IV; sedate if feasible",
        "Synchronised shock at {{joules.monomorphicVt}} J",
      ],
      short: "Unstable VT",
    },
    stableSvt: {
      title: "Stable SVT",
      cue: "She is alert, with no chest pain.",
      actions: [
        "Monitor, IV and 12-lead ECG",
        "Modified Valsalva",
        "Adenosine {{firstDose.adenosineStandard}}, then {{laterDose.adenosineStandard}}",
      ],
      short: "Stable SVT",
    },
    unstableSvt: {
      title: "Unstable SVT",
      cue: "The rhythm persists, and she becomes drowsy.",
      actions: ["Recognise the instability", "Synchronised shock at {{joules.svt}} J"],
      short: "Unstable",
    },
    persistentPvt: {
      title: "Pulseless VT",
      cue: "The patient is unresponsive. Move on at the rhythm check after shock 3.",
      actions: PERSISTENT_SHOCKABLE_ACTIONS,
      short: "pVT",
    },
    persistentVf: {
      title: "Persistent VF",
      cue: "The patient is unresponsive. Move on at the rhythm check after shock 3.",
      actions: PERSISTENT_SHOCKABLE_ACTIONS,
      short: "VF",
    },
    vf: {
      title: "VF",
      cue: "The trace turns chaotic. Move on at the rhythm check after one shock.",
      actions: ["Clear everyone, and shock", "Resume CPR at once, for 2 min"],
      short: "VF",
    },
    pea: {
      title: "PEA",
      cue: "There are complexes on the monitor, but no pulse. It lasts two cycles.",
      actions: NON_SHOCKABLE_ACTIONS,
      short: "PEA",
    },
    asystole: {
      title: "Asystole",
      cue: "The line is flat, and the leads are attached. It lasts two cycles.",
      actions: NON_SHOCKABLE_ACTIONS,
      short: "Asystole",
    },
    rosc: {
      title: "ROSC",
      cue: "The EtCO₂ jumps, and there is a pulse. The patient does not follow commands.",
      actions: [
        "Ask for pressure, SpO₂, 12-lead ECG and blood tests",
        "Secure the airway, with capnography",
        "State the targets, and plan temperature control",
      ],
      short: "ROSC",
    },
    pvt: {
      title: "Pulseless VT",
      short: "pVT",
      cue: "The complexes turn fast and wide. Move on at the rhythm check after one shock.",
      actions: ["Clear everyone, and shock unsynchronised", "Resume CPR at once, for 2 min"],
    },
    torsades: {
      title: "Pulseless torsades",
      short: "Torsades",
      cue: "She is unresponsive. Move on at the rhythm check after shock 2.",
      actions: [
        "Shock unsynchronised, with 2 min of CPR after each",
        "Magnesium {{firstDose.magnesiumArrest}}, and no amiodarone",
        "After shock 2: epinephrine {{firstDose.epinephrineArrest}}",
      ],
    },
    junctionalEscape: {
      title: "Junctional escape",
      short: "Junctional",
      cue: "He is confused, and his limbs are floppy.",
      actions: [
        "Oxygen, monitor, IV and 12-lead ECG",
        "Atropine {{firstDose.atropineBradycardia}} IV",
        "Get pacing or an infusion ready, and look for the cause",
      ],
    },
    mobitzTwo: {
      title: "Mobitz II block",
      short: "Mobitz II",
      cue: "He is grey, and keeps drifting off.",
      actions: [
        "Oxygen, monitor, IV and 12-lead ECG",
        "Skip atropine",
        "Pace, and confirm capture at the femoral pulse",
      ],
    },
    unstableAf: {
      title: "Unstable atrial fibrillation",
      short: "Unstable AF",
      cue: "She is drowsy, and her hands are cold.",
      actions: [
        "Oxygen, monitor and IV; sedate if feasible",
        "Synchronised shock at {{joules.atrialFibrillation}} J",
      ],
    },
    sinusTachycardia: {
      title: "Sinus tachycardia",
      short: "Sinus tachy",
      cue: "She can say only one word at a time.",
      actions: ["Oxygen, monitor and IV", "No shock and no antiarrhythmic", "Look for the cause"],
    },
  },
};
