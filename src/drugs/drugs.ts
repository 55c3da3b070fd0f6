export const DRUG_CLASSES = [
  "vasopressor",
  "antiarrhythmic",
  "anticholinergic",
  "calciumChannelBlocker",
  "betaBlocker",
  "electrolyte",
  "fibrinolytic",
  "antidote",
] as const;

interface Drug {
  /** Shown in English in every language, as Taiwanese clinicians write it. */
  name: string;
  /** Labels the drug's lane on the review chart. */
  abbreviation: string;
  drugClass: (typeof DRUG_CLASSES)[number];
  aliases: string[];
  labelSearchName: string;
}

export const DRUGS = {
  epinephrine: {
    name: "Epinephrine",
    abbreviation: "Epi",
    drugClass: "vasopressor",
    aliases: ["Adrenaline", "Bosmin", "腎上腺素"],
    labelSearchName: "epinephrine",
  },
  amiodarone: {
    name: "Amiodarone",
    abbreviation: "Amio",
    drugClass: "antiarrhythmic",
    aliases: ["Cordarone", "臟得樂"],
    labelSearchName: "amiodarone",
  },
  lidocaine: {
    name: "Lidocaine",
    abbreviation: "Lido",
    drugClass: "antiarrhythmic",
    aliases: ["Lignocaine", "Xylocaine", "利多卡因"],
    labelSearchName: "lidocaine",
  },
  atropine: {
    name: "Atropine",
    abbreviation: "Atrop",
    drugClass: "anticholinergic",
    aliases: ["阿托品"],
    labelSearchName: "atropine",
  },
  adenosine: {
    name: "Adenosine",
    abbreviation: "Adeno",
    drugClass: "antiarrhythmic",
    aliases: ["Adenocor", "腺苷"],
    labelSearchName: "adenosine",
  },
  procainamide: {
    name: "Procainamide",
    abbreviation: "Procain",
    drugClass: "antiarrhythmic",
    aliases: [],
    labelSearchName: "procainamide",
  },
  diltiazem: {
    name: "Diltiazem",
    abbreviation: "Dilt",
    drugClass: "calciumChannelBlocker",
    aliases: ["Cardizem", "Herbesser"],
    labelSearchName: "diltiazem",
  },
  verapamil: {
    name: "Verapamil",
    abbreviation: "Verap",
    drugClass: "calciumChannelBlocker",
    aliases: ["Isoptin"],
    labelSearchName: "verapamil",
  },
  metoprolol: {
    name: "Metoprolol",
    abbreviation: "Metop",
    drugClass: "betaBlocker",
    aliases: [],
    labelSearchName: "metoprolol",
  },
  esmolol: {
    name: "Esmolol",
    abbreviation: "Esmol",
    drugClass: "betaBlocker",
    aliases: [],
    labelSearchName: "esmolol",
  },
  digoxin: {
    name: "Digoxin",
    abbreviation: "Digox",
    drugClass: "antiarrhythmic",
    aliases: ["Lanoxin"],
    labelSearchName: "digoxin",
  },
  magnesium: {
    name: "Magnesium sulfate",
    abbreviation: "Magnes",
    drugClass: "electrolyte",
    aliases: ["MgSO4", "硫酸鎂"],
    labelSearchName: "magnesium sulfate",
  },
  dopamine: {
    name: "Dopamine",
    abbreviation: "Dopa",
    drugClass: "vasopressor",
    aliases: ["多巴胺"],
    labelSearchName: "dopamine",
  },
  norepinephrine: {
    name: "Norepinephrine",
    abbreviation: "Norepi",
    drugClass: "vasopressor",
    aliases: ["Noradrenaline", "Levophed", "正腎上腺素"],
    labelSearchName: "norepinephrine",
  },
  calciumChloride: {
    name: "Calcium chloride 10%",
    abbreviation: "CaCl2",
    drugClass: "electrolyte",
    aliases: ["氯化鈣"],
    labelSearchName: "calcium chloride",
  },
  calciumGluconate: {
    name: "Calcium gluconate 10%",
    abbreviation: "Ca gluc",
    drugClass: "electrolyte",
    aliases: ["葡萄糖酸鈣"],
    labelSearchName: "calcium gluconate",
  },
  bicarbonate: {
    name: "Sodium bicarbonate",
    abbreviation: "Bicarb",
    drugClass: "electrolyte",
    aliases: ["NaHCO3", "Jusomin", "碳酸氫鈉"],
    labelSearchName: "sodium bicarbonate",
  },
  naloxone: {
    name: "Naloxone",
    abbreviation: "Nalox",
    drugClass: "antidote",
    aliases: ["Narcan", "納洛酮"],
    labelSearchName: "naloxone",
  },
  glucagon: {
    name: "Glucagon",
    abbreviation: "Glucag",
    drugClass: "antidote",
    aliases: ["升糖素"],
    labelSearchName: "glucagon",
  },
  insulin: {
    name: "Insulin with glucose",
    abbreviation: "Insulin",
    drugClass: "antidote",
    aliases: ["Regular insulin", "胰島素"],
    labelSearchName: "insulin human",
  },
  lipid: {
    name: "Lipid emulsion 20%",
    abbreviation: "Lipid",
    drugClass: "antidote",
    aliases: ["Intralipid", "脂肪乳劑"],
    labelSearchName: "lipid injectable emulsion",
  },
  alteplase: {
    name: "Alteplase",
    abbreviation: "Altep",
    drugClass: "fibrinolytic",
    aliases: ["tPA", "Actilyse"],
    labelSearchName: "alteplase",
  },
} satisfies Record<string, Drug>;

export type DrugId = keyof typeof DRUGS;

export const DRUG_IDS = Object.keys(DRUGS) as DrugId[];

/** An official-label lookup that takes longer counts as unreachable. */
export const LABEL_TIMEOUT_MS = 8000;
