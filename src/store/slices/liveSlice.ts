import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import { sessionEnded, sessionOpened } from "./activeRecordSlice";

interface AudibleBreath {
  /** Identifies the airway placement that this measurement belongs to. */
  airwayMs: number;
  originMs: number;
}

interface LiveState {
  elapsedMs: number;
  /** The last taps of the run in progress on the rate pad. */
  rateTapTimesMs: number[];
  audibleBreath: AudibleBreath | null;
  /** The time of one click, as last heard from the player. */
  beatOriginMs: number;

  /** When the player last reported that a track was playing. */
  trackReportMs: number | null;
  /** Each request to speak the elapsed time has a new id. */
  timeReadoutRequestId: number;
}

const initialState: LiveState = {
  elapsedMs: 0,
  rateTapTimesMs: [],
  audibleBreath: null,
  beatOriginMs: 0,
  trackReportMs: null,
  timeReadoutRequestId: 0,
};

/** The transient state of the open session. Not persisted. */
export const liveSlice = createSlice({
  name: "live",
  initialState,
  reducers: {
    clockTicked(state, action: PayloadAction<number>) {
      state.elapsedMs = action.payload;
    },
    rateRunChanged(state, action: PayloadAction<number[]>) {
      state.rateTapTimesMs = action.payload;
    },
    audibleBreathMeasured(state, action: PayloadAction<AudibleBreath>) {
      state.audibleBreath = action.payload;
    },
    audibleBeatMeasured(state, action: PayloadAction<number>) {
      state.beatOriginMs = action.payload;
    },
    trackReported(state, action: PayloadAction<number | null>) {
      state.trackReportMs = action.payload;
    },

    timeReadoutRequested(state) {
      state.timeReadoutRequestId += 1;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (_state, action) => ({
        ...initialState,
        elapsedMs: action.payload.clockAnchor.elapsedMs,
      }))
      .addCase(sessionEnded, () => initialState),
});

export const {
  clockTicked,
  rateRunChanged,
  audibleBreathMeasured,
  audibleBeatMeasured,
  trackReported,
  timeReadoutRequested,
} = liveSlice.actions;
