import { expect, test } from 'vitest';

import { promptFor } from '@/catalogue';
import { example, takeOf } from '@/storage/testing/samples';

import { formatReport } from './report';

const SHIP = example('en.ih.ship');

test.each([
  [73, undefined, '✓'],
  [60, undefined, '~'],
  [60, 'i', '✗'],
  [20, undefined, '✗'],
])('a phone that scores %i (heard: %s) is marked %s, as in the app', (score, heard, mark) => {
  const task = { prompt: promptFor(SHIP, []), symbolId: null };
  expect(formatReport({ task, ...takeOf(SHIP, score, heard) }, false)).toContain(`${mark} ɪ`);
});
