import type { TFunction } from "i18next";
import type { RhythmCode } from "../clinical/rhythms";
import type { ArrestDetails, Outcome } from "../record/sessionRecord";
import { type EpisodeSummary, getEpisodeDurationMs } from "../session/episodeSummary";
import type { SessionSummary } from "../session/sessionSummary";
import { formatOffset } from "../time/formatTime";
import { formatPause, formatWordedDuration } from "./formatDuration";
import { joinTextParts } from "./joinTextParts";

export interface LabeledValue {
  label: string;
  value: string;
}

/** `VF arrest`, `Cardiac arrest`, `SVT`, or `Live session` if nothing is known. */
export function describeCase(
  firstRhythm: RhythmCode | null,
  hasArrest: boolean,
  t: TFunction,
): string {
  if (!firstRhythm) return t(hasArrest ? "events.arrest" : "review.kinds.live");
  if (firstRhythm === "shockable" || firstRhythm === "nonShockable")
    return t(`review.cases.${firstRhythm}`);

  const rhythm = t(`rhythms.${firstRhythm}.name`);
  return hasArrest ? t("review.cases.arrest", { rhythm }) : rhythm;
}

/** `VF arrest, ROSC after 9 min 36 s` or `SVT, converted`. */
export function describeHeadline(
  { firstRhythm, episodes, resultId }: SessionSummary,
  t: TFunction,
): string {
  const [episode] = episodes;
  const lastEnd = episodes.at(-1)?.end;
  const parts = [describeCase(firstRhythm, episode !== undefined, t)];

  if (episodes.length > 1)
    parts.push(t(`review.lastEnds.${lastEnd?.kind ?? "none"}`, { episodeCount: episodes.length }));
  else if (episode) parts.push(describeEpisodeEnd(episode, t));
  else if (resultId) parts.push(t(`findings.observations.${resultId}`).toLowerCase());
  return parts.join(t("review.clauseSeparator"));
}

/** `ROSC after 9 min 36 s`. */
export function describeEpisodeEnd(episode: EpisodeSummary, t: TFunction): string {
  const durationMs = getEpisodeDurationMs(episode);
  const duration =
    durationMs === null ? t("summary.durationUnknown") : formatWordedDuration(durationMs, t);
  return t(`review.ends.${episode.end?.kind ?? "none"}`, { duration });
}

export function describeOutcome(
  outcome: Outcome | null,
  hasArrested: boolean,
  t: TFunction,
): string {
  return t(`review.outcomes.${outcome ?? (hasArrested ? "unrecorded" : "none")}`);
}

interface DescribedDelay extends LabeledValue {
  actionId: keyof EpisodeSummary["firstTimesMs"];
  /** What the delay counts from. Absent if there is no figure. */
  basis?: string;
}

/** The times to an episode's first CPR, shock and epinephrine. */
export function describeDelays(episode: EpisodeSummary, t: TFunction): DescribedDelay[] {
  const delays = [
    ["cpr", episode.firstCprDelayMs],
    ["shock", episode.firstShockDelayMs],
    ["epinephrine", episode.firstEpinephrineDelayMs],
  ] as const;

  return delays.map(([actionId, delayMs]) => {
    const label = t(`review.firstActions.${actionId}`);
    if (typeof delayMs !== "number")
      return { actionId, label, value: t(delayMs ? "review.unknown" : "review.noneLogged") };

    const onsetId = episode.onsetMs === 0 ? "start" : "arrest";
    const basisId = actionId === "shock" && episode.isShockTimedFromRhythm ? "rhythm" : onsetId;
    return {
      actionId,
      label,
      value: formatWordedDuration(delayMs, t),
      basis: t(`review.delayBases.${basisId}`),
    };
  });
}

/** `26 s at 04:57`, or `null` if there was no pause. */
export function describeLongestPause(
  { longestPause, originMs }: SessionSummary,
  t: TFunction,
): string | null {
  return (
    longestPause &&
    t("review.pauseAt", {
      duration: formatPause(longestPause.durationMs, t),
      offset: formatOffset(longestPause.startMs - originMs),
    })
  );
}

/** Empty if no detail was given. */
export function describeArrestDetails(
  { isWitnessed, isMonitored, locationId }: ArrestDetails,
  t: TFunction,
): string {
  return joinTextParts([
    isWitnessed !== undefined &&
      t(isWitnessed ? "end.details.witnessed" : "end.details.unwitnessed"),
    isMonitored !== undefined &&
      t(isMonitored ? "end.details.monitored" : "end.details.unmonitored"),
    locationId && t(`end.details.locations.${locationId}`),
  ]);
}
