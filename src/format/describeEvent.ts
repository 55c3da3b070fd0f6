import type { TFunction } from "i18next";
import { DRUGS } from "../drugs/drugs";
import { getDrugName } from "../drugs/regimens";
import type { EventData, NotePayload, SessionEvent } from "../record/sessionEvent";
import { formatOffset } from "../time/formatTime";
import { joinTextParts } from "./joinTextParts";

/** Translates an event's stored codes. Text that the user typed is returned unchanged. */
export function describeEvent(event: EventData, t: TFunction): string {
  switch (event.type) {
    case "cpr_start":
    case "cpr_stop":
    case "rosc":
      return t(`events.${event.type}`);
    case "rhythm":
      return t(`events.rhythms.${event.payload.rhythm}`);
    case "shock": {
      const { energyJoules, isSynchronized } = event.payload;
      const shock = t(isSynchronized ? "events.cardioversion" : "events.defibrillation");
      return energyJoules === null
        ? t("events.unknownEnergy", { shock })
        : `${shock} ${formatEnergy(energyJoules)}`;
    }
    case "drug": {
      const { drugId, doseText } = event.payload;
      return drugId ? `${DRUGS[drugId].name} ${doseText}` : doseText;
    }
    case "airway":
      return t(`events.airway.${event.payload.mode}`);
    case "rate_sample":
      return t("events.rateSample", { rateBpm: event.payload.rateBpm });
    case "note":
      return describeNote(event.payload, t);
    case "reminder_dismissed": {
      const { reminderId } = event.payload;
      if (reminderId === "rhythmCheck") return t("events.rhythmCheckDismissed");
      return t("events.reminderDismissed", { drug: getDrugName(reminderId) });
    }
  }
}

/** Returns a dose's indication, a confirmed pulse and any corrections; empty if none applies. */
export function describeEventAnnotations(event: SessionEvent, t: TFunction): string {
  const isTreatment = event.type === "drug" || event.type === "shock";
  return joinTextParts([
    event.isVoided && t("events.enteredInError"),
    event.type === "drug" &&
      event.payload.regimenId &&
      t(`regimens.${event.payload.regimenId}.indication`),
    isTreatment && event.payload.hasPulse && t("events.withPulse"),
    event.originalTMs !== undefined &&
      t("events.movedFrom", { offset: formatOffset(event.originalTMs) }),
  ]);
}

/** The description followed by its annotations, for exports. */
export function describeEventInFull(event: SessionEvent, t: TFunction): string {
  const annotations = describeEventAnnotations(event, t);
  return describeEvent(event, t) + (annotations === "" ? "" : ` [${annotations}]`);
}

export function formatEnergy(energyJoules: number): string {
  return `${energyJoules} J`;
}

function describeNote(note: NotePayload, t: TFunction): string {
  switch (note.kind) {
    case "text":
      return note.text;
    case "preset":
      return t(`events.presets.${note.preset}`);
    case "etco2":
      return `EtCO₂ ${note.etco2MmHg} mmHg`;
    case "cause":
      return t("events.causeConsidered", { cause: t(`causes.${note.causeId}.name`) });
    case "assessment": {
      const findings = note.findingIds.map((findingId) => t(`answers.${findingId}.label`));
      return t("events.assessment", { findings: findings.join(" → ") });
    }
  }
}
