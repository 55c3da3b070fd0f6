import type { RegimenId } from "../drugs/regimens";
import { getEventRhythm } from "../record/eventData";
import { EFFORTS_STOPPED, ROSC } from "../record/eventFactories";
import {
  applyCorrections,
  type Entries,
  type SessionEvent,
  sortEvents,
} from "../record/sessionEvent";
import type { SessionRecord } from "../record/sessionRecord";
import { applyArrestRhythm, isDefibrillation } from "./patient/applyArrestRhythm";
import { applyCirculation } from "./patient/applyCirculation";
import { applyFindings } from "./patient/applyFindings";
import { applyPulseRhythm } from "./patient/applyPulseRhythm";
import { applySupport } from "./patient/applySupport";
import { applyTreatment } from "./patient/applyTreatment";
import {
  INITIAL_PATIENT_STATE,
  type LoggedRhythm,
  type PatientState,
} from "./patient/patientState";

/** An event with the patient's state on each side of it. */
export type TimelineEvent = SessionEvent & { before: PatientState; after: PatientState };

/** The input of every session rule: the corrected events that are not voided, in time order. */
export type Timeline = TimelineEvent[];

/** Each step may read what the steps before it have applied. */
const STATE_STEPS = [
  applyCirculation,
  applyArrestRhythm,
  applyPulseRhythm,
  applyFindings,
  applyTreatment,
  applySupport,
];

export function buildTimeline(entries: Entries): Timeline {
  const timeline: Timeline = [];
  for (const event of sortEvents(applyCorrections(entries))) {
    if (event.isVoided) continue;
    const before = getPatientState(timeline);
    const after = STATE_STEPS.reduce((patient, applyStep) => applyStep(patient, event), before);
    timeline.push({ ...event, before, after });
  }
  return timeline;
}

/** Like `buildTimeline`, with the ROSC or the stop that End stored on the session. */
export function buildRecordTimeline({ session, events, corrections }: SessionRecord): Timeline {
  const { id, outcome, arrestEndMs } = session;
  if (arrestEndMs === null) return buildTimeline({ events, corrections });
  const arrestEnd: SessionEvent = {
    ...(outcome === "rosc" ? ROSC : EFFORTS_STOPPED),
    id: `${id}:end`,
    sessionId: id,
    tMs: arrestEndMs,
    timing: "live",
    enteredAtMs: arrestEndMs,
  };
  return buildTimeline({ events: [...events, arrestEnd], corrections });
}

export function getPatientAt(timeline: Timeline, tMs: number): PatientState {
  return timeline.findLast((event) => event.tMs <= tMs)?.after ?? INITIAL_PATIENT_STATE;
}

export function getPatientState(timeline: Timeline): PatientState {
  return timeline.at(-1)?.after ?? INITIAL_PATIENT_STATE;
}

/** Returns the time that offsets count from: the earliest reported event, or else the start. */
export function getOriginMs(timeline: Timeline): number {
  return Math.min(timeline.find(({ timing }) => timing !== "untimed")?.tMs ?? 0, 0);
}

export function getArrestEvents(timeline: Timeline): Timeline {
  return timeline.filter((event) => event.after.phase === "arrest");
}

export function getDefibrillations(timeline: Timeline): Timeline {
  return timeline.filter((event) => isDefibrillation(event, event.after));
}

export function getDoseEvents(timeline: Timeline, ...regimenIds: RegimenId[]): Timeline {
  return timeline.filter(
    (event) => event.type === "drug" && regimenIds.some((id) => id === event.payload.regimenId),
  );
}

export function getLoggedRhythms(timeline: Timeline): LoggedRhythm[] {
  return timeline.flatMap((event) => {
    const code = getEventRhythm(event);
    return code ? { code, tMs: event.tMs } : [];
  });
}

export function isRosc({ before, after }: TimelineEvent): boolean {
  return after.phase === "pulse" && before.phase !== "pulse" && after.episodeCount > 0;
}

export function isArrestOnset({ before, after }: TimelineEvent): boolean {
  return after.episodeCount > before.episodeCount;
}
