import { LANGUAGES, symbolById } from '@/catalogue';
import type { LanguageCode } from '@/scoring';
import type { Favourite } from './schema';

export type LanguageFilter = LanguageCode | 'all';

/** Symbol ids as Favourites lists them: by language, newest first, without any that the catalogue dropped. */
export const reviewOrder = (favourites: readonly Favourite[], filter: LanguageFilter): string[] =>
  LANGUAGES.filter(({ code }) => filter === 'all' || filter === code).flatMap(({ code }) =>
    favourites.map(({ symbolId }) => symbolId).filter((id) => symbolById(id)?.languageCode === code),
  );
