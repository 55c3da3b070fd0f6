/** History that rules a drug out. Stored events refer to every id in this file. */
export const HISTORY_FINDING_IDS = [
  "preexcitation",
  "possiblePreexcitation",
  "asthma",
  "conductionDisease",
  "infranodalBlock",
  "heartFailure",
  "transplant",
  "centralLine",
  "interactingDrug",
  "adenosineException",
  "longQt",
  "torsades",
] as const;

/** The special circumstances that change the arrest sequence. */
export const CIRCUMSTANCE_IDS = [
  "deepHypothermia",
  "cardiacSurgery",
  "localAnestheticToxicity",
  "pregnancy",
] as const;
export type CircumstanceId = (typeof CIRCUMSTANCE_IDS)[number];

/** A finding stays on record until it is withdrawn. */
export const FINDING_IDS = [...HISTORY_FINDING_IDS, ...CIRCUMSTANCE_IDS] as const;
export type FindingId = (typeof FINDING_IDS)[number];

/** The observations that state how a treatment with a pulse turned out. */
export const RESULT_IDS = [
  "converted",
  "notConverted",
  "improved",
  "notImproved",
  "rateControlled",
  "stillFast",
  "settling",
  "noRecurrence",
] as const;

/** An observation describes a patient with a pulse at one moment. */
export const OBSERVATION_IDS = [
  "stable",
  "unstable",
  "narrowQrs",
  "wideQrs",
  ...RESULT_IDS,
  "criticallyIll",
  "asystoleRisk",
  "hyperkalemia",
  "betaBlockerPoisoning",
  "calciumBlockerPoisoning",
  "digoxinPoisoning",
  "lowPressure",
  "adequatePressure",
  "angiographyIndicated",
  "followsCommands",
  "noCommands",
] as const;
export type ObservationId = (typeof OBSERVATION_IDS)[number];

export const OPPOSITE_OBSERVATIONS: ObservationId[][] = [
  ["stable", "unstable"],
  ["narrowQrs", "wideQrs"],
  ["converted", "notConverted"],
  ["improved", "notImproved"],
  ["rateControlled", "stillFast"],
  ["adequatePressure", "lowPressure"],
  ["followsCommands", "noCommands"],
];

export const PROCEDURE_IDS = [
  "twelveLeadEcg",
  "vagalManeuver",
  "compressorChange",
  "mechanicalCpr",
  "resternotomy",
  "uterineDisplacement",
  "delivery",
  "rescueBreaths",
  "oxygen",
  "sedation",
  "expertConsultation",
  "pacingPads",
  "transvenousPacing",
  "anticoagulation",
  "angiography",
  "temperatureControl",
  "pulseCheck",
  "clueRequest",
] as const;
export type ProcedureId = (typeof PROCEDURE_IDS)[number];

export function isCircumstanceId(id: string): id is CircumstanceId {
  return CIRCUMSTANCE_IDS.some((circumstanceId) => circumstanceId === id);
}
