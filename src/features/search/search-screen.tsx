import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useDeferredValue, useState } from 'react';

import { isLanguageCode, LANGUAGES } from '@/catalogue';
import { Screen, SearchField, Segments } from '@/ui';

import { IpaKeys } from './ipa-keys';
import { SearchResultList } from './search-result-list';

const LANGUAGE_OPTIONS = LANGUAGES.map(({ code, name }) => ({ value: code, label: name }));

export function SearchScreen(): ReactElement {
  const params = useLocalSearchParams();
  const language = isLanguageCode(params.language) ? params.language : 'en';
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed);
  return (
    <Screen back head="Search">
      <SearchField label="Symbol, word, spelling or kana" value={typed} onChange={setTyped} autoFocus />
      <Segments
        label="Language"
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={(code) => router.setParams({ language: code })}
      />
      <IpaKeys language={language} onKey={(glyph) => setTyped(typed + glyph)} />
      <SearchResultList
        query={query}
        language={language}
        onLanguage={(code) => router.setParams({ language: code })}
      />
    </Screen>
  );
}
