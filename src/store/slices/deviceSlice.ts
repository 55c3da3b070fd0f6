import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

const initialState = {
  isForeground: true,
  hasNotificationPermission: false,
  hasVoice: true,
  isAudioStopped: false,
  hasUnsavedChanges: false,
};

/** What the device currently allows. Not persisted. */
export const deviceSlice = createSlice({
  name: "device",
  initialState,
  reducers: {
    deviceStateChanged(state, action: PayloadAction<Partial<typeof initialState>>) {
      Object.assign(state, action.payload);
    },
  },
});

export const { deviceStateChanged } = deviceSlice.actions;
