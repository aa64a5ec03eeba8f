import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type PhoneticSymbol, symbolById } from '@/catalogue';
import { AcrossLanguages } from '@/features/across';
import { SymbolContrasts } from '@/features/pairs/symbol-contrasts';
import { MissingVoiceNotice, useSpeech } from '@/features/playback';
import { openPractice } from '@/features/routes';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import { LANGUAGE_NAMES } from '@/scoring';
import { storage, useIsFavourite } from '@/storage';
import {
  BelowTheFold,
  Button,
  goBack,
  IconButton,
  LARGE_TEXT,
  Row,
  Screen,
  Section,
  useFontScale,
} from '@/ui';

import { ExampleEntry } from './example-entry';
import { GROUP_NAMES } from './groups';
import { HowToSay } from './how-to-say';
import { SymbolHeading } from './symbol-heading';
import { SymbolStep } from './symbol-step';
import { type Review, useReview } from './use-review';

export function SymbolDetailScreen(): ReactElement {
  const { id, review: scope } = useLocalSearchParams<{ id: string; review?: string }>();
  const review = useReview(id, scope);
  const symbol = symbolById(id);
  return symbol ? <SymbolDetail symbol={symbol} review={review} /> : <NotFoundScreen />;
}

function SymbolDetail({ symbol, review }: { symbol: PhoneticSymbol; review: Review | null }): ReactElement {
  const { id, languageCode, examples } = symbol;
  const speech = useSpeech(languageCode);
  const favourite = useIsFavourite(id);
  const largeText = useFontScale() > LARGE_TEXT;
  const place = review ? `${review.position} of ${review.count}` : GROUP_NAMES[symbol.group];
  return (
    <Screen
      back
      head={`${LANGUAGE_NAMES[languageCode]} · ${place}`}
      pageTitle={symbol.name}
      pageKey={id}
      actions={
        <IconButton
          icon={favourite ? 'star-filled' : 'star'}
          tone={favourite ? 'rubric' : 'ink'}
          label="Favourite"
          selected={favourite}
          onPress={() => storage.setFavourite(id, !favourite)}
        />
      }
      footer={
        <Row gap={2} wrap={review !== null}>
          {review ? (
            <IconButton
              icon="previous"
              label="Previous favourite"
              disabled={review.position === 1}
              onPress={review.previous}
            />
          ) : (
            <SymbolStep from={symbol} by={-1} />
          )}
          <Button
            label="Practise"
            icon={largeText ? undefined : 'microphone'}
            onPress={() => openPractice(examples[0].id)}
            style={[styles.grow, styles.shrink]}
          />
          {!review && <SymbolStep from={symbol} by={1} />}
          {review &&
            (review.position < review.count ? (
              <Button
                kind="outline"
                label="Next"
                spoken="Next favourite"
                onPress={review.next}
                style={styles.grow}
              />
            ) : (
              <Button kind="outline" label="Done" onPress={goBack} style={styles.grow} />
            ))}
        </Row>
      }
    >
      <SymbolHeading symbol={symbol} speech={speech} />
      <MissingVoiceNotice language={languageCode} />
      <HowToSay symbol={symbol} />
      <BelowTheFold>
        <Section title="Example words">
          {examples.map((example) => (
            <ExampleEntry key={example.id} example={example} speech={speech} />
          ))}
        </Section>
        <SymbolContrasts symbol={symbol} />
        <AcrossLanguages symbol={symbol} />
      </BelowTheFold>
    </Screen>
  );
}

const styles = StyleSheet.create({ grow: { flexGrow: 1 }, shrink: { flexShrink: 1 } });
