import type { ReactElement } from 'react';

import type { Word } from '@/catalogue';
import { Button, type ButtonProps } from '@/ui';

import { hum } from './hum';

export function MelodyButton({
  word,
  ...button
}: { word: Word } & Pick<ButtonProps, 'kind' | 'disabled'>): ReactElement {
  return (
    <Button
      icon="melody"
      label="Melody"
      spoken="Hear the melody as a hum"
      onPress={() => hum(word)}
      {...button}
    />
  );
}
