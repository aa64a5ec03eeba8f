import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { nameOfPhone, spokenTip } from '@/catalogue';
import { announce, Notice } from '@/ui';

import type { Outcome } from './outcome';

interface PhoneAdviceProps {
  outcome: Outcome;
  index: number;
  text: string;
}

/** The advice for the phone that was tapped. */
export function PhoneAdvice({ outcome, index, text }: PhoneAdviceProps): ReactElement {
  const { assessment, word } = outcome;
  const { ipa, score } = assessment.phones[index];

  const spoken = spokenTip(text, word.languageCode);
  useEffect(() => announce(spoken), [spoken]);
  return (
    <View testID="phone-advice">
      <Notice title={`${nameOfPhone(ipa, word.languageCode)} · ${score}`} message={text} />
    </View>
  );
}
