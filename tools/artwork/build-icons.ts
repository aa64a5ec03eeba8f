import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { Resvg } from '@resvg/resvg-js';
import { create, type Font } from 'fontkit';

import { type Colours, DARK, LIGHT } from '@/ui/tokens';

import { SOURCE_FONTS } from './source-fonts';

const CANVAS = 1000;
const bold = create(readFileSync(SOURCE_FONTS.bold)) as Font;

/** The mark: a schwa between a dictionary's slashes, centred and `share` of the canvas wide. */
function mark(share: number, { ink, rubric }: Pick<Colours, 'ink' | 'rubric'>, slashes: boolean): string {
  const { path, bbox } = bold.glyphForCodePoint('ə'.codePointAt(0) ?? 0);
  const size = bbox.maxY - bbox.minY;
  const schwa = `<path fill="${rubric}" d="${path.toSVG()}"
    transform="scale(${100 / size} ${-100 / size}) translate(${-(bbox.minX + bbox.maxX) / 2} ${-(bbox.minY + bbox.maxY) / 2})"/>`;
  const slash = (x: number): string => `<path fill="${ink}" d="M${x + 14} -74h9l-37 148h-9z"/>`;
  const width = slashes ? 196 : 100;
  return `<g transform="translate(${CANVAS / 2} ${CANVAS / 2}) scale(${(share * CANVAS) / width})">
    ${schwa}${slashes ? slash(-75) + slash(75) : ''}</g>`;
}

interface Picture {
  pixels: number;
  share: number;
  colours?: Pick<Colours, 'ink' | 'rubric'>;
  ground?: string;
  slashes?: boolean;
}

// Android's and the web's masks keep only the middle 61 % and 80 %.
const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, share: 0.76, ground: LIGHT.paper },
  'adaptive-icon': { pixels: 1024, share: 0.48 },
  'monochrome-icon': { pixels: 1024, share: 0.48, colours: { ink: '#000', rubric: '#000' } },
  splash: { pixels: 640, share: 0.52 },
  'splash-dark': { pixels: 640, share: 0.52, colours: DARK },
  favicon: { pixels: 48, share: 0.74, ground: LIGHT.paper, slashes: false },
  'pwa-192': { pixels: 192, share: 0.76, ground: LIGHT.paper },
  'pwa-512': { pixels: 512, share: 0.76, ground: LIGHT.paper },
  'pwa-maskable-512': { pixels: 512, share: 0.62, ground: LIGHT.paper },
  'apple-touch-icon': { pixels: 180, share: 0.76, ground: LIGHT.paper },
};

for (const [name, { pixels, share, colours = LIGHT, ground, slashes = true }] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS} ${CANVAS}">${mark(share, colours, slashes)}</svg>`;
  const picture = new Resvg(svg, {
    background: ground,
    fitTo: { mode: 'width', value: pixels },
    font: { loadSystemFonts: false },
  });
  writeFileSync(join('assets', 'images', `${name}.png`), picture.render().asPng());
  console.log(`${name}.png`);
}
