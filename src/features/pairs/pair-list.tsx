import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Contrast } from '@/catalogue';
import { LARGE_TEXT, space, Stack, useFontScale } from '@/ui';

import type { Pair } from './difference';
import { PairChoices } from './pair-choices';
import { speakerFor } from './speakers';
import { usePairPlayer } from './use-pair-player';

/** Pairs to compare at leisure: a touch plays either word. */
export function PairList({ contrast, pairs }: { contrast: Contrast; pairs: readonly Pair[] }): ReactElement {
  const player = usePairPlayer(contrast);
  const stacked = useFontScale() > LARGE_TEXT;
  return (
    <Stack gap={stacked ? 5 : 0} style={styles.list}>
      {pairs.map((pair) => {
        const speaker = speakerFor(pair, contrast.kind, player.sources);
        return (
          <Stack key={pair[0].id + pair[1].id} style={styles.shareRule}>
            <PairChoices
              quiet
              pair={pair}
              kind={contrast.kind}
              plays={Boolean(speaker)}
              disabled={!speaker}
              onPress={(side) => speaker && player.play(pair, side, speaker)}
            />
          </Stack>
        );
      })}
    </Stack>
  );
}

const styles = StyleSheet.create({ list: { marginTop: space(3) }, shareRule: { marginTop: -1 } });
