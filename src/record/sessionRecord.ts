import type { ClockAnchor } from "../time/sessionClock";
import { HOUR_MS } from "../time/time";
import type { MegacodeProgress, MegacodeScore, ScenarioId } from "./megacodeRecord";
import { getEntryTMs, type SessionEvent } from "./sessionEvent";

/** Cues stop after this long with no event. */
const IDLE_TIMEOUT_MS = HOUR_MS;

export const SESSION_KINDS = ["live", "megacode"] as const;

export const OUTCOMES = ["rosc", "terminated", "transferred"] as const;
export type Outcome = (typeof OUTCOMES)[number];

export interface Session {
  id: string;
  kind: (typeof SESSION_KINDS)[number];
  startedAt: string;
  /** The UTC offset in force at `startedAt`. Every clock time of the session uses it. */
  utcOffsetMinutes: number;
  /** `startedAt` plus the elapsed time at End, so it is immune to wall-clock changes. */
  endedAt: string | null;
  outcome: Outcome | null;
  studentLabel: string | null;
  scenarioId: ScenarioId | null;
  notes: string;
}

export interface SessionRecord {
  session: Session;
  /** In entry order, including voided events. */
  events: SessionEvent[];
  clockAnchor: ClockAnchor;
  /** The elapsed time at which an idle session was last resumed; 0 if it never was. */
  resumedAtMs: number;
  megacodeProgress: MegacodeProgress | null;
  score: MegacodeScore | null;
}

/** Returns the duration of an ended session, or the last stored elapsed time of an open one. */
export function getDurationMs({ session, clockAnchor }: SessionRecord): number {
  if (session.endedAt === null) return clockAnchor.elapsedMs;
  return Date.parse(session.endedAt) - Date.parse(session.startedAt);
}

export function getEndedAt(session: Session, durationMs: number): string {
  return new Date(Date.parse(session.startedAt) + durationMs).toISOString();
}

export function getLastEntryMs(events: SessionEvent[]): number {
  return events.reduce((latestMs, event) => Math.max(latestMs, getEntryTMs(event)), 0);
}

export function getIdleAtMs({ events, resumedAtMs }: SessionRecord): number {
  return Math.max(getLastEntryMs(events), resumedAtMs) + IDLE_TIMEOUT_MS;
}
