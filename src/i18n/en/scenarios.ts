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
        "A 68-year-old woman, admitted with chest pain, turns grey and nearly faints when she sits up.",
    },
    completeBlock: {
      title: "Blackouts at home",
      sequence: "Complete block → VF → Asystole → PEA",
      story:
        "A 79-year-old man is brought in after three blackouts since breakfast. He is drowsy and cold.",
    },
    unstableVt: {
      title: "Palpitations after an infarct",
      sequence: "Unstable VT → VF → PEA",
      story:
        "A 61-year-old man, two days after an infarct, calls out with a racing heart and crushing chest pain.",
    },
    stableSvt: {
      title: "Racing heart at triage",
      sequence: "SVT → PEA → VF",
      story:
        "A 57-year-old woman walks in with sudden palpitations. She has no asthma and takes no medicines.",
    },
    refractoryVf: {
      title: "Collapse in the corridor",
      sequence: "Shockable arrest: VF → PEA",
      story: "A 54-year-old visitor clutches his chest and collapses in front of you.",
    },
    hypovolemicPea: {
      title: "Bleeding after surgery",
      sequence: "Non-shockable arrest: PEA → Asystole → VF",
      story:
        "A 72-year-old woman is found unresponsive on the night after hip surgery. Her drain is full of blood.",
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
    },
    completeBlock: {
      title: "Complete block, wide QRS",
      cue: "He opens his eyes only to voice.",
      actions: [
        "Oxygen, monitor, IV and 12-lead ECG",
        "Skip atropine",
        "Pace, and confirm capture at the femoral pulse",
      ],
    },
    unstableVt: {
      title: "Unstable VT with a pulse",
      cue: "He is confused and clammy.",
      actions: [
        "Oxygen, monitor and IV; sedate if feasible",
        "Synchronised shock at {{joules.monomorphicVt}} J",
      ],
    },
    stableSvt: {
      title: "Stable SVT",
      cue: "She is alert, with no chest pain.",
      actions: [
        "Monitor, IV and 12-lead ECG",
        "Modified Valsalva",
        "Adenosine {{firstDose.adenosineStandard}}, then {{laterDose.adenosineStandard}}",
      ],
    },
    unstableSvt: {
      title: "Unstable SVT",
      cue: "The rhythm persists, and she becomes drowsy.",
      actions: ["Recognise the instability", "Synchronised shock at {{joules.svt}} J"],
    },
    persistentPvt: {
      title: "Pulseless VT",
      cue: "The patient is unresponsive. The rhythm outlasts two shocks.",
      actions: PERSISTENT_SHOCKABLE_ACTIONS,
    },
    persistentVf: {
      title: "Persistent VF",
      cue: "The patient is unresponsive. The rhythm outlasts two shocks.",
      actions: PERSISTENT_SHOCKABLE_ACTIONS,
    },
    vf: {
      title: "VF",
      cue: "The trace turns chaotic. It changes after one shock.",
      actions: ["Clear everyone, and shock", "Resume CPR at once, for 2 min"],
    },
    pea: {
      title: "PEA",
      cue: "There are complexes on the monitor, but no pulse. It lasts two cycles.",
      actions: NON_SHOCKABLE_ACTIONS,
    },
    asystole: {
      title: "Asystole",
      cue: "The line is flat, and the leads are attached. It lasts two cycles.",
      actions: NON_SHOCKABLE_ACTIONS,
    },
    rosc: {
      title: "ROSC",
      cue: "The EtCO₂ jumps, and there is a pulse. The patient does not follow commands.",
      actions: [
        "Ask for pressure, SpO₂, 12-lead ECG and blood tests",
        "Secure the airway, with capnography",
        "State the targets, and plan temperature control",
      ],
    },
  },
};
