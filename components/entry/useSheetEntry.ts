import { StackActions, useNavigation } from "@react-navigation/native";
import { useState } from "react";
import type { EventData } from "../../src/record/eventData";
import type { CorrectedEvent } from "../../src/record/sessionEvent";
import { useAppStore } from "../../src/store/hooks";
import { selectElapsedMs, selectEvent } from "../../src/store/selectors/sessionSelectors";
import { type EntryTarget, useLogEntry } from "./useLogEntry";
import { getAmountParams } from "./useLogNextDose";

interface SheetEntry {
  /** The event that the sheet corrects, if it corrects one. */
  editedEvent: CorrectedEvent | undefined;
  /** When the sheet, or the one that led to it, was opened. */
  openedAtMs: number;
  /** Logs a choice at the tap and closes the sheet. A canceled question leaves it open. */
  submitChoice(data: EventData): Promise<void>;
  /** Logs typed values at `openedAtMs`, and resolves with whether it did. The caller closes. */
  saveTypedEntry(data: EventData): Promise<boolean>;
}

/** The params of every sheet that makes an entry. */
export interface EntryParams {
  target?: EntryTarget;
  openedAtMs?: number;
}

export function useSheetEntry({ target, openedAtMs: inheritedMs }: EntryParams): SheetEntry {
  const store = useAppStore();
  const navigation = useNavigation();
  const logEntry = useLogEntry(target);
  const [openedAtMs] = useState(() => inheritedMs ?? selectElapsedMs(store.getState()));
  const [editedEvent] = useState(() =>
    target?.kind === "replace" ? selectEvent(store.getState(), target.eventId) : undefined,
  );

  // A sheet that is already closing is not focused, so each opening logs once.
  return {
    editedEvent,
    openedAtMs,
    async submitChoice(data) {
      const entry = navigation.isFocused() && (await logEntry(data));
      if (!entry) return;
      const amountParams = getAmountParams(entry);
      if (amountParams) navigation.dispatch(StackActions.replace("Amount", amountParams));
      else navigation.goBack();
    },
    async saveTypedEntry(data) {
      return navigation.isFocused() && (await logEntry(data, openedAtMs)) !== null;
    },
  };
}
