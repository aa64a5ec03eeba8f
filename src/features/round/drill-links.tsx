import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { openPairs, openQuiz } from '@/features/routes';
import type { LanguageCode } from '@/scoring';
import { Button, Row, space } from '@/ui';

/** The way from a language's symbols to its drills. */
export function DrillLinks({ language }: { language: LanguageCode }): ReactElement {
  return (
    <Row gap={2} wrap>
      <Button kind="outline" label="Minimal pairs" onPress={() => openPairs(language)} style={styles.link} />
      <Button kind="outline" label="IPA quiz" onPress={() => openQuiz(language)} style={styles.link} />
    </Row>
  );
}

const styles = StyleSheet.create({ link: { flexGrow: 1, minWidth: '45%', paddingHorizontal: space(2) } });
