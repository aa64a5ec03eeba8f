import type { Page } from '@playwright/test';
import { readClip } from '../tools/corpus/corpus';
import { clipOf, expect, silence, test } from './support';

const SHEEP = clipOf('en.sheep');
const INTERRUPTED = 'The recording was interrupted';

/** Makes the browser take this long to open the microphone. */
function delayMicrophone(page: Page, delayMs: number) {
  return page.evaluate((ms) => {
    const open = navigator.mediaDevices.getUserMedia;
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      await new Promise((resolve) => setTimeout(resolve, ms));
      return open(constraints);
    };
  }, delayMs);
}

/** Replaces the microphone with a speaker inside the page, whose timing is exact. */
function speakInPage(page: Page, samples: Float32Array, begins: 'at the cue' | 'already') {
  return page.evaluate(
    ({ word, room, waitsForCue }) => {
      navigator.mediaDevices.getUserMedia = async () => {
        const context = new AudioContext({ sampleRate: 16_000 });
        const input = context.createMediaStreamDestination();
        const play = (sound: number[], loop: boolean) => {
          const buffer = context.createBuffer(1, sound.length, context.sampleRate);
          buffer.getChannelData(0).set(sound);
          const source = new AudioBufferSourceNode(context, { buffer, loop });
          source.connect(input);
          source.start();
        };
        // Once the app is connected.
        setTimeout(() => {
          play(room, true);
          if (!waitsForCue) play(word, false);
        }, 50);
        new MutationObserver((_, observer) => {
          if (!waitsForCue || !document.body.textContent.includes('Speak now')) return;
          observer.disconnect();
          play(word, false);
        }).observe(document.body, { subtree: true, childList: true, characterData: true });
        return input.stream;
      };
    },
    { word: [...samples], room: [...silence(1000)], waitsForCue: begins === 'at the cue' },
  );
}

test.beforeEach(async ({ page, microphone }) => {
  await page.goto('/practice/en.ee.sheep');
  await microphone.button.waitFor();
});

test('a tap starts a take and another ends it, while the meter follows the voice', async ({
  app,
  microphone,
  page,
}) => {
  const durationMs = await microphone.load(SHEEP);
  const widestMeter = page.evaluate(async () => {
    const widths: number[] = [];
    for (;;) {
      await new Promise(requestAnimationFrame);
      const meter = document.querySelector('[data-testid="level-meter"]');
      if (meter) widths.push(meter.getBoundingClientRect().width);
      else if (widths.length > 0) return Math.max(...widths) / Math.min(...widths);
    }
  });
  await microphone.button.click();
  await expect(app.text('Tap to finish')).toBeVisible();
  await page.waitForTimeout(durationMs);
  await microphone.button.click();

  expect(await app.total()).toBeGreaterThanOrEqual(70);
  expect(await widestMeter).toBeGreaterThan(1.15);
  await microphone.expectClosed();
});

for (const key of ['Space', 'Enter']) {
  test(`${key} holds the button as a finger does, though the key repeats`, async ({
    app,
    microphone,
    page,
  }) => {
    const durationMs = await microphone.load(SHEEP);
    await microphone.button.focus();
    await page.keyboard.down(key);
    await microphone.cue.waitFor();
    await page.keyboard.down(key);
    await page.waitForTimeout(durationMs);
    await page.keyboard.up(key);
    expect(await app.total()).toBeGreaterThanOrEqual(70);
    await microphone.expectClosed();
  });
}

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, isMobile: true });

  test('a finger that drifts is still holding', async ({ app, context, microphone, page }) => {
    const durationMs = await microphone.load(SHEEP);
    const { x, y } = (await microphone.button.boundingBox())!;
    const session = await context.newCDPSession(page);
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchStart',
      touchPoints: [{ x: x + 50, y: y + 50 }],
    });
    await microphone.cue.waitFor();
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: [{ x: x + 60, y: y - 20 }],
    });
    await page.waitForTimeout(durationMs);
    await expect(app.text('Release to finish')).toBeVisible();
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    expect(await app.total()).toBeGreaterThanOrEqual(70);
    expect(await microphone.timesOpened()).toBe(1);
  });

  test('a tap is not undone by the mouse events that follow it', async ({ app, microphone, page }) => {
    const durationMs = await microphone.load(SHEEP);
    await microphone.button.tap();
    await microphone.cue.waitFor();
    await page.waitForTimeout(durationMs);
    await microphone.button.tap();
    expect(await app.total()).toBeGreaterThanOrEqual(70);
    expect(await microphone.timesOpened()).toBe(1);
  });
});

