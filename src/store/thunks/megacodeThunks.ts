import { getStageFacts } from "../../megacode/scenarios";
import type { GradedError } from "../../megacode/scoring";
import type { RubricItemId } from "../../record/megacodeRecord";
import type { MegacodeSession } from "../../record/sessionRecord";
import { getImpliedOutcome } from "../../session/arrestEnd";
import type { AppThunk } from "../createStore";
import { selectMegacodeSession } from "../selectors/megacodeSelectors";
import { selectPatient, selectSessionEndMs, selectTimeline } from "../selectors/sessionSelectors";
import { judgmentChanged } from "../slices/activeRecordSlice";
import { logEvents } from "./eventThunks";
import { endSession } from "./sessionThunks";

export function enterStage(stageIndex: number): AppThunk {
  return (dispatch, getState) => {
    const session = selectMegacodeSession(getState());
    if (session)
      dispatch(logEvents(getStageFacts(session.scenarioId, stageIndex, selectPatient(getState()))));
  };
}

/** A `mark` of `undefined` hands the items back to the timeline. */
export function markItems(
  session: MegacodeSession,
  itemIds: RubricItemId[],
  mark: boolean | undefined,
): AppThunk {
  return (dispatch) => {
    const marks = { ...session.marks };
    for (const itemId of itemIds) {
      if (mark === undefined) delete marks[itemId];
      else marks[itemId] = mark;
    }
    dispatch(judgmentChanged({ sessionId: session.id, judgment: { marks } }));
  };
}

export function toggleError(session: MegacodeSession, { key, isWithdrawn }: GradedError): AppThunk {
  return (dispatch) => {
    const otherKeys = session.withdrawnErrorKeys.filter((otherKey) => otherKey !== key);
    dispatch(
      judgmentChanged({
        sessionId: session.id,
        judgment: { withdrawnErrorKeys: isWithdrawn ? otherKeys : [...otherKeys, key] },
      }),
    );
  };
}

export function endTraining(): AppThunk {
  return (dispatch, getState) => {
    dispatch(
      endSession(
        getImpliedOutcome(selectTimeline(getState()), selectSessionEndMs(getState())) ?? null,
      ),
    );
  };
}
