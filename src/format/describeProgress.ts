import type { TFunction } from "i18next";
import type { EventType } from "../record/eventData";
import type { EventOf, EventTime } from "../record/sessionEvent";
import { getDrugTotals } from "../session/drugTotals";
import { getEpisodes } from "../session/episodes";
import { summarizeEpisode } from "../session/episodeSummary";
import type { PatientState } from "../session/patient/patientState";
import { getLoggedRhythms, getPatientState, type Timeline } from "../session/timeline";
import { describeCauses, describeEnergy, describeFluids, getRhythmNames } from "./describeCare";
import { describeDrugTotal, getGivenDrugName } from "./describeDose";
import { describeAirway, describeEvent, describePacingSettings } from "./describeEvent";
import type { LabeledValue } from "./describeSummary";
import { formatApproximateDuration, formatWordedDuration } from "./formatDuration";
import { formatClockMinute, type SessionStart } from "./formatSessionTime";
import { joinTextParts } from "./joinTextParts";

/** A longer sequence shows its first rhythm and its last two. */
const MAX_RHYTHM_COUNT = 4;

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
    const energy = describeEnergy(lastShock.payload.energyJoules, t);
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
  const names = getRhythmNames(timeline, t);
  const checkCount = getLoggedRhythms(timeline).filter(({ code }) => code !== "organized").length;
  if (names.length === 1 && checkCount > 1)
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
