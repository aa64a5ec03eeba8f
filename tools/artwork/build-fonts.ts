import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { create, type Font } from 'fontkit';
import subsetFont from 'subset-font';

import { hasJapanese } from '@/ui/scripts';
import { FONTS } from '@/ui/tokens';

import { renameFont } from './rename-font';
import { shownCharacters } from './shown-characters';
import { CHARIS, SHIPPORI, SOURCE_FONTS } from './source-fonts';

const FOLDER = join('assets', 'fonts');

const span = (first: number, last: number): string =>
  String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, index) => first + index));

// Whatever a learner may type into Search is kept too, whether or not the catalogue uses it.
const LATIN = span(0x20, 0x17f) + span(0x2010, 0x203f) + span(0x2190, 0x2193) + '−';
const IPA = span(0x250, 0x36f) + 'βθχꜛꜜ';
const KANA = span(0x3000, 0x30ff) + '！（），：？';

async function buildFont(face: keyof typeof FONTS, characters: string): Promise<void> {
  const source = readFileSync(SOURCE_FONTS[face]);
  const subset = await subsetFont(source, characters, { targetFormat: 'truetype' });
  const [family, style] = FONTS[face].split('-');
  const font = renameFont(subset, {
    copyright: (create(source) as Font).copyright ?? '',
    family,
    style,
    postScriptName: FONTS[face],
  });
  writeFileSync(join(FOLDER, `${FONTS[face]}.ttf`), font);
  console.log(`${FONTS[face]}.ttf  ${Math.round(font.length / 1000)} kB`);
}

async function main(): Promise<void> {
  const shown = shownCharacters();
  const serif = LATIN + IPA + shown.filter((character) => !hasJapanese(character)).join('');
  for (const face of ['regular', 'bold', 'italic'] as const) await buildFont(face, serif);
  await buildFont('japanese', span(0x20, 0x7e) + KANA + shown.filter(hasJapanese).join(''));
  copyFileSync(join(CHARIS, 'LICENSE_FONT'), join(FOLDER, 'TrainerSerif-OFL.txt'));
  copyFileSync(join(SHIPPORI, 'LICENSE_FONT'), join(FOLDER, 'TrainerMincho-OFL.txt'));
}

void main();
