import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { nameOfPhone, nearestSymbolForPhone, type Word } from '@/catalogue';
import { openSymbol } from '@/features/routes';
import { Entry, Ipa, Text } from '@/ui';

import type { Step } from './align';
import { STRESS_MARK } from './keys';
import type { Marking } from './mark';

/** After more than a few, the whole answer teaches better than a list does. */
const MOST_CORRECTIONS = 3;

interface Correction {
  /** The symbol to look up. */
  ipa: string;
  remark: string;
  spokenRemark?: string;
}

function correctionOf({ phoneIndex, written }: Step, { phones, languageCode }: Word): Correction {
  if (phoneIndex === null) return { ipa: written, remark: 'The word has no such sound there.' };
  const { ipa } = phones[phoneIndex];
  if (written === '') return { ipa, remark: 'You left this out.' };
  return {
    ipa,
    remark: `You wrote /${written}/ for this.`,
    spokenRemark: `You wrote ${nameOfPhone(written, languageCode)}.`,
  };
}

const markCorrection = (mark: string): Correction => ({
  ipa: mark,
  remark:
    mark === STRESS_MARK
      ? 'It goes before the stressed syllable.'
      : 'It goes after the last high beat. A flat word has none.',
});

/** Each symbol that went wrong, as a way to its page. */
export function Corrections({ word, marking }: { word: Word; marking: Marking }): ReactElement {
  const { errors, misplacedMark } = marking;
  const corrections = errors.map((step) => correctionOf(step, word));
  if (misplacedMark) corrections.push(markCorrection(misplacedMark));
  return (
    <View>
      {corrections.slice(0, MOST_CORRECTIONS).map(({ ipa, remark, spokenRemark = remark }, index) => {
        const symbol = nearestSymbolForPhone(ipa, word.languageCode);
        const name = nameOfPhone(ipa, word.languageCode);
        return (
          <Entry
            key={index}
            testID="correction"
            chevron={Boolean(symbol)}
            label={`${name}. ${spokenRemark}`}
            onPress={symbol && (() => openSymbol(symbol.id))}
            leading={
              <Ipa spoken={name} variant="transcription" tone="rubric" align="center" style={styles.glyph}>
                {ipa}
              </Ipa>
            }
            title={<Text>{name}</Text>}
            detail={
              <Text variant="small" tone="faded">
                {remark}
              </Text>
            }
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ glyph: { minWidth: 48, flexShrink: 0 } });
