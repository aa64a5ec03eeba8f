import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { catalogueOf } from '@/catalogue';
import type { LanguageCode } from '@/scoring';
import { type Colours, Ipa, Touchable, useStyles } from '@/ui';

/** What a keyboard can type: ɡ and ː are read from g and a colon. */
const TYPEABLE = /^[a-zɡː]+$/;

/** Keys for the language's sounds that no phone keyboard has. */
export function IpaKeys({
  language,
  onKey,
}: {
  language: LanguageCode;
  onKey: (glyph: string) => void;
}): ReactElement {
  const styles = useStyles(makeStyles);
  const keys = catalogueOf(language).symbols.filter(
    ({ glyph, phones, features }) =>
      features.kind !== 'prosodic' && phones.includes(glyph) && !TYPEABLE.test(glyph),
  );
  return (
    <ScrollView key={language} horizontal keyboardShouldPersistTaps="always" style={styles.keys}>
      {keys.map(({ id, glyph, name }) => (
        <Touchable key={id} label={`Type ${name}`} onPress={() => onKey(glyph)} style={styles.key}>
          <Ipa spoken={name} variant="entry">
            {glyph}
          </Ipa>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    keys: { flexGrow: 0, borderBottomWidth: 1, borderColor: colours.rule },
    key: { alignItems: 'center', borderRightWidth: 1, borderColor: colours.rule },
  });
