import { useEffect } from "react";
import { useAppSelector } from "../../src/store/hooks";
import { selectEntryCount } from "../../src/store/selectors/sessionSelectors";
import { usePressGuard } from "../ui/PressGuardProvider";

/** Tells the press guard about each entry, so that it knows which taps logged. */
export function EntryPressGuard(): null {
  const { guard } = usePressGuard();
  const entryCount = useAppSelector(selectEntryCount);
  useEffect(() => guard.noteEntryLogged(), [guard, entryCount]);
  return null;
}
