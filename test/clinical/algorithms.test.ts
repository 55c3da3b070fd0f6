import { DRUG_IDS } from "../../src/drugs/drugs";
import { getRegimen } from "../../src/drugs/regimens";
import { describeSchedule } from "../../src/format/describeDose";
import { en } from "../../src/i18n/en";
import { ALGORITHM_BOXES } from "../../src/protocols/algorithmBoxes";
import { ALGORITHMS } from "../../src/protocols/algorithms";
import { getNode } from "../../src/protocols/protocols";
import { parseTable } from "../support/parseTable";
import { tEnglish } from "../support/translators";

const FIGURE = /\d[\d.–]* (?:mg|mcg|g|L|J)\b[/\w]*/g;

/** Transcribed from the guidelines' first-line treatment. Any other box has no figure. */
const EXPECTED_FIGURES = Object.fromEntries(
  parseTable(`
  firstShock | 120–200 J
  secondShock | 1 mg
  thirdShock | 300 mg, 150 mg, 1–1.5 mg/kg, 0.5–0.75 mg/kg
  earlyEpinephrine | 1 mg
  arrestContinue | 1 mg
  cardioversion | 200 J, 200 J, 100 J, 100 J
  narrowRegular | 6 mg, 12 mg
  narrowIrregular | 0.25 mg/kg, 2.5–5 mg, 300 mg
  wideRegular | 150 mg, 20–50 mg/min
  wideIrregular | 2 g
  atropine | 1 mg, 3 mg
  bradyInfusion | 2–10 mcg/min, 5–20 mcg/kg/min
  vasopressor | 1–2 L, 0.1–0.5 mcg/kg/min, 2–10 mcg/min, 5–20 mcg/kg/min
  criticalCare | 70–180 mg/dL
`),
);

const CELLS = Object.values(ALGORITHMS).flat(2);

function getBoxText(boxId) {
  return JSON.stringify(tEnglish(`algorithms.boxes.${boxId}`, { returnObjects: true }));
}

function getBoxNodes(boxId) {
  return ALGORITHM_BOXES[boxId].nodeIds.map(getNode);
}

describe.each(Object.keys(ALGORITHM_BOXES))("the box %s", (boxId) => {
  const source = JSON.stringify(en.algorithms.boxes[boxId]);
  const doses = [...source.matchAll(/{{(?:firstDose|laterDose|maximum)\.(\w+)}}/g)];

  it("shows the first-line figures", () => {
    expect(getBoxText(boxId).match(FIGURE)?.join(", ")).toBe(EXPECTED_FIGURES[boxId]);
  });

  it("shows only doses that its steps order", () => {
    const orderedIds = getBoxNodes(boxId).flatMap((node) => node.regimenIds ?? []);

    expect(orderedIds).toEqual(expect.arrayContaining(doses.map((match) => match[1])));
  });

  it("puts each dose after its own drug's name", () => {
    const drugName = new RegExp(`\\b(${DRUG_IDS.join("|")})\\b`, "gi");
    const namedIds = doses.map((match) =>
      source.slice(0, match.index).match(drugName).at(-1).toLowerCase(),
    );

    expect(namedIds).toEqual(doses.map((match) => getRegimen(match[1]).drugId));
  });

  it("shows only ranges that its steps or their regimens state", () => {
    const stepText = JSON.stringify(
      getBoxNodes(boxId).map(({ id, regimenIds = [] }) => [
        en.steps[id],
        regimenIds.map((regimenId) => describeSchedule(regimenId, tEnglish)),
      ]),
    );

    expect(
      (source.match(/[\d.]+–[\d.]+/g) ?? []).filter((range) => !stepText.includes(range)),
    ).toEqual([]);
  });
});

it.each(
  CELLS.flatMap(({ arrows, boxIds }) =>
    arrows.flatMap(({ sourceId }) => boxIds.map((boxId) => [sourceId, boxId])),
  ),
)("has an answer for the arrow from %s to %s", (sourceId, targetId) => {
  const nextIds = getBoxNodes(sourceId).flatMap((node) =>
    node.options.map((option) => option.nextId),
  );

  // A step can also ask the target's question itself.
  const [target] = getBoxNodes(targetId);
  const asksTargetQuestion = getBoxNodes(sourceId).some((node) => node.options === target.options);

  expect(nextIds.includes(target.id) || asksTargetQuestion).toBe(true);
});

it("labels each branch as the guidelines do", () => {
  const branches = CELLS.flatMap(({ arrows, boxIds }) =>
    arrows
      .filter((arrow) => arrow.labelId)
      .map(({ sourceId, labelId }) => [sourceId, labelId, boxIds.join(" ")]),
  );

  expect(branches).toEqual(
    parseTable(`
    arrestRhythm | yes | firstShock
    arrestRhythm | no | earlyEpinephrine
    tachyStability | yes | cardioversion
    tachyStability | no | qrsWidth
    qrsWidth | narrow | narrowRegular narrowIrregular
    qrsWidth | wide | wideRegular wideIrregular
    bradyCompromise | yes | atropineCheck
    bradyCompromise | no | observation
    atropineCheck | yes | atropine
    atropineCheck | no | pacing
    atropine | noBetter | pacing
    atropine | noBetter | bradyInfusion
    roscAirway | lowPressure | vasopressor
    roscAirway | adequatePressure | roscEcg
    roscEcg | yes | angiography
    roscEcg | no | commandCheck
    commandCheck | no | temperatureControl
    commandCheck | yes | criticalCare
  `),
  );
});

it("draws every box once", () => {
  expect(CELLS.flatMap((cell) => cell.boxIds).sort()).toEqual(Object.keys(ALGORITHM_BOXES).sort());
});
