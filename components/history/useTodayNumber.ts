import { useIsFocused } from "@react-navigation/native";
import { getDayNumber } from "../../src/review/historyDays";
import { useServices } from "../../src/services/ServicesContext";
import { useAppSelector } from "../../src/store/hooks";

/** Returns today's day number. It is read again when the screen or the app regains focus. */
export function useTodayNumber(): number {
  const { clock } = useServices();
  useIsFocused();
  useAppSelector((state) => state.device.isForeground);
  return getDayNumber(clock.getReading().wallClockMs, clock.getUtcOffsetMinutes());
}
