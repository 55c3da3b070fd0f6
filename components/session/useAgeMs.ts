import { useAppSelector } from "../../src/store/hooks";
import { selectElapsedMs } from "../../src/store/selectors/sessionSelectors";
import { floorToSecond } from "../../src/time/time";

/** Returns the time since `tMs`. It changes once a second. */
export function useAgeMs(tMs: number): number {
  return useAppSelector((state) => floorToSecond(Math.max(selectElapsedMs(state) - tMs, 0)));
}
