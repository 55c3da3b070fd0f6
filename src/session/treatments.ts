import type { RegimenId } from "../drugs/regimens";
import type { EventData } from "../record/sessionEvent";
import type { Timeline, TimelineEvent } from "./timeline";

export const ENERGY_PRESETS_JOULES = [100, 120, 150, 200, 300, 360];

const FIRST_DEFIBRILLATION_JOULES = 200;

type ShockEvent = Extract<TimelineEvent, { type: "shock" }>;
type DoseEvent = Extract<TimelineEvent, { type: "drug" }>;

export function isDefibrillation(event: EventData): boolean {
  return event.type === "shock" && !event.payload.isSynchronized;
}

export function getShocks(timeline: Timeline): ShockEvent[] {
  return timeline.filter((event) => event.type === "shock");
}

export function getDefibrillations(timeline: Timeline): ShockEvent[] {
  return getShocks(timeline).filter(isDefibrillation);
}

export function getCardioversions(timeline: Timeline): ShockEvent[] {
  return getShocks(timeline).filter((shock) => shock.payload.isSynchronized);
}

/** Repeats the last defibrillation's energy, which is `null` if that was unknown. */
export function getNextDefibrillationJoules(timeline: Timeline): number | null {
  const lastDefibrillation = getDefibrillations(timeline).at(-1);
  return lastDefibrillation ? lastDefibrillation.payload.energyJoules : FIRST_DEFIBRILLATION_JOULES;
}

export function getDoses(timeline: Timeline): DoseEvent[] {
  return timeline.filter((event) => event.type === "drug");
}

export function getRegimenDoses(timeline: Timeline, regimenId: RegimenId): DoseEvent[] {
  return getDoses(timeline).filter((dose) => dose.payload.regimenId === regimenId);
}

/** Returns the arrest doses of amiodarone and lidocaine together. */
export function getAntiarrhythmicDoses(timeline: Timeline): DoseEvent[] {
  return getDoses(timeline).filter(
    ({ payload }) =>
      payload.regimenId === "amiodaroneArrest" || payload.regimenId === "lidocaineArrest",
  );
}
