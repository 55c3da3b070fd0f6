import { EVIDENCE_RULES } from "../../src/megacode/rubric";
import { RUBRIC_ITEM_IDS, type RubricItemId } from "../../src/record/megacodeRecord";
import type { SessionRecord } from "../../src/record/sessionRecord";
import { DEFAULT_SETTINGS, type Settings } from "../../src/settings/settings";
import { HOUR_MS } from "../../src/time/time";
import { buildRecord, type RecordOptions } from "./buildRecord";
import {
  BRADYCARDIA_SCRIPT,
  createLongArrestScript,
  REARREST_SCRIPT,
  REFRACTORY_VF_SCRIPT,
} from "./sampleScripts";

export const ONBOARDED_SETTINGS: Settings = {
  ...DEFAULT_SETTINGS,
  disclaimerAcceptedAt: "2027-01-01T00:00:00.000Z",
  quickStartSeen: true,
};

/** The instructor ticks every item that the timeline cannot decide, except `failedItemIds`. */
function createMegacodeOptions(studentLabel: string, failedItemIds: RubricItemId[]): RecordOptions {
  const judgedItemIds = RUBRIC_ITEM_IDS.filter((itemId) => !EVIDENCE_RULES[itemId]);
  const marks = Object.fromEntries(
    judgedItemIds.map((itemId) => [itemId, !failedItemIds.includes(itemId)]),
  );
  return {
    scenarioId: "refractoryVf",
    studentLabel,
    marks: { ...marks, noInappropriateShock: true, treatsCause: true },
    script: REFRACTORY_VF_SCRIPT,
    duration: "10:30",
    outcome: "rosc",
  };
}

const SAMPLES: (RecordOptions & { ageHours: number })[] = [
  {
    ageHours: 0.5,
    script: REFRACTORY_VF_SCRIPT,
    duration: "12:40",
    outcome: "rosc",
    details: { isWitnessed: true, locationId: "ward" },
    notes: "To the catheter lab.",
  },
  { ageHours: 3.2, ...createMegacodeOptions("Student 4", ["summarizesAloud"]) },
  {
    ageHours: 3.6,
    ...createMegacodeOptions("Student 3", [
      "closedLoop",
      "summarizesAloud",
      "postRoscPlan",
      "clearsPatient",
    ]),
  },
  { ageHours: 22.4, script: REARREST_SCRIPT, duration: "18:20", outcome: "rosc" },
  { ageHours: 29.9, script: BRADYCARDIA_SCRIPT, duration: "9:05", outcome: "transferred" },
  { ageHours: 83.1, ...createLongArrestScript(201), outcome: "terminated" },
];

export function createSampleRecords(nowMs: number, utcOffsetMinutes: number): SessionRecord[] {
  return SAMPLES.map(({ ageHours, ...options }, index) => {
    const startedAt = new Date(nowMs - ageHours * HOUR_MS).toISOString();
    return buildRecord({
      ...options,
      id: `sample-${index}`,
      startedAt,
      utcOffsetMinutes,
      isScored: true,
    });
  });
}
