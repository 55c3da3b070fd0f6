import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

type ToastId = "exportFailed" | "linkFailed" | "entryLimit" | "sessionIdle" | "notesTooLong";

/** The short-lived failure message on screen. */
export const toastSlice = createSlice({
  name: "toast",
  initialState: null as ToastId | null,
  reducers: {
    toastRequested: (_toastId, action: PayloadAction<ToastId>) => action.payload,
    toastExpired: () => null,
  },
});

export const { toastRequested, toastExpired } = toastSlice.actions;
