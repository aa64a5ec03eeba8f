import * as fc from 'fast-check';
import { err, ok } from 'neverthrow';
import { describe, expect, test } from 'vitest';
import { emit, phone } from '../../../test/fakes/audio-api';
import { pass, startEachTestOnAFreshPhone } from '../../../test/fakes/fresh-phone';
import { engine } from '../../../test/fakes/speech';

startEachTestOnAFreshPhone();

const WORD = { text: 'ship', language: 'en', rate: 1, pitch: 1, volume: 1 } as const;

/** The real recorder over the real phone adapter, with an analyser that only keeps what it is given. */
async function openRecorder({ hasScorer = true } = {}) {
  const { microphone } = await import('@/device/microphone/microphone');
  const { speak } = await import('@/device/speech/speak');
  const { IDLE, Recorder } = await import('./recorder');
  phone.room = (timeS) => 0.1 * Math.sin(2 * Math.PI * 200 * timeS);

  const screen = { state: IDLE, levels: [] as number[], takes: [] as any[], analysedMs: 0 };
  const createAnalyser = () => {
    screen.analysedMs = 0;
    return {
      push: (samples: Float32Array, rateHz: number) =>
        void (screen.analysedMs += (1000 * samples.length) / rateHz),
      finish: () => ({ durationMs: screen.analysedMs, startsMidSpeech: false }) as any,
    };
  };
  const recorder = new Recorder({
    microphone,
    createAnalyser: async () => (hasScorer ? ok(createAnalyser()) : err('unreadable')),
    onLevel: (level) => screen.levels.push(level),
    onState: (state) => (screen.state = state),
    onTake: (take) => screen.takes.push(take),
  });
  const press = () => recorder.pressIn(Date.now());
  const release = () => {
    recorder.pressOut(Date.now());
    recorder.press();
  };
  const hold = async (durationMs: number) => {
    press();
    await pass(durationMs);
    release();
  };
  const expectRest = async (failure: string | null, takes = 0) => {
    await pass(1000);
    expect(screen.state).toMatchObject({ phase: 'idle', failure });
    expect(screen.takes).toHaveLength(takes);
    expect(phone).toMatchObject({ isRecording: false, category: 'playback', observesInterruptions: false });
    expect(phone.listeners.size).toBe(0);
  };
  return { recorder, screen, press, release, hold, expectRest, speak };
}

describe('a hold', () => {
  test('gives the cue only once audio flows, and analyses while the learner speaks', async () => {
    const { screen, press } = await openRecorder();
    phone.startDelayMs = 300;
    press();
    await pass(320);
    expect(screen.state.phase).toBe('starting');
    await pass(680);
    expect(screen.state.phase).toBe('listening');
    expect(screen.analysedMs).toBeGreaterThan(650);
    expect(screen.levels.at(-1)).toBeGreaterThan(0.7);
    expect(phone).toMatchObject({
      category: 'playAndRecord',
      options: expect.arrayContaining(['defaultToSpeaker']),
    });
  });

  test('keeps a short tail and the buffer that comes after the stop', async () => {
    const { screen, hold, expectRest } = await openRecorder();
    await hold(1010);
    await expectRest(null, 1);
    expect(screen.takes[0].durationMs).toBeCloseTo(1010 - phone.startDelayMs + 100, 0);
    expect(screen.levels.at(-1)).toBe(0);
  });

  test.each([8000, 16_000, 44_100, 48_000])(
    'ends at 5 s of input at %i Hz, while still held',
    async (rateHz) => {
      const { screen, press, release, expectRest } = await openRecorder();
      phone.inputRateHz = rateHz;
      press();
      await pass(6000);
      await expectRest(null, 1);
      expect(screen.takes[0].durationMs).toBeCloseTo(5000, 0);
      release();
      await expectRest(null, 1);
    },
  );

  test('carries on when a Bluetooth headset changes the rate', async () => {
    const { screen, press, release, expectRest } = await openRecorder();
    press();
    await pass(600);
    phone.inputRateHz = 16_000;
    await pass(600);
    release();
    await expectRest(null, 1);
    expect(screen.takes[0].durationMs).toBeCloseTo(1180, 0);
  });

  test('released before the recorder has started leaves it closed', async () => {
    const { hold, expectRest } = await openRecorder();
    phone.startDelayMs = 700;
    await hold(400);
    await expectRest('released-early');
  });

  test('waits out a waking microphone, but not a muted one', async () => {
    const { screen, press } = await openRecorder();
    phone.room = () => 0;
    press();
    await pass(350);
    expect(screen.state.phase).toBe('starting');
    await pass(150);
    expect(screen.state.phase).toBe('listening');
  });
});

describe('a tap', () => {
  test('records until the next one', async () => {
    const { screen, hold, expectRest } = await openRecorder();
    await hold(60);
    await pass(1500);
    expect(screen.state).toMatchObject({ phase: 'listening', mode: 'tap' });
    await hold(400);
    await expectRest(null, 1);
  });

  test('twice in a hurry gives no take', async () => {
    const { hold, expectRest } = await openRecorder();
    await hold(30);
    await hold(30);
    await expectRest('released-early');
  });

  test('from a screen reader, which sends no touches, starts and stops', async () => {
    const { recorder, screen, expectRest } = await openRecorder();
    recorder.press();
    await pass(1000);
    expect(screen.state).toMatchObject({ phase: 'listening', mode: 'tap' });
    recorder.press();
    await expectRest(null, 1);
  });
});

