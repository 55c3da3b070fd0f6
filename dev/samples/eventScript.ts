import { getNextDoseText, REGIMEN_IDS, type RegimenId } from "../../src/drugs/regimens";
import { createDoseData, type EventData, type SessionEvent } from "../../src/record/sessionEvent";
import { eventSchema } from "../../src/storage/eventSchema";
import { SECOND_MS } from "../../src/time/time";

const REGIMEN_ALIASES: Record<string, RegimenId> = {
  epinephrine: "epinephrineArrest",
  amiodarone: "amiodaroneArrest",
  lidocaine: "lidocaineArrest",
  atropine: "atropineBradycardia",
  adenosine: "adenosineStandard",
};

/** Each command returns an event's type and payload for the text that follows the command. */
const COMMANDS: Record<string, (argument: string) => [EventData["type"], object]> = {
  on: () => ["cpr_start", {}],
  off: () => ["cpr_stop", {}],
  rosc: () => ["rosc", {}],
  vf: () => ["rhythm", { rhythm: "vf" }],
  pvt: () => ["rhythm", { rhythm: "pvt" }],
  pea: () => ["rhythm", { rhythm: "pea" }],
  asystole: () => ["rhythm", { rhythm: "asystole" }],
  pulse: () => ["rhythm", { rhythm: "organized" }],
  shock: (joules) => ["shock", { energyJoules: Number(joules || 200), isSynchronized: false }],
  cardioversion: (joules) => [
    "shock",
    { energyJoules: Number(joules || 100), isSynchronized: true },
  ],
  airway: (mode) => ["airway", { mode: mode || "advanced" }],
  rate: (rateBpm) => ["rate_sample", { rateBpm: Number(rateBpm) }],
  note: (text) => ["note", { kind: "text", text }],
  preset: (preset) => ["note", { kind: "preset", preset }],
  cause: (causeId) => ["note", { kind: "cause", causeId }],
  dismiss: (name) => ["reminder_dismissed", { reminderId: REGIMEN_ALIASES[name] ?? name }],
};

/** Converts `m:ss` or `m:ss.f` to milliseconds. */
export function parseTime(time: string): number {
  const [minutes, seconds] = time.split(":");
  return Math.round((Number(minutes) * 60 + Number(seconds)) * SECOND_MS);
}

/**
 * Builds events from a script such as `"0:00 on, 0:34 vf, 0:38 shock 150, 3:00 epinephrine"`.
 * A regimen id or alias as the command logs that regimen's next dose.
 */
export function parseEvents(script: string, sessionId = "session"): SessionEvent[] {
  const doseCounts = new Map<RegimenId, number>();

  function createData(command: string, argument: string): object {
    const regimenId = REGIMEN_ALIASES[command] ?? REGIMEN_IDS.find((id) => id === command);
    if (regimenId) {
      const doseCount = doseCounts.get(regimenId) ?? 0;
      doseCounts.set(regimenId, doseCount + 1);
      return createDoseData(regimenId, getNextDoseText(regimenId, doseCount));
    }
    const parseCommand = COMMANDS[command];
    if (!parseCommand) throw new Error(`Unknown command "${command}" in event script`);
    const [type, payload] = parseCommand(argument);
    return { type, payload };
  }

  const entries = script
    .split(",")
    .map((entry) => entry.trim())
    .filter(Boolean);
  return entries.map((entry, index) => {
    const [time = "", command = "", ...words] = entry.split(" ");
    return eventSchema.parse({
      id: `${sessionId}-${index}`,
      sessionId,
      tMs: parseTime(time),
      ...createData(command, words.join(" ")),
    });
  });
}
