import type { TFunction } from "i18next";
import { type EventData, isDose } from "../record/eventData";
import { setDoseAmount } from "../record/eventFactories";
import { type CorrectedEvent, isLive } from "../record/sessionEvent";
import type { EventRow } from "../session/eventRows";
import { isDefibrillation } from "../session/patient/applyArrestRhythm";
import { isArrestTreatment } from "../session/patient/applyCirculation";
import { getDrugKey } from "../session/patient/applyTreatment";
import { formatOffset } from "../time/formatTime";
import { MINUTE_MS } from "../time/time";
import { describeEnergy } from "./describeCare";
import { describeEvent } from "./describeEvent";
import { joinTextParts } from "./joinTextParts";

/** An entry made later than this after its time says when it was made. */
const LATE_ENTRY_MS = MINUTE_MS;

/** Returns a row's route, indication, pulse and corrections; empty if none applies. */
export function describeAnnotations(row: EventRow, t: TFunction): string {
  const { event, timelineEvent } = row;
  const dose = isDose(event) ? event.payload : null;
  const followsPulse = isArrestTreatment(event) && timelineEvent?.before.phase === "pulse";
  return joinTextParts([
    event.isVoided && t("events.enteredInError"),
    event.timing !== "live" && t(`events.timings.${event.timing}`),
    dose?.route && t(`drugs.routes.${dose.route}`),
    dose?.regimenId && t(`regimens.${dose.regimenId}.indication`),
    followsPulse &&
      t(timelineEvent.after.phase === "pulse" ? "events.withPulse" : "events.pulseLost"),
    describeOriginalValue(event, t),
    describeOriginalTime(row, t),
  ]);
}

/** `Shock 2 · 200 J` or `Epinephrine 1 mg · dose 2`. Any other event has no number. */
export function describeNumberedRow({ event, timelineEvent }: EventRow, t: TFunction): string {
  const description = describeEvent(event, t);
  if (!timelineEvent) return description;

  const { after } = timelineEvent;
  if (event.type === "shock" && isDefibrillation(event, after)) {
    return joinTextParts([
      t("session.shockNumber", { shockNumber: after.defibrillations.length }),
      describeEnergy(event.payload.energyJoules, t),
    ]);
  }
  if (event.type !== "drug") return description;

  const drugKey = getDrugKey(event.payload);
  const doseNumber = after.doses.filter(
    ({ type, payload }) => type === "drug" && getDrugKey(payload) === drugKey,
  ).length;
  return joinTextParts([description, t("review.doseNumber", { doseNumber })]);
}

/** `description` followed by the row's annotations, for exports. */
export function annotateDescription(description: string, row: EventRow, t: TFunction): string {
  const annotations = describeAnnotations(row, t);
  return description + (annotations === "" ? "" : ` [${annotations}]`);
}

function describeOriginalValue(event: CorrectedEvent, t: TFunction): string | null {
  const value = describeEvent(event.original, t);
  // Adding the amount to a dose that was logged without one corrects nothing.
  const unchangedValues = [event, removeAmount(event)].map((data) => describeEvent(data, t));
  return unchangedValues.includes(value) ? null : t("events.enteredAs", { value });
}

function removeAmount(data: EventData): EventData {
  return isDose(data) ? setDoseAmount(data, null) : data;
}

function describeOriginalTime({ event, originMs }: EventRow, t: TFunction): string | null {
  const { original, tMs, enteredAtMs } = event;
  if (original.tMs !== tMs && original.timing !== "untimed") {
    return t("events.movedFrom", { offset: formatOffset(original.tMs - originMs) });
  }
  const isLateEntry = isLive(event) && enteredAtMs - tMs > LATE_ENTRY_MS;
  return isLateEntry
    ? t("events.enteredAt", { offset: formatOffset(enteredAtMs - originMs) })
    : null;
}