test('Retry records again with one touch, and the take ends by itself at 5 s', async ({
  app,
  microphone,
}) => {
  await microphone.say(SHEEP);
  await app.total();
  await app.button('Retry').click();
  await microphone.cue.waitFor();
  await expect(app.result.getByText('your last try')).toBeVisible();
  await microphone.expectClosed();
});

test('a hold past the 5 s limit is scored once', async ({ app, microphone }) => {
  await microphone.load(SHEEP);
  await microphone.hold();
  expect(await app.total()).toBeGreaterThanOrEqual(70);
  await microphone.expectClosed();
  await microphone.release();
  await app.closeResult();
  await app.openProgress('English');
  await expect(app.attempts).toHaveCount(1);
  expect(await microphone.timesOpened()).toBe(1);
});

test('a stray tap closes the microphone again and saves nothing', async ({ app, microphone }) => {
  await microphone.button.click();
  await expect(app.text('Too quiet or too short')).toBeVisible();
  await microphone.expectClosed();
  await app.expectNoAttempts();
});

test('a release before the recorder has started closes it when it does', async ({
  app,
  microphone,
  page,
}) => {
  await delayMicrophone(page, 2500);
  await microphone.hold();
  await page.waitForTimeout(900);
  await microphone.release();
  await expect(app.text('Keep holding until the signal')).toBeVisible();
  await microphone.expectClosed();
  await app.expectNoAttempts();
});

test('the first permission prompt ends the hold, and the next hold records', async ({
  app,
  microphone,
  page,
}) => {
  await microphone.setPermission('prompt');
  await delayMicrophone(page, 2000);
  await microphone.hold();
  await page.waitForTimeout(500);
  await microphone.release();
  await microphone.setPermission('granted');
  await expect(app.text('The microphone is ready')).toBeVisible();
  await microphone.expectClosed();

  await microphone.say(SHEEP);
  await expect(app.result.getByText('First try at this word')).toBeVisible();
});

test('after a denial the browser is not asked again, and a later grant counts', async ({
  app,
  microphone,
}) => {
  await microphone.setPermission('denied');
  await microphone.button.click();
  await expect(app.button('Open settings')).toBeVisible();
  await microphone.button.click();
  await expect(app.button('Open settings')).toBeVisible();
  expect(await microphone.timesOpened()).toBe(0);

  await microphone.setPermission('granted');
  await microphone.say(SHEEP);
  await expect(app.result.getByText('First try at this word')).toBeVisible();
});

test('a device with no microphone says so', async ({ app, microphone, page }) => {
  await page.evaluate(() => {
    navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('None', 'NotFoundError'));
  });
  await microphone.button.click();
  await expect(app.text('The microphone could not be opened')).toBeVisible();
});

const INTERRUPTIONS = {
  'a call': () => window.microphoneTracks.at(-1)!.dispatchEvent(new Event('mute')),
  'a headset coming out': () => window.microphoneTracks.at(-1)!.dispatchEvent(new Event('ended')),
  'going to the background': () => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  },
};

