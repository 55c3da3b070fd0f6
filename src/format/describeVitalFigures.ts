import type { TFunction } from "i18next";
import { calculateMapMmHg, VITAL_RANGES } from "../clinical/vitalSigns";
import type { PatientState } from "../session/patient/patientState";
import { NO_VALUE } from "./formatDuration";

export type VitalRating = "low" | "high" | "onTarget";

interface VitalFigure {
  label: string;
  value: string;
  rating: VitalRating | undefined;
}

/** Returns the last vital signs. MAP and SpO2 have targets only after a ROSC. */
export function describeVitalFigures(
  { vitals, episodeCount }: PatientState,
  t: TFunction,
): VitalFigure[] {
  const systolicMmHg = vitals.systolicMmHg?.value ?? null;
  const diastolicMmHg = vitals.diastolicMmHg?.value ?? null;
  const isAfterRosc = episodeCount > 0;
  const targetRating = isAfterRosc ? "onTarget" : undefined;
  const spo2Range = isAfterRosc
    ? VITAL_RANGES.spo2Percent
    : { ...VITAL_RANGES.spo2Percent, max: Infinity };
  const systolic = createFigure(
    t("measurements.bloodPressure"),
    systolicMmHg,
    VITAL_RANGES.systolicMmHg,
  );

  return [
    diastolicMmHg === null
      ? systolic
      : { ...systolic, value: `${systolic.value}/${diastolicMmHg}` },
    createFigure(
      "MAP",
      calculateMapMmHg(systolicMmHg, diastolicMmHg),
      VITAL_RANGES.mapMmHg,
      targetRating,
    ),
    createFigure(
      t("measurements.heartRateBpm"),
      vitals.heartRateBpm?.value ?? null,
      VITAL_RANGES.heartRateBpm,
    ),
    createFigure(
      t("measurements.spo2Percent"),
      vitals.spo2Percent?.value ?? null,
      spo2Range,
      targetRating,
    ),
  ];
}

function createFigure(
  label: string,
  value: number | null,
  { min, max }: { min: number; max: number },
  ratingInRange?: VitalRating,
): VitalFigure {
  if (value === null) return { label, value: NO_VALUE, rating: undefined };
  if (value < min) return { label, value: String(value), rating: "low" };
  return { label, value: String(value), rating: value > max ? "high" : ratingInRange };
}
