import { expect, test } from 'vitest';
import { chooseVoices, type InstalledVoice } from './choose-voices';

const voice = (identifier: string, language: string, more: Partial<InstalledVoice> = {}) => ({
  identifier,
  name: identifier,
  language,
  ...more,
});
const idsFor = (locale: string, ...voices: InstalledVoice[]) =>
  chooseVoices(voices, locale).map(({ id }) => id);

test('voices that would send text off the device are left out', () => {
  const online = [
    voice('Google Deutsch', 'de-DE', { localService: false }),
    voice('de-de-x-nfh-network', 'de-DE'),
  ];
  expect(idsFor('de-DE', ...online)).toEqual([]);
});

test('a plain or underscored tag counts, and a longer language code does not', () => {
  expect(idsFor('de-DE', voice('German', 'de'))).toEqual(['German']);
  expect(idsFor('ja-JP', voice('Japanese', 'ja_JP'), voice('Javanese', 'jav'))).toEqual(['Japanese']);
});

test('another accent serves only when the taught one is missing', () => {
  expect(idsFor('fr-FR', voice('Amélie', 'fr-CA'), voice('Thomas', 'fr-FR'))).toEqual(['Thomas']);
  expect(idsFor('fr-FR', voice('Amélie', 'fr-CA'))).toEqual(['Amélie']);
});

test("Apple's natural voices come first, its robots last and its jokes never", () => {
  expect(
    idsFor(
      'en-US',
      voice('com.apple.speech.synthesis.voice.Bahh', 'en-US', { name: 'Bahh' }),
      voice('com.apple.eloquence.en-US.Flo', 'en-US'),
      voice('com.apple.voice.compact.en-US.Samantha', 'en-US'),
      voice('com.apple.voice.enhanced.en-US.Ava', 'en-US', { quality: 'Enhanced' }),
    ).map((id) => id.split('.').at(-1)),
  ).toEqual(['Ava', 'Samantha', 'Flo']);
});
