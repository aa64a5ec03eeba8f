import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Entry, Ipa, Row, Screen, Section, space, Text } from '@/ui';

import { type GuideTerm, NOTATION, SCORES } from './guide';

/** For a newcomer: how to read a transcription, and a score. */
export function GuideScreen(): ReactElement {
  return (
    <Screen back title="Guide">
      <Text style={styles.lead}>
        Spelling is a poor guide to sound. The International Phonetic Alphabet (IPA) gives each sound a symbol
        of its own, so once you know a language’s symbols you can say any word in its dictionary.
      </Text>
      <Terms title="Reading a transcription" terms={NOTATION} />
      <Terms title="Reading a score" terms={SCORES} />
    </Screen>
  );
}

function Terms({ title, terms }: { title: string; terms: GuideTerm[] }): ReactElement {
  return (
    <Section title={title}>
      {terms.map(({ specimen, term, meaning }) => (
        <Entry
          key={term}
          label={`${term}. ${meaning}`}
          title={
            <Row justify="space-between" align="baseline" wrap>
              <Text variant="strong">{term}</Text>
              {specimen && (
                <Ipa spoken="An example" variant="transcription" tone="rubric">
                  {specimen}
                </Ipa>
              )}
            </Row>
          }
          detail={<Text variant="small">{meaning}</Text>}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({ lead: { marginTop: space(3) } });
