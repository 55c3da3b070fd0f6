export const CAUSE_IDS = [
  "hypovolemia",
  "hypoxia",
  "acidosis",
  "potassium",
  "hypothermia",
  "tensionPneumothorax",
  "tamponade",
  "toxins",
  "pulmonaryEmbolism",
  "coronaryThrombosis",
] as const;

export type CauseId = (typeof CAUSE_IDS)[number];

export const CAUSE_STATUSES = ["suspected", "treated", "excluded"] as const;
