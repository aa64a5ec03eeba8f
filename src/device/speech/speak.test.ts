import { expect, test } from 'vitest';
import { phone } from '../../../test/fakes/audio-api';
import { pass, startEachTestOnAFreshPhone } from '../../../test/fakes/fresh-phone';
import { changeAppState } from '../../../test/fakes/react-native';
import { engine } from '../../../test/fakes/speech';

startEachTestOnAFreshPhone();

const SETTINGS = { rate: 0.5, pitch: 1.2, volume: 0.8 };

async function say(text: string, language: any, voiceId?: string) {
  const { speak } = await import('./speak');
  const end = speak({ text, language, voiceId, ...SETTINGS });
  await pass(30_000);
  return end;
}

test('an iPhone speaks through its silent switch, with an offline voice of the taught accent', async () => {
  expect(await say('ship', 'en')).toBe('finished');
  expect(engine.heard).toEqual([
    { text: 'ship', voice: 'en-us-x-sfg-local', language: 'en-US', ...SETTINGS },
  ]);
});

test('Android is given the bare language, which it does not mistake for another', async () => {
  phone.os = 'android';
  await say('rue', 'fr');
  expect(engine.heard).toMatchObject([{ voice: 'fr-fr-x-frc-local', language: 'fr' }]);
});

test('a chosen voice is used, unless it is a network voice', async () => {
  await say('ship', 'en', 'en-us-x-iom-local');
  await say('ship', 'en', 'en-us-x-sfg-network');
  expect(engine.heard.map(({ voice }) => voice)).toEqual(['en-us-x-iom-local', 'en-us-x-sfg-local']);
});

test('with only a network voice nothing is spoken, until the learner returns with one installed', async () => {
  expect(await say('Licht', 'de')).toBe('no-voice');
  expect(engine.heard).toEqual([]);
  engine.voices.push({ identifier: 'de-de-x-deb-local', name: 'deb', language: 'de-DE', quality: 'Default' });
  changeAppState('active');
  await pass(0);
  expect(await say('Licht', 'de')).toBe('finished');
});

test('an empty first list of voices is not believed', async () => {
  const voices = engine.voices.splice(0);
  setTimeout(() => engine.voices.push(...voices), 500);
  expect(await say('ship', 'en')).toBe('finished');
});

test('a new word stops the one being spoken, and does not queue behind it', async () => {
  const { speak } = await import('./speak');
  const first = speak({ text: 'ship', language: 'en', ...SETTINGS });
  await pass(100);
  const second = speak({ text: 'sheep', language: 'en', ...SETTINGS });
  await pass(100);
  expect(engine.queue.map(({ text }) => text)).toEqual(['sheep']);
  await pass(1000);
  expect([await first, await second]).toEqual(['stopped', 'finished']);
});

test('a voice that was removed, which iOS never reports, ends as a failure', async () => {
  await say('ship', 'en');
  engine.voices = [];
  expect(await say('ship', 'en')).toBe('failed');
});
