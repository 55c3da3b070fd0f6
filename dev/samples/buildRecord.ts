import type { RubricMarks } from "../../src/record/megacodeRecord";
import { getEndedAt, type Session, type SessionRecord } from "../../src/record/sessionRecord";
import { parseEvents, parseTime } from "./eventScript";

export interface RecordOptions extends Partial<Omit<Session, "kind" | "endedAt">> {
  script?: string;
  /** The elapsed time as `m:ss`: at End, or so far if `isOpen`. */
  duration?: string;
  isOpen?: boolean;
  marks?: RubricMarks;
}

/** A `scenarioId` makes the record a Megacode. */
export function buildRecord({
  script = "",
  duration = "10:00",
  isOpen,
  marks = {},
  ...fields
}: RecordOptions = {}): SessionRecord {
  const session: Session = {
    id: "session",
    kind: fields.scenarioId ? "megacode" : "live",
    startedAt: "2027-01-09T06:30:05.000Z",
    utcOffsetMinutes: 480,
    endedAt: null,
    outcome: null,
    studentLabel: null,
    scenarioId: null,
    notes: "",
    ...fields,
  };
  const elapsedMs = parseTime(duration);
  return {
    session: isOpen ? session : { ...session, endedAt: getEndedAt(session, elapsedMs) },
    events: parseEvents(script, session.id),
    clockAnchor: {
      elapsedMs,
      monotonicMs: 0,
      wallClockMs: Date.parse(session.startedAt) + elapsedMs,
    },
    resumedAtMs: 0,
    megacodeProgress: session.scenarioId ? { stageIndex: 0, marks } : null,
    score: null,
  };
}
