import { gradeMegacode } from "../../src/megacode/scoring";
import type { RubricMarks } from "../../src/record/megacodeRecord";
import {
  createSessionRecord,
  getEndedAt,
  isMegacodeRecord,
  type MegacodeSetup,
  type Session,
  type SessionRecord,
} from "../../src/record/sessionRecord";
import { resolveArrestEndMs } from "../../src/session/arrestEnd";
import { buildTimeline } from "../../src/session/timeline";
import { parseEntries, parseTime } from "./eventScript";

export interface RecordOptions extends Partial<
  Pick<Session, "id" | "startedAt" | "utcOffsetMinutes" | "outcome" | "notes" | "details"> &
    MegacodeSetup
> {
  script?: string;
  /** The recorded time as `m:ss`: at End, or so far if `isOpen`. */
  duration?: string;
  isOpen?: boolean;
  marks?: RubricMarks;
  /** Saves a Megacode's score. */
  isScored?: boolean;
}

/** A `scenarioId` makes the record a Megacode. */
export function buildRecord({
  id = "session",
  startedAt = "2027-01-09T06:30:05.000Z",
  utcOffsetMinutes = 480,
  outcome = null,
  notes = "",
  details = {},
  scenarioId,
  studentLabel = null,
  practice = null,
  script = "",
  duration = "10:00",
  isOpen,
  marks = {},
  isScored,
}: RecordOptions = {}): SessionRecord {
  const elapsedMs = parseTime(duration);
  const startMs = Date.parse(startedAt);
  const record = {
    ...createSessionRecord(
      { id, utcOffsetMinutes },
      { monotonicMs: 0, wallClockMs: startMs },
      scenarioId && { scenarioId, studentLabel, practice },
    ),
    ...parseEntries(script, id),
    clockAnchor: { elapsedMs, monotonicMs: 0, wallClockMs: startMs + elapsedMs },
  };

  const { session } = record;
  Object.assign(session, {
    outcome,
    notes,
    details,
    arrestEndMs: resolveArrestEndMs(buildTimeline(record), outcome, elapsedMs),
    endedAt: isOpen ? null : getEndedAt(session, elapsedMs),
  });
  if (isMegacodeRecord(record)) {
    record.session.marks = marks;
    if (isScored) record.session.score = gradeMegacode(record).score;
  }
  return record;
}
