import type { DoseOrder } from "./doseAmounts";
import type { DrugId } from "./drugs";

/** `shockable` is an arrest regimen that applies to VF and pVT only. */
type RegimenContext = "arrest" | "shockable" | "pulse";

export type RegimenRoute = "iv" | "ivIo" | "ivIoPush" | "ivRapid" | "im" | "ivIoIm" | "infusion";

/** One drug for one indication. Dose counts and reminders are per regimen. */
export interface Regimen {
  drugId: DrugId;
  context: RegimenContext;
  /** Dose 1, and the dose for every later one if that differs. */
  doses: [DoseOrder] | [DoseOrder, DoseOrder];
  /** Replaces a dose by weight for a heavier patient. */
  fixedDose?: { overKg: number; dose: DoseOrder };
  route: RegimenRoute;
  /** Duration of one dose in minutes, as a number or a range. */
  overMinutes?: string;
  /** The infusion that follows the bolus doses. */
  maintenance?: DoseOrder;
  /** Repeat interval in minutes. A regimen without it has no repeat reminder. */
  timer?: { intervalMinMin: number; intervalMaxMin: number };
  maxDoses?: number;
  maxTotal?: string;
}
