import { type CprCycle, getCycleSpans, isCountedCycle } from "../session/cprCycle";
import type { EventRow } from "../session/eventRows";
import type { TimelineEvent } from "../session/timeline";

export interface ReviewRow extends EventRow {
  /** Present on a pause whose resume is folded into this row. */
  pauseMs?: number;
}

/** A cycle's number, or a part of the session that has no cycles. */
type GroupId = number | "reported" | "unknown" | "pulse" | "stopped";

export interface TimelineGroup {
  groupId: GroupId;
  data: ReviewRow[];
}

/** Groups rows by cycle. A rhythm check belongs to the cycle that it ends. */
export function groupEventRows(rows: EventRow[]): TimelineGroup[] {
  const timeline = rows.flatMap((row) => row.timelineEvent ?? []);
  const cycles = new Map(
    getCycleSpans(timeline, Infinity).map(({ eventId, cycle }) => [eventId, cycle]),
  );
  const groups: TimelineGroup[] = [];
  let groupId: GroupId = "unknown";
  let pauseRow: ReviewRow | null = null;

  for (const eventRow of rows) {
    const row: ReviewRow = { ...eventRow };
    const event = row.timelineEvent;
    if (event) groupId = getGroupId(event, cycles.get(event.id), groupId);

    if (pauseRow && isPlainResume(row)) {
      pauseRow.pauseMs = row.event.tMs - pauseRow.event.tMs;
      continue;
    }
    if (event?.after.pause && !event.before.pause) pauseRow = row;

    const lastGroup = groups.at(-1);
    if (lastGroup?.groupId === groupId) lastGroup.data.push(row);
    else groups.push({ groupId, data: [row] });
  }
  return groups;
}

/** A resume that was corrected or entered later keeps its row, which shows that. */
function isPlainResume({ event, timelineEvent }: EventRow): boolean {
  return (
    event.type === "cpr_start" &&
    Boolean(timelineEvent?.before.pause) &&
    event.tMs === event.enteredAtMs
  );
}

function getGroupId(
  { before, after }: TimelineEvent,
  cycle: CprCycle | undefined,
  previousId: GroupId,
): GroupId {
  if (!cycle) return "reported";
  if (after.phase !== "arrest") return after.phase;
  if (after.isCprOn || typeof previousId !== "number") return cycle.number;
  if (!before.isCprOn) return previousId;
  return Math.max(previousId, isCountedCycle(cycle) ? cycle.number : cycle.number - 1);
}
