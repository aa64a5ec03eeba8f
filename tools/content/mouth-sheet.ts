import { mkdirSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { program } from 'commander';

import { catalogueOf, type PhoneticSymbol } from '@/catalogue';
import { placeNameOf } from '@/features/mouth/describe';
import { drawFrontView } from '@/features/mouth/drawing/front-view';
import { paintsOf, pathProps } from '@/features/mouth/drawing/paints';
import { type Drawing, LABEL_SIZE, type Shape } from '@/features/mouth/drawing/shapes';
import { drawSideView } from '@/features/mouth/drawing/side-view';
import { posesOf, type Segment } from '@/features/mouth/model/pose';
import { LANGUAGE_CODES } from '@/scoring';
import { LIGHT } from '@/ui/tokens';

const COLUMNS = 5;
const PLATE = { width: 460, height: 340 };
const PAINTS = paintsOf(LIGHT);

function pathOf(shape: Shape): string {
  const attributes = Object.entries(pathProps(shape, PAINTS)).map(
    ([name, value]) => `${name.replace(/[A-Z]/g, (capital) => `-${capital.toLowerCase()}`)}="${value}"`,
  );
  return `<path ${attributes.join(' ')}/>`;
}

function groupOf({ inside, shapes, labels }: Drawing, id: string): string {
  return [
    inside && `<clipPath id="${id}"><path d="${inside.outline}"/></clipPath>`,
    inside && `<g clip-path="url(#${id})">${inside.shapes.map(pathOf).join('')}</g>`,
    ...shapes.map(pathOf),
    ...labels.map(
      ({ text, at: [x, y], anchor }) =>
        `<text x="${x}" y="${y}" text-anchor="${anchor}" font-size="${LABEL_SIZE}" font-style="italic">${text}</text>`,
    ),
  ].join('');
}

function plateOf({ id, glyph }: PhoneticSymbol, segment: Segment, index: number): string {
  const [start, end] = posesOf(segment);
  const side = drawSideView(end ?? start, { ghost: end && start, placeName: placeNameOf(segment) });
  const [x, y] = [(index % COLUMNS) * PLATE.width, Math.floor(index / COLUMNS) * PLATE.height];
  return `<g transform="translate(${x} ${y})">${groupOf(side, id)}
<g transform="translate(${side.width} 120)">${groupOf(drawFrontView(end ?? start, end && start), id)}</g>
<g text-anchor="middle"><text x="360" y="70" font-size="56">${glyph}</text><text x="360" y="100">${id}</text></g></g>`;
}

/** Symbols that share their features share a drawing, so each is drawn once. */
function sheet(): string {
  const plates = new Map<string, string>();
  for (const symbol of LANGUAGE_CODES.flatMap((language) => catalogueOf(language).symbols)) {
    if (symbol.features.kind === 'prosodic') continue;
    const key = JSON.stringify(posesOf(symbol.features));
    if (!plates.has(key)) plates.set(key, plateOf(symbol, symbol.features, plates.size));
  }
  const size = `width="${COLUMNS * PLATE.width}" height="${Math.ceil(plates.size / COLUMNS) * PLATE.height}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} font-family="Charis SIL, serif">
<rect ${size} fill="${LIGHT.paper}"/>${[...plates.values()].join('\n')}</svg>\n`;
}

program
  .name('mouth-sheet')
  .description('Draw every mouth diagram on one sheet, for checking by eye.')
  .argument('[file]', 'the SVG file to write', 'build/mouths.svg')
  .action((file: string) => {
    mkdirSync(dirname(file), { recursive: true });
    writeFileSync(file, sheet());
    console.log(`Wrote ${file}`);
  })
  .parse();
