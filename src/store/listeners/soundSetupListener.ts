import { runBestEffort } from "../../services/runBestEffort";
import type { Runtime } from "../runtime";
import { selectIsTrackPlaying } from "../selectors/audioSelectors";
import { selectAreCuesEnabled } from "../selectors/sessionSelectors";
import { observeValue } from "./observers";

/** Keeps synthesis out of the launch and out of each tap on the rate stepper. */
const PREPARE_DELAY_MS = 400;

/** Prepares the sounds ahead of their first use, and keeps audio alive on the lock screen. */
export function startSoundSetupListener(runtime: Runtime): void {
  const { services, i18n } = runtime;
  let prepareTimer: ReturnType<typeof setTimeout> | undefined;
  let isOnLockScreen = false;

  observeValue(
    runtime,
    (state) => state.settings.metronomeRate,
    (rateBpm) => {
      clearTimeout(prepareTimer);
      prepareTimer = setTimeout(
        () => runBestEffort(services, () => services.audio.prepareSounds(rateBpm)),
        PREPARE_DELAY_MS,
      );
    },
  );

  observeValue(
    runtime,
    (state) => ({
      areCuesEnabled: selectAreCuesEnabled(state),
      isForeground: state.device.isForeground,
      // A track that starts to play is the time to try again after a failure.
      isTrackPlaying: selectIsTrackPlaying(state),
    }),
    async ({ areCuesEnabled, isForeground }) => {
      if (areCuesEnabled === isOnLockScreen) return;
      // Android can start the playback service only from the foreground.
      if (areCuesEnabled && !isForeground) return;
      isOnLockScreen = areCuesEnabled;
      try {
        await services.audio.setLockScreenTitle(
          areCuesEnabled ? i18n.t("cues.lockScreenTitle") : null,
        );
      } catch (error) {
        isOnLockScreen = false;
        throw error;
      }
    },
  );
}
