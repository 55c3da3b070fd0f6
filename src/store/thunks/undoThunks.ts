import { rewindPosition } from "../../protocols/protocolPosition";
import type { AppThunk } from "../createStore";
import { selectProtocolPosition } from "../selectors/protocolSelectors";
import { selectUndoableEvents } from "../selectors/sessionSelectors";
import { voidEvents } from "./eventThunks";
import { saveProtocolPosition } from "./protocolThunks";

/** Voids what the last tap logged. If that tap answered a protocol step, the step is asked again. */
export function undoLastTap(): AppThunk {
  return (dispatch, getState) => {
    const eventIds = selectUndoableEvents(getState()).map((event) => event.id);
    const position = selectProtocolPosition(getState());
    if (!dispatch(voidEvents(eventIds)) || !position) return;

    const pathIndex = position.path.findIndex((entry) => entry.eventId === eventIds.at(-1));
    if (pathIndex >= 0) dispatch(saveProtocolPosition(rewindPosition(position, pathIndex)));
  };
}
