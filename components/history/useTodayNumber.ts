import { useIsFocused } from "@react-navigation/native";
import { useSyncExternalStore } from "react";
import { getDayNumber } from "../../src/review/historyDays";
import { useServices } from "../../src/services/ServicesContext";
import { useAppStore } from "../../src/store/hooks";

/** Returns today's day number. It is read again when the screen or the app regains focus. */
export function useTodayNumber(): number {
  const { clock } = useServices();
  const store = useAppStore();
  useIsFocused();
  return useSyncExternalStore(store.subscribe, () =>
    getDayNumber(clock.getReading().wallClockMs, clock.getUtcOffsetMinutes()),
  );
}
