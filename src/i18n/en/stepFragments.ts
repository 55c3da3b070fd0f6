/** Text that several protocol steps share. */

export const INSTABILITY_SIGNS = [
  "Hypotension",
  "Acute change in mental state",
  "Signs of shock",
  "Ischaemic chest discomfort",
  "Acute heart failure",
];

export const REGULARITY_QUESTION = {
  title: "Is the rhythm regular?",
  body: "Compare the R–R intervals across the whole strip.",
};

export const CARDIOVERSION_PROCEDURE = {
  points: [
    "Oximeter, suction, IV and airway kit at hand",
    "Sedate if feasible, per local protocol",
    "Press SYNC, and see a marker on each R wave",
    "Charge, and clear everyone",
    "Hold the button until it fires",
  ],
  question: "Check the rhythm and pulse",
};

export const REDUCED_ADENOSINE = {
  body: "A small dose may be enough. Get expert advice before repeating it.",
  doNotGive: ["The standard doses", "More once it reveals flutter or AF"],
  question: "Has the rhythm converted?",
};

export const HIGH_DOSE_INSULIN_WARNING =
  "Always give insulin with glucose, and watch glucose, potassium and fluid load. This is not the hyperkalaemia dose.";