describe('permission', () => {
  test.each([
    [true, 'permission-granted'],
    [false, 'permission-denied'],
  ])('a prompt in the middle of a hold records nothing (allowed: %s)', async (allow, failure) => {
    const { recorder, hold, expectRest } = await openRecorder();
    phone.permission = 'unasked';
    await hold(400);
    // The prompt takes the foreground.
    recorder.interrupt();
    await pass(20_000);
    phone.answerPrompt!(allow);
    await expectRest(failure);
  });

  test.each(['ios', 'android'] as const)(
    '%s is asked once, and a later grant in Settings counts',
    async (os) => {
      const { hold, expectRest } = await openRecorder();
      Object.assign(phone, { os, permission: 'unasked' });
      await hold(400);
      phone.answerPrompt!(false);
      await expectRest('permission-denied');
      await hold(1000);
      await expectRest('permission-denied');
      expect(phone.prompts).toBe(1);
      phone.permission = 'granted';
      await hold(1000);
      await expectRest(null, 1);
    },
  );

  test('a permanent denial that Android calls undetermined is a denial', async () => {
    const { hold, expectRest } = await openRecorder();
    Object.assign(phone, { os: 'android', permission: 'denied-for-good' });
    await hold(1000);
    await expectRest('permission-denied');
    expect(phone.prompts).toBe(0);
  });
});

describe('a take is discarded', () => {
  type Rig = Awaited<ReturnType<typeof openRecorder>>;
  const causes: [string, (rig: Rig) => unknown, string | null][] = [
    ['a call', () => emit('interruption', { type: 'began' }), 'interrupted'],
    ['a headset going in', () => emit('routeChange', { reason: 'NewDeviceAvailable' }), 'interrupted'],
    ['a headset coming out', () => emit('routeChange', { reason: 'OldDeviceUnavailable' }), 'interrupted'],
    ['the background', ({ recorder }) => recorder.interrupt(), 'interrupted'],
    ['leaving the screen', ({ recorder }) => recorder.cancel(), null],
    ['Listen', ({ speak }) => void speak(WORD), 'interrupted'],
  ];

  describe.each([
    ['starting', 50],
    ['listening', 800],
  ])('while %s', (_, afterMs) => {
    test.each(causes)('by %s', async (_name, cause, failure) => {
      const rig = await openRecorder();
      rig.press();
      await pass(afterMs);
      cause(rig);
      await rig.expectRest(failure);
      rig.release();
      await rig.expectRest(failure);
      await rig.hold(1000);
      await rig.expectRest(null, 1);
    });
  });

  test('by an error of the recorder', async () => {
    const { press, expectRest } = await openRecorder();
    press();
    await pass(800);
    phone.raiseRecorderError!();
    await expectRest('interrupted');
  });

  test.each([
    [0, 'unavailable'],
    [800, 'interrupted'],
  ])('when the microphone falls silent after %i ms with no word of why', async (afterMs, failure) => {
    const { recorder, expectRest } = await openRecorder();
    recorder.start('tap');
    await pass(afterMs);
    phone.delivers = false;
    await pass(5000);
    await expectRest(failure);
  });
});

test('speech stops before the microphone opens', async () => {
  const { screen, press, speak } = await openRecorder();
  const spoken = speak(WORD);
  await pass(100);
  expect(engine.queue).toHaveLength(1);
  press();
  await pass(1);
  expect(engine.queue).toHaveLength(0);
  expect(await spoken).toBe('stopped');
  await pass(300);
  expect(screen.state.phase).toBe('listening');
});

test('a recorder that cannot start says so', async () => {
  const { hold, expectRest } = await openRecorder();
  phone.startFails = true;
  await hold(1000);
  await expectRest('unavailable');
});

test('without its scorer, the microphone is never opened', async () => {
  const { screen, hold, expectRest } = await openRecorder({ hasScorer: false });
  await hold(1000);
  await expectRest('scorer-missing');
  expect(screen.levels).toEqual([0]);
});

test('whatever happens, in any order, the microphone ends up closed', async () => {
  const { recorder, screen, press, release, speak } = await openRecorder();
  const events = [
    press,
    release,
    () => recorder.start('tap'),
    () => recorder.interrupt(),
    () => recorder.cancel(),
    () => emit('interruption', { type: 'began' }),
    () => void speak(WORD),
  ];
  const step = fc.tuple(fc.constantFrom(...events), fc.constantFrom(0, 5, 60, 130, 400));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 12 }), async (steps) => {
      for (const [happen, waitMs] of steps) {
        happen();
        await pass(waitMs);
        expect(phone.isRecording && engine.queue.length > 0).toBe(false);
      }
      await pass(6000);
      expect(screen.state.phase).toBe('idle');
      expect(phone).toMatchObject({ isRecording: false, category: 'playback' });
    }),
    { seed: 3, numRuns: 150 },
  );
});
