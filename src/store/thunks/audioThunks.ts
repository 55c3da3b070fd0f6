import { TRACK_LEAD_IN_MS } from "../../audio/metronomeTrack";
import type { TrackProgress } from "../../services/services";
import { BREATH_INTERVAL_MS } from "../../session/ventilation";
import { getDriftMs, MINUTE_MS } from "../../time/time";
import type { AppThunk } from "../createStore";
import { selectBreathOriginMs } from "../selectors/audioSelectors";
import { selectAdvancedAirwayMs, selectElapsedMs } from "../selectors/sessionSelectors";
import { deviceStateChanged } from "../slices/deviceSlice";
import { audibleBeatMeasured, audibleBreathMeasured } from "../slices/liveSlice";

const MAX_BEAT_DRIFT_MS = 80;
const MAX_BREATH_DRIFT_MS = 250;

/** A seek is audible, so the beat pulse and the breath ring follow the player, never the reverse. */
export function alignDisplayWithTrack({ track, positionMs }: TrackProgress): AppThunk {
  return (dispatch, getState) => {
    const state = getState();
    const originMs = Math.round(selectElapsedMs(state) - positionMs + TRACK_LEAD_IN_MS);

    if (track.clickRateBpm !== null) {
      const driftMs = getDriftMs(state.live.beatOriginMs, originMs, MINUTE_MS / track.clickRateBpm);
      if (driftMs > MAX_BEAT_DRIFT_MS) dispatch(audibleBeatMeasured(originMs));
    }

    const airwayMs = selectAdvancedAirwayMs(state);
    const breathOriginMs = selectBreathOriginMs(state);
    if (airwayMs !== null && breathOriginMs !== null) {
      const driftMs = getDriftMs(breathOriginMs, originMs, BREATH_INTERVAL_MS);
      if (driftMs > MAX_BREATH_DRIFT_MS) dispatch(audibleBreathMeasured({ airwayMs, originMs }));
    }
  };
}

/** Android lists voices that are not installed, so only speaking shows whether one works. */
export function speakText(text: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { services }) => {
    try {
      await services.speech.speakText(text, getState().settings.language);
    } catch (error) {
      services.logFailure(error);
      dispatch(deviceStateChanged({ hasVoice: false }));
    }
  };
}
