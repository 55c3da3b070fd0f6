import { useNavigation } from "@react-navigation/native";
import type { Amount } from "../../src/drugs/doseAmounts";
import type { RegimenId } from "../../src/drugs/regimens";
import { type DoseData, lacksAmount } from "../../src/record/eventData";
import { setDoseAmount } from "../../src/record/eventFactories";
import { createNextDoseData } from "../../src/session/doseIndications";
import { useAppStore } from "../../src/store/hooks";
import { selectPatient } from "../../src/store/selectors/sessionSelectors";
import { type EntryTarget, type LoggedEntry, useLogEntry } from "./useLogEntry";

/** Returns a function that logs a regimen's next dose at once, and then asks for a missing amount. */
export function useLogNextDose(): (regimenId: RegimenId, amount?: Amount) => Promise<void> {
  const store = useAppStore();
  const navigation = useNavigation();
  const logEntry = useLogEntry();

  return async (regimenId, amount) => {
    const dose = createNextDoseData(selectPatient(store.getState()), regimenId);
    const entry = await logEntry(amount ? setDoseAmount(dose, amount) : dose);
    const amountParams = getAmountParams(entry);
    if (amountParams) navigation.navigate("Amount", amountParams);
  };
}

/** Returns the params of the sheet that asks for a logged dose's amount, or `null` if it has one. */
export function getAmountParams(
  entry: LoggedEntry | null,
): { dose: DoseData; target: EntryTarget } | null {
  if (!entry || !lacksAmount(entry.data)) return null;
  return { dose: entry.data, target: { kind: "replace", eventId: entry.eventId } };
}
