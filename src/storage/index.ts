export { exportCsv } from './backup/csv';
export { exportBackup } from './backup/export';
export { type BackupRefusal, type ImportFailure, MAX_BACKUP_BYTES } from './backup/format';
export { importBackup, type ImportSummary } from './backup/import';
export { type StorageFailure, toFailure } from './failure';
export * from './hooks';
export { storage } from './instance';
export type { StorageResult } from './connection';
export { keyOf, type Log } from './keys';
export { addDays, type Day, dayOf, daysBetween, localDay, wallClockOf } from './local-day';
export { CHART_DAYS } from './mirror';
export type { DrillAnswer, ScoredTake } from './new-attempts';
export type { StorageNotice } from './notice';
export type { OnProgress } from './progress';
export { RECORDINGS_PER_WORD } from './recordings';
export { type LanguageFilter, reviewOrder } from './review-order';
export {
  type Attempt,
  type DrillAttempt,
  type DrillKind,
  type Favourite,
  isScored,
  type ScoredAttempt,
  type Settings,
  SPEECH_RANGES,
} from './schema';
export { mean, type PhoneStats, type SymbolStats, type Tally } from './statistics/digests';
export {
  type Confusion,
  type LanguageStats,
  type LanguageSummary,
  rankByWeakness,
} from './statistics/language-stats';
export type { DayTotals } from './statistics/slots';
export type { SavedTake } from './storage';
export { useHistory } from './use-history';
