import type { ReactElement, ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

import { Row, Stack, useStyles } from '@/ui';

import { paintsOf, pathProps } from './drawing/paints';
import { GHOST, TONGUE_LINE } from './drawing/shapes';

/** Names the dashed outline and the solid one. */
export function Legend({ dashed, solid }: { dashed: ReactNode; solid: ReactNode }): ReactElement {
  const paints = useStyles(paintsOf);
  return (
    <Stack style={{ maxWidth: '100%' }}>
      {[GHOST, TONGUE_LINE].map((line) => (
        <Row key={line.stroke} gap={2}>
          <Svg width={24} height={6}>
            <Path {...pathProps({ d: 'M1,3H23', ...line }, paints)} />
          </Svg>
          {line === GHOST ? dashed : solid}
        </Row>
      ))}
    </Stack>
  );
}
