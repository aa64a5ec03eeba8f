import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useDeferredValue, useState } from 'react';

import { isLanguageCode } from '@/catalogue';
import type { LanguageCode } from '@/scoring';
import { LanguageSegments, Screen, SearchField } from '@/ui';

import { IpaKeys } from './ipa-keys';
import { SearchResultList } from './search-result-list';

const switchTo = (language: LanguageCode): void => router.setParams({ language });

export function SearchScreen(): ReactElement {
  const params = useLocalSearchParams();
  const language = isLanguageCode(params.language) ? params.language : 'en';
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  return (
    <Screen back head="Search">
      <SearchField label="Symbol, word, spelling or kana" value={typed} onChange={setTyped} autoFocus />
      <LanguageSegments value={language} onChange={switchTo} />
      <IpaKeys language={language} onKey={(glyph) => setTyped(typed + glyph)} />
      <SearchResultList query={query} language={language} onLanguage={switchTo} />
    </Screen>
  );
}
