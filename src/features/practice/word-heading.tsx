import type { ReactElement } from 'react';

import type { Word } from '@/catalogue';
import { AccentPattern, accentPatternOf } from '@/features/accent';
import { MelodyButton, type Speech } from '@/features/playback';
import { glossOf } from '@/features/symbols';
import { NativeSpeakerButton } from '@/features/voices';
import type { Focus } from '@/scoring';
import { Button, Row, Stack, Text, Transcription } from '@/ui';

/** Longer words would break in the middle at the display size. */
const SHORT_WORD = 8;

interface WordHeadingProps {
  word: Word;
  focus?: Focus;
  speech: Speech;
  /** While recording, when the microphone would hear the model and not the learner. */
  muted: boolean;
}

/** The word to say, with its transcription, its Japanese accent and the ways to hear it. */
export function WordHeading({ word, focus, speech, muted }: WordHeadingProps): ReactElement {
  const japanese = word.languageCode === 'ja';
  const short = word.text.length * (japanese ? 2 : 1) <= SHORT_WORD;
  // The accent pattern already spells out the reading.
  const gloss = japanese ? word.meaning : glossOf(word);
  return (
    <Stack align="center" gap={4}>
      <Stack align="center">
        <Text variant={short ? 'headword' : 'title'} heading={2} align="center" language={word.languageCode}>
          {word.text}
        </Text>
        <Transcription phones={word.phones} highlight={focus} variant="transcription" align="center" />
        {gloss && (
          <Text variant="gloss" align="center">
            {gloss}
          </Text>
        )}
      </Stack>
      {japanese && <AccentPattern morae={accentPatternOf(word)} />}
      <Row gap={2} justify="center" wrap>
        <Button
          kind="outline"
          icon="speaker"
          label="Listen"
          disabled={muted || !speech.available}
          onPress={() => speech.playWord(word)}
        />
        <NativeSpeakerButton word={word} disabled={muted} />
        {japanese && <MelodyButton word={word} kind="outline" disabled={muted} />}
      </Row>
    </Stack>
  );
}
