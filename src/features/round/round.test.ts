import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { advance, missedIn, nextLabel, scoreOf, startRound, withAnswer } from './round';

test('a round counts the first answer to each question, and none for one that was skipped', () => {
  fc.assert(
    fc.property(fc.array(fc.array(fc.boolean(), { maxLength: 3 }), { minLength: 1 }), (tries) => {
      let round = startRound(tries.map((_, index) => index));
      tries.forEach((answers, index) => {
        expect(nextLabel(round)).toBe(index === tries.length - 1 ? 'Finish' : 'Next');
        round = advance(answers.reduce((current, right) => withAnswer(current, { right }), round));
      });
      expect(scoreOf(round)).toEqual({
        right: tries.filter(([first]) => first).length,
        answered: tries.filter((answers) => answers.length > 0).length,
      });
      expect(missedIn(round)).toEqual(tries.flatMap(([first], index) => (first === false ? [index] : [])));
    }),
    { seed: 1 },
  );
});

test('a finished round is not changed by a late answer or another step', () => {
  const finished = advance(startRound(['only']));
  expect(advance(withAnswer(finished, { right: true }))).toEqual(finished);
});
