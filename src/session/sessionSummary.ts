import { RESULT_IDS } from "../clinical/findings";
import { getRhythmCategory, type RhythmCode } from "../clinical/rhythms";
import { getRecordedMs, type SessionRecord } from "../record/sessionRecord";
import {
  calculateCcfPercent,
  type CprInterval,
  getPauses,
  isLongPause,
} from "./compressionFraction";
import { countCprCycles } from "./cprCycle";
import { getEpisodes } from "./episodes";
import { type EpisodeSummary, summarizeEpisode } from "./episodeSummary";
import type { PatientState } from "./patient/patientState";
import { buildRecordTimeline, getOriginMs, getPatientState, type Timeline } from "./timeline";

/** A `null` figure does not apply to the session. */
export interface SessionSummary {
  /** The `tMs` that the duration and all offsets count from. */
  originMs: number;
  durationMs: number;
  patient: PatientState;
  episodes: EpisodeSummary[];
  /** The first rhythm of the first arrest, or the first one named if there was no arrest. */
  firstRhythm: RhythmCode | null;
  /** The last result, unless a rhythm other than sinus was named after it. */
  resultId: (typeof RESULT_IDS)[number] | null;
  cycleCount: number | null;
  ccfPercent: number | null;
  longestPause: CprInterval | null;
  longPauseCount: number | null;
}

export function summarizeSession(timeline: Timeline, recordedMs: number): SessionSummary {
  const originMs = getOriginMs(timeline);
  const episodes = getEpisodes(timeline).map(summarizeEpisode);
  const ccfPercent = calculateCcfPercent(timeline, recordedMs);
  const pauses = getPauses(timeline, recordedMs);
  const firstNamedRhythm = timeline.find((event) => event.after.rhythm)?.after.rhythm?.code ?? null;

  return {
    originMs,
    durationMs: recordedMs - originMs,
    patient: getPatientState(timeline),
    episodes,
    firstRhythm: episodes[0] ? episodes[0].firstRhythm : firstNamedRhythm,
    resultId: getResultId(timeline),
    cycleCount: episodes.length === 0 ? null : countCprCycles(timeline, recordedMs),
    ccfPercent,
    longestPause:
      [...pauses].sort((first, second) => second.durationMs - first.durationMs)[0] ?? null,
    longPauseCount: ccfPercent === null ? null : pauses.filter(isLongPause).length,
  };
}

function getResultId(timeline: Timeline): SessionSummary["resultId"] {
  let resultId: SessionSummary["resultId"] = null;
  for (const { type, payload } of timeline) {
    if (type === "rhythm" && getRhythmCategory(payload.rhythm) !== "organized") resultId = null;
    if (type === "observation")
      resultId = RESULT_IDS.find((id) => id === payload.observationId) ?? resultId;
  }
  return resultId;
}

export function summarizeRecord(record: SessionRecord): SessionSummary {
  return summarizeSession(buildRecordTimeline(record), getRecordedMs(record));
}
