import { parseEvents, parseTime } from "../../dev/samples/eventScript";
import { getSessionSnapshot } from "../../src/session/sessionSnapshot";
import { buildTimeline } from "../../src/session/timeline";

/** Returns the timeline of `script` as it stood at `time`, or the whole of it. */
export function getTimeline(script, time = "9999:00") {
  return buildTimeline(parseEvents(script).filter((event) => event.tMs <= parseTime(time)));
}

export function getSnapshotAt(script, time) {
  return getSessionSnapshot(getTimeline(script, time), parseTime(time));
}

export function getReminderAt(script, time, regimenId = "epinephrineArrest") {
  return getSnapshotAt(script, time).reminders.find((reminder) => reminder.regimenId === regimenId);
}
