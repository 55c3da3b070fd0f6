import { describeCue } from "../../format/describeCue";
import { runBestEffort } from "../../services/runBestEffort";
import { isCueCurrent, type SessionCue } from "../../session/sessionCues";
import type { Runtime } from "../runtime";
import {
  selectAreCuesEnabled,
  selectDisplayedElapsedMs,
  selectElapsedMs,
  selectSnapshot,
} from "../selectors/sessionSelectors";
import { speakText } from "../thunks/audioThunks";
import { observeChanges, observeCues } from "./observers";

/** An utterance counts as finished after this long, because its callback can be lost. */
const UTTERANCE_TIMEOUT_MS = 7000;

const CUE_KINDS_BY_PRIORITY: SessionCue["kind"][] = [
  "rhythmCheck",
  "handsOff",
  "prepare",
  "reminder",
  "elapsedTime",
];

/** Speaks one cue at a time, most urgent first, with the metronome ducked. */
export function startSpeechListener(runtime: Runtime): void {
  const { store, services, i18n } = runtime;
  let queuedCues: SessionCue[] = [];
  let activeUtterance: { deadlineMs: number } | null = null;

  function isVoiceEnabled(): boolean {
    return store.getState().settings.voiceOn && selectAreCuesEnabled(store.getState());
  }

  function enqueueCues(cues: SessionCue[]): void {
    if (!isVoiceEnabled()) return;
    // A waiting time announcement would be out of date after these cues.
    const waitingCues = queuedCues.filter((cue) => cue.kind !== "elapsedTime");
    queuedCues = [...waitingCues, ...cues].sort(comparePriority);
    if (!activeUtterance) speakNextCue();
  }

  function speakNextCue(): void {
    const state = store.getState();
    const snapshot = selectSnapshot(state);
    queuedCues = queuedCues.filter((cue) => isVoiceEnabled() && isCueCurrent(cue, snapshot));
    const cue = queuedCues.shift();
    const utterance = cue ? { deadlineMs: snapshot.elapsedMs + UTTERANCE_TIMEOUT_MS } : null;
    activeUtterance = utterance;
    runBestEffort(services, () => services.audio.setDucked(cue !== undefined));
    if (!cue) return;

    runBestEffort(services, async () => {
      await store.dispatch(speakText(describeCue(cue, i18n.t)));
      if (activeUtterance === utterance) speakNextCue();
    });
  }

  function abortUtterance(): void {
    runBestEffort(services, () => services.speech.stopSpeaking());
    speakNextCue();
  }

  observeChanges(runtime, selectElapsedMs, (elapsedMs) => {
    if (activeUtterance && elapsedMs > activeUtterance.deadlineMs) abortUtterance();
  });
  observeChanges(runtime, isVoiceEnabled, (isEnabled) => {
    if (activeUtterance && !isEnabled) abortUtterance();
  });
  observeCues(runtime, enqueueCues);
  observeChanges(
    runtime,
    (state) => state.live.timeReadoutRequestId,
    () => {
      enqueueCues([{ kind: "elapsedTime", elapsedMs: selectDisplayedElapsedMs(store.getState()) }]);
    },
  );
}

function comparePriority(first: SessionCue, second: SessionCue): number {
  return CUE_KINDS_BY_PRIORITY.indexOf(first.kind) - CUE_KINDS_BY_PRIORITY.indexOf(second.kind);
}
