import type { Entries, EventChange, EventTime } from "../../src/record/sessionEvent";
import { SECOND_MS } from "../../src/time/time";
import { parseCommand } from "./eventCommands";

/** Converts `m:ss`, `m:ss.f` or `-m:ss` to milliseconds. */
export function parseTime(time: string): number {
  if (time.startsWith("-")) return -parseTime(time.slice(1));
  const [minutes, seconds] = time.split(":");
  return Math.round((Number(minutes) * 60 + Number(seconds)) * SECOND_MS);
}

/** A negative time is a reported event, and `?` is a reported event with no time. */
function parseEventTime(time: string): EventTime {
  if (time === "?") return { tMs: 0, timing: "untimed" };
  return { tMs: parseTime(time), timing: time.startsWith("-") ? "reported" : "live" };
}

/** Each of these corrects the event whose index in the script follows the command. */
const CORRECTIONS: Record<string, (words: string[]) => EventChange> = {
  void: () => ({ kind: "void" }),
  restore: () => ({ kind: "restore" }),
  move: ([time = ""]) => ({ kind: "move", time: parseEventTime(time) }),
  replace: (words) => ({ kind: "replace", data: parseCommand(words) }),
};

/** Builds entries from a script such as `"0:00 on, 0:34 vf, 0:38 shock 150, 0:50 move 2 0:36"`. */
export function parseEntries(script: string, sessionId = "session"): Entries {
  const { events, corrections }: Entries = { events: [], corrections: [] };
  for (const line of script
    .split(",")
    .map((text) => text.trim())
    .filter(Boolean)) {
    const [timeText = "", command = "", ...words] = line.split(" ");
    const time = parseEventTime(timeText);
    const enteredAtMs = Math.max(time.tMs, 0);
    const createChange = CORRECTIONS[command];
    if (createChange) {
      corrections.push({
        eventId: `${sessionId}-${words[0]}`,
        enteredAtMs,
        change: createChange(words.slice(1)),
      });
    } else {
      events.push({
        id: `${sessionId}-${events.length}`,
        sessionId,
        ...time,
        enteredAtMs,
        ...parseCommand([command, ...words], events),
      });
    }
  }
  return { events, corrections };
}
