import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { PhoneticSymbol } from '@/catalogue';
import {
  type Colours,
  COLUMN_WIDTH,
  Ipa,
  PAGE_MARGIN,
  space,
  TOUCH_TARGET,
  Touchable,
  useFontScale,
  useStyles,
} from '@/ui';

import type { Keypad } from './keys';

const MOST_COLUMNS = 11;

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
  const groups = { 'Vowels and marks': [...keypad.vowels, ...keypad.marks], Consonants: keypad.consonants };
  return (
    <View style={styles.keypad}>
      {Object.entries(groups).map(([name, keys]) => (
        <View key={name} role="group" aria-label={name} style={styles.group}>
          {keys.map((key) => (
            <View key={key.id} style={[styles.cell, { width: `${Math.floor(10_000 / columns) / 100}%` }]}>
              <Touchable
                testID={`key-${key.glyph}`}
                label={key.name}
                disabled={!canPress(key.glyph)}
                onPress={() => onKey(key)}
                style={[styles.key, !canPress(key.glyph) && styles.disabled]}
              >
                <Ipa spoken={key.name} variant="heading" tone={keypad.marks.includes(key) ? 'rubric' : 'ink'}>
                  {key.glyph}
                </Ipa>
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
    key: { alignItems: 'center' },
    disabled: { opacity: 0.38 },
  });
