import type { ProcedureId } from "../clinical/findings";
import { isArrestRhythm } from "../clinical/rhythms";
import { getEventSpan } from "../megacode/run";
import { STAGES } from "../megacode/stages";
import type { EventData } from "../record/eventData";
import { ARREST, createProcedureData } from "../record/eventFactories";
import type { PatientState } from "../session/patient/patientState";
import { getRhythmFacts } from "../session/rhythmFacts";
import type { Timeline, TimelineEvent } from "../session/timeline";
import { SECOND_MS } from "../time/time";
import type { Simulation } from "./simulation";
import { isRightDose } from "./stageCourse";

/** An untreated patient is said to be getting worse this far into the stage. */
const WORSENING_MS = 90 * SECOND_MS;

type LineId =
  | "story"
  | "clue"
  | "worsening"
  | "drowsy"
  | "collapse"
  | "death"
  | "survival"
  | "improved"
  | "adenosinePause"
  | "compressions"
  | "compressedWithPulse"
  | "pause"
  | "shock"
  | "shockWithPulse"
  | "given"
  | "noChange"
  | "pacing"
  | "pulse"
  | "noPulse"
  | "pulseDuringCpr"
  | "pulseReturned";

interface Narration {
  lineId: LineId;
  tMs: number;
}

/** Returns the latest sign that the student can see or feel. No line names a rhythm or what to do. */
export function getNarration(simulation: Simulation): Narration {
  const { run, course, isOver } = simulation;
  if (isOver) return { lineId: course.exit === "survival" ? "survival" : "death", tMs: run.endMs };

  const lines: Narration[] = [
    ...run.timeline.flatMap((event) => {
      const lineId = findEventLineId(simulation, event);
      return lineId ? { lineId, tMs: event.tMs } : [];
    }),
    ...run.spans
      .slice(1)
      .flatMap(({ rhythm, startMs }, index): Narration[] =>
        isArrestRhythm(run.spans[index]?.rhythm)
          ? []
          : [{ lineId: isArrestRhythm(rhythm) ? "collapse" : "drowsy", tMs: startMs }],
      ),
  ];
  const isUntreated =
    course.stageId !== "rosc" && STAGES[course.stageId].vitals && course.treatedMs === undefined;
  if (isUntreated) lines.push({ lineId: "worsening", tMs: course.startMs + WORSENING_MS });

  return lines
    .filter(({ tMs }) => tMs <= run.endMs)
    .reduce((latest, line) => (line.tMs >= latest.tMs ? line : latest), {
      lineId: "story",
      tMs: 0,
    });
}

export function countClueRequests(timeline: Timeline): number {
  return timeline.filter(
    ({ type, payload }) => type === "procedure" && payload.procedureId === "clueRequest",
  ).length;
}

function findEventLineId({ run, course }: Simulation, event: TimelineEvent): LineId | null {
  const { rhythm } = getEventSpan(run, event);
  const hasPulse = !isArrestRhythm(rhythm);
  if (hasPulse && isRightDose(event, "adenosineStandard")) return "adenosinePause";
  if (event.tMs === course.treatedMs) return "improved";

  switch (event.type) {
    case "cpr_start":
      return hasPulse ? "compressedWithPulse" : "compressions";
    case "cpr_stop":
      return "pause";
    case "shock":
      return hasPulse ? "shockWithPulse" : "shock";
    case "drug":
    case "infusion":
    case "fluid":
      return hasPulse ? "noChange" : "given";
    case "pacing":
      return event.after.pacing && "pacing";
    case "rosc":
      return hasPulse ? "pulseReturned" : "noPulse";
    case "procedure":
      return findProcedureLineId(event.payload.procedureId, hasPulse, event.before.isCprOn);
    default:
      return null;
  }
}

function findProcedureLineId(
  procedureId: ProcedureId,
  hasPulse: boolean,
  isCprOn: boolean,
): LineId | null {
  if (procedureId === "clueRequest") return "clue";
  if (procedureId !== "pulseCheck") return null;
  if (isCprOn) return "pulseDuringCpr";
  return hasPulse ? "pulse" : "noPulse";
}

/** A pulse check records what it finds. It finds nothing during compressions. */
export function getPulseCheckFacts({ course }: Simulation, patient: PatientState): EventData[] {
  const check = createProcedureData("pulseCheck");
  const phase = STAGES[course.stageId].vitals ? "pulse" : "arrest";
  if (patient.isCprOn || patient.phase === phase) return [check];
  return [check, ...(phase === "pulse" ? getRhythmFacts(patient, "organized") : [ARREST])];
}
