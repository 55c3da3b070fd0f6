import * as v from "valibot";
import { eventDataSchema, type EventType, isDose, lacksAmount } from "../../src/record/eventData";
import { setDoseAmount } from "../../src/record/eventFactories";
import type { SessionEvent } from "../../src/record/sessionEvent";
import type { EntryTarget } from "./useLogEntry";

const EDITOR_ROUTES = {
  shock: "ShockPicker",
  rhythm: "RhythmPicker",
  rosc: "RhythmPicker",
  airway_details: "Airway",
  access: "Note",
  procedure: "Note",
  note: "Note",
  pacing: "Pacing",
  etco2: "Etco2",
  vitals: "Vitals",
  blood_result: "BloodResult",
  fluid: "Fluid",
} as const;

function hasEditorRoute(type: EventType): type is keyof typeof EDITOR_ROUTES {
  return type in EDITOR_ROUTES;
}

/** Returns the sheet that corrects an event's value, or `null` if it has none to choose or type. */
export function getValueEditor(
  event: SessionEvent,
): [routeName: keyof ReactNavigation.RootParamList, params: object] | null {
  const target: EntryTarget = { kind: "replace", eventId: event.id };
  const dose = v.parse(eventDataSchema, event);
  if (isDose(dose))
    return lacksAmount(setDoseAmount(dose, null)) ? ["Amount", { target, dose }] : null;
  return hasEditorRoute(event.type) ? [EDITOR_ROUTES[event.type], { target }] : null;
}
