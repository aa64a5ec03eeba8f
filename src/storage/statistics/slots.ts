import { produce } from 'immer';
import { z } from 'zod';
import type { LanguageCode } from '@/scoring';
import type { Draft, Slot } from '../draft';
import { cacheFolder } from '../keys';
import type { Day } from '../local-day';
import { countSchema } from '../schema';
import { type Digest, DIGESTS, type DigestTopic } from './digests';
import { type Ledger, ledgerSchema, type Subject } from './ledger';

const totalsSchema = z.object({
  /** Practice only, as are the next two. */
  attempts: countSchema,
  symbolsPractised: countSchema,
  bestScoreSum: countSchema,
  /** Attempts of every kind. */
  entries: countSchema,
  recordings: countSchema,
  recordingBytes: countSchema,
});
export type Totals = z.infer<typeof totalsSchema>;

export const NO_TOTALS: Totals = {
  attempts: 0,
  symbolsPractised: 0,
  bestScoreSum: 0,
  entries: 0,
  recordings: 0,
  recordingBytes: 0,
};

export const dayTotalsSchema = z.object({ attempts: countSchema, sum: countSchema });
export type DayTotals = z.infer<typeof dayTotalsSchema>;

export const digestFolder = (language: LanguageCode): string => `${cacheFolder(language)}digest/`;
export const dayFolder = (language: LanguageCode): string => `${cacheFolder(language)}day/`;

export const totalsSlot = (language: LanguageCode): Slot<Totals> => ({
  key: `${cacheFolder(language)}totals/all`,
  schema: totalsSchema,
});

export const daySlot = (language: LanguageCode, day: Day): Slot<DayTotals> => ({
  key: dayFolder(language) + day,
  schema: dayTotalsSchema,
});

export const ledgerSlot = (language: LanguageCode, subject: Subject): Slot<Ledger> => ({
  key: `${cacheFolder(language)}ledger/${subject}`,
  schema: ledgerSchema,
});

export const digestSlot = (language: LanguageCode, subject: Subject, topic: DigestTopic): Slot<Digest> => ({
  key: digestFolder(language) + subject,
  schema: DIGESTS[topic].schema,
});

export async function updateTotals(
  draft: Draft,
  language: LanguageCode,
  recipe: (totals: Totals) => void,
): Promise<void> {
  const slot = totalsSlot(language);
  const totals = produce((await draft.read(slot)) ?? NO_TOTALS, recipe);
  draft.write(slot, totals);
}
