import { readFileSync } from 'node:fs';

import { type Font, openSync } from 'fontkit';
import { describe, expect, it } from 'vitest';

import { LANGUAGE_CODES, phonesOf } from '@/scoring';
import { hasJapanese } from '@/ui/scripts';
import { FONTS } from '@/ui/tokens';

import { shownCharacters } from './shown-characters';

const pathOf = (name: string) => `assets/fonts/${name}.ttf`;
const open = (name: string) => openSync(pathOf(name)) as Font;
const missingFrom = (name: string, characters: string[]) => {
  const font = open(name);
  return characters.filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)!)).join('');
};
const REMEDY = 'run `npm run build:fonts`';
const catalogue = shownCharacters(['content']);

describe.each([FONTS.regular, FONTS.bold, FONTS.italic])('%s', (name) => {
  it('draws every phone, and every character of the catalogue that is not Japanese', () => {
    const phones = [...LANGUAGE_CODES.flatMap(phonesOf).join('')];
    const characters = [...phones, ...catalogue.filter((character) => !hasJapanese(character))];
    expect(missingFrom(name, characters), REMEDY).toBe('');
  });

  it('still places a combining mark on its letter', () => {
    const { positions } = open(name).layout('ɑ̃');
    expect(positions[1].xAdvance).toBe(0);
    expect(positions[1].xOffset).not.toBe(0);
  });

  it('does not go by a name that its licence reserves', () => {
    expect(open(name).postscriptName).toBe(name);
    expect(open(name).familyName).toBe('TrainerSerif');
    expect(readFileSync(pathOf(name)).includes(Buffer.from('CharisSIL', 'utf16le').swap16())).toBe(false);
  });
});

it('draws every kana and kanji of the catalogue in the Japanese font', () => {
  expect(missingFrom(FONTS.japanese, catalogue.filter(hasJapanese)), REMEDY).toBe('');
});
