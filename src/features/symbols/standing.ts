import { useSymbolStats } from '@/storage';

/** Null for a symbol that has not been practised. */
export const useBestScore = (symbolId: string): number | null => useSymbolStats(symbolId)?.bestScore ?? null;

export const describeBest = (best: number | null): string =>
  best === null ? 'not practised' : `best score ${best}`;
