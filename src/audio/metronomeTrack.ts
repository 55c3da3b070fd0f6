import { BREATH_INTERVAL_MS } from "../session/ventilation";
import { MINUTE_MS } from "../time/time";
import { type Note, type Part, renderParts } from "./synthesis";

/** The first beat and the first breath sound here, which keeps the loop seam silent. */
export const TRACK_LEAD_IN_MS = 200;

/** A minute holds a whole number of beats at any whole rate, and exactly ten breaths. */
const TRACK_DURATION_MS = MINUTE_MS;

/** The two amplitudes sum to less than 1, so a click during a breath does not clip. */
export const CLICK_NOTE: Note = {
  startHz: 1800,
  endHz: 1500,
  durationMs: 40,
  attackMs: 0.2,
  releaseMs: 34,
  amplitude: 0.62,
};
export const BREATH_NOTE: Note = {
  startHz: 520,
  endHz: 880,
  durationMs: 700,
  attackMs: 5,
  releaseMs: 250,
  amplitude: 0.37,
};

export interface MetronomeTrack {
  /** `null` is a track with no clicks. */
  clickRateBpm: number | null;
  hasBreaths: boolean;
}

/** Just before the first beat, so that a track which starts here sounds at once. */
export const FIRST_BEAT_POSITION_MS = TRACK_LEAD_IN_MS - 2;

/** Keeps the app running while the phone is locked, so that a pending cue can sound. */
export const SILENT_TRACK: MetronomeTrack = { clickRateBpm: null, hasBreaths: false };

/** Returns every track that a session can need at `rateBpm`. */
export function getTrackVariants(rateBpm: number): MetronomeTrack[] {
  return [
    { clickRateBpm: rateBpm, hasBreaths: false },
    SILENT_TRACK,
    { clickRateBpm: rateBpm, hasBreaths: true },
    { clickRateBpm: null, hasBreaths: true },
  ];
}

export function synthesizeTrack({ clickRateBpm, hasBreaths }: MetronomeTrack): Int16Array {
  const parts: Part[] = [];
  if (clickRateBpm !== null) parts.push(repeatNote(CLICK_NOTE, clickRateBpm));
  if (hasBreaths) parts.push(repeatNote(BREATH_NOTE, TRACK_DURATION_MS / BREATH_INTERVAL_MS));
  return renderParts(parts, TRACK_DURATION_MS);
}

function repeatNote(note: Note, onsetCount: number): Part {
  const onsetsMs = Array.from(
    { length: onsetCount },
    (_, index) => TRACK_LEAD_IN_MS + (index * TRACK_DURATION_MS) / onsetCount,
  );
  return { note, onsetsMs };
}
