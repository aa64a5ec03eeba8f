import type { ReactElement } from 'react';

import { Entry, Text } from '@/ui';

import type { Credit } from './credits';

export function CreditEntry({ work, by, licence }: Credit): ReactElement {
  return (
    <Entry
      label={`${work}, by ${by}. ${licence}`}
      title={<Text variant="strong">{work}</Text>}
      detail={
        <>
          <Text variant="small">{by}</Text>
          <Text variant="gloss">{licence}</Text>
        </>
      }
    />
  );
}
