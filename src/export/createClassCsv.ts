import { formatIsoClockTime } from "../format/formatSessionTime";
import { DIMENSION_IDS } from "../record/megacodeRecord";
import { isMegacodeRecord } from "../record/sessionRecord";
import { summarizeTraining } from "../review/trainingResult";
import type { LoadedSession } from "./createSessionCsv";
import { serializeCsv } from "./serializeCsv";

/** A column is never renamed, moved or translated. */
const COLUMNS = [
  "session_id",
  "started_at",
  "student",
  "scenario",
  ...DIMENSION_IDS,
  "total",
  "verdict",
  "critical_errors",
] as const;

/** One row per training run. */
export function createClassCsv(sessions: LoadedSession[]): string {
  const rows = sessions.map(({ sessionId, record }) => {
    if (!isMegacodeRecord(record)) return { session_id: sessionId, verdict: "unreadable" };

    const { session } = record;
    const { verdict, errorIds } = summarizeTraining(record);
    return {
      session_id: sessionId,
      started_at: formatIsoClockTime(session, 0),
      student: session.studentLabel,
      scenario: session.scenarioId,
      ...session.score?.dimensions,
      total: session.score?.total,
      verdict,
      critical_errors: errorIds.join(" "),
    };
  });
  return serializeCsv(COLUMNS, rows);
}
