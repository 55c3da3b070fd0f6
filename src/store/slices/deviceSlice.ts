import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

const initialState = {
  isForeground: true,
  hasNotificationPermission: false,
  hasVoice: true,
  isAudioStopped: false,
  areSettingsRestored: false,
  /** True while a failed read of the launch is being retried. */
  hasUnreadStorage: false,
  /** The storage keys whose writes have failed and are being retried. */
  unsavedKeys: [] as string[],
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
