import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Contrast } from '@/catalogue';
import { Row, Text, type Variant } from '@/ui';

import { isProsodic, spokenTitle } from './wording';

/** More would not fit a small phone at the largest size: "ɪɹ / ɛɹ". */
const SHORT_TITLE = 5;

const KANA = /[ぁ-ん]/;

function sizeFor(title: string): Variant {
  if (KANA.test(title)) return 'tile';
  return title.length <= SHORT_TITLE ? 'symbol' : 'score';
}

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
  const [first, second] = title.split(' / ');
  return (
    <View accessible role="img" aria-label={spokenTitle(contrast)}>
      <Row gap={5} align="baseline" justify="center" wrap>
        <Text variant={sizeFor(title)}>{first}</Text>
        <Text variant="hint">or</Text>
        <Text variant={sizeFor(title)}>{second}</Text>
      </Row>
    </View>
  );
}
