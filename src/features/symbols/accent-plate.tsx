import type { ReactElement } from 'react';

import type { Word } from '@/catalogue';
import { AccentPattern, accentPatternOf } from '@/features/accent';
import { MelodyButton } from '@/features/playback';
import { Plate, Stack, Text } from '@/ui';

/** What the mouth diagram is to a sound: an accent drawn on one word, and hummed. */
export function AccentPlate({ word }: { word: Word }): ReactElement {
  const morae = accentPatternOf(word);
  const fall = morae.some(({ accented }) => accented) ? 'The heavy step is the fall.' : 'Nothing falls.';
  return (
    <Plate
      caption={`A line above a beat is high, and one below it is low. ${fall} Copy the melody: this device’s voice may get the accent wrong.`}
    >
      <Stack align="center" gap={3}>
        <Text variant="entry" language="ja">
          {word.text} <Text variant="gloss">{word.meaning}</Text>
        </Text>
        <AccentPattern morae={morae} />
        <MelodyButton kind="outline" word={word} />
      </Stack>
    </Plate>
  );
}
