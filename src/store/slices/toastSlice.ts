import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

type ToastId =
  | "saveFailed"
  | "loadFailed"
  | "exportFailed"
  | "linkFailed"
  | "entryLimit"
  | "sessionIdle"
  | "notesTooLong";

/** The toast that is waiting to be shown. */
export const toastSlice = createSlice({
  name: "toast",
  initialState: null as ToastId | null,
  reducers: {
    toastRequested: (_toastId, action: PayloadAction<ToastId>) => action.payload,
    toastShown: () => null,
  },
});

export const { toastRequested, toastShown } = toastSlice.actions;
