import type { AirwayMode } from "../record/eventData";
import type { DimensionId, RubricItemId, ScenarioId } from "../record/megacodeRecord";
import { getDoseEvents, type Timeline } from "../session/timeline";
import {
  checkCcf,
  checkCompressionRate,
  checkPauses,
  checkRhythmCheckSpacing,
} from "./evidence/cprEvidence";
import {
  checkAntiarrhythmicTiming,
  checkAtropineSkipped,
  checkEpinephrineInterval,
  checkFirstEpinephrineTime,
  checkNoAntiarrhythmic,
} from "./evidence/drugEvidence";
import { type EvidenceRule, requireAnyEvent } from "./evidence/evidence";
import {
  checkCprResumed,
  checkFirstShockTime,
  checkNoInappropriateShock,
} from "./evidence/shockEvidence";
import { opensWithPulse, SCENARIOS } from "./scenarios";

/** Each dimension has 4 or 5 items, so its 20 points divide evenly. */
export function getRubric(
  scenarioId: ScenarioId,
  standard: AirwayMode,
): Record<DimensionId, RubricItemId[]> {
  const { electricalItemIds, drugItemIds } = SCENARIOS[scenarioId];
  const ventilationItemId = standard === "advanced" ? "noBreathPauses" : "standardRatio";
  const openingItemId = opensWithPulse(scenarioId) ? "judgesStability" : "recognizesArrest";
  return {
    leadership: ["assignsRoles", "closedLoop", "summarizesAloud", "postRoscPlan"],
    cpr: ["ccfTarget", "compressionRate", "shortPauses", "depthAndRecoil", ventilationItemId],
    rhythm: [openingItemId, "namesRhythms", "rhythmCheckSpacing", "seeksCauses", "recognizesRosc"],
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

/** The items that the timeline can decide. The instructor judges the rest. */
export const EVIDENCE_RULES: Partial<Record<RubricItemId, EvidenceRule>> = {
  ccfTarget: checkCcf,
  compressionRate: checkCompressionRate,
  shortPauses: checkPauses,
  rhythmCheckSpacing: checkRhythmCheckSpacing,
  seeksCauses: (timeline) => requireAnyEvent(timeline.filter((event) => event.type === "cause")),
  firstShockTime: checkFirstShockTime,
  resumesCpr: checkCprResumed,
  noInappropriateShock: checkNoInappropriateShock,
  cardioverts: (timeline) =>
    requireAnyEvent(
      getPulseEvents(timeline).filter(
        (event) => event.type === "shock" && event.payload.isSynchronized,
      ),
    ),
  startsPacing: (timeline) =>
    requireAnyEvent(getPulseEvents(timeline).filter((event) => event.after.pacing)),
  firstEpinephrineTime: checkFirstEpinephrineTime,
  epinephrineInterval: checkEpinephrineInterval,
  antiarrhythmicAfterShocks: checkAntiarrhythmicTiming,
  noAntiarrhythmic: checkNoAntiarrhythmic,
  skipsAtropine: checkAtropineSkipped,
  givesAtropine: (timeline) =>
    requireAnyEvent(getDoseEvents(getPulseEvents(timeline), "atropineBradycardia")),
  givesAdenosine: (timeline) =>
    requireAnyEvent(getDoseEvents(getPulseEvents(timeline), "adenosineStandard")),
};

function getPulseEvents(timeline: Timeline): Timeline {
  return timeline.filter((event) => event.after.phase === "pulse");
}
