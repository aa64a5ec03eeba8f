import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { readCourseRecord } from './record';

const EMPTY = { answers: [], check: null, session: null };

test('a missing or unreadable record is an empty one', () => {
  expect(readCourseRecord()).toEqual(EMPTY);
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.json()),
      (text) => void expect(readCourseRecord(text)).toEqual(EMPTY),
    ),
    { seed: 1 },
  );
});

test('a plan that names a word the catalogue has dropped is forgotten, and the check is kept', () => {
  const check = { finishedAt: '2027-03-10T12:00:00.000Z', answers: [] };
  const recordWith = (exampleId: string) => ({
    answers: [],
    check,
    session: {
      day: '2027-03-10',
      stepsDone: 1,
      items: [{ symbolId: 'en.ih', reason: 'new', exampleIds: [exampleId] }],
    },
  });
  expect(readCourseRecord(JSON.stringify(recordWith('en.ih.ship')))).toEqual(recordWith('en.ih.ship'));
  expect(readCourseRecord(JSON.stringify(recordWith('en.ih.dropped')))).toEqual({ ...EMPTY, check });
});
