import { MINUTE_MS } from "../time/time";

/** The longest times from an arrest to its first CPR, shock and epinephrine. */
export const MAX_DELAYS_MS = { cpr: MINUTE_MS, shock: 2 * MINUTE_MS, epinephrine: 5 * MINUTE_MS };
