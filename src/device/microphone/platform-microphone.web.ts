import { Latch } from '../audio/latch';
import { CAPTURE_PROCESSOR, CAPTURE_WORKLET } from './capture-worklet';
import {
  BUFFER_FRAMES,
  LAST_BUFFER_WAIT_MS,
  type CaptureEnd,
  type Microphone,
  type SampleListener,
} from './types';

// Each of these would change the very sounds that are being scored.
const CONSTRAINTS = { audio: { echoCancellation: false, noiseSuppression: false, autoGainControl: false } };

/** Chromium never frees a context that closes before its worklet has been disconnected and has run to its end. */
const CLOSE_DELAY_MS = 250;

/** Some browsers still say "prompt" after the learner has answered for this visit. */
let answerThisVisit: 'granted' | 'denied' | undefined;

/** Chromium never frees one of these, so it is asked again only while it does not say "granted". */
let permission: PermissionStatus | undefined;

const isRefusal = (error: unknown): boolean =>
  error instanceof DOMException && error.name === 'NotAllowedError';

function closeStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) {
    // A listener left on a track would keep the whole take in memory with it.
    track.onended = track.onmute = null;
    track.stop();
  }
}

async function createCaptureNode(context: AudioContext): Promise<AudioWorkletNode> {
  const url = URL.createObjectURL(new Blob([CAPTURE_WORKLET], { type: 'text/javascript' }));
  await context.audioWorklet.addModule(url).finally(() => URL.revokeObjectURL(url));
  return new AudioWorkletNode(context, CAPTURE_PROCESSOR, { numberOfOutputs: 0 });
}

async function stream(
  node: AudioWorkletNode,
  input: MediaStream,
  onSamples: SampleListener,
  end: Latch<CaptureEnd>,
): Promise<void> {
  const context = node.context as AudioContext;
  const drained = new Latch<true>();
  const interrupt = (): void => end.set('interrupted');

  // A headset that is pulled out ends the track; a call mutes it.
  for (const track of input.getTracks()) track.onended = track.onmute = interrupt;
  node.port.onmessage = ({ data }: MessageEvent<Float32Array>) => {
    if (data.length > 0) onSamples(data, context.sampleRate);
    if (data.length < BUFFER_FRAMES) drained.set(true);
  };
  const source = context.createMediaStreamSource(input);
  source.connect(node);
  // Safari starts a context only now that the page is capturing.
  context.resume().catch(interrupt);

  await end.promise;
  node.port.postMessage('stop');
  await drained.within(LAST_BUFFER_WAIT_MS, true);
  node.port.onmessage = null;
  source.disconnect();
}

export const platformMicrophone: Microphone = {
  async requestAccess() {
    if (permission?.state !== 'granted')
      permission = await navigator.permissions.query({ name: 'microphone' });
    const { state } = permission;
    if (state !== 'prompt') return state;
    if (answerThisVisit) return answerThisVisit;
    try {
      closeStream(await navigator.mediaDevices.getUserMedia(CONSTRAINTS));
      answerThisVisit = 'granted';
      return 'just-granted';
    } catch (error) {
      if (!isRefusal(error)) throw error;
      return (answerThisVisit = 'denied');
    }
  },

  async capture(onSamples, end) {
    const context = new AudioContext();
    let input: MediaStream | undefined;
    try {
      // The node comes first, so that nothing is lost between opening the microphone and listening to it.
      const node = await createCaptureNode(context);
      if (end.isSet) return;
      input = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
      await stream(node, input, onSamples, end);
    } catch (error) {
      end.set(isRefusal(error) ? 'permission-denied' : 'unavailable');
    } finally {
      if (input) closeStream(input);
      setTimeout(() => void context.close(), CLOSE_DELAY_MS);
    }
  },
};
