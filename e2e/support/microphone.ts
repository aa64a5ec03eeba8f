import { writeFileSync } from 'node:fs';
import { expect, type Locator, type Page } from '@playwright/test';
import { SAMPLE_RATE_HZ } from '@/scoring';
import { encodeRecording } from '@/storage/wav';
import { readClip } from '../../tools/corpus/corpus';

declare global {
  interface Window {
    microphoneTracks: MediaStreamTrack[];
  }
}

/** Room for the recorder to start and to give its cue. */
const LEAD_IN_MS = 600;
const LEAD_OUT_MS = 250;

/** A file that `readClip` can read, or samples at 16 kHz. */
export type Recording = string | Float32Array;

/** A very quiet room. Real microphones never give exact zeros. */
export function silence(durationMs: number): Float32Array {
  let seed = 1;
  return Float32Array.from({ length: (durationMs * SAMPLE_RATE_HZ) / 1000 }, () => {
    seed = (seed * 48_271) % 2_147_483_647;
    return (seed / 2_147_483_647 - 0.5) * 6e-4;
  });
}

/** Runs in the page, and only watches: the real microphone path stays in place. */
export function installMicrophoneWatcher() {
  const devices = navigator.mediaDevices;
  if (!devices) return;
  const open = devices.getUserMedia.bind(devices);
  window.microphoneTracks = [];
  devices.getUserMedia = async (constraints) => {
    const stream = await open(constraints);
    window.microphoneTracks.push(...stream.getTracks());
    return stream;
  };
}

/** Chromium's fake microphone plays `file` from its start each time that the app opens it. */
export class Microphone {
  readonly button: Locator;
  readonly cue: Locator;

  constructor(
    private readonly page: Page,
    private readonly file: string,
  ) {
    this.button = page.getByTestId('record').filter({ visible: true });
    this.cue = page.getByText('Speak now').filter({ visible: true }).first();
  }

  /** Sets what the microphone hears in the next take, and returns how long that lasts, in ms. */
  async load(recording: Recording, leadInMs = LEAD_IN_MS): Promise<number> {
    const samples = typeof recording === 'string' ? await readClip(recording) : recording;
    const durationMs = leadInMs + Math.ceil((1000 * samples.length) / SAMPLE_RATE_HZ) + LEAD_OUT_MS;
    const track = silence(durationMs + 6000);
    const start = (leadInMs * SAMPLE_RATE_HZ) / 1000;
    samples.forEach((sample, index) => (track[start + index] += sample));
    writeFileSync(this.file, encodeRecording(track));
    return durationMs;
  }

  /** Holds the record button while the recording plays, then lets go. */
  async say(recording: Recording, leadInMs = LEAD_IN_MS) {
    const durationMs = await this.load(recording, leadInMs);
    await this.hold();
    await this.cue.waitFor();
    await this.page.waitForTimeout(durationMs);
    await this.release();
    await this.expectClosed();
  }

  async hold() {
    await this.button.hover();
    await this.page.mouse.down();
  }

  async release() {
    await this.page.mouse.up();
  }

  /** Sets what the browser has on record for this site. */
  async setPermission(setting: 'granted' | 'denied' | 'prompt') {
    const session = await this.page.context().newCDPSession(this.page);
    const { targetInfo } = await session.send('Target.getTargetInfo');
    await session.send('Browser.setPermission', {
      permission: { name: 'microphone' },
      setting,
      browserContextId: targetInfo.browserContextId,
    });
  }

  timesOpened = (): Promise<number> => this.page.evaluate(() => window.microphoneTracks.length);

  async expectClosed() {
    const openTracks = () =>
      this.page.evaluate(() => window.microphoneTracks.filter((track) => track.readyState === 'live').length);
    await expect.poll(openTracks, 'the microphone is closed').toBe(0);
    await expect(this.cue).toBeHidden();
  }
}
