import { parseEntries, parseTime } from "../../dev/samples/eventScript";
import { getDrugName, getNextDoseText } from "../../src/drugs/regimens";
import { getActionPrompt } from "../../src/session/actionPrompt";
import {
  deriveSession,
  getDueReminders,
  getSessionSnapshot,
} from "../../src/session/sessionSnapshot";
import { buildTimeline, getPatientState } from "../../src/session/timeline";

/** Returns the timeline of `script` as it stood at `time`, or the whole of it. */
export function getTimeline(script, time = "9999:00") {
  const { events, corrections } = parseEntries(script);
  const isEntered = (entry) => entry.enteredAtMs <= parseTime(time);
  return buildTimeline({
    events: events.filter(isEntered),
    corrections: corrections.filter(isEntered),
  });
}

export function getPatientAfter(script) {
  return getPatientState(getTimeline(script));
}

export function getSnapshotAt(script, time) {
  return getSessionSnapshot(deriveSession(getTimeline(script, time)), parseTime(time));
}

export function getActionAt(script, time) {
  return getActionPrompt(getSnapshotAt(script, time));
}

export function getReminderAt(script, time, regimenId = "epinephrineArrest") {
  return getSnapshotAt(script, time).reminders.find((reminder) => reminder.regimenId === regimenId);
}

/** Returns the due doses as the drug row names them, the one in front first. */
export function getDueDosesAt(script, time) {
  return getDueReminders(getSnapshotAt(script, time)).map(
    ({ regimenId, doseCount }) =>
      `${getDrugName(regimenId)} ${getNextDoseText(regimenId, doseCount)}`,
  );
}

/** For each time T: a pause at T, VF at T + 2 s, a 200 J shock at T + 5 s, and CPR at T + 7 s. */
export function createShockCycles(...times) {
  return times
    .map((time) => parseTime(time) / 1000)
    .map(
      (seconds) =>
        `0:${seconds} off, 0:${seconds + 2} vf, 0:${seconds + 5} shock, 0:${seconds + 7} on`,
    )
    .join(", ");
}

/** Times each comma-separated command one second after the one before it. */
export function timeCommands(commands) {
  return commands
    .split(",")
    .filter(Boolean)
    .map((command, index) => `0:${index + 1} ${command.trim()}`)
    .join(", ");
}
