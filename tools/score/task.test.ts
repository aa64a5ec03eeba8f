import { expect, test } from 'vitest';

import { parseRequest } from './request';
import { taskFor } from './task';

const asked = (line: object) => parseRequest({ audio: 'take.wav', language: 'en', ...line }).andThen(taskFor);
const task = (line: object) => asked(line)._unsafeUnwrap();
const phones = (line: object) => task(line).prompt.phones.map(({ ipa }) => ipa);

test.each([
  ['en', ' SHIP ', 'en.ship'],
  ['EN-us', 'Ship', 'en.ship'],
  ['Japanese', '傘', 'ja.kasa'],
  ['ja', 'かさ', 'ja.kasa'],
  ['ja', 'カサ', 'ja.kasa'],
])('in %s, %s is the word %s', (language, text, id) => {
  expect(task({ language, text }).word?.id).toBe(id);
});

test('a decomposed accent finds the same word', () => {
  expect(task({ language: 'fr', text: 'ÉTÉ'.normalize('NFD') }).word?.text).toBe('été');
});

test('IPA is read as people type it', () => {
  expect(phones({ language: 'de', ipa: "/'ge:ən/" })).toEqual(['ɡ', 'eː', 'ə', 'n']);
  expect(phones({ language: 'de', ipa: 'ɪç'.normalize('NFD') })).toEqual(['ɪ', 'ç']);
});

test('without a target all phones weigh alike, and with one its symbol gives the tips', () => {
  expect(task({ text: 'ship', target: null })).toMatchObject({
    prompt: { focus: undefined },
    symbolId: null,
  });
  expect(task({ ipa: 'ʃ ɪ p', target: 0 }).prompt.focus).toEqual({ feature: 'sound', index: 0, count: 1 });
  expect(task({ ipa: 'ʃ ɪ p', target: 1 }).symbolId).toBe('en.ih');
});

test('stress is judged only where it is marked', () => {
  expect(task({ ipa: 'ə b ˈaʊ t', feature: 'stress' }).prompt.focus).toMatchObject({
    feature: 'stress',
    index: 2,
  });
  expect(task({ ipa: 'ə b aʊ t', feature: 'stress', target: 2 }).prompt.focus).toBeUndefined();
});

test.each([
  [{ ipa: 'a m e' }, false],
  [{ ipa: 'aꜜ m e' }, true],
  [{ ipa: 'a m e', feature: 'accent' }, true],
  [{ text: '傘' }, true],
])('in Japanese, %o says what the accent is: %s', (line, isKnown) => {
  expect(task({ language: 'ja', ...line }).prompt.accentKnown).toBe(isKnown);
});

test.each([
  [{ text: 'shp' }, 'no English example word "shp"'],
  [{}, 'needs "text"'],
  [{ text: 'ship', audio: '' }, '"audio" must be'],
  [{ text: 'ship', language: 'es' }, '"language" must be one of en, fr, ja, de'],
  [{ ipa: 'ʃ y p' }, '"y" is not a sound of English'],
  [{ text: 'ship', target: 3 }, 'numbered 0 to 2'],
  [{ text: 'ship', target: -1 }, '"target" must be'],
  [{ text: 'ship', target: 0.5 }, '"target" must be'],
  [{ text: 'ship', feature: 'tone' }, '"feature" must be'],
  [{ text: 'ship', feature: 'accent' }, 'only Japanese'],
  [{ text: 'ship', references: 'native.wav' }, '"references" must be a list'],
])('%o is refused with its cause', (line, cause) => {
  expect(asked(line)._unsafeUnwrapErr()).toContain(cause);
});
