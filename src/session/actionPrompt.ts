import { isNonShockable } from "../clinical/rhythms";
import { HINT_IDS, type HintId } from "../record/eventData";
import { CYCLE_MS } from "./cprCycle";
import { getRegimenDoses, hasFinding, type PatientState } from "./patient/patientState";
import type { SessionSnapshot } from "./sessionSnapshot";
import { findOwedShock, type OwedShock } from "./shocks";

/** From this many shocks, the cause is sought in a shockable rhythm too. */
const REFRACTORY_SHOCK_COUNT = 3;

export type ActionPrompt =
  | { kind: "stopped" }
  | { kind: "checkPulse" }
  | { kind: "pulseCare" }
  | ({ kind: "shock" } & OwedShock)
  | { kind: "pickRhythm" }
  | { kind: "rhythmCheckDue" }
  | { kind: "startCpr" | "resumeCpr" }
  | { kind: "firstRhythm" }
  | { kind: "hint"; hintId: HintId }
  | { kind: "continueCpr" };

/** Returns what the action row shows. The first rule that applies wins. None suggests stopping. */
export function getActionPrompt(snapshot: SessionSnapshot): ActionPrompt {
  const { phase, isCprOn, pause, rhythm } = snapshot.patient;
  const isRhythmCheckDue = snapshot.rhythmCheckMs !== null;
  if (phase === "stopped") return { kind: "stopped" };
  if (phase === "unknown") return { kind: isRhythmCheckDue ? "rhythmCheckDue" : "checkPulse" };
  if (phase === "pulse") return { kind: "pulseCare" };

  const owedShock = findOwedShock(snapshot.patient);
  if (owedShock) return { kind: "shock", ...owedShock };
  if (pause && pause.rhythmMs === null && !pause.hasShock) return { kind: "pickRhythm" };
  if (isRhythmCheckDue) return { kind: "rhythmCheckDue" };
  if (!isCprOn) return { kind: pause ? "resumeCpr" : "startCpr" };
  if (!rhythm) return { kind: "firstRhythm" };

  const hintId = HINT_IDS.find(
    (id) => IS_HINT_OPEN[id](snapshot.patient) && !isHintDismissed(snapshot, id),
  );
  return hintId ? { kind: "hint", hintId } : { kind: "continueCpr" };
}

/** Tells whether each hint applies and has not been done. */
const IS_HINT_OPEN: Record<HintId, (patient: PatientState) => boolean> = {
  deepHypothermia: (patient) => hasFinding(patient, "deepHypothermia"),
  cardiacSurgery: (patient) =>
    hasFinding(patient, "cardiacSurgery") && !patient.procedureIds.includes("resternotomy"),
  localAnestheticToxicity: (patient) =>
    hasFinding(patient, "localAnestheticToxicity") &&
    getRegimenDoses(patient, "lipidArrest").length === 0,
  pregnancy: (patient) =>
    hasFinding(patient, "pregnancy") && !patient.procedureIds.includes("delivery"),
  access: ({ accessRoute }) => accessRoute === null,
  causes: ({ rhythm, defibrillations, causes }) =>
    (isNonShockable(rhythm?.code) || defibrillations.length >= REFRACTORY_SHOCK_COUNT) &&
    Object.keys(causes).length === 0,
  airway: ({ airway }) => airway === null,
  airwayConfirmation: ({ airway }) => airway?.isConfirmed === false,
};

/** The temperature is asked for in every cycle. Any other dismissal lasts. */
function isHintDismissed({ patient, cycle, elapsedMs }: SessionSnapshot, hintId: HintId): boolean {
  const dismissalMs = patient.dismissalsMs[hintId];
  if (dismissalMs === undefined) return false;
  const cycleStartMs = elapsedMs + cycle.remainingMs - CYCLE_MS;
  return hintId !== "deepHypothermia" || dismissalMs >= cycleStartMs;
}
