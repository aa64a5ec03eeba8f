import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { PASS_SCORE } from '@/scoring';
import { example } from '@/storage/testing/samples';
import { DEFAULT_CORPUS } from '../tools/corpus/corpus';
import { clipOf, expect, test } from './support';

interface Pair {
  exampleId: string;
  /** Recordings of the example word, and of its minimal pair. */
  right: string;
  wrong: string;
  /** The sound that the pair has in place of the one being practised. */
  heard: string;
}

const native = (path: string) => join(DEFAULT_CORPUS, 'native', `${path}.opus`);

// Clear cases, some by training voices: they prove the path from the microphone to the screen.
// `npm run evaluate` measures accuracy.
const SYNTHETIC: Pair[] = [
  { exampleId: 'en.r.red', right: clipOf('en.red'), wrong: clipOf('en.led'), heard: 'l' },
  { exampleId: 'fr.y.jus', right: clipOf('fr.jus'), wrong: clipOf('fr.joue'), heard: 'u' },
  { exampleId: 'de.ueue.tuer', right: clipOf('de.tuer'), wrong: clipOf('de.tier'), heard: 'iː' },
  { exampleId: 'ja.e.eki', right: clipOf('ja.eki'), wrong: clipOf('ja.iki'), heard: 'i' },
];

const NATIVE: Pair[] = [
  {
    exampleId: 'en.aw.saw',
    right: native('en/rhyme-test/0144'),
    wrong: native('en/commons/0430'),
    heard: 'oʊ',
  },
  {
    exampleId: 'fr.s.seau',
    right: native('fr/abecedarium/0103'),
    wrong: native('fr/abecedarium/0408'),
    heard: 'ʃ',
  },
  {
    exampleId: 'de.ueue.tuer',
    right: native('de/commons/0215'),
    wrong: native('de/commons/0209'),
    heard: 'iː',
  },
  { exampleId: 'ja.ch.ichi', right: native('ja/tofugu/0123'), wrong: native('ja/tofugu/4318'), heard: 'ɕ' },
];

function testPair({ exampleId, right, wrong, heard }: Pair) {
  const { word, focus } = example(exampleId);

  test(`${exampleId}: a right take passes, and its pair is told that it sounded like ${heard}`, async ({
    app,
  }) => {
    const practised = app.result.getByTestId(`phone-${focus.index}`);

    expect(await app.practise(exampleId, right)).toBeGreaterThanOrEqual(PASS_SCORE);
    await expect(app.result.getByTestId(/^phone-\d+$/)).toHaveCount(word.phones.length);
    await expect(practised).toHaveAccessibleName(/: (good|close)/);

    expect(await app.practise(exampleId, wrong)).toBeLessThan(PASS_SCORE);
    await expect(practised).toHaveAccessibleName(/: off.*sounded closer to/);
    await expect(app.result.getByTestId('tip').first()).toContainText(new RegExp(`closer to /${heard}ː?/`));
    // The page was loaded again in between.
    await expect(app.result.getByText(/^Down \d+ since your last try$/)).toBeVisible();
  });
}

test.describe('synthetic speech', () => SYNTHETIC.forEach(testPair));

test.describe('native speakers', () => {
  test.skip(!existsSync(DEFAULT_CORPUS), `The corpus is not at ${DEFAULT_CORPUS}.`);
  NATIVE.forEach(testPair);
});

test('another word altogether scores low', async ({ app }) => {
  expect(await app.practise('en.ih.ship', clipOf('ja.kasa'))).toBeLessThan(50);
});
