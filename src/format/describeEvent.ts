import type { TFunction } from "i18next";
import { type FindingId, isCircumstanceId } from "../clinical/findings";
import { calculateMapMmHg } from "../clinical/vitalSigns";
import { getDrugName, isRegimenId } from "../drugs/regimens";
import type { EventData, PayloadOf, ReminderId } from "../record/eventData";
import { describeGivenAmount, getGivenDrugName } from "./describeDose";
import { NO_VALUE } from "./formatDuration";
import { joinTextParts } from "./joinTextParts";

/** Translates an event's stored codes. Text that the user typed is returned unchanged. */
export function describeEvent({ type, payload }: EventData, t: TFunction): string {
  switch (type) {
    case "cpr_start":
    case "cpr_stop":
    case "arrest":
    case "rosc":
    case "efforts_stopped":
      return t(`events.${type}`);
    case "rhythm":
      return t(`rhythms.${payload.rhythm}.name`);
    case "shock":
      return describeShock(payload, t);
    case "drug":
      return `${getGivenDrugName(payload)} ${describeGivenAmount(payload, t)}`.trim();
    case "infusion":
      return t(`events.infusion.${payload.action}`, {
        drug: getGivenDrugName(payload),
        rate: payload.doseText ?? t("events.rateNotRecorded"),
      });
    case "airway":
      return t(`events.airway.${payload.mode}`);
    case "airway_details":
      return describeAirway(payload, t);
    case "access":
      return t(`events.access.${payload.route}`);
    case "pacing":
      return joinTextParts([
        t(`events.pacing.${payload.action}`),
        describePacingSettings(payload, t),
      ]);
    case "procedure":
      return t(`events.procedures.${payload.procedureId}`);
    case "rate_sample":
      return t("events.rateSample", { rateBpm: payload.rateBpm });
    case "etco2":
      return `${t("measurements.etco2MmHg")} ${payload.etco2MmHg} mmHg`;
    case "vitals":
      return describeVitals(payload, t);
    case "blood_result":
      return joinTextParts([
        payload.ph !== null && `pH ${payload.ph}`,
        payload.potassiumMmolL !== null &&
          `${t("measurements.potassiumMmolL")} ${payload.potassiumMmolL} mmol/L`,
        payload.glucose !== null &&
          `${t("measurements.glucose")} ${payload.glucose} ${payload.glucoseUnit}`,
        payload.lactateMmolL !== null &&
          `${t("measurements.lactateMmolL")} ${payload.lactateMmolL} mmol/L`,
      ]);
    case "fluid":
      return `${t(`events.fluids.${payload.kind}`)} ${payload.volumeMl === null ? t("events.amountNotRecorded") : `${payload.volumeMl} mL`}`;
    case "observation":
      return t(`findings.observations.${payload.observationId}`);
    case "finding": {
      const finding = describeFinding(payload.findingId, t);
      return payload.isPresent ? finding : t("events.findingWithdrawn", { finding });
    }
    case "cause":
      return t(`events.cause.${payload.status}`, { cause: t(`causes.${payload.causeId}.name`) });
    case "assessment":
      return t("events.assessment", {
        findings: payload.answerIds.map((answerId) => t(`answers.${answerId}.label`)).join(" → "),
      });
    case "note":
      return payload.text;
    case "reminder_dismissed":
      return describeDismissal(payload.reminderId, t);
    case "stage":
      return t("events.stage", { stageNumber: payload.stageIndex + 1 });
  }
}

/** `Log: IV access`. */
export function describeLogAction(data: EventData, t: TFunction): string {
  return t("common.labeledValue", { label: t("common.log"), value: describeEvent(data, t) });
}

export function describeFinding(findingId: FindingId, t: TFunction): string {
  return isCircumstanceId(findingId)
    ? t(`circumstances.${findingId}.name`)
    : t(`findings.history.${findingId}`);
}

export function formatEnergy(energyJoules: number): string {
  return `${energyJoules} J`;
}

export function describeAirway(
  { device, size, isConfirmed }: PayloadOf<"airway_details">,
  t: TFunction,
): string {
  const name = t(`events.airwayDevices.${device ?? "unnamed"}`);
  return joinTextParts([
    size === null ? name : `${name} ${size}`,
    isConfirmed && t("events.airwayConfirmed"),
  ]);
}

export function describePacingSettings(
  { rateBpm, currentMa, capture }: Omit<PayloadOf<"pacing">, "action">,
  t: TFunction,
): string {
  return joinTextParts([
    rateBpm !== null && `${rateBpm}/min`,
    currentMa !== null && `${currentMa} mA`,
    capture && t(`events.capture.${capture}`),
  ]);
}

function describeVitals(
  { systolicMmHg, diastolicMmHg, heartRateBpm, spo2Percent }: PayloadOf<"vitals">,
  t: TFunction,
): string {
  const hasPressure = systolicMmHg !== null || diastolicMmHg !== null;
  const mapMmHg = calculateMapMmHg(systolicMmHg, diastolicMmHg);
  return joinTextParts([
    hasPressure &&
      `${t("measurements.bloodPressure")} ${systolicMmHg ?? NO_VALUE}/${diastolicMmHg ?? NO_VALUE}`,
    mapMmHg !== null && `MAP ${mapMmHg}`,
    heartRateBpm !== null && `${heartRateBpm}/min`,
    spo2Percent !== null && `${t("measurements.spo2Percent")} ${spo2Percent}%`,
  ]);
}

function describeShock({ energyJoules, isSynchronized }: PayloadOf<"shock">, t: TFunction): string {
  const shock = t(isSynchronized ? "events.cardioversion" : "events.defibrillation");
  return energyJoules === null
    ? t("events.unknownEnergy", { shock })
    : `${shock} ${formatEnergy(energyJoules)}`;
}

function describeDismissal(reminderId: ReminderId, t: TFunction): string {
  if (reminderId === "rhythmCheck") return t("events.rhythmCheckDismissed");
  if (reminderId === "shock") return t("events.shockDismissed");
  if (isRegimenId(reminderId))
    return t("events.reminderDismissed", { drug: getDrugName(reminderId) });
  return t("events.hintDismissed", { hint: t(`prompts.hints.${reminderId}.title`) });
}
