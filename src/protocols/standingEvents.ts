import { type EventData, isDose } from "../record/eventData";
import { getPatientState, type TimelineEvent } from "../session/timeline";

/** Returns the event of the present phase that logged a step's entry `data`, if it still holds. */
export function findStandingEvent(
  timeline: TimelineEvent[],
  data: EventData,
): TimelineEvent | undefined {
  const patient = getPatientState(timeline);
  const events = timeline.filter(
    ({ type, after }) => type === data.type && after.phaseEvent === patient.phaseEvent,
  );
  const statesData = ({ payload }: TimelineEvent): boolean =>
    JSON.stringify(payload) === JSON.stringify(data.payload);

  switch (data.type) {
    case "assessment":
      return events.slice(-1).find(statesData);
    case "cpr_start":
      return patient.isCprOn ? events.at(-1) : undefined;
    case "pacing":
      return patient.pacing ? events.findLast(({ before }) => !before.pacing) : undefined;
    case "drug":
      return events.findLast(
        (event) => isDose(event) && event.payload.drugName === data.payload.drugName,
      );
    default:
      return events.findLast(statesData);
  }
}
