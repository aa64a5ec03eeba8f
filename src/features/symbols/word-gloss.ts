import type { Word } from '@/catalogue';

/** What follows a headword: its reading, where that differs from it, and its meaning. */
export function glossOf({ text, reading, meaning }: Word): string | undefined {
  return [reading !== text && reading, meaning].filter(Boolean).join('\u2002') || undefined;
}
