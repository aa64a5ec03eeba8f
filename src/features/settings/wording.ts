import type { StorageFailure } from '@/storage';

/** Decimal units, as phones count them. */
export function describeSize(bytes: number): string {
  if (bytes < 999_500) return `${Math.round(bytes / 1e3)} kB`;
  return bytes < 999_950_000 ? `${(bytes / 1e6).toFixed(1)} MB` : `${(bytes / 1e9).toFixed(1)} GB`;
}

export const FAILURE_ADVICE: Record<StorageFailure['kind'], string> = {
  full: 'Storage is full. Free some space, then try again.',
  damaged: 'Some saved data is damaged. Repair it first.',
  newer: 'Your data was saved by a newer version of the app. Update the app first.',
  unavailable: 'Storage could not be reached. Try again.',
};
