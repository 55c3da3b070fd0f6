import { isLive } from "../record/sessionEvent";
import { isArrestOnset, type Timeline, type TimelineEvent } from "./timeline";

/** One arrest, from its onset to a pulse or a stop. */
export interface Episode {
  /** `null` if it began before the recording, at an unknown time. */
  onsetMs: number | null;
  events: Timeline;
  /** The ROSC or the stop; `null` if the record ends in this arrest. */
  endEvent: TimelineEvent | null;
}

export function getEpisodes(timeline: Timeline): Episode[] {
  const episodes: Episode[] = [];
  for (const event of timeline) {
    if (isArrestOnset(event))
      episodes.push({ onsetMs: getOnsetMs(event), events: [], endEvent: null });
    const episode = episodes.at(-1);
    if (!episode || episode.endEvent) continue;
    if (event.after.phase === "arrest") episode.events.push(event);
    else episode.endEvent = event;
  }
  return episodes;
}

/** With nothing before it, an arrest dates from the start of the recording. */
function getOnsetMs(onset: TimelineEvent): number | null {
  if (isLive(onset)) return onset.before.phase === "unknown" ? 0 : onset.tMs;
  return onset.type === "arrest" && onset.timing === "reported" ? onset.tMs : null;
}
