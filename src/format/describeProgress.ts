import type { TFunction } from "i18next";
import { CAUSE_IDS, CAUSE_STATUSES } from "../clinical/reversibleCauses";
import type { EventType, PayloadOf } from "../record/eventData";
import type { EventOf, EventTime } from "../record/sessionEvent";
import { getDrugTotals } from "../session/drugTotals";
import { getEpisodes } from "../session/episodes";
import { summarizeEpisode } from "../session/episodeSummary";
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
import { formatApproximateDuration, formatWordedDuration } from "./formatDuration";
import { formatClockMinute, type SessionStart } from "./formatSessionTime";
import { joinTextParts } from "./joinTextParts";

/** A longer sequence shows its first rhythm and its last two. */
const MAX_RHYTHM_COUNT = 4;

interface LabeledValue {
  label: string;
  value: string;
}

/** Returns the session so far as the lines of a spoken handover. Empty lines are left out. */
export function describeProgress(
  session: SessionStart,
  timeline: Timeline,
  elapsedMs: number,
  t: TFunction,
): LabeledValue[] {
  const patient = getPatientState(timeline);
  const describeAge = (time: EventTime): string =>
    time.timing === "untimed"
      ? t("summary.timeUnknown")
      : t("session.age", {
          duration: formatApproximateDuration(Math.max(elapsedMs - time.tMs, 0), t),
        });

  function describeShocks(shocks: EventOf<"shock">[]): string {
    const lastShock = shocks.at(-1);
    if (!lastShock) return "";
    const { energyJoules } = lastShock.payload;
    const energy = energyJoules === null ? t("summary.energyUnknown") : formatEnergy(energyJoules);
    return t("summary.shocks", { shockCount: shocks.length, energy, age: describeAge(lastShock) });
  }

  function describeLastEvent(type: EventType): string {
    const event = timeline.findLast((candidate) => candidate.type === type);
    return event ? joinTextParts([describeEvent(event, t), describeAge(event)]) : "";
  }
  return [
    ...describeCirculation(session, timeline, elapsedMs, t),
    { label: t("session.rhythm"), value: describeRhythmSequence(timeline, t) },
    { label: t("review.figures.shocks"), value: describeShocks(patient.defibrillations) },
    { label: t("review.figures.cardioversions"), value: describeShocks(patient.cardioversions) },
    ...getDrugTotals(patient).map((total) => ({
      label: getGivenDrugName(total.lastDose.payload) || t("common.other"),
      value: joinTextParts([describeDrugTotal(total, t), describeAge(total.lastDose)]),
    })),
    ...describeSupport(patient, t),
    { label: t("sheets.fluid.title"), value: describeFluids(timeline, t) },
    { label: t("measurements.vitals"), value: describeLastEvent("vitals") },
    { label: t("sheets.blood.title"), value: describeLastEvent("blood_result") },
    ...describeCauses(patient, t),
  ].filter(({ value }) => value !== "");
}

function describeCirculation(
  session: SessionStart,
  timeline: Timeline,
  elapsedMs: number,
  t: TFunction,
): LabeledValue[] {
  const episodes = getEpisodes(timeline).map(summarizeEpisode);
  if (episodes.length === 0) {
    const { phaseEvent, phase } = getPatientState(timeline);
    const value =
      phaseEvent && phase === "pulse"
        ? t("summary.recordedAt", { time: formatClockMinute(session, phaseEvent.tMs) })
        : t("summary.notRecorded");
    return [{ label: t("summary.pulse"), value }];
  }

  return episodes.map(({ onsetMs, end }) => {
    const duration =
      onsetMs === null
        ? t("summary.durationUnknown")
        : formatWordedDuration((end?.tMs ?? elapsedMs) - onsetMs, t);
    if (end) {
      return {
        label: t(end.kind === "rosc" ? "events.rosc" : "events.efforts_stopped"),
        value:
          end.tMs === null
            ? t("events.timings.untimed")
            : t("summary.endedAfter", { time: formatClockMinute(session, end.tMs), duration }),
      };
    }
    const time = formatClockMinute(session, onsetMs ?? 0);
    return {
      label: t("summary.inArrest"),
      value:
        onsetMs === null
          ? t("summary.sinceBefore", { time })
          : t("summary.durationSince", { duration, time }),
    };
  });
}

function describeRhythmSequence(timeline: Timeline, t: TFunction): string {
  const codes = getLoggedRhythms(timeline)
    .map(({ code }) => code)
    .filter((code) => code !== "organized");
  const names = codes
    .filter((code, index) => code !== codes[index - 1])
    .map((code) => t(`rhythms.${code}.name`));
  if (names.length === 1 && codes.length > 1)
    return t("summary.rhythmThroughout", { rhythm: names[0] });
  return (names.length > MAX_RHYTHM_COUNT ? [names[0], "…", ...names.slice(-2)] : names).join(
    " → ",
  );
}

function describeSupport(
  { infusions, pacing, airway, etco2, accessRoute }: PatientState,
  t: TFunction,
): LabeledValue[] {
  return [
    ...infusions.map(({ payload }) => ({
      label: t("events.infusionOf", { drug: getGivenDrugName(payload) }),
      value: payload.doseText ?? t("events.rateNotRecorded"),
    })),
    {
      label: t("session.pacing"),
      value: pacing ? describePacingSettings(pacing, t) || t("session.pacingOn") : "",
    },
    {
      label: t("session.airway"),
      value: joinTextParts([
        airway ? describeAirway(airway, t) : t("summary.noAdvancedAirway"),
        etco2 && `${t("measurements.etco2MmHg")} ${etco2.value}`,
      ]),
    },
    {
      label: t("summary.access"),
      value: accessRoute ? t(`drugs.routes.${accessRoute}`) : t("summary.notRecorded"),
    },
  ];
}

function describeCauses({ causes, findingIds }: PatientState, t: TFunction): LabeledValue[] {
  const separator = t("common.listSeparator");
  return [
    ...CAUSE_STATUSES.map((status) => ({
      label: t(`sheets.causes.statuses.${status}`),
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
function describeFluids(timeline: Timeline, t: TFunction): string {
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
