/** Estimates the mean arterial pressure as the diastolic plus a third of the pulse pressure. */
export function calculateMapMmHg(
  systolicMmHg: number | null,
  diastolicMmHg: number | null,
): number | null {
  if (systolicMmHg === null || diastolicMmHg === null) return null;
  return Math.round(diastolicMmHg + (systolicMmHg - diastolicMmHg) / 3);
}

export const LOW_SYSTOLIC_MMHG = 90;

/** The MAP and SpO2 ranges are the targets after ROSC. The rates are where a rhythm causes symptoms. */
export const VITAL_RANGES = {
  systolicMmHg: { min: LOW_SYSTOLIC_MMHG, max: Infinity },
  mapMmHg: { min: 65, max: Infinity },
  heartRateBpm: { min: 50, max: 149 },
  spo2Percent: { min: 90, max: 98 },
};
