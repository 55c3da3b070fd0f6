import { getTrackVariants, synthesizeTrack } from "../src/audio/metronomeTrack";
import { encodeWav } from "../src/audio/wavFile";
import { MAX_RATE_BPM } from "../src/session/compressionRate";

// Prints the milliseconds of the slowest track, with no warm-up. The benchmark reads the output.
const durationsMs = getTrackVariants(MAX_RATE_BPM).map((track) => {
  const startMs = performance.now();
  encodeWav(synthesizeTrack(track));
  return performance.now() - startMs;
});
process.stdout.write(String(Math.max(...durationsMs)));
