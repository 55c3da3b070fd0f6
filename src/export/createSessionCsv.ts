import { formatIsoClockTime } from "../format/formatSessionTime";
import type { Session, SessionRecord } from "../record/sessionRecord";
import { reviewRecord, type SessionReview } from "../review/sessionReview";
import { TARGET_IDS } from "../review/targets";
import { type Delay, type EpisodeSummary, getEpisodeDurationMs } from "../session/episodeSummary";
import { getRegimenDoses } from "../session/patient/patientState";
import { isRosc } from "../session/timeline";
import { roundPauseToSeconds } from "../time/formatTime";
import { SECOND_MS } from "../time/time";
import { serializeCsv } from "./serializeCsv";

/** Files from several phones are stacked, so a column is never renamed, moved or translated. */
const COLUMNS = [
  "session_id",
  "kind",
  "started_at",
  "duration_s",
  "outcome",
  "location",
  "witnessed",
  "monitored",
  "arrests",
  "any_rosc",
  "first_rhythm",
  "first_arrest_s",
  "first_cpr_s",
  "first_shock_s",
  "first_epinephrine_s",
  "cycles",
  "shocks",
  "cardioversions",
  "epinephrine_doses",
  "ccf_percent",
  "longest_pause_s",
  "pauses_over_10_s",
  "target_cpr",
  "target_shock",
  "target_epinephrine",
  "target_tube",
  "target_witnessed",
] as const;

type SessionRow = Partial<Record<(typeof COLUMNS)[number], string | number | null>>;

/** A session's record, or `null` if that cannot be read. */
export interface LoadedSession {
  sessionId: string;
  record: SessionRecord | null;
}

/** One row per session. An empty cell does not apply, and `unknown` was not recorded. */
export function createSessionCsv(sessions: LoadedSession[]): string {
  const rows = sessions.map(({ sessionId, record }) => ({
    session_id: sessionId,
    ...(record ? createRow(record) : { kind: "unreadable" }),
  }));
  return serializeCsv(COLUMNS, rows);
}

function createRow(record: SessionRecord): SessionRow {
  const { session } = record;
  const review = reviewRecord(record);
  const { durationMs, episodes, firstRhythm, patient } = review.summary;

  return {
    kind: session.kind,
    started_at: formatIsoClockTime(session, 0),
    duration_s: formatSeconds(durationMs),
    outcome: session.outcome,
    arrests: episodes.length,
    first_rhythm: firstRhythm,
    cardioversions: patient.cardioversions.length,
    ...(episodes[0] && createArrestCells(session, review, episodes[0])),
  };
}

function createArrestCells(
  { details, outcome }: Session,
  { timeline, summary, targets }: SessionReview,
  episode: EpisodeSummary,
): SessionRow {
  const { patient, longestPause } = summary;

  return {
    outcome: outcome ?? "unknown",
    location: details.locationId ?? "unknown",
    witnessed: formatBoolean(details.isWitnessed),
    monitored: formatBoolean(details.isMonitored),
    any_rosc: formatBoolean(timeline.some(isRosc)),
    first_rhythm: episode.firstRhythm ?? "unknown",
    first_arrest_s: formatSeconds(getEpisodeDurationMs(episode) ?? "unknown"),
    first_cpr_s: formatSeconds(episode.firstCprDelayMs),
    first_shock_s: formatSeconds(episode.firstShockDelayMs),
    first_epinephrine_s: formatSeconds(episode.firstEpinephrineDelayMs),
    cycles: summary.cycleCount,
    shocks: patient.defibrillations.length,
    epinephrine_doses: getRegimenDoses(patient, "epinephrineArrest").length,
    ccf_percent: summary.ccfPercent,
    longest_pause_s: longestPause && roundPauseToSeconds(longestPause.durationMs),
    pauses_over_10_s: summary.longPauseCount,
    ...Object.fromEntries(TARGET_IDS.map((targetId) => [`target_${targetId}`, targets[targetId]])),
  };
}

function formatSeconds(durationMs: Delay): Delay {
  return typeof durationMs === "number" ? Math.floor(durationMs / SECOND_MS) : durationMs;
}

function formatBoolean(value: boolean | undefined): string {
  if (value === undefined) return "unknown";
  return value ? "yes" : "no";
}
