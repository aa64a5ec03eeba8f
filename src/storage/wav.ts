import { SAMPLE_RATE_HZ } from '@/scoring';
import { clamp } from '@/scoring/numbers';

const HEADER_BYTES = 44;
const FULL_SCALE = 32767;

/** The one layout that the app writes and reads: 16-bit PCM, mono, at the scorer's rate. */
function header(dataBytes: number): Uint8Array {
  const bytes = Uint8Array.from('RIFF....WAVEfmt ....................data....', (c) => c.charCodeAt(0));
  const view = new DataView(bytes.buffer);
  view.setUint32(4, HEADER_BYTES - 8 + dataBytes, true);
  view.setUint32(16, 16, true); // size of the format chunk
  view.setUint16(20, 1, true); // PCM
  view.setUint16(22, 1, true); // channels
  view.setUint32(24, SAMPLE_RATE_HZ, true);
  view.setUint32(28, SAMPLE_RATE_HZ * 2, true); // bytes a second
  view.setUint16(32, 2, true); // bytes a sample
  view.setUint16(34, 16, true); // bits a sample
  view.setUint32(40, dataBytes, true);
  return bytes;
}

export function encodeRecording(samples: Float32Array): Uint8Array {
  const bytes = new Uint8Array(HEADER_BYTES + samples.length * 2);
  bytes.set(header(samples.length * 2));
  // Typed arrays are little-endian on every supported processor, as WAV is.
  const pcm = new Int16Array(bytes.buffer, HEADER_BYTES);
  for (let index = 0; index < samples.length; index++) {
    pcm[index] = Math.round(clamp(samples[index], -1, 1) * FULL_SCALE);
  }
  return bytes;
}

export const isRecording = (bytes: Uint8Array): boolean =>
  bytes.length > HEADER_BYTES &&
  bytes.length % 2 === 0 &&
  header(bytes.length - HEADER_BYTES).every((byte, index) => byte === bytes[index]);

export function decodeRecording(bytes: Uint8Array): Float32Array {
  const pcm = new Int16Array(new Uint8Array(bytes).buffer, HEADER_BYTES);
  return Float32Array.from(pcm, (value) => value / FULL_SCALE);
}
