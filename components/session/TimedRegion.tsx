import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { useServices } from "../../src/services/ServicesContext";
import type { RootState } from "../../src/store/createStore";
import { useAppStore } from "../../src/store/hooks";
import { selectElapsedMs } from "../../src/store/selectors/sessionSelectors";
import { TimerChangeContext } from "../ui/useGuardedPress";

interface Props {
  /** Returns a value that changes when the controls' actions do. A ticking number is no change. */
  selectActionKey: (state: RootState) => unknown;
  children: ReactNode;
}

/** Guards controls that the clock can replace while a finger is on its way to them. */
export function TimedRegion({ selectActionKey, children }: Props): ReactElement {
  const store = useAppStore();
  const { clock } = useServices();
  const timerChangeMs = useRef(-Infinity);

  useEffect(() => {
    let previous = {
      key: selectActionKey(store.getState()),
      elapsedMs: selectElapsedMs(store.getState()),
    };
    return store.subscribe(() => {
      const latest = {
        key: selectActionKey(store.getState()),
        elapsedMs: selectElapsedMs(store.getState()),
      };
      // A tick and an entry are separate actions, so a change that comes with a tick is the clock's.
      if (latest.key !== previous.key && latest.elapsedMs !== previous.elapsedMs) {
        timerChangeMs.current = clock.getReading().monotonicMs;
      }
      previous = latest;
    });
  }, [store, clock, selectActionKey]);

  return <TimerChangeContext value={timerChangeMs}>{children}</TimerChangeContext>;
}
