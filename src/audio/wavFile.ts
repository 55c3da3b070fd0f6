import { SAMPLE_RATE_HZ } from "./synthesis";

const HEADER_BYTES = 44;
const BYTES_PER_SAMPLE = 2;

/** Prefixes mono 16-bit samples with a WAV header, in one native copy and no per-sample work. */
export function encodeWav(samples: Int16Array): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(HEADER_BYTES + samples.byteLength);
  const header = new DataView(bytes.buffer);
  const textEncoder = new TextEncoder();

  bytes.set(textEncoder.encode("RIFF"), 0);
  header.setUint32(4, bytes.length - 8, true);
  bytes.set(textEncoder.encode("WAVEfmt "), 8);
  header.setUint32(16, 16, true); // format chunk size
  header.setUint16(20, 1, true); // linear PCM
  header.setUint16(22, 1, true); // channel count
  header.setUint32(24, SAMPLE_RATE_HZ, true);
  header.setUint32(28, SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, true);
  header.setUint16(32, BYTES_PER_SAMPLE, true);
  header.setUint16(34, BYTES_PER_SAMPLE * 8, true);
  bytes.set(textEncoder.encode("data"), 36);
  header.setUint32(40, samples.byteLength, true);

  new Int16Array(bytes.buffer, HEADER_BYTES).set(samples);
  return bytes;
}
