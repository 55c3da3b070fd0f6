import type { Clock } from "../services";

export const deviceClock: Clock = {
  getReading: () => ({ monotonicMs: Math.round(performance.now()), wallClockMs: Date.now() }),
  getUtcOffsetMinutes: () => -new Date().getTimezoneOffset(),
};
