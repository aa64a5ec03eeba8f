import type { ReactElement } from 'react';

import type { PhoneticSymbol } from '@/catalogue';
import { Plate, Text } from '@/ui';

import { describeMouth } from './describe';
import { Legend } from './legend';
import { posesOf } from './model/pose';
import { MouthViews } from './mouth-views';

/** How the mouth makes a symbol's sound. Stress, length and the like have no plate. */
export function MouthPlate({ symbol: { id, features } }: { symbol: PhoneticSymbol }): ReactElement | null {
  if (features.kind === 'prosodic') return null;
  const [start, end] = posesOf(features);
  return (
    <Plate caption={describeMouth(features)}>
      <MouthViews
        key={id}
        segment={features}
        from={end && start}
        to={end ?? start}
        legend={
          end && (
            <Legend dashed={<Text variant="gloss">start</Text>} solid={<Text variant="gloss">end</Text>} />
          )
        }
      />
    </Plate>
  );
}
