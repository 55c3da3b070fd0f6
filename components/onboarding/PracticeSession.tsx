import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { Provider } from "react-redux";
import { useAppDispatch } from "../../src/store/hooks";
import { tickClock } from "../../src/store/thunks/clockThunks";
import { createPracticeStore } from "../../src/store/thunks/practiceThunks";
import { SECOND_MS, TICK_INTERVAL_MS } from "../../src/time/time";
import { getPracticeEvents } from "./practiceEvents";

interface Props {
  /** The moment of the practice arrest to start from. */
  elapsedSeconds: number;
  children: ReactNode;
}

/** Runs real session controls against a throwaway store, so they can be tried without a record. */
export function PracticeSession({ elapsedSeconds, children }: Props): ReactElement {
  const dispatch = useAppDispatch();
  const [store] = useState(() =>
    dispatch(createPracticeStore(getPracticeEvents(elapsedSeconds), elapsedSeconds * SECOND_MS)),
  );
  useEffect(() => {
    const interval = setInterval(() => store.dispatch(tickClock()), TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [store]);
  return <Provider store={store}>{children}</Provider>;
}
