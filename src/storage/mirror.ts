import type { Row, Store } from 'tinybase';
import type { Database } from '@/device/database/types';
import { LANGUAGE_CODES, type LanguageCode } from '@/scoring';
import { type Committed, Draft, parseEntry } from './draft';
import { StorageError } from './failure';
import { inside } from './keys';
import { DIGESTS, hasDigest } from './statistics/digests';
import type { LanguageTables } from './statistics/language-stats';
import { type Subject, topicOf } from './statistics/ledger';
import { dayFolder, dayTotalsSchema, digestFolder, totalsSlot } from './statistics/slots';

// The cached statistics that screens read are copied into tinybase: a table for each language and topic.

export const CHART_DAYS = 30;
/** After flying west, the latest practice can lie in tomorrow. */
const DAYS_HELD = CHART_DAYS + 2;

const LANGUAGE_TABLES = ['symbol', 'phone', 'drill', 'check', 'day'] as const;
type MirroredTable = keyof LanguageTables | 'totals';

export const tableOf = (language: LanguageCode, table: MirroredTable): string => `${language}/${table}`;
export const loadedFlag = (language: LanguageCode): string => `loaded/${language}`;
/** Goes up whenever attempts may have changed, so that what is read on demand is read again. */
export const REVISION = 'revision';

const MIRRORED_KEY = /^(\w+)\/cache\/(?:digest\/)?(symbol|phone|drill|check|day|totals)\/(.+)$/;

function mirrorRow(store: Store, key: string, value: unknown): void {
  const [, language, table, rowId] = MIRRORED_KEY.exec(key) ?? [];
  if (!rowId) return;
  if (value === null) store.delRow(`${language}/${table}`, rowId);
  else store.setRow(`${language}/${table}`, rowId, value as Row);
}

export function markRevised(store: Store): void {
  store.setValue(REVISION, (revision) => Number(revision ?? 0) + 1);
}

export function mirrorCommit(store: Store, { clearedFolders, rows }: Committed): void {
  store.transaction(() => {
    for (const table of store.getTableIds()) {
      if (clearedFolders.some((folder) => table.startsWith(folder))) store.delTable(table);
    }
    for (const [key, value] of rows) mirrorRow(store, key, value);
    markRevised(store);
  });
}

/** All that the first screen needs: one row for each language. */
export async function mirrorTotals(store: Store, database: Database): Promise<void> {
  const draft = new Draft(database);
  const slots = LANGUAGE_CODES.map(totalsSlot);
  await draft.prefetch(slots.map((slot) => slot.key));
  for (const slot of slots) mirrorRow(store, slot.key, await draft.read(slot));
}

export async function mirrorLanguage(
  store: Store,
  database: Database,
  language: LanguageCode,
): Promise<void> {
  const folder = digestFolder(language);
  const digests = (await database.scan(inside(folder))).map((entry): [string, unknown] => {
    const topic = topicOf(entry[0].slice(folder.length) as Subject);
    if (!hasDigest(topic)) throw new StorageError('damaged', `The saved entry "${entry[0]}" is unknown.`);
    return [entry[0], parseEntry<unknown>(entry, DIGESTS[topic].schema)];
  });
  const days = (await database.scan({ ...inside(dayFolder(language)), reverse: true, limit: DAYS_HELD })).map(
    (entry): [string, unknown] => [entry[0], parseEntry(entry, dayTotalsSchema)],
  );

  store.transaction(() => {
    for (const table of LANGUAGE_TABLES) store.delTable(tableOf(language, table));
    for (const [key, value] of [...digests, ...days]) mirrorRow(store, key, value);
    store.setValue(loadedFlag(language), true);
  });
}

export const readLanguageTables = (store: Store, language: LanguageCode): LanguageTables =>
  Object.fromEntries(
    LANGUAGE_TABLES.map((table) => [table, store.getTable(tableOf(language, table))]),
  ) as unknown as LanguageTables;
