import { expect, it } from 'vitest';

import { kanaToPhones } from './kana';

it.each([
  ['がっこう', 0, 'ɡ a kː oː'],
  ['きょう', 1, 'kʲ oːꜜ'],
  ['せんせい', 3, 's e ɴ s eːꜜ'],
  ['はっぴゃく', 0, 'h a pʲː a k ɯ'],
  ['フォーク', 1, 'ɸ oːꜜ k ɯ'],
  ['にゅういん', 0, 'ɲ ɯː i ɴ'],
])('reads %s', (reading, accent, phones) => expect(kanaToPhones(reading, accent).join(' ')).toBe(phones));

it("keeps a verb's う apart", () => expect(kanaToPhones('おもう', 2, true).join(' ')).toBe('o m oꜜ ɯ'));

it('gives up on what is not kana', () => expect(kanaToPhones('雨')).toBeUndefined());
