import * as v from "valibot";
import { type Amount, BOLUS_UNITS, RATE_UNITS } from "../drugs/doseAmounts";
import { getRegimen, isArrestRegimen, REGIMEN_IDS } from "../drugs/regimens";
import { normalizeInput } from "../input/parseInput";
import { IO_ACCESS, IV_ACCESS, PACING_STARTED, TWELVE_LEAD_ECG } from "../record/eventFactories";
import type { Correction, EventChange } from "../record/sessionEvent";
import { getRecordedMs, type SessionRecord } from "../record/sessionRecord";
import { integerSchema } from "../record/valueSchemas";
import { resolveArrestEndMs } from "../session/arrestEnd";
import { buildTimeline } from "../session/timeline";

const PRESET_NOTES = {
  ivAccess: IV_ACCESS,
  ioAccess: IO_ACCESS,
  pacingStarted: PACING_STARTED,
  twelveLeadEcg: TWELVE_LEAD_ECG,
};

/** Only what the migration reads. The rest passes through, and the current schema checks it. */
const version1Schema = v.looseObject({
  session: v.looseObject({}),
  events: v.array(
    v.looseObject({
      id: v.string(),
      tMs: integerSchema,
      originalTMs: v.optional(integerSchema),
      isVoided: v.optional(v.boolean()),
      type: v.string(),
      payload: v.looseObject({
        kind: v.optional(v.string()),
        preset: v.optional(v.picklist(["ivAccess", "ioAccess", "pacingStarted", "twelveLeadEcg"])),
        regimenId: v.nullish(v.picklist(REGIMEN_IDS)),
        doseText: v.optional(v.string()),
      }),
    }),
  ),
  megacodeProgress: v.nullable(v.object({ stageIndex: integerSchema, marks: v.unknown() })),
});

type Version1Event = v.InferOutput<typeof version1Schema>["events"][number];
type Version1Payload = Version1Event["payload"];

/** Converts a record of format 1 to the shape of format 2. Each event stays one event. */
export function migrateVersion1(storedRecord: unknown): unknown {
  const { session, events, megacodeProgress, score, ...record } = v.parse(
    version1Schema,
    storedRecord,
  );
  return {
    ...record,
    version: 2,
    session: {
      ...session,
      initialStageIndex: megacodeProgress?.stageIndex,
      marks: megacodeProgress?.marks,
      score,
    },
    events: events.map((event) => {
      const enteredAtMs = event.originalTMs ?? event.tMs;
      return { ...event, ...migrateData(event), tMs: enteredAtMs, enteredAtMs, timing: "live" };
    }),
    corrections: events.flatMap(extractCorrections),
    protocol: null,
  };
}

/** Format 1 stored no time with an outcome, so it gets the time that End would have offered. */
export function addArrestEnd(record: SessionRecord): SessionRecord {
  const arrestEndMs = resolveArrestEndMs(
    buildTimeline(record),
    record.session.outcome,
    getRecordedMs(record),
  );
  return { ...record, session: { ...record.session, arrestEndMs } };
}

/** Format 1 did not time its corrections, so each takes the entry time of its event. */
function extractCorrections({ id, tMs, originalTMs, isVoided }: Version1Event): Correction[] {
  const changes: EventChange[] = [];
  if (originalTMs !== undefined) changes.push({ kind: "move", time: { tMs, timing: "live" } });
  if (isVoided) changes.push({ kind: "void" });
  return changes.map((change) => ({ eventId: id, enteredAtMs: originalTMs ?? tMs, change }));
}

/** In format 1 an arrest treatment ended a recorded pulse, unless it had `hasPulse`. */
function migrateData({ type, payload }: Version1Event): object {
  const isPulseLost = payload.hasPulse ? undefined : true;
  if (type === "note") return migrateNote(payload);
  if (type === "shock" && !payload.isSynchronized)
    return { type, payload: { ...payload, isPulseLost } };
  if (type !== "drug") return { type, payload };

  const { regimenId, doseText = "" } = payload;
  const dose = { ...payload, amount: parseExactAmount(doseText), route: null };
  if (regimenId && getRegimen(regimenId).route === "infusion") {
    return { type: "infusion", payload: { ...dose, action: "start" } };
  }
  return {
    type,
    payload: regimenId && isArrestRegimen(regimenId) ? { ...dose, isPulseLost } : dose,
  };
}

function migrateNote(payload: Version1Payload): object {
  if (payload.preset) return PRESET_NOTES[payload.preset];
  switch (payload.kind) {
    case "etco2":
      return { type: "etco2", payload };
    case "cause":
      return { type: "cause", payload: { ...payload, status: "considered" } };
    case "assessment":
      return { type: "assessment", payload: { answerIds: payload.findingIds, rhythm: null } };
    default:
      return { type: "note", payload };
  }
}

/** Reads `100 mg`. A range, a dose by weight or any other text has no amount. */
function parseExactAmount(doseText: string): Amount | null {
  const [, digits, unitText] = /^(\d+(?:\.\d+)?) ?(.+)$/.exec(normalizeInput(doseText)) ?? [];
  const unit = [...BOLUS_UNITS, ...RATE_UNITS].find((name) => name.toLowerCase() === unitText);
  return unit && Number(digits) > 0 ? { value: Number(digits), unit } : null;
}
