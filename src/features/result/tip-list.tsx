import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spokenTip } from '@/catalogue';
import type { LanguageCode, Tip } from '@/scoring';
import { Row, space, Text } from '@/ui';

interface TipListProps {
  tips: readonly Tip[];
  language: LanguageCode;
  /** The symbol cannot be judged by itself. */
  ratedWhole: boolean;
}

export function TipList({ tips, language, ratedWhole }: TipListProps): ReactElement {
  return (
    <View style={styles.tips}>
      {tips.map(({ id, text }, index) => {
        const spoken = spokenTip(text, language);
        return (
          <Row key={id + index} gap={3} align="baseline">
            {/* Numbered like the senses of an entry. */}
            {tips.length > 1 && (
              <Text variant="strong" style={styles.number}>
                {index + 1}
              </Text>
            )}
            <Text testID="tip" spoken={spoken === text ? undefined : spoken} style={styles.text}>
              {text}
            </Text>
          </Row>
        );
      })}
      {ratedWhole && (
        <Text variant="gloss">
          This symbol cannot be judged by itself, so the score rates the word as a whole.
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tips: { gap: space(2), marginTop: space(3) },
  number: { flexShrink: 0 },
  text: { flex: 1 },
});
