import { isArrestRhythm, isNonShockable, isShockable, type RhythmCode } from "../clinical/rhythms";
import { getEventRhythm } from "../record/eventData";
import { type EventTime, isLive } from "../record/sessionEvent";
import type { Episode } from "./episodes";
import { isDefibrillation } from "./patient/applyArrestRhythm";
import { getDefibrillations, getDoseEvents, isRosc, type Timeline } from "./timeline";

/** The time from an arrest to a first action; `null` if that action was not logged. */
export type Delay = number | "unknown" | null;

export interface EpisodeSummary {
  /** `null` if it is unknown. */
  onsetMs: number | null;
  /** `null` if the record ends in this arrest. Its `tMs` is `null` if that is unknown. */
  end: { kind: "rosc" | "stop"; tMs: number | null } | null;
  firstRhythm: RhythmCode | null;
  /** When each action was first done; `null` if it was not logged or its time is unknown. */
  firstTimesMs: Record<"cpr" | "shock" | "epinephrine", number | null>;
  firstCprDelayMs: Delay;
  firstShockDelayMs: Delay;
  /** True if the first rhythm was not shockable, so the shock is timed from when it became so. */
  isShockTimedFromRhythm: boolean;
  firstEpinephrineDelayMs: Delay;
}

export function summarizeEpisode({ onsetMs, events, endEvent }: Episode): EpisodeSummary {
  const firstRhythm = getFirstRhythm(events);
  const shocks = getDefibrillations(events);
  const cprStarts = events.filter(({ type }) => type === "cpr_start");
  // After a late start, the first tap on Start CPR says nothing about when CPR began.
  const isCprStartUnknown = !events.every(isLive) && cprStarts.every(isLive);
  const isShockTimedFromRhythm = isNonShockable(firstRhythm);
  const epinephrineDoses = getDoseEvents(events, "epinephrineArrest");

  return {
    onsetMs,
    end: endEvent && { kind: isRosc(endEvent) ? "rosc" : "stop", tMs: getKnownTimeMs(endEvent) },
    firstRhythm: firstRhythm ?? null,
    firstTimesMs: {
      cpr: isCprStartUnknown ? null : getFirstTimeMs(cprStarts),
      shock: getFirstTimeMs(shocks),
      epinephrine: getFirstTimeMs(epinephrineDoses),
    },
    firstCprDelayMs: isCprStartUnknown ? "unknown" : getDelay(onsetMs, cprStarts),
    firstShockDelayMs: getDelay(
      isShockTimedFromRhythm ? getShockableOnsetMs(events) : onsetMs,
      shocks,
    ),
    isShockTimedFromRhythm,
    firstEpinephrineDelayMs: getDelay(onsetMs, epinephrineDoses),
  };
}

function getKnownTimeMs({ tMs, timing }: EventTime): number | null {
  return timing === "untimed" ? null : tMs;
}

/** An action with no time may have been the first. */
function getFirstTimeMs(actions: Timeline): number | null {
  return actions.some(({ timing }) => timing === "untimed") ? null : (actions[0]?.tMs ?? null);
}

function getDelay(startMs: number | null, actions: Timeline): Delay {
  if (actions.length === 0) return null;

  const firstMs = getFirstTimeMs(actions);
  return startMs === null || firstMs === null ? "unknown" : firstMs - startMs;
}

/** A shock before any rhythm shows that it was shockable. A late entry of the rhythm names it. */
function getFirstRhythm(events: Timeline): RhythmCode | undefined {
  const rhythmEvent = events.find((event) => isArrestRhythm(getEventRhythm(event)));
  const [shock] = getDefibrillations(events);
  const code = rhythmEvent && getEventRhythm(rhythmEvent);
  if (!shock) return code;
  if (!rhythmEvent) return "shockable";

  const namesFirstRhythm =
    events.indexOf(rhythmEvent) < events.indexOf(shock) ||
    rhythmEvent.timing === "untimed" ||
    rhythmEvent.tMs === shock.tMs ||
    rhythmEvent.after.unshockedRhythm?.isLateEntry;
  return namesFirstRhythm ? code : "shockable";
}

/** Returns when a shockable rhythm was first logged, or `null` if the first shock came before. */
function getShockableOnsetMs(events: Timeline): number | null {
  const event = events.find(
    (candidate) =>
      isShockable(getEventRhythm(candidate)) || isDefibrillation(candidate, candidate.after),
  );
  return event && event.type !== "shock" ? getKnownTimeMs(event) : null;
}

/** Returns `null` if the episode has not ended, or if either of its times is unknown. */
export function getEpisodeDurationMs({ onsetMs, end }: EpisodeSummary): number | null {
  const endMs = end?.tMs ?? null;
  return onsetMs === null || endMs === null ? null : endMs - onsetMs;
}
