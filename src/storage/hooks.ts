import { useEffect, useMemo, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useCell, useHasRow, useRow, useTable, useValue, useValues } from 'tinybase/ui-react';
import { LANGUAGE_CODES, type LanguageCode } from '@/scoring';
import { storage } from './instance';
import { type Day, localDay } from './local-day';
import { loadedFlag, REVISION, tableOf } from './mirror';
import { noticeOf, type StorageNotice } from './notice';
import { COURSE, FAVOURITE, favouritesOf, SETTING, settingsOf } from './preferences';
import { sumOfTotals } from './progress';
import type { Favourite, Settings } from './schema';
import type { SymbolStats } from './statistics/digests';
import {
  type LanguageStats,
  languageStatsOf,
  type LanguageSummary,
  type LanguageTables,
  summarise,
} from './statistics/language-stats';
import { NO_TOTALS, type Totals } from './statistics/slots';

const { store } = storage;
const DAY_CHECK_MS = 30_000;

/** For the root layout. True once the first screen can be drawn, even if loading failed. */
export function useStorageStart(): boolean {
  const [started, setStarted] = useState(false);
  const problem = useStorageProblem();
  useEffect(() => {
    void storage.start().then(() => setStarted(true));
  }, []);
  useEffect(() => {
    // After the first screen but ahead of the symbol lists, and again once a problem is over.
    if (started) for (const language of LANGUAGE_CODES) void storage.loadLanguage(language);
  }, [started, problem]);
  return started;
}

export function useSettings(): Settings {
  const table = useTable(SETTING, store);
  return useMemo(() => settingsOf(table), [table]);
}

/** Newest first. */
export function useFavourites(): Favourite[] {
  const table = useTable(FAVOURITE, store);
  return useMemo(() => favouritesOf(table), [table]);
}

export const useIsFavourite = (symbolId: string): boolean => useHasRow(FAVOURITE, symbolId, store);

export const useCourseRecord = (language: LanguageCode): string | undefined =>
  useCell(COURSE, language, 'json', store) as string | undefined;

export function useLanguageSummary(language: LanguageCode): LanguageSummary {
  const totals = useRow(tableOf(language, 'totals'), 'all', store);
  return useMemo(() => summarise({ ...NO_TOTALS, ...totals }), [totals]);
}

function subscribeToStore(onChange: () => void): () => void {
  const listener = store.addDidFinishTransactionListener(onChange);
  return () => void store.delListener(listener);
}

/** Over all languages. */
export const useTotal = (field: keyof Totals): number =>
  useSyncExternalStore(subscribeToStore, () => sumOfTotals(store, field));

/** Changes whenever stored attempts may have. */
export const useRevision = (): unknown => useValue(REVISION, store);

/** Undefined until the symbol has been practised. */
export function useSymbolStats(symbolId: string): SymbolStats | undefined {
  const language = symbolId.split('.')[0] as LanguageCode;
  const row = useRow(tableOf(language, 'symbol'), symbolId, store);
  return 'attempts' in row ? (row as SymbolStats) : undefined;
}

/** Null for a moment while loading. If storage has failed it is empty, and a notice says why. */
export function useLanguageStats(language: LanguageCode): LanguageStats | null {
  const loaded = Boolean(useValue(loadedFlag(language), store));
  const settled = useStorageProblem() !== null || loaded;
  const symbol = useTable(tableOf(language, 'symbol'), store);
  const phone = useTable(tableOf(language, 'phone'), store);
  const drill = useTable(tableOf(language, 'drill'), store);
  const check = useTable(tableOf(language, 'check'), store);
  const day = useTable(tableOf(language, 'day'), store);
  return useMemo(
    () => (settled ? languageStatsOf({ symbol, phone, drill, check, day } as LanguageTables) : null),
    [settled, symbol, phone, drill, check, day],
  );
}

export function useStorageNotice(): StorageNotice | null {
  const values = useValues(store);
  return useMemo(() => noticeOf(values), [values]);
}

const useStorageProblem = (): StorageNotice['problem'] | null =>
  useSyncExternalStore(subscribeToStore, () => noticeOf(store.getValues())?.problem ?? null);

function subscribeToClock(onChange: () => void): () => void {
  const timer = setInterval(onChange, DAY_CHECK_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(timer);
    subscription.remove();
  };
}

/** Follows midnight and changes of time zone. */
export const useToday = (): Day => useSyncExternalStore(subscribeToClock, () => localDay(new Date()));
