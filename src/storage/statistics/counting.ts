import { group } from 'd3-array';
import { produce } from 'immer';
import type { Database } from '@/device/database/types';
import type { LanguageCode } from '@/scoring';
import type { Draft } from '../draft';
import { readPage } from '../history';
import { justAfter, logOf, positionOf } from '../keys';
import { dayOf } from '../local-day';
import type { Attempt } from '../schema';
import { digestOf, hasDigest } from './digests';
import {
  amend,
  bestOf,
  EMPTY_LEDGER,
  type Ledger,
  marksOf,
  newestOf,
  readMark,
  type Subject,
  topicOf,
  TOPICS,
} from './ledger';
import { daySlot, digestSlot, ledgerSlot, totalsSlot, updateTotals } from './slots';

const REFILL_PAGE_SIZE = 100;

/** Rewrites each ledger that the attempts touch, with its digest and the language's totals. */
async function updateLedgers(
  draft: Draft,
  language: LanguageCode,
  attempts: readonly Attempt[],
  update: (ledger: Ledger, subject: Subject, marks: string[]) => Ledger | Promise<Ledger>,
): Promise<void> {
  const subjects = group(attempts.flatMap(marksOf), ([subject]) => subject);
  const slots = [totalsSlot(language), ...[...subjects.keys()].map((each) => ledgerSlot(language, each))];
  await draft.prefetch(slots.map((slot) => slot.key));

  for (const [subject, marks] of subjects) {
    const topic = topicOf(subject);
    const slot = ledgerSlot(language, subject);
    const before = (await draft.read(slot)) ?? EMPTY_LEDGER;
    const after = await update(
      before,
      subject,
      marks.map(([, mark]) => mark),
    );
    draft.write(slot, after.count === 0 ? null : after);
    if (hasDigest(topic)) draft.write(digestSlot(language, subject, topic), digestOf(after, topic));
    if (topic !== 'symbol') continue;
    await updateTotals(draft, language, (totals) => {
      totals.attempts += after.count - before.count;
      totals.symbolsPractised += Math.sign(after.count) - Math.sign(before.count);
      totals.bestScoreSum += bestOf(after) - bestOf(before);
    });
  }
}

async function updateSums(
  draft: Draft,
  language: LanguageCode,
  attempts: readonly Attempt[],
  sign: 1 | -1,
): Promise<void> {
  await updateTotals(draft, language, (totals) => {
    totals.entries += sign * attempts.length;
  });
  const practice = attempts.filter((attempt) => attempt.kind === 'practice');
  for (const [day, ofDay] of group(practice, dayOf)) {
    const slot = daySlot(language, day);
    const after = produce((await draft.read(slot)) ?? { attempts: 0, sum: 0 }, (totals) => {
      totals.attempts += sign * ofDay.length;
      for (const { total } of ofDay) totals.sum += sign * total;
    });
    draft.write(slot, after.attempts === 0 ? null : after);
  }
}

/** Adds new attempts to every statistic. The result does not depend on their order. */
export async function countIn(draft: Draft, attempts: readonly Attempt[]): Promise<void> {
  for (const [language, ofLanguage] of group(attempts, (attempt) => attempt.languageCode)) {
    await updateLedgers(draft, language, ofLanguage, (ledger, subject, marks) =>
      amend(ledger, topicOf(subject), marks, 1),
    );
    await updateSums(draft, language, ofLanguage, 1);
  }
}

/** Reads back through the log from `oldest`, only until the gap that `removed` left is filled. */
async function refill(
  database: Database,
  ledger: Ledger,
  subject: Subject,
  removed: Attempt,
  oldest: string,
): Promise<Ledger> {
  const topic = topicOf(subject);
  const wanted = Math.min(ledger.count, TOPICS[topic].depth);
  const log = { language: removed.languageCode, log: logOf(removed) };
  let { recent } = ledger;
  let before: string | null = justAfter(oldest);
  while (recent.length < wanted && before !== null) {
    const { attempts, hasOlder } = await readPage(database, { ...log, before }, REFILL_PAGE_SIZE);
    const marks = attempts
      .filter((attempt) => positionOf(attempt) !== positionOf(removed))
      .flatMap(marksOf)
      .flatMap(([owner, mark]) => (owner === subject ? mark : []));
    recent = newestOf([...recent, ...marks], topic);
    before = hasOlder ? positionOf(attempts[attempts.length - 1]) : null;
  }
  return { ...ledger, recent };
}

/** Leaves every statistic as if the attempt had never been made. */
export async function countOut(draft: Draft, attempt: Attempt): Promise<void> {
  await updateLedgers(draft, attempt.languageCode, [attempt], (ledger, subject, marks) => {
    const oldest = readMark(ledger.recent.at(-1) ?? marks[0]).position;
    return refill(draft.database, amend(ledger, topicOf(subject), marks, -1), subject, attempt, oldest);
  });
  await updateSums(draft, attempt.languageCode, [attempt], -1);
}
