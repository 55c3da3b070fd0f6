import { getDrugName, getNextDoseText, getRegimen } from "../../src/drugs/regimens";
import { findReachableNodes, walkProtocol } from "../support/protocolWalker";
import { tEnglish } from "../support/translators";

const UNSTABLE = "notSinus notPolymorphic unstable";
const STABLE = "notSinus notPolymorphic stable";
const SVT = `${STABLE} narrowQrs narrowRegular notConverted`;
const AF = `${STABLE} narrowQrs narrowIrregular atrialFibrillation`;
const WIDE = `${STABLE} wideQrs`;
const COMPROMISED = "tooSlow compromised compromised";
const BRADY_CAUSE = `${COMPROMISED} infranodalBlock infusion bothFailed bothFailed`;

/** Returns the doses, the shock and the prohibition that a clinician sees at the end of a path. */
function getTreatment(protocolId, answerIds) {
  const node = walkProtocol(protocolId, answerIds);
  const doses = [...(node.regimenIds ?? []), ...(node.additionalRegimenIds ?? [])].map(
    (regimenId) => `${getDrugName(regimenId)} ${getNextDoseText(regimenId, 0)}`,
  );
  return {
    ...tEnglish(`steps.${node.id}`, { returnObjects: true }),
    doses,
    shock: node.shock ?? null,
  };
}

function createCardioversionMatcher(energyJoules) {
  return { shock: { isSynchronized: true, energyJoules } };
}

function createProhibitionMatcher(pattern, doses = []) {
  return { doses, doNotGive: expect.arrayContaining([expect.stringMatching(pattern)]) };
}

it.each([
  ["sinus tachycardia gets no shock and no drug", "sinusTachycardia", { doses: [], shock: null }],
  [
    "unstable AF gets 200 J synchronized",
    `${UNSTABLE} atrialFibrillation`,
    createCardioversionMatcher(200),
  ],
  [
    "unstable flutter gets 200 J synchronized",
    `${UNSTABLE} atrialFlutter`,
    createCardioversionMatcher(200),
  ],
  ["unstable SVT gets 100 J synchronized", `${UNSTABLE} svt`, createCardioversionMatcher(100)],
  [
    "unstable VT gets 100 J synchronized",
    `${UNSTABLE} monomorphicVt`,
    createCardioversionMatcher(100),
  ],
  [
    "a failed cardioversion gets more energy",
    `${UNSTABLE} svt notConverted`,
    createCardioversionMatcher("higher"),
  ],
  [
    "VF after a cardioversion is defibrillated",
    `${UNSTABLE} svt turnedToVf`,
    { shock: { isSynchronized: false } },
  ],
  [
    "stable SVT starts with a Valsalva",
    `${STABLE} narrowQrs narrowRegular`,
    { title: "Try a modified Valsalva" },
  ],
  [
    "SVT after a failed Valsalva gets adenosine",
    `${SVT} noException`,
    { doses: ["Adenosine 6 mg"] },
  ],
  ["SVT in a transplanted heart gets 1 mg", `${SVT} transplant`, { doses: ["Adenosine 1 mg"] }],
  ["SVT by central line gets 1 to 3 mg", `${SVT} centralLine`, { doses: ["Adenosine 1–3 mg"] }],
  [
    "SVT on carbamazepine gets 3 mg or less",
    `${SVT} interactingDrug`,
    { doses: ["Adenosine ≤ 3 mg"] },
  ],
  [
    "SVT in asthma gets a calcium blocker",
    `${SVT} asthma`,
    createProhibitionMatcher(/^Adenosine or a beta blocker/, [
      "Diltiazem 0.25 mg/kg",
      "Verapamil 5–10 mg",
    ]),
  ],
  [
    "plain AF gets a nodal blocker",
    `${AF} noException`,
    { doses: expect.arrayContaining(["Metoprolol 2.5–5 mg"]) },
  ],
  [
    "AF in heart failure gets amiodarone or digoxin",
    `${AF} heartFailure`,
    createProhibitionMatcher(/^Diltiazem, verapamil/, ["Amiodarone 300 mg", "Digoxin 0.25 mg"]),
  ],
  [
    "stable VT gets one infusion",
    `${WIDE} wideRegular antiarrhythmicInfusion`,
    createProhibitionMatcher(/Verapamil/, ["Amiodarone 150 mg", "Procainamide 20–50 mg/min"]),
  ],
  [
    "pre-excited AF is cardioverted",
    `${WIDE} wideIrregular preexcitedAf`,
    createCardioversionMatcher(200),
  ],
  [
    "doubtful wide AF is treated as pre-excited",
    `${WIDE} wideIrregular bundleBranchAf notRuledOut`,
    createProhibitionMatcher(/^Adenosine, digoxin or IV amiodarone/),
  ],
  [
    "AF with bundle branch block gets rate control",
    `${WIDE} wideIrregular bundleBranchAf ruledOut noException`,
    {
      title: "Slow the rate with one drug",
    },
  ],
  [
    "cardioverted AF is anticoagulated",
    `${UNSTABLE} atrialFibrillation converted`,
    { points: expect.arrayContaining(["Anticoagulation for at least 4 weeks"]) },
  ],
  [
    "cardioverted flutter is anticoagulated",
    `${UNSTABLE} atrialFlutter converted`,
    { points: expect.arrayContaining(["Anticoagulation for at least 4 weeks"]) },
  ],
  [
    "polymorphic VT gets an unsynchronized maximum",
    "notSinus polymorphicVt",
    { shock: { isSynchronized: false, energyJoules: "maximum" } },
  ],
  [
    "torsades gets magnesium",
    "notSinus polymorphicVt converted longQt",
    createProhibitionMatcher(/^Amiodarone/, ["Magnesium sulfate 2 g"]),
  ],
  [
    "polymorphic VT with a normal QT gets no magnesium",
    "notSinus polymorphicVt converted normalQt",
    createProhibitionMatcher(/magnesium/, ["Lidocaine 1–1.5 mg/kg", "Amiodarone 150 mg"]),
  ],
])("tachycardia: %s", (_name, answerIds, expected) => {
  expect(getTreatment("tachycardia", answerIds)).toMatchObject(expected);
});

