/**
 * Stands in for react-native-audio-api 0.13, with the habits read from its source:
 * AudioRecorderCallback.cpp, IOSAudioRecorder.mm, AudioSessionManager.mm, MediaSessionManager.kt,
 * AudioBufferSourceNode.cpp and AudioBufferHostObject.cpp.
 */
const wait = (delayMs: number) => new Promise((resolve) => setTimeout(resolve, delayMs));

const initialPhone = () => ({
  os: 'ios' as 'ios' | 'android',
  permission: 'granted' as 'granted' | 'unasked' | 'denied' | 'denied-for-good',
  prompts: 0,
  /** Set while the permission prompt is showing. */
  answerPrompt: null as ((allow: boolean) => void) | null,
  startDelayMs: 120,
  startFails: false,
  /** Null: the rate that was asked for. */
  inputRateHz: null as number | null,
  /** Whether an open microphone delivers anything. */
  delivers: true,
  /** The sound in the room, by the second. */
  room: (_timeS: number): number => 0,
  isRecording: false,
  category: 'playback',
  options: [] as string[],
  isSessionActive: false,
  observesInterruptions: false,
  played: [] as { samples: Float32Array; rateHz: number; stopped: boolean; category: string }[],
  runningContexts: 0,
  listeners: new Set<{ name: string; callback: (event: any) => void }>(),
  raiseRecorderError: null as (() => void) | null,
});

export const phone = initialPhone();
export const resetPhone = () => void Object.assign(phone, initialPhone());

export function emit(name: 'interruption' | 'routeChange', event: object) {
  if (name === 'interruption' && !phone.observesInterruptions) return;
  for (const listener of phone.listeners) if (listener.name === name) listener.callback(event);
}

export const AudioManager = {
  async checkRecordingPermissions() {
    if (phone.permission === 'granted') return 'Granted';
    const hidesDenial = phone.os === 'android' && phone.permission === 'denied-for-good';
    return phone.permission === 'unasked' || hidesDenial ? 'Undetermined' : 'Denied';
  },
  async requestRecordingPermissions() {
    if (phone.permission === 'unasked' || (phone.os === 'android' && phone.permission === 'denied')) {
      phone.prompts++;
      const allowed = await new Promise<boolean>((resolve) => (phone.answerPrompt = resolve));
      phone.answerPrompt = null;
      phone.permission = allowed ? 'granted' : 'denied';
    }
    return phone.permission === 'granted' ? 'Granted' : 'Denied';
  },
  setAudioSessionOptions({ iosCategory = '', iosOptions = [] as string[] }) {
    const changed = iosCategory !== phone.category;
    Object.assign(phone, { category: iosCategory, options: iosOptions });
    if (changed) setTimeout(() => emit('routeChange', { reason: 'CategoryChange' }), 150);
  },
  async setAudioSessionActivity(isActive: boolean) {
    phone.isSessionActive = isActive;
  },
  observeAudioInterruptions(focus: string | boolean) {
    phone.observesInterruptions = focus !== false;
  },
  addSystemEventListener(name: string, callback: (event: any) => void) {
    const listener = { name, callback };
    phone.listeners.add(listener);
    return { remove: () => phone.listeners.delete(listener) };
  },
};

export class AudioRecorder {
  private listener: ((event: any) => void) | null = null;
  private format = { sampleRate: 0, bufferLength: 0 };
  private timer?: ReturnType<typeof setInterval>;
  private deliveredUntilS = 0;

  onAudioReady(format: typeof this.format, listener: (event: any) => void) {
    Object.assign(this, { format, listener });
    return { status: 'success' };
  }
  clearOnAudioReady = () => void (this.listener = null);
  onError = (listener: () => void) => void (phone.raiseRecorderError = listener);
  clearOnError = () => void (phone.raiseRecorderError = null);

  async start() {
    await wait(phone.startDelayMs);
    if (phone.startFails || phone.permission !== 'granted' || phone.category !== 'playAndRecord') {
      return { status: 'error', message: 'Failed to start native recorder' };
    }
    phone.isRecording = true;
    this.deliveredUntilS = Date.now() / 1000;
    this.timer = setInterval(() => {
      while (phone.delivers && this.waitingFrames() >= this.format.bufferLength) {
        const event = this.take(this.format.bufferLength);
        this.listener?.(event);
      }
    }, 10);
    return { status: 'success' };
  }

  async stop() {
    if (!phone.isRecording) return { status: 'error', message: 'Recorder is not in recording state.' };
    phone.isRecording = false;
    clearInterval(this.timer);
    // What is left goes out as an event, which reaches JavaScript after this promise.
    if (phone.delivers && this.waitingFrames() > 0) {
      const event = this.take(this.waitingFrames());
      setTimeout(() => this.listener?.(event), 15);
    }
    return { status: 'success' };
  }

  private rateHz = () => phone.inputRateHz ?? this.format.sampleRate;
  private waitingFrames = () => Math.round((Date.now() / 1000 - this.deliveredUntilS) * this.rateHz());

  private take(numFrames: number) {
    const sampleRate = this.rateHz();
    const startS = this.deliveredUntilS;
    const samples = Float32Array.from({ length: numFrames }, (_, at) => phone.room(startS + at / sampleRate));
    this.deliveredUntilS += numFrames / sampleRate;
    return { numFrames, buffer: { sampleRate, getChannelData: () => samples } };
  }
}

export class AudioContext {
  readonly destination = {};
  private readonly sampleRate: number;
  private isRunning = false;

  constructor({ sampleRate = 48_000 } = {}) {
    this.sampleRate = sampleRate;
  }

  async resume() {
    if (!this.isRunning) phone.runningContexts++;
    this.isRunning = true;
  }
  async suspend() {
    if (this.isRunning) phone.runningContexts--;
    this.isRunning = false;
  }

  createBuffer(_channels: number, length: number) {
    if (length <= 0) throw new Error('The number of frames is less than or equal to the minimum bound (0)');
    const samples = new Float32Array(length);
    // The whole underlying buffer is copied, whatever part of it the array views.
    return { samples, copyToChannel: (source: Float32Array) => samples.set(new Float32Array(source.buffer)) };
  }

  createBufferSource() {
    let record: (typeof phone.played)[number] | undefined;
    let timer: ReturnType<typeof setTimeout> | undefined;
    const source = {
      buffer: null as { samples: Float32Array } | null,
      onEnded: null as (() => void) | null,
      connect() {},
      disconnect() {},
      start: () => {
        // A buffer is played at the context's rate, not its own.
        const { samples } = source.buffer!;
        phone.played.push(
          (record = { samples, rateHz: this.sampleRate, stopped: false, category: phone.category }),
        );
        if (this.isRunning)
          timer = setTimeout(() => source.onEnded?.(), (1000 * samples.length) / this.sampleRate);
      },
      stop() {
        if (!record) throw new Error('Cannot call stop without calling start first');
        record.stopped = true;
        clearTimeout(timer);
      },
    };
    return source;
  }
}

/** Takes the file for raw floats. */
export async function decodeAudioData(file: ArrayBuffer, sampleRate: number) {
  return { sampleRate, getChannelData: () => new Float32Array(file) };
}
