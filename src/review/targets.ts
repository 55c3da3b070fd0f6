import { getRhythmCategory, type RhythmCategory } from "../clinical/rhythms";
import { MAX_DELAYS_MS } from "../clinical/timeTargets";
import type { ArrestDetails } from "../record/sessionRecord";
import { type Delay, type EpisodeSummary, getEpisodeDurationMs } from "../session/episodeSummary";
import type { SessionSummary } from "../session/sessionSummary";
import type { Timeline } from "../session/timeline";
import { floorToSecond } from "../time/time";

export const TARGET_IDS = ["cpr", "shock", "epinephrine", "tube", "witnessed"] as const;
export type TargetId = (typeof TARGET_IDS)[number];

export const TARGET_STATUSES = ["met", "missed", "unknown"] as const;
export type TargetStatus = (typeof TARGET_STATUSES)[number];

/** A target that does not apply has no status. */
export type TargetStatuses = Partial<Record<TargetId, TargetStatus>>;

/** Judges the first episode. With no first rhythm, it is unknown which of two targets applies. */
export function judgeTargets(
  timeline: Timeline,
  { episodes: [episode] }: SessionSummary,
  details: ArrestDetails,
): TargetStatuses {
  if (!episode) return {};

  const rhythm = episode.firstRhythm;
  const judgeRhythmTarget = (
    category: RhythmCategory,
    delayMs: Delay,
    maxDelayMs: number,
  ): TargetStatus | undefined => {
    if (!rhythm) return "unknown";
    return getRhythmCategory(rhythm) === category
      ? judgeDelay(episode, delayMs, maxDelayMs)
      : undefined;
  };

  return {
    cpr: judgeDelay(episode, episode.firstCprDelayMs, MAX_DELAYS_MS.cpr),
    shock: judgeRhythmTarget("shockable", episode.firstShockDelayMs, MAX_DELAYS_MS.shock),
    epinephrine: judgeRhythmTarget(
      "nonShockable",
      episode.firstEpinephrineDelayMs,
      MAX_DELAYS_MS.epinephrine,
    ),
    tube: judgeTube(timeline),
    witnessed: judgeWitness(details),
  };
}

function judgeDelay(
  episode: EpisodeSummary,
  delayMs: Delay,
  maxDelayMs: number,
): TargetStatus | undefined {
  if (delayMs === "unknown") return "unknown";
  if (delayMs !== null) return floorToSecond(delayMs) <= maxDelayMs ? "met" : "missed";

  // The action was not logged. That is a miss only if the whole arrest was recorded.
  const durationMs = getEpisodeDurationMs(episode);
  if (durationMs !== null && floorToSecond(durationMs) <= maxDelayMs) return undefined;
  return durationMs === null || (episode.onsetMs ?? 0) < 0 ? "unknown" : "missed";
}

function judgeTube(timeline: Timeline): TargetStatus | undefined {
  const airways = timeline.flatMap(({ after }) => after.airway ?? []);
  const tube = airways.findLast(({ device }) => device === "trachealTube");
  if (tube) return tube.isConfirmed ? "met" : "missed";
  return airways.at(-1)?.device === null ? "unknown" : undefined;
}

function judgeWitness({ isWitnessed, isMonitored }: ArrestDetails): TargetStatus {
  if (isWitnessed || isMonitored) return "met";
  return isWitnessed === false && isMonitored === false ? "missed" : "unknown";
}