it("never offers pre-excited AF a nodal blocker, however its shocks go", () => {
  const nodes = findReachableNodes("preexcitedAf", (option) => option.answerId === "notConverted");
  expect(
    nodes.flatMap((node) => node.regimenIds ?? []).map((regimenId) => getRegimen(regimenId).drugId),
  ).toEqual([]);
});

it.each([
  ["an athlete is observed", "normalForPatient", { title: "Observe and find the cause" }],
  [
    "a risk of asystole gets pads",
    "tooSlow notCompromised asystoleRisk",
    { title: "Put the pacing pads on now" },
  ],
  ["compromise gets atropine", `${COMPROMISED} noException`, { doses: ["Atropine 1 mg"] }],
  [
    "a transplanted heart skips atropine",
    `${COMPROMISED} transplant`,
    createProhibitionMatcher(/^Atropine/),
  ],
  [
    "a wide complete block skips atropine",
    `${COMPROMISED} infranodalBlock`,
    createProhibitionMatcher(/^Atropine/),
  ],
  ["no access is paced at once", `${COMPROMISED} noAccess`, { title: "Pace at 60–80/min" }],
  [
    "failed atropine gets an infusion",
    `${COMPROMISED} noException notImproved infusion`,
    { doses: ["Dopamine 5–20 mcg/kg/min", "Epinephrine 2–10 mcg/min"] },
  ],
  [
    "capture gets a safety margin",
    `${COMPROMISED} noAccess electricalCapture pulseMatches`,
    { title: "Set 5–10 mA above capture" },
  ],
  [
    "hyperkalemia gets calcium",
    `${BRADY_CAUSE} hyperkalemia`,
    { doses: ["Calcium gluconate 10% 3 g", "Calcium chloride 10% 1 g"] },
  ],
  [
    "beta blocker poisoning gets insulin and glucagon",
    `${BRADY_CAUSE} betaBlocker`,
    { doses: ["Insulin with glucose 1 unit/kg", "Glucagon 2–10 mg"] },
  ],
])("bradycardia: %s", (_name, answerIds, expected) => {
  expect(getTreatment("bradycardia", answerIds)).toMatchObject(expected);
});

it.each([
  [
    "the first shock comes with no drug",
    "next shockable",
    { doses: [], shock: { isSynchronized: false } },
  ],
  [
    "the second shock brings epinephrine",
    "next shockable shockable",
    { doses: ["Epinephrine 1 mg"] },
  ],
  [
    "the third shock brings an antiarrhythmic",
    "next shockable shockable shockable",
    { doses: ["Amiodarone 300 mg", "Lidocaine 1–1.5 mg/kg"] },
  ],
  [
    "PEA gets epinephrine and no shock",
    "next nonShockable",
    { doses: ["Epinephrine 1 mg"], shock: null },
  ],
])("cardiac arrest: %s", (_name, answerIds, expected) => {
  expect(getTreatment("cardiacArrest", answerIds)).toMatchObject(expected);
});

it.each([
  ["gasping counts as arrest", "unresponsive gaspingOrUnsure", "Is the rhythm shockable?"],
  [
    "a pulse without breathing gets breaths",
    "unresponsive pulseNotBreathing",
    "Give 1 breath every 6 s",
  ],
  ["a normal rate has its own result", "responsive normalRate", "The rate is normal"],
])("assessment: %s", (_name, answerIds, expected) => {
  expect(getTreatment("assessment", answerIds).title).toBe(expected);
});

it.each([
  [
    "a low pressure gets one vasopressor",
    "lowPressure",
    {
      doses: [
        "Norepinephrine 0.1–0.5 mcg/kg/min",
        "Epinephrine 2–10 mcg/min",
        "Dopamine 5–20 mcg/kg/min",
      ],
    },
  ],
  [
    "an adequate pressure goes to the ECG with no drug",
    "adequatePressure",
    { title: "Record a 12-lead ECG", doses: [] },
  ],
  [
    "ST elevation gets angiography, awake or not",
    "adequatePressure angiographyIndicated",
    { title: "Arrange angiography now" },
  ],
  [
    "a comatose patient gets temperature control",
    "adequatePressure noException noCommands",
    { points: expect.arrayContaining(["Hold 32–37.5 °C for at least 36 h"]) },
  ],
  [
    "an awake patient skips temperature control",
    "adequatePressure noException followsCommands",
    { title: "Continue critical care" },
  ],
])("post-ROSC: %s", (_name, answerIds, expected) => {
  expect(getTreatment("postRosc", answerIds)).toMatchObject(expected);
});
