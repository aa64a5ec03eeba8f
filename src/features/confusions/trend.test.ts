import { expect, test } from 'vitest';

import { statsOf } from '@/storage/testing/device';
import { newDevice, practise, SHIP } from '@/storage/testing/helpers';

import { habitsOf, trendOf } from './trend';

/** The trends shown after a run of takes of "ship", oldest first: x for "sheep", a dot for a right one. */
async function trendsAfter(takes: string) {
  const storage = await newDevice().launch();
  for (const take of takes)
    await practise(storage, take === 'x' ? 40 : 90, SHIP, take === 'x' ? 'i' : undefined);
  return habitsOf((await statsOf(storage, 'en')).confusions).map(trendOf);
}

test.each([
  ['one slip is not shown', '..x..', []],
  ['a few takes give no trend', 'xxx..', ['too-early']],
  ['fewer lately', 'xxxxx' + 'x..x...x.......', ['shrinking']],
  ['as many as before', 'x.x.x.' + 'x.x.x.x.x.x.x.x', ['steady']],
  ['more lately', 'x.......' + 'xx.xx.xx.xx.xx.', ['growing']],
  ['none lately', 'xxx' + '.'.repeat(15), ['gone']],
  ['long gone', 'xxx' + '.'.repeat(30), []],
])('%s', async (_, takes, trends) => {
  expect(await trendsAfter(takes)).toEqual(trends);
});
