import { err, ok, type Result } from 'neverthrow';
import { Latch } from '@/device/audio/latch';
import type { CaptureEnd, Microphone } from '@/device/microphone/types';
import type { Take, TakeAnalyser } from '@/scoring';
import type { RecordingFailure } from './failures';
import { meterLevel } from './level';

const MAX_TAKE_MS = 5000;
/** Fingers lift with the last sound, which is then still on its way from the microphone. */
const TAIL_MS = 100;
/** A microphone that is waking up gives zeros. Zeros for longer are a muted one, and the scorer says so. */
const WAKING_MS = 300;
/** A microphone that gives nothing for this long has gone. */
const STALL_MS = 5000;

export type TakePhase = 'starting' | 'listening' | 'finishing';

type Analyser = Pick<TakeAnalyser, 'push' | 'finish'>;

export interface TakeDevices {
  microphone: Microphone;
  createAnalyser(): Promise<Result<Analyser, unknown>>;
  /** `listening` comes only once audio flows: it is the learner's cue. */
  onPhase(phase: TakePhase): void;
  /** 0–1, for each buffer. */
  onLevel(level: number): void;
}

/** One take, from the press until the microphone has closed. */
export class TakeSession {
  readonly result: Promise<Result<Take, RecordingFailure>>;

  private phase: TakePhase = 'starting';
  private readonly end = new Latch<CaptureEnd>();
  private failure: RecordingFailure | undefined;
  private wakingMs = 0;
  private recordedMs = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly devices: TakeDevices) {
    this.result = this.run()
      .catch(() => err<Take, RecordingFailure>('unavailable'))
      .finally(() => clearTimeout(this.timer));
  }

  /** The learner is done. */
  finish(): void {
    if (this.phase === 'starting') return this.fail('released-early');
    if (this.phase === 'finishing') return;
    this.enter('finishing');
    this.after(TAIL_MS, () => this.end.set('stopped'));
  }

  /** Closes the microphone and gives no take. */
  discard(): void {
    this.fail('interrupted');
  }

  private async run(): Promise<Result<Take, RecordingFailure>> {
    const { microphone, createAnalyser } = this.devices;
    // What the learner told the prompt outranks the release, or the trip to the background, that it caused.
    const access = await microphone.requestAccess();
    if (access !== 'granted') return err(access === 'denied' ? 'permission-denied' : 'permission-granted');

    const analyser = await createAnalyser();
    if (analyser.isErr()) return err('scorer-missing');
    if (this.failure) return err(this.failure);

    this.after(STALL_MS, () => this.fail('unavailable'));
    await microphone.capture((samples, rateHz) => this.receive(analyser.value, samples, rateHz), this.end);

    const end = await this.end.promise;
    if (this.failure) return err(this.failure);
    if (end !== 'stopped') return err(end);
    const take = analyser.value.finish();
    return take.startsMidSpeech ? err('spoke-early') : ok(take);
  }

  private receive(analyser: Analyser, samples: Float32Array, sampleRateHz: number): void {
    if (this.failure) return;
    if (this.phase !== 'finishing') this.after(STALL_MS, () => this.fail('interrupted'));
    if (this.phase !== 'starting') return this.record(analyser, samples, sampleRateHz);

    this.wakingMs += (1000 * samples.length) / sampleRateHz;
    // The zeros are dropped, or they would pass for a pause before a word that had already begun.
    const firstSound = samples.findIndex((sample) => sample !== 0);
    if (this.end.isSet || (firstSound < 0 && this.wakingMs < WAKING_MS)) return;
    this.enter('listening');
    this.record(analyser, samples.subarray(Math.max(0, firstSound)), sampleRateHz);
  }

  private record(analyser: Analyser, samples: Float32Array, sampleRateHz: number): void {
    const room = Math.round(((MAX_TAKE_MS - this.recordedMs) * sampleRateHz) / 1000);
    const kept = samples.subarray(0, Math.max(0, room));
    this.recordedMs += (1000 * kept.length) / sampleRateHz;
    this.devices.onLevel(meterLevel(kept));
    if (kept.length > 0) analyser.push(kept, sampleRateHz);
    if (kept.length >= room) {
      this.enter('finishing');
      this.end.set('stopped');
    }
  }

  private fail(failure: RecordingFailure): void {
    this.failure ??= failure;
    this.enter('finishing');
    this.end.set('stopped');
  }

  private enter(phase: TakePhase): void {
    if (phase === this.phase) return;
    this.phase = phase;
    this.devices.onPhase(phase);
  }

  private after(delayMs: number, action: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, delayMs);
  }
}
