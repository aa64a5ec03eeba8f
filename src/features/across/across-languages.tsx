import type { ReactElement } from 'react';

import { type Counterpart, type PhoneticSymbol, symbolById } from '@/catalogue';
import { usePlaying } from '@/device';
import { useSpeech } from '@/features/playback';
import { SymbolEntry } from '@/features/symbols';
import { LANGUAGE_CODES, LANGUAGE_NAMES } from '@/scoring';
import { Entry, IconButton, Section, Text } from '@/ui';

/** The same or the nearest sound in each of the other languages, and what differs. */
export function AcrossLanguages({ symbol }: { symbol: PhoneticSymbol }): ReactElement {
  const others = symbol.counterparts.flatMap((counterpart) => {
    const other = symbolById(counterpart.symbolId);
    return other ? [{ ...counterpart, other }] : [];
  });
  return (
    <Section title="Across languages">
      {LANGUAGE_CODES.filter((code) => code !== symbol.languageCode).map((code) => {
        const found = others.find(({ other }) => other.languageCode === code);
        if (found) return <CounterpartEntry key={code} {...found} />;
        const lack = `${LANGUAGE_NAMES[code]} has nothing like it.`;
        return <Entry key={code} label={lack} title={<Text variant="gloss">{lack}</Text>} />;
      })}
    </Section>
  );
}

function CounterpartEntry({ other, same, note }: Counterpart & { other: PhoneticSymbol }): ReactElement {
  const speech = useSpeech(other.languageCode);
  const isPlaying = usePlaying() === other.id;
  const language = LANGUAGE_NAMES[other.languageCode];
  const likeness = same ? 'the same' : 'the nearest';
  return (
    <SymbolEntry
      symbol={other}
      testID={`across-${other.languageCode}`}
      label={`${language}, ${likeness}: ${other.name}. ${note}`}
      title={
        <Text variant="strong">
          {language} <Text variant="gloss">{likeness}</Text>
        </Text>
      }
      detail={<Text variant="small">{note}</Text>}
      actions={
        <IconButton
          icon="speaker"
          tone={isPlaying ? 'rubric' : 'faded'}
          label={`Play ${language} ${other.name}`}
          disabled={!speech.available}
          onPress={() => void speech.playText(other.sampleSyllable, other.id)}
        />
      }
    />
  );
}
