import { useEffect, useId, useState } from 'react';
import { useRow } from 'tinybase/ui-react';
import type { LanguageCode } from '@/scoring';
import type { HistoryPage } from './history';
import { useRevision } from './hooks';
import { storage } from './instance';
import { type Log, positionOf } from './keys';

const { store } = storage;
/** A row for each list on screen, holding its visible page and nothing more. */
const PAGES = 'page';

export interface History {
  /** Null until the first page is read, or if it cannot be. */
  page: HistoryPage | null;
  failed: boolean;
  /** From 1. */
  pageNumber: number;
  showOlder: () => void;
  showNewer: () => void;
}

/** Give the component a `key` of the language and log, so that another list starts at its first page. */
export function useHistory(language: LanguageCode, log: Log): History {
  const rowId = useId();
  const revision = useRevision();
  const [cursors, setCursors] = useState<string[]>([]);
  const before = cursors.at(-1);

  useEffect(() => {
    let current = true;
    void storage.readHistory({ language, log, before }).then((result) => {
      if (!current) return;
      if (result.isErr()) store.setRow(PAGES, rowId, { failed: true });
      // Deleting the last row of a later page leads back to the one before.
      else if (before && result.value.attempts.length === 0) setCursors((all) => all.slice(0, -1));
      else store.setRow(PAGES, rowId, { ...result.value });
    });
    return () => {
      current = false;
    };
  }, [language, log, before, revision, rowId]);
  useEffect(() => () => void store.delRow(PAGES, rowId), [rowId]);

  const row = useRow(PAGES, rowId, store);
  const page = 'attempts' in row ? (row as unknown as HistoryPage) : null;
  const oldest = page?.attempts.at(-1);
  return {
    page,
    failed: 'failed' in row,
    pageNumber: cursors.length + 1,
    showOlder() {
      if (oldest && positionOf(oldest) !== before) setCursors([...cursors, positionOf(oldest)]);
    },
    showNewer: () => setCursors(cursors.slice(0, -1)),
  };
}