for (const [cause, interrupt] of Object.entries(INTERRUPTIONS)) {
  test(`${cause} discards the take`, async ({ app, microphone, page }) => {
    const durationMs = await microphone.load(SHEEP);
    await microphone.hold();
    await microphone.cue.waitFor();
    await page.waitForTimeout(durationMs);
    await page.evaluate<unknown>(interrupt);
    await expect(app.text(INTERRUPTED)).toBeVisible();
    await microphone.expectClosed();
    await microphone.release();
    await app.expectNoAttempts();
  });
}

test('leaving the screen discards the take', async ({ app, microphone, page }) => {
  const durationMs = await microphone.load(SHEEP);
  await microphone.button.click();
  await microphone.cue.waitFor();
  await page.waitForTimeout(durationMs);
  await app.button('Back').click();
  await microphone.expectClosed();
  await app.expectNoAttempts();
});

test('speech that is still playing stops before the take', async ({ app, microphone, speech }) => {
  await speech.speakSlowly();
  await app.button('Listen').click();
  await expect.poll(speech.last).toMatchObject({ text: 'sheep', cancelled: false });
  await microphone.hold();
  await microphone.cue.waitFor();
  expect(await speech.last()).toMatchObject({ cancelled: true });
  await expect(app.button('Listen')).toBeDisabled();
});

test('a finished take leaves no audio context in memory', async ({ app, microphone, page, context }) => {
  const made = await page.evaluateHandle(() => {
    const contexts: WeakRef<AudioContext>[] = [];
    window.AudioContext = class extends AudioContext {
      constructor() {
        super();
        contexts.push(new WeakRef(this));
      }
    };
    return contexts;
  });
  await microphone.say(SHEEP);
  await app.total();

  const session = await context.newCDPSession(page);
  const stillAlive = async () => {
    await page.evaluate(() => (window.microphoneTracks = []));
    await session.send('HeapProfiler.collectGarbage');
    return made.evaluate((contexts) => contexts.map((each) => each.deref() !== undefined));
  };
  await expect.poll(stillAlive).toEqual([false]);
});

test.describe('with a recorder that starts 300 ms late', () => {
  test('a word spoken at the cue keeps its first consonant', async ({ app, microphone, page }) => {
    await speakInPage(page, await readClip(SHEEP), 'at the cue');
    await delayMicrophone(page, 300);
    await microphone.say(SHEEP);

    expect(await app.total()).toBeGreaterThanOrEqual(70);
    await expect(app.result.getByTestId('phone-0')).toHaveAccessibleName(/: (good|close)/);
  });

  test('a word begun before the cue is not blamed', async ({ app, microphone, page }) => {
    const unheardSamples = 0.15 * 16_000;
    await speakInPage(page, (await readClip(SHEEP)).subarray(unheardSamples), 'already');
    await delayMicrophone(page, 300);
    await microphone.say(SHEEP);

    await expect(app.text('Wait for the signal')).toBeVisible();
    await app.expectNoAttempts();
  });
});

for (const sampleRate of [8000, 16_000, 44_100, 48_000]) {
  test(`input at ${sampleRate} Hz is scored`, async ({ app, microphone, page }) => {
    await page.evaluate((rate) => {
      window.AudioContext = class extends AudioContext {
        constructor() {
          super({ sampleRate: rate });
        }
      };
    }, sampleRate);
    await microphone.say(SHEEP);
    await app.total();
    await expect(app.result.getByTestId('phone-1')).toHaveAccessibleName(/: (good|close)/);
  });
}

test('finished takes do not stay in memory', async ({ app, context, microphone, page }) => {
  const session = await context.newCDPSession(page);
  const bufferBytesAfter = async (takes: number) => {
    for (let take = 0; take < takes; take++) {
      await microphone.say(SHEEP);
      await app.total();
      await app.closeResult();
    }
    await session.send('HeapProfiler.collectGarbage');
    return (await session.send('Runtime.getHeapUsage')).backingStorageSize;
  };
  const before = await bufferBytesAfter(2);
  // One take's analysis holds over 1 MB.
  expect((await bufferBytesAfter(4)) - before).toBeLessThan(1e6);
});
