import { createUnlistedDoseData } from "../../record/eventFactories";
import { createOption, type ProtocolSection } from "../protocolNode";

const COMPROMISED = createOption("compromised", "bradySupport");
const AT_RISK_WITHOUT_COMPROMISE = createOption("notCompromised", "bradyPadsOn");
const AFTER_LOW_GRADE_RHYTHM = [COMPROMISED, createOption("notCompromised", "bradyAsystoleRisk")];
const AFTER_ANTIDOTE = [
  createOption("improved", "bradyObserve"),
  createOption("notImproved", "bradyCompromise"),
];

export const BLOCK_GUIDE: ProtocolSection = {
  id: "blocks",
  hasPulse: true,
  nodes: {
    blockGuide: {
      kind: "question",
      options: [
        createOption("everyPConducts", "blockPrInterval", "sinusBradycardia"),
        createOption("someDropped", "blockDropPattern", "mobitzOne"),
        createOption("dissociated", "blockComplete", "completeBlock"),
        createOption("noPWaves", "blockJunctional", "junctionalEscape"),
      ],
    },
    blockPrInterval: {
      kind: "question",
      options: [
        createOption("normalPr", "blockSinus", "sinusBradycardia"),
        createOption("longPr", "blockFirstDegree", "firstDegreeBlock"),
      ],
    },
    blockDropPattern: {
      kind: "question",
      options: [
        createOption("lengtheningPr", "blockMobitzOne", "mobitzOne"),
        createOption("fixedPr", "blockMobitzTwo", "mobitzTwo"),
        createOption("everySecondP", "blockTwoToOne", "twoToOneBlock"),
      ],
    },
    blockSinus: { kind: "action", stripId: "sinusBradycardia", options: AFTER_LOW_GRADE_RHYTHM },
    blockJunctional: {
      kind: "action",
      stripId: "junctionalEscape",
      options: AFTER_LOW_GRADE_RHYTHM,
    },
    blockFirstDegree: {
      kind: "action",
      stripId: "firstDegreeBlock",
      options: AFTER_LOW_GRADE_RHYTHM,
    },
    blockMobitzOne: { kind: "action", stripId: "mobitzOne", options: AFTER_LOW_GRADE_RHYTHM },
    blockMobitzTwo: {
      kind: "action",
      stripId: "mobitzTwo",
      options: [createOption("compromised", "atropineSkip"), AT_RISK_WITHOUT_COMPROMISE],
    },
    blockTwoToOne: { kind: "action", stripId: "twoToOneBlock", options: AFTER_LOW_GRADE_RHYTHM },
    blockComplete: {
      kind: "action",
      stripId: "completeBlock",
      options: [COMPROMISED, AT_RISK_WITHOUT_COMPROMISE],
    },
  },
};

export const BRADYCARDIA_CAUSES: ProtocolSection = {
  id: "antidotes",
  hasPulse: true,
  nodes: {
    bradyCauses: {
      kind: "question",
      options: [
        createOption("hyperkalemia", "hyperkalemiaCalcium"),
        createOption("betaBlocker", "betaBlockerPoisoning"),
        createOption("calciumBlocker", "calciumBlockerPoisoning"),
        createOption("digoxin", "digoxinPoisoning"),
        createOption("otherCause", "bradyOtherCauses"),
      ],
    },
    hyperkalemiaCalcium: {
      kind: "action",
      regimenIds: ["calciumGluconateHyperkalemia", "calciumChlorideHyperkalemia"],
      relatedNodeIds: ["hyperkalemiaShift"],
      options: [
        createOption("improved", "hyperkalemiaShift"),
        createOption("repeatCalcium", "hyperkalemiaCalcium"),
      ],
    },
    hyperkalemiaShift: {
      kind: "action",
      regimenIds: ["insulinHyperkalemia"],
      entries: [createUnlistedDoseData("Salbutamol")],
      options: AFTER_ANTIDOTE,
    },
    betaBlockerPoisoning: {
      kind: "action",
      regimenIds: ["insulinPoisoning"],
      additionalRegimenIds: ["glucagonPoisoning"],
      formIds: ["drug"],
      relatedDrugId: "calciumGluconate",
      options: AFTER_ANTIDOTE,
    },
    calciumBlockerPoisoning: {
      kind: "action",
      regimenIds: ["insulinPoisoning"],
      additionalRegimenIds: ["calciumGluconatePoisoning", "calciumChloridePoisoning"],
      formIds: ["drug"],
      options: AFTER_ANTIDOTE,
    },
    digoxinPoisoning: {
      kind: "action",
      entries: [createUnlistedDoseData("Digoxin immune Fab")],
      options: AFTER_ANTIDOTE,
    },
    bradyOtherCauses: { kind: "action", formIds: ["causes"], options: AFTER_ANTIDOTE },
  },
};
