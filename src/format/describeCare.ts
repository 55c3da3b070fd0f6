import type { TFunction } from "i18next";
import { CAUSE_IDS, CAUSE_STATUSES } from "../clinical/reversibleCauses";
import type { EventType, PayloadOf } from "../record/eventData";
import type { EventOf } from "../record/sessionEvent";
import { getDrugTotals } from "../session/drugTotals";
import { getDrugKey } from "../session/patient/applyTreatment";
import type { PatientState } from "../session/patient/patientState";
import { getLoggedRhythms, getPatientState, type Timeline } from "../session/timeline";
import { describeDrugTotal, getGivenDrugName } from "./describeDose";
import {
  describeAirway,
  describeEvent,
  describeFinding,
  describePacingSettings,
  formatEnergy,
} from "./describeEvent";
import type { LabeledValue } from "./describeSummary";
import { joinTextParts } from "./joinTextParts";

/** Returns what was found and done in a whole session. Empty lines are left out. */
export function describeCare(timeline: Timeline, t: TFunction): LabeledValue[] {
  const patient = getPatientState(timeline);
  const joinUnique = (items: string[]): string =>
    [...new Set(items)].join(t("common.listSeparator"));
  const describeEvents = (type: EventType): string[] =>
    timeline.filter((event) => event.type === type).map((event) => describeEvent(event, t));
  const [firstVitals = "", ...laterVitals] = describeEvents("vitals");
  const airway = timeline.findLast(({ after }) => after.airway)?.after.airway;
  const pacing = timeline.findLast(({ after }) => after.pacing)?.after.pacing;
  const missingText = patient.episodeCount > 0 ? t("review.noneLogged") : "";

  return [
    { label: t("session.rhythm"), value: getRhythmNames(timeline, t).join(" → ") },
    {
      label: t(laterVitals.length > 0 ? "review.firstVitals" : "measurements.vitals"),
      value: firstVitals,
    },
    { label: t("review.lastVitals"), value: laterVitals.at(-1) ?? "" },
    {
      label: t("review.figures.shocks"),
      value: describeShocks(patient.defibrillations, t) || missingText,
    },
    { label: t("review.figures.cardioversions"), value: describeShocks(patient.cardioversions, t) },
    ...getDrugTotals(patient).map((total) => ({
      label: getGivenDrugName(total.lastDose.payload) || t("common.other"),
      value: describeDrugTotal(total, t),
    })),
    ...describeInfusions(timeline, t),
    { label: t("sheets.fluid.title"), value: describeFluids(timeline, t) },
    {
      label: t("session.pacing"),
      value: pacing ? describePacingSettings(pacing, t) || t("events.pacing.start") : "",
    },
    {
      label: t("events.airwayDevices.unnamed"),
      value: airway ? describePlacedAirway(airway, t) : missingText,
    },
    { label: t("summary.access"), value: joinUnique(describeEvents("access")) || missingText },
    { label: t("review.procedures"), value: joinUnique(describeEvents("procedure")) },
    ...describeCauses(patient, t),
  ].filter(({ value }) => value !== "");
}

function describePlacedAirway(airway: PayloadOf<"airway_details">, t: TFunction): string {
  return airway.device
    ? describeAirway(airway, t)
    : joinTextParts([
        t("review.deviceNotRecorded"),
        airway.isConfirmed && t("events.airwayConfirmed"),
      ]);
}

/** Names each change of rhythm. */
export function getRhythmNames(timeline: Timeline, t: TFunction): string[] {
  const codes = getLoggedRhythms(timeline)
    .map(({ code }) => code)
    .filter((code) => code !== "organized");
  return removeRepeats(codes).map((code) => t(`rhythms.${code}.name`));
}

/** `4 · 200 J → 360 J`. */
function describeShocks(shocks: EventOf<"shock">[], t: TFunction): string {
  const energies = shocks.map(({ payload }) => describeEnergy(payload.energyJoules, t));
  return shocks.length === 0
    ? ""
    : joinTextParts([String(shocks.length), removeRepeats(energies).join(" → ")]);
}

export function describeEnergy(energyJoules: number | null, t: TFunction): string {
  return energyJoules === null ? t("summary.energyUnknown") : formatEnergy(energyJoules);
}

/** One line per drug, with each rate that it ran at. */
function describeInfusions(timeline: Timeline, t: TFunction): LabeledValue[] {
  const lines = new Map<string, LabeledValue>();
  for (const { payload } of timeline.filter((event) => event.type === "infusion")) {
    const rate =
      payload.action === "stop"
        ? t("review.infusionStopped")
        : (payload.doseText ?? t("events.rateNotRecorded"));
    const line = lines.get(getDrugKey(payload));
    if (line) line.value += ` → ${rate}`;
    else
      lines.set(getDrugKey(payload), {
        label: t("events.infusionOf", { drug: getGivenDrugName(payload) }),
        value: rate,
      });
  }
  return [...lines.values()];
}

export function describeCauses({ causes, findingIds }: PatientState, t: TFunction): LabeledValue[] {
  const separator = t("common.listSeparator");
  return [
    ...[...CAUSE_STATUSES, "considered" as const].map((status) => ({
      label: t(`summary.causes.${status}`),
      value: CAUSE_IDS.filter((causeId) => causes[causeId] === status)
        .map((causeId) => t(`causes.${causeId}.name`))
        .join(separator),
    })),
    {
      label: t("protocols.onRecord"),
      value: findingIds.map((id) => describeFinding(id, t)).join(separator),
    },
  ];
}

/** Totals each kind of fluid. One entry with no volume makes its total unknown. */
export function describeFluids(timeline: Timeline, t: TFunction): string {
  const volumesMl = new Map<PayloadOf<"fluid">["kind"], number | null>();
  for (const { payload } of timeline.filter((event) => event.type === "fluid")) {
    const earlierMl = volumesMl.get(payload.kind);
    volumesMl.set(
      payload.kind,
      earlierMl === null || payload.volumeMl === null ? null : (earlierMl ?? 0) + payload.volumeMl,
    );
  }
  return joinTextParts(
    [...volumesMl].map(([kind, volumeMl]) =>
      describeEvent({ type: "fluid", payload: { kind, volumeMl } }, t),
    ),
  );
}

function removeRepeats<Item>(items: Item[]): Item[] {
  return items.filter((item, index) => item !== items[index - 1]);
}
