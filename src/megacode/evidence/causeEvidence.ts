import type { CauseId } from "../../clinical/reversibleCauses";
import type { EventData } from "../../record/eventData";
import type { ScenarioId } from "../../record/megacodeRecord";
import type { Timeline, TimelineEvent } from "../../session/timeline";
import type { Run } from "../run";
import { type CauseTreatmentId, SCENARIOS } from "../scenarios";
import { type Evidence, requireEvents } from "./evidence";

/** Returns the first event that treats the scenario's reversible cause. */
export function findCauseTreatment(
  scenarioId: ScenarioId,
  timeline: Timeline,
): TimelineEvent | undefined {
  const { causeId, treatmentIds } = SCENARIOS[scenarioId];
  return timeline.find((event) => treatmentIds.some((id) => id === getTreatmentId(event, causeId)));
}

export function checkCauseTreatment(run: Run): Evidence | null {
  const event = findCauseTreatment(run.scenarioId, run.timeline);
  return event ? requireEvents(run, [event]) : null;
}

function getTreatmentId({ type, payload }: EventData, causeId: CauseId): CauseTreatmentId | null {
  switch (type) {
    case "drug":
    case "infusion":
      return payload.drugId;
    case "procedure":
      return payload.procedureId;
    case "cause":
      return payload.causeId === causeId && payload.status === "treated" ? "markedTreated" : null;
    case "fluid":
    case "airway":
      return type;
    default:
      return null;
  }
}
