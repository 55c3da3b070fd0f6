import { isNonShockable, isShockable } from "../clinical/rhythms";
import { RHYTHM_REGIMENS } from "../drugs/table/rhythmRegimens";
import { type AirwayMode, type EventData, isDose } from "../record/eventData";
import type { DimensionId, RubricItemId, ScenarioId } from "../record/megacodeRecord";
import { getDoseEvents, type TimelineEvent } from "../session/timeline";
import { checkCauseTreatment } from "./evidence/causeEvidence";
import { checkCcf, checkCompressionRate, checkPauses } from "./evidence/cprEvidence";
import {
  checkAntiarrhythmicTiming,
  checkEpinephrineInterval,
  checkFirstEpinephrineTime,
  checkNoAntiarrhythmic,
} from "./evidence/drugEvidence";
import { type EvidenceRule, forbidPulseEvents, requireEvents } from "./evidence/evidence";
import { checkRhythmCheckSpacing } from "./evidence/rhythmCheckEvidence";
import {
  checkCardioversion,
  checkCprResumed,
  checkFirstShockTime,
  checkNoInappropriateShock,
} from "./evidence/shockEvidence";
import { getEventsIn, getPulseEvents } from "./run";
import { getStageId, opensWithPulse, SCENARIOS } from "./scenarios";
import { STAGES } from "./stages";

/** Each dimension has 4 or 5 items, so its 20 points divide evenly. */
export function getRubric(
  scenarioId: ScenarioId,
  standard: AirwayMode,
): Record<DimensionId, RubricItemId[]> {
  const stages = SCENARIOS[scenarioId].stageIds.map((stageId) => STAGES[stageId]);
  const electricalItemIds = stages.flatMap((stage) => stage.electricalItemIds ?? []);
  const drugItemIds = stages.flatMap((stage) => stage.drugItemIds ?? []);
  if (!drugItemIds.includes("antiarrhythmicAfterShocks")) drugItemIds.push("noAntiarrhythmic");
  const ventilationItemId = standard === "advanced" ? "noBreathPauses" : "standardRatio";
  const openingItemId = opensWithPulse(scenarioId) ? "judgesStability" : "recognizesArrest";

  return {
    leadership: ["assignsRoles", "closedLoop", "summarizesAloud", "postRoscPlan"],
    cpr: ["ccfTarget", "compressionRate", "shortPauses", "depthAndRecoil", ventilationItemId],
    rhythm: [openingItemId, "namesRhythms", "rhythmCheckSpacing", "treatsCause", "recognizesRosc"],
    electrical: [
      ...electricalItemIds,
      "firstShockTime",
      "clearsPatient",
      "resumesCpr",
      "noInappropriateShock",
    ],
    drugs: ["accessAndFlush", "firstEpinephrineTime", "epinephrineInterval", ...drugItemIds],
  };
}

/** The shared items that are best seen in each kind of stage. */
const STAGE_ITEM_IDS = {
  opening: ["assignsRoles", "judgesStability", "recognizesArrest", "accessAndFlush"],
  shockable: [
    "closedLoop",
    "depthAndRecoil",
    "compressionRate",
    "clearsPatient",
    "firstShockTime",
    "resumesCpr",
    "shortPauses",
  ],
  nonShockable: [
    "summarizesAloud",
    "namesRhythms",
    "standardRatio",
    "noBreathPauses",
    "treatsCause",
    "firstEpinephrineTime",
    "epinephrineInterval",
    "noInappropriateShock",
    "noAntiarrhythmic",
  ],
  rosc: ["recognizesRosc", "postRoscPlan", "ccfTarget", "rhythmCheckSpacing"],
} satisfies Record<string, RubricItemId[]>;

export function getStageItemIds(scenarioId: ScenarioId, stageIndex: number): RubricItemId[] {
  const stageId = getStageId(scenarioId, stageIndex);
  const { rhythm, electricalItemIds = [], drugItemIds = [] } = STAGES[stageId];

  return [
    ...(stageIndex === 0 ? STAGE_ITEM_IDS.opening : []),
    ...(isShockable(rhythm) ? STAGE_ITEM_IDS.shockable : []),
    ...(isNonShockable(rhythm) ? STAGE_ITEM_IDS.nonShockable : []),
    ...(stageId === "rosc" ? STAGE_ITEM_IDS.rosc : []),
    ...electricalItemIds,
    ...drugItemIds,
  ];
}

/** The items that the timeline can decide. The instructor judges the rest. */
export const EVIDENCE_RULES: Partial<Record<RubricItemId, EvidenceRule>> = {
  ccfTarget: checkCcf,
  compressionRate: checkCompressionRate,
  shortPauses: checkPauses,
  rhythmCheckSpacing: checkRhythmCheckSpacing,
  treatsCause: checkCauseTreatment,
  firstShockTime: checkFirstShockTime,
  resumesCpr: checkCprResumed,
  noInappropriateShock: checkNoInappropriateShock,
  cardioverts: checkCardioversion,
  startsPacing: (run) =>
    requireEvents(
      run,
      getPulseEvents(run).filter(
        (event) => event.type === "pacing" || isChronotropicInfusion(event),
      ),
    ),
  sparesSinusTachycardia: (run) =>
    forbidPulseEvents(run, getPulseEvents(run).filter(isRhythmTreatment)),
  firstEpinephrineTime: checkFirstEpinephrineTime,
  epinephrineInterval: checkEpinephrineInterval,
  antiarrhythmicAfterShocks: checkAntiarrhythmicTiming,
  noAntiarrhythmic: checkNoAntiarrhythmic,
  skipsAtropine: (run) =>
    forbidPulseEvents(run, getDoseEvents(run.timeline, "atropineBradycardia")),
  givesAtropine: (run) =>
    requireEvents(run, getDoseEvents(getPulseEvents(run), "atropineBradycardia")),
  givesAdenosine: (run) =>
    requireEvents(run, getDoseEvents(getPulseEvents(run), "adenosineStandard")),
  givesMagnesium: (run) =>
    requireEvents(run, getDoseEvents(getEventsIn(run, isShockable), "magnesiumArrest")),
};

function isRhythmTreatment(event: TimelineEvent): boolean {
  return (
    event.type === "shock" || (isDose(event) && (event.payload.regimenId ?? "") in RHYTHM_REGIMENS)
  );
}

/** The guidelines rank it equal to pacing. */
export function isChronotropicInfusion({ type, payload }: EventData): boolean {
  return type === "infusion" && (payload.drugId === "dopamine" || payload.drugId === "epinephrine");
}
