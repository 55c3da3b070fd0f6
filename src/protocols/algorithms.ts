import type { BoxId } from "./algorithmBoxes";
import type { ProtocolId } from "./protocols";

export type AlgorithmId = Exclude<ProtocolId, "assessment">;

export interface Arrow {
  sourceId: BoxId;
  labelId?: "yes" | "no" | "narrow" | "wide" | "noBetter" | "lowPressure" | "adequatePressure";
  /** Where an arrow runs that passes a row, in percent of the width. */
  bypassX?: number;
}

/** Boxes that are stacked in one span of a row, and share the arrows that lead to it. */
export interface AlgorithmCell {
  /** The left and right edges, in percent of the width. */
  span: [number, number];
  boxIds: BoxId[];
  arrows: Arrow[];
}

/** The rows of a one-page algorithm, from top to bottom. */
export type Algorithm = AlgorithmCell[][];

const FULL: AlgorithmCell["span"] = [0, 100];
const LEFT: AlgorithmCell["span"] = [0, 50];
const RIGHT: AlgorithmCell["span"] = [50, 100];
/** Leaves room on its left for an arrow to pass at `BYPASS_X`. */
const INDENTED: AlgorithmCell["span"] = [14, 100];
const BYPASS_X = 7;

function createCell(
  span: AlgorithmCell["span"],
  boxIds: BoxId[],
  ...arrows: Arrow[]
): AlgorithmCell {
  return { span, boxIds, arrows };
}

export const ALGORITHMS: Record<AlgorithmId, Algorithm> = {
  cardiacArrest: [
    [createCell(FULL, ["arrestStart"])],
    [createCell(FULL, ["arrestRhythm"], { sourceId: "arrestStart" })],
    [
      createCell(LEFT, ["firstShock"], { sourceId: "arrestRhythm", labelId: "yes" }),
      createCell(RIGHT, ["earlyEpinephrine"], { sourceId: "arrestRhythm", labelId: "no" }),
    ],
    [
      createCell(LEFT, ["secondShock"], { sourceId: "firstShock" }),
      createCell(RIGHT, ["arrestCauses"], { sourceId: "earlyEpinephrine" }),
    ],
    [
      createCell(LEFT, ["thirdShock"], { sourceId: "secondShock" }),
      createCell(RIGHT, ["arrestContinue"], { sourceId: "arrestCauses" }),
    ],
    [createCell(FULL, ["rosc"], { sourceId: "thirdShock" }, { sourceId: "arrestContinue" })],
  ],
  tachycardia: [
    [createCell(FULL, ["tachySupport"])],
    [createCell(FULL, ["tachyStability"], { sourceId: "tachySupport" })],
    [
      createCell([0, 68], ["cardioversion"], { sourceId: "tachyStability", labelId: "yes" }),
      createCell([68, 100], ["qrsWidth"], { sourceId: "tachyStability", labelId: "no" }),
    ],
    [
      createCell(LEFT, ["narrowRegular", "narrowIrregular"], {
        sourceId: "qrsWidth",
        labelId: "narrow",
      }),
      createCell(RIGHT, ["wideRegular", "wideIrregular"], {
        sourceId: "qrsWidth",
        labelId: "wide",
      }),
    ],
  ],
  bradycardia: [
    [createCell(FULL, ["bradyRate"])],
    [createCell(FULL, ["bradyCompromise"], { sourceId: "bradyRate" })],
    [
      createCell([0, 66], ["atropineCheck"], { sourceId: "bradyCompromise", labelId: "yes" }),
      createCell([66, 100], ["observation"], { sourceId: "bradyCompromise", labelId: "no" }),
    ],
    [createCell(INDENTED, ["atropine"], { sourceId: "atropineCheck", labelId: "yes" })],
    [
      createCell(
        LEFT,
        ["pacing"],
        { sourceId: "atropineCheck", labelId: "no", bypassX: BYPASS_X },
        { sourceId: "atropine", labelId: "noBetter" },
      ),
      createCell(RIGHT, ["bradyInfusion"], { sourceId: "atropine", labelId: "noBetter" }),
    ],
    [
      createCell(
        FULL,
        ["transvenousPacing"],
        { sourceId: "pacing" },
        { sourceId: "bradyInfusion" },
      ),
    ],
  ],
  postRosc: [
    [createCell(FULL, ["roscAirway"])],
    [createCell(INDENTED, ["vasopressor"], { sourceId: "roscAirway", labelId: "lowPressure" })],
    [
      createCell(
        FULL,
        ["roscEcg"],
        { sourceId: "roscAirway", labelId: "adequatePressure", bypassX: BYPASS_X },
        { sourceId: "vasopressor" },
      ),
    ],
    [createCell(INDENTED, ["angiography"], { sourceId: "roscEcg", labelId: "yes" })],
    [
      createCell(
        FULL,
        ["commandCheck"],
        { sourceId: "roscEcg", labelId: "no", bypassX: BYPASS_X },
        { sourceId: "angiography" },
      ),
    ],
    [
      createCell(LEFT, ["temperatureControl"], { sourceId: "commandCheck", labelId: "no" }),
      createCell(RIGHT, ["criticalCare"], { sourceId: "commandCheck", labelId: "yes" }),
    ],
  ],
};
