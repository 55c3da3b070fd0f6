import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { SessionRecord } from "../../record/sessionRecord";

/** The record of the open session. Every change to it is persisted. */
export const activeRecordSlice = createSlice({
  name: "activeRecord",
  initialState: null as SessionRecord | null,
  reducers: {
    sessionOpened: (_record, action: PayloadAction<SessionRecord>) => action.payload,
    activeRecordChanged(record, action: PayloadAction<Partial<SessionRecord>>) {
      if (record) Object.assign(record, action.payload);
    },
    sessionEnded: (_record, _action: PayloadAction<SessionRecord>) => null,
  },
});

export const { sessionOpened, activeRecordChanged, sessionEnded } = activeRecordSlice.actions;
