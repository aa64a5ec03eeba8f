import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spokenTranscription, type Word } from '@/catalogue';
import { Prompt } from '@/features/round';
import { formatTranscription } from '@/scoring';
import { space, Stack, Text, Transcription } from '@/ui';

import type { Marking } from './mark';

interface WritingVerdictProps {
  word: Word;
  marking: Marking;
  written: readonly string[];
}

/** Right or not, and the dictionary's transcription wherever it adds to what was written. */
export function WritingVerdict({ word, marking, written }: WritingVerdictProps): ReactElement {
  const { right, isVariant } = marking;
  const blank = written.length === 0;
  const exact = written.join('') === formatTranscription(word.phones);
  const text = right
    ? isVariant
      ? 'Right: an accepted variant'
      : 'Right'
    : blank
      ? 'The answer'
      : 'Not quite';
  const dictionary = `The dictionary has: ${spokenTranscription(word)}`;
  return (
    <Stack align="center" gap={3} style={styles.verdict}>
      <Prompt
        text={text}
        mark={right ? 'right' : blank ? undefined : 'wrong'}
        announcement={exact ? text : `${text}. ${dictionary}`}
      />
      {!exact && (
        <Stack align="center">
          {!blank && <Text variant="gloss">The dictionary has</Text>}
          <Transcription phones={word.phones} spoken={dictionary} variant="tile" align="center" />
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ verdict: { marginTop: space(3) } });
