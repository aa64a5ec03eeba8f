import type { Latch } from '../audio/latch';

/** `just-granted`: the system's prompt was shown, so the press that caused it is over. */
type MicrophoneAccess = 'granted' | 'just-granted' | 'denied';

/** `interrupted`: by a call, a headset, or a playback that began. */
export type CaptureEnd = 'stopped' | 'interrupted' | 'unavailable' | 'permission-denied';

/** Mono samples from -1 to 1. The array may be reused once the call returns. */
export type SampleListener = (samples: Float32Array, sampleRateHz: number) => void;

export interface Microphone {
  /** Shows the system's prompt at most once. */
  requestAccess(): Promise<MicrophoneAccess>;
  /**
   * Streams samples until `end` is set, by the caller or by a fault.
   * Resolves when the last sample has been delivered and the microphone is closed.
   */
  capture(onSamples: SampleListener, end: Latch<CaptureEnd>): Promise<void>;
}

/** 40 ms at 48 kHz: often enough for a smooth level meter. */
export const BUFFER_FRAMES = 1920;

/** How long to wait, after stopping, for the partly filled last buffer. */
export const LAST_BUFFER_WAIT_MS = 60;
