import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PhoneticSymbol } from '@/catalogue';
import {
  type Colours,
  COLUMN_WIDTH,
  Ipa,
  PAGE_MARGIN,
  space,
  Text,
  TOUCH_TARGET,
  Touchable,
  useFontScale,
  useStyles,
} from '@/ui';

import { ACCENT_MARK, type Keypad, LENGTH_MARK, STRESS_MARK } from './keys';

const MOST_COLUMNS = 11;

/** A mark alone is a speck, so its key says what it is. */
const MARK_CAPTIONS: Record<string, string> = {
  [STRESS_MARK]: 'stress',
  [LENGTH_MARK]: 'long',
  [ACCENT_MARK]: 'fall',
};

interface IpaKeypadProps {
  keypad: Keypad;
  canPress: (glyph: string) => boolean;
  onKey: (key: PhoneticSymbol) => void;
}

/** Vowels and marks over consonants. Like a phone's keyboard, it runs from edge to edge. */
export function IpaKeypad({ keypad, canPress, onKey }: IpaKeypadProps): ReactElement {
  const styles = useStyles(makeStyles);
  const width = Math.min(COLUMN_WIDTH + 2 * PAGE_MARGIN, useWindowDimensions().width);
  // A key's symbol has room to spare, so keys need not grow as fast as text does.
  const keyWidth = (TOUCH_TARGET + 1) * Math.sqrt(Math.max(1, useFontScale()));
  const columns = Math.min(MOST_COLUMNS, Math.floor(width / keyWidth));
  // Rounded down, so that the last key of a row never wraps.
  const share = Math.floor(10_000 / columns) / 100;
  const groups = { 'Vowels and marks': [...keypad.vowels, ...keypad.marks], Consonants: keypad.consonants };
  return (
    <View style={styles.keypad}>
      {Object.entries(groups).map(([name, keys]) => (
        <View key={name} role="group" aria-label={name} style={styles.group}>
          {keys.map((key) => (
            <View key={key.id} style={[styles.cell, { width: `${share}%` }]}>
              <Touchable
                testID={`key-${key.glyph}`}
                label={key.name}
                disabled={!canPress(key.glyph)}
                onPress={() => onKey(key)}
                style={[styles.key, !canPress(key.glyph) && styles.disabled]}
              >
                <Ipa spoken={key.name} variant="heading" style={key.glyph === LENGTH_MARK && styles.raised}>
                  {key.glyph}
                </Ipa>
                {key.glyph in MARK_CAPTIONS && (
                  <Text variant="tab" tone="faded" style={styles.caption}>
                    {MARK_CAPTIONS[key.glyph]}
                  </Text>
                )}
              </Touchable>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    keypad: { marginHorizontal: -PAGE_MARGIN, marginBottom: -space(6) },
    group: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      borderTopWidth: 1,
      borderColor: colours.faded,
      marginBottom: -1,
    },
    cell: { borderRightWidth: 1, borderBottomWidth: 1, borderColor: colours.rule },
    key: { flexGrow: 1, alignItems: 'center' },
    caption: { position: 'absolute', bottom: space(0.5) },
    raised: { top: -space(2) },
    disabled: { opacity: 0.38 },
  });
