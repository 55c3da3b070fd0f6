import * as v from "valibot";
import { getRegimen } from "../drugs/regimens";
import {
  getRecordedMs,
  type Session,
  type SessionRecord,
  sessionRecordSchema,
} from "../record/sessionRecord";
import { integerSchema } from "../record/valueSchemas";
import { getAirwayMode, type PatientState } from "../session/patient/patientState";
import { deriveSession, getSessionSnapshot } from "../session/sessionSnapshot";
import { buildTimeline } from "../session/timeline";
import { addArrestEnd, migrateVersion1 } from "./migrateVersion1";

const RECORD_VERSION = 2;

const storedRecordSchema = v.object({
  ...sessionRecordSchema.entries,
  version: v.literal(RECORD_VERSION),
});

/** Adds the derived fields, which describe the record to other readers and are never read back. */
export function serializeRecord(record: SessionRecord): string {
  const { session } = record;
  const { patient, ccfPercent, reminders } = getSessionSnapshot(
    deriveSession(buildTimeline(record)),
    getRecordedMs(record),
  );
  return JSON.stringify({
    version: RECORD_VERSION,
    ...record,
    session: {
      ...session,
      state: getSessionState(session, patient),
      airwayMode: getAirwayMode(patient),
      ccfPercent,
    },
    reminders: reminders.map(({ regimenId, state, doseCount, lastDose, dueAtMs }) => ({
      id: `${session.id}:${regimenId}`,
      sessionId: session.id,
      drugId: getRegimen(regimenId).drugId,
      regimenId,
      state,
      doseCount,
      lastGivenMs: lastDose?.tMs ?? null,
      dueAtMs,
    })),
  });
}

/** Throws if `json` is damaged or has a version that this release does not know. */
export function parseRecord(json: string): SessionRecord {
  const stored = v.parse(v.looseObject({ version: integerSchema }), JSON.parse(json));
  const { version, ...record } = v.parse(
    storedRecordSchema,
    stored.version === 1 ? migrateVersion1(stored) : stored,
  );
  return stored.version === 1 ? addArrestEnd(record) : record;
}

function getSessionState(session: Session, patient: PatientState): "active" | "paused" | "ended" {
  if (session.endedAt !== null) return "ended";
  return patient.pause ? "paused" : "active";
}
