import { type ReactElement, useEffect, useMemo } from 'react';
import { View } from 'react-native';

import { ContrastEntry } from '@/features/pairs/contrast-entry';
import { useSpeech } from '@/features/playback';
import { SymbolEntry } from '@/features/symbols';
import { LANGUAGE_CODES, LANGUAGE_NAMES, type LanguageCode } from '@/scoring';
import { useLanguageStats } from '@/storage';
import { announce, EmptyState, Section, Text } from '@/ui';

import { FoundWords } from './found-words';
import { prepareSearch, search, type SearchResults } from './search';

const PREPARE_AFTER_MS = 100;
/** A screen reader should hear the count once typing pauses, not at every key. */
const ANNOUNCE_AFTER_MS = 800;

const SUGGESTIONS: Record<LanguageCode, string> = {
  en: 'Try a word (ship), a spelling (th), a symbol (ɪ) or a transcription (/ʃip/).',
  fr: 'Try a word (lune), a spelling (eau), a symbol (ø) or an English meaning (water).',
  ja: 'Try a kana (つ), a word (kasa, かさ or 傘), a symbol (ɕ) or an English meaning (rain).',
  de: 'Try a word (Licht), a spelling (sch), a symbol (ç) or an English meaning (house).',
};

const countOf = ({ symbols, examples, pairs }: SearchResults): number =>
  symbols.length + examples.length + pairs.length;

interface SearchResultListProps {
  query: string;
  language: LanguageCode;
  onLanguage: (language: LanguageCode) => void;
}

export function SearchResultList({ query, language, onLanguage }: SearchResultListProps): ReactElement {
  const speech = useSpeech(language);
  const stats = useLanguageStats(language);
  // While the keyboard opens, so that the first letter does not wait for it.
  useEffect(() => {
    const timer = setTimeout(prepareSearch, PREPARE_AFTER_MS, language);
    return () => clearTimeout(timer);
  }, [language]);
  const results = useMemo(() => search(query, language), [query, language]);
  const isBlank = query.trim() === '';
  useEffect(() => {
    if (isBlank) return;
    const timer = setTimeout(() => announce(`${countOf(results)} found`), ANNOUNCE_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isBlank, results]);

  if (isBlank || countOf(results) === 0) {
    const elsewhere = LANGUAGE_CODES.find((code) => countOf(search(query, code)) > 0);
    // Not centred in the page, where the keyboard would cover it.
    return (
      <View>
        <EmptyState
          title={isBlank ? 'Look up a sound' : `Nothing in ${LANGUAGE_NAMES[language]}`}
          message={SUGGESTIONS[language]}
          action={
            elsewhere && {
              label: `Show it in ${LANGUAGE_NAMES[elsewhere]}`,
              onPress: () => onLanguage(elsewhere),
            }
          }
        />
      </View>
    );
  }
  const { symbols, examples, pairs } = results;
  return (
    <>
      {symbols.length > 0 && (
        <Section title="Symbols">
          {symbols.map((symbol) => (
            <SymbolEntry
              key={symbol.id}
              symbol={symbol}
              testID={`found-${symbol.id}`}
              title={<Text>{symbol.name}</Text>}
              detail={symbol.spellings.join(', ')}
              chevron
            />
          ))}
        </Section>
      )}
      {examples.length > 0 && <FoundWords examples={examples} speech={speech} />}
      {pairs.length > 0 && (
        <Section title="Minimal pairs">
          {pairs.map(({ contrast, pair }) => (
            <ContrastEntry key={contrast.id} contrast={contrast} stats={stats} pair={pair} />
          ))}
        </Section>
      )}
    </>
  );
}
