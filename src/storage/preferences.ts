import type { Row, Store, Table } from 'tinybase';
import { z } from 'zod';
import type { Database } from '@/device/database/types';
import { Draft, parseEntry } from './draft';
import { inside } from './keys';
import { DEFAULT_SETTINGS, type Favourite, favouriteSchema, type Settings, settingsSchema } from './schema';

// A row for each setting and each favourite, so that two tabs never overwrite each other's changes.
export const SETTING = 'setting';
export const FAVOURITE = 'favourite';
/** A row for each language: the day's plan, which the course writes and checks itself. */
export const COURSE = 'course';
export const PREFERENCE_TABLES = [SETTING, FAVOURITE, COURSE] as const;
type PreferenceTable = (typeof PREFERENCE_TABLES)[number];

export function preferenceSchema(key: string): z.ZodType<Row> {
  const [table, id] = key.split('/');
  if (table === FAVOURITE) return favouriteSchema;
  if (table === COURSE) return z.object({ json: z.string() });
  return z.object({ value: settingsSchema.shape[id as keyof Settings] ?? z.never() });
}

/** Only the settings that the learner has changed. */
export const chosenSettings = (table: Table): Partial<Settings> =>
  Object.fromEntries(Object.entries(table).map(([name, row]) => [name, row.value]));

export const settingsOf = (table: Table): Settings => ({ ...DEFAULT_SETTINGS, ...chosenSettings(table) });

export const favouritesOf = (table: Table): Favourite[] =>
  (Object.values(table) as Favourite[]).sort((a, b) => Date.parse(b.addedAt) - Date.parse(a.addedAt));

/**
 * Writes the rows of tinybase that changed, and only those. tinybase's own persisters save the whole
 * store, so that one failed load would erase everything.
 */
export class PreferencePersister {
  private readonly unsaved = new Set<string>();
  private loading = false;

  constructor(
    private readonly store: Store,
    onChange: () => void,
  ) {
    for (const table of PREFERENCE_TABLES) {
      store.addRowListener(table, null, (_store, _table, id) => {
        if (this.loading) return;
        this.unsaved.add(`${table}/${id}`);
        onChange();
      });
    }
  }

  get hasUnsaved(): boolean {
    return this.unsaved.size > 0;
  }

  /** Takes over what is stored, except where there is a change still to be saved. */
  async load(database: Database): Promise<void> {
    for (const table of PREFERENCE_TABLES) {
      const entries = await database.scan(inside(`${table}/`));
      const stored = entries.map(
        (entry) => [entry[0], parseEntry(entry, preferenceSchema(entry[0]))] as const,
      );
      this.replace(table, new Map(stored));
    }
  }

  async save(database: Database): Promise<void> {
    const keys = [...this.unsaved];
    this.unsaved.clear();
    const draft = new Draft(database);
    for (const key of keys) {
      const [table, id] = key.split('/');
      const row = this.store.hasRow(table, id) ? this.store.getRow(table, id) : null;
      draft.write({ key, schema: preferenceSchema(key) }, row);
    }
    try {
      await draft.commit();
    } catch (error) {
      for (const key of keys) this.unsaved.add(key);
      throw error;
    }
  }

  private replace(table: PreferenceTable, stored: Map<string, Row>): void {
    const keys = new Set([...this.store.getRowIds(table).map((id) => `${table}/${id}`), ...stored.keys()]);
    this.loading = true;
    this.store.transaction(() => {
      for (const key of keys) {
        if (this.unsaved.has(key)) continue;
        const id = key.slice(table.length + 1);
        const row = stored.get(key);
        if (row) this.store.setRow(table, id, row);
        else this.store.delRow(table, id);
      }
    });
    this.loading = false;
  }
}
