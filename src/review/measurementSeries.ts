import type { Measurement } from "../session/patient/patientState";
import type { Timeline } from "../session/timeline";

const SERIES_IDS = ["etco2MmHg", "systolicMmHg", "heartRateBpm", "spo2Percent"] as const;
type SeriesId = (typeof SERIES_IDS)[number];

interface MeasurementSeries {
  seriesId: SeriesId;
  points: Measurement[];
}

/** Returns one series for each measurement that `events` hold a value of. */
export function getMeasurementSeries(events: Timeline): MeasurementSeries[] {
  return SERIES_IDS.map((seriesId) => ({
    seriesId,
    points: events.flatMap(({ type, payload, tMs }) => {
      const values: Partial<Record<SeriesId, number | null>> =
        type === "vitals" || type === "etco2" ? payload : {};
      const value = values[seriesId] ?? null;
      return value === null ? [] : { tMs, value };
    }),
  })).filter(({ points }) => points.length > 0);
}
