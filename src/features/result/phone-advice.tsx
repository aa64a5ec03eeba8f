import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { catalogueOf } from '@/catalogue';
import { adviceForPhone } from '@/scoring';
import { announce, Notice } from '@/ui';

import type { Outcome } from './outcome';
import { nameOfPhone, spokenTip } from './result-wording';

/** The advice for the phone that was tapped. */
export function PhoneAdvice({ outcome, index }: { outcome: Outcome; index: number }): ReactElement {
  const { assessment, word } = outcome;
  const { ipa, score } = assessment.phones[index];
  const { text } = adviceForPhone(assessment, index, catalogueOf(word.languageCode).tips);
  const spoken = spokenTip(text, word.languageCode);
  useEffect(() => announce(spoken), [spoken]);
  return (
    <View testID="phone-advice">
      <Notice title={`${nameOfPhone(ipa, word.languageCode)} · ${score}`} message={text} />
    </View>
  );
}
