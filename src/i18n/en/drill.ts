export const drill = {
  name: "Rhythm drill",
  hint: "Name ten moving strips",
  prompt: "Name the rhythm",
  finished: "Drill finished",
  secondLook: "Second look",
  right: "Right: {{rhythm}}",
  itWas: "It was {{rhythm}}",
  yourAnswer: "Your answer",
  openTreatment: "Open the treatment",
  rightFirstTime: "Right the first time",
  toRemember: "To remember",
  again: "Ten more",
  rhythms: {
    sinus: {
      name: "Sinus rhythm",
      feature: "A normal P and a normal PR come before each narrow QRS, at 60–100/min.",
    },
    longQt: { name: "Long QT", feature: "The T wave ends past the midpoint between two beats." },
    sinusTachycardia: {
      name: "Sinus tachycardia",
      feature: "It is fast and regular, with a normal P before each QRS.",
    },
    svt: {
      name: "SVT",
      feature: "It is very fast, narrow and perfectly regular, with no visible P.",
    },
    atrialFibrillation: {
      name: "Atrial fibrillation",
      feature: "The intervals are all uneven, and the baseline quivers with no P.",
    },
    atrialFlutter: {
      name: "Atrial flutter",
      feature: "A sawtooth runs through the baseline without a break.",
    },
    multifocalAtrial: {
      name: "Multifocal atrial tachycardia",
      feature: "It is uneven, but each QRS has a P, in three or more shapes.",
    },
    afWithBundleBranchBlock: {
      name: "AF with bundle branch block",
      feature: "It is wide and uneven, but every QRS has the same shape.",
    },
    preexcitedAf: {
      name: "Pre-excited AF",
      feature: "It is very fast and uneven, and the QRS width keeps changing.",
    },
    monomorphicVt: {
      name: "VT with a pulse",
      feature: "Fast, regular, wide complexes of one shape, and a pulse.",
    },
    polymorphicVt: {
      name: "Polymorphic VT",
      feature: "Fast, wide complexes change shape, with no baseline between them.",
    },
    torsades: {
      name: "Torsades de pointes",
      feature: "The complexes swell, shrink and twist around the baseline.",
    },
    vf: { name: "VF", feature: "The waves are chaotic, with no complexes and never a pulse." },
    pvt: { name: "Pulseless VT", feature: "Fast, regular, wide complexes, and no pulse." },
    pea: { name: "PEA", feature: "The complexes are organised and not VT, but there is no pulse." },
    asystole: { name: "Asystole", feature: "The line is almost flat, with no complexes." },
    sinusBradycardia: {
      name: "Sinus bradycardia",
      feature: "It is slow, with one normal P and a normal PR before each QRS.",
    },
    junctionalEscape: {
      name: "Junctional escape",
      feature: "Slow, regular, narrow complexes have no P before them.",
    },
    firstDegreeBlock: {
      name: "First-degree block",
      feature: "Every P conducts, after a PR of over 0.20 s.",
    },
    mobitzOne: {
      name: "Mobitz I",
      feature: "The PR lengthens from beat to beat, until a QRS drops.",
    },
    mobitzTwo: {
      name: "Mobitz II",
      feature: "The PR stays the same, and a QRS drops without warning.",
    },
    twoToOneBlock: { name: "2:1 block", feature: "Every second P has no QRS." },
    completeBlock: {
      name: "Third-degree block",
      feature: "The P waves and the QRS each keep their own time.",
    },
    pacedCapture: {
      name: "Paced, with capture",
      feature: "A wide QRS and a broad T follow every spike.",
    },
    pacedNoCapture: {
      name: "Paced, no capture",
      feature: "The spikes march on with no QRS after them.",
    },
  },
};
