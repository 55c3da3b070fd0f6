import { createSlice, type PayloadAction } from "@reduxjs/toolkit";
import type { ProtocolPosition } from "../../protocols/protocolPosition";
import { sessionEnded, sessionOpened } from "./activeRecordSlice";
import { settingsChanged } from "./settingsSlice";

interface RateRun {
  tapTimesMs: number[];
  /** The `rate_sample` event that the run has written, if any. */
  eventId: string | null;
}

interface AudibleBreath {
  /** Identifies the airway placement that this measurement belongs to. */
  airwayMs: number;
  originMs: number;
}

interface LiveState {
  elapsedMs: number;
  rateRun: RateRun;
  audibleBreath: AudibleBreath | null;
  /** The time of one click, as last heard from the player. */
  beatOriginMs: number;
  /** The mute button overrides the metronome setting for this session only. */
  metronomeOverride: boolean | null;
  timeReadoutCount: number;
  /** The protocol step last viewed during this session. */
  protocolPosition: ProtocolPosition | null;
}

const initialState: LiveState = {
  elapsedMs: 0,
  rateRun: { tapTimesMs: [], eventId: null },
  audibleBreath: null,
  beatOriginMs: 0,
  metronomeOverride: null,
  timeReadoutCount: 0,
  protocolPosition: null,
};

/** The transient state of the open session. Not persisted. */
export const liveSlice = createSlice({
  name: "live",
  initialState,
  reducers: {
    clockTicked(state, action: PayloadAction<number>) {
      state.elapsedMs = action.payload;
    },
    rateRunChanged(state, action: PayloadAction<RateRun>) {
      state.rateRun = action.payload;
    },
    audibleBreathMeasured(state, action: PayloadAction<AudibleBreath>) {
      state.audibleBreath = action.payload;
    },
    audibleBeatMeasured(state, action: PayloadAction<number>) {
      state.beatOriginMs = action.payload;
    },
    metronomeOverridden(state, action: PayloadAction<boolean>) {
      state.metronomeOverride = action.payload;
    },
    protocolStepViewed(state, action: PayloadAction<ProtocolPosition>) {
      state.protocolPosition = action.payload;
    },
    timeReadoutRequested(state) {
      state.timeReadoutCount += 1;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(sessionOpened, (_state, action) => ({
        ...initialState,
        elapsedMs: action.payload.clockAnchor.elapsedMs,
      }))
      .addCase(sessionEnded, () => initialState)
      .addCase(settingsChanged, (state, action) => {
        if (action.payload.metronomeOn !== undefined) state.metronomeOverride = null;
      }),
});

export const {
  clockTicked,
  rateRunChanged,
  audibleBreathMeasured,
  audibleBeatMeasured,
  metronomeOverridden,
  protocolStepViewed,
  timeReadoutRequested,
} = liveSlice.actions;
