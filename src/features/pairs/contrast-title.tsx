import type { ReactElement } from 'react';

import type { Contrast } from '@/catalogue';
import { Ipa, Text } from '@/ui';

import { isProsodic, spokenTitle } from './wording';

/** More would not fit a small phone at the largest size: "ɪɹ / ɛɹ". */
const SHORT_TITLE = 5;

/** A contrast as the picture of its page. */
export function ContrastTitle({ contrast }: { contrast: Contrast }): ReactElement {
  const { title } = contrast;
  if (isProsodic(contrast)) {
    return (
      <Text variant="transcription" align="center">
        {title}
      </Text>
    );
  }
  const size = title.length <= SHORT_TITLE ? 'symbol' : /[ぁ-ん]/.test(title) ? 'tile' : 'score';
  return (
    <Ipa spoken={spokenTitle(contrast)} variant={size} align="center">
      {title}
    </Ipa>
  );
}
