import { type EventData, isTreatment } from "../../src/record/eventData";
import type { EventTime } from "../../src/record/sessionEvent";
import { getTreatmentWarnings, isRepeatedDose } from "../../src/session/treatmentWarnings";
import { useAppStore } from "../../src/store/hooks";
import { selectIsTraining } from "../../src/store/selectors/megacodeSelectors";
import { selectElapsedMs, selectPatient } from "../../src/store/selectors/sessionSelectors";
import { tickClock } from "../../src/store/thunks/clockThunks";
import { logEvent, replaceEvent } from "../../src/store/thunks/eventThunks";
import { useConfirmTreatment } from "./useConfirmTreatment";

/** Where an entry goes if it is not logged as happening now. */
export type EntryTarget = { kind: "past"; time: EventTime } | { kind: "replace"; eventId: string };

export interface LoggedEntry {
  eventId: string;
  data: EventData;
}

type LogEntry = (data: EventData, tMs?: number) => Promise<LoggedEntry | null>;

/**
 * Returns a function that logs a typed entry at `tMs`, or any other at the tap. It asks once about a
 * treatment that contradicts the record, and resolves with `null` if nothing was logged.
 */
export function useLogEntry(target?: EntryTarget): LogEntry {
  const store = useAppStore();
  const confirmTreatment = useConfirmTreatment();

  return async (requestedData, tMs) => {
    store.dispatch(tickClock());
    const tapTime: EventTime = { tMs: tMs ?? selectElapsedMs(store.getState()), timing: "live" };

    let data: EventData | null = requestedData;
    // In training a mistake has to be recorded as it was made, with no hint that it is one.
    if (isTreatment(data) && !selectIsTraining(store.getState())) {
      const patient = selectPatient(store.getState());
      // The patient's present state says nothing about an earlier entry.
      const warnings = getTreatmentWarnings(patient, data).filter(
        ({ kind }) => !target || kind === "unusualEnergy",
      );
      const isOneTap = !target && tMs === undefined;
      if (isOneTap && isRepeatedDose(patient, data, tapTime.tMs))
        warnings.push({ kind: "repeatedDose" });
      if (warnings.length > 0) data = await confirmTreatment(data, warnings);
    }
    if (!data) return null;

    const eventId = store.dispatch(
      target?.kind === "replace"
        ? replaceEvent(target.eventId, data)
        : logEvent(data, target?.time ?? tapTime),
    );
    return eventId === null ? null : { eventId, data };
  };
}
