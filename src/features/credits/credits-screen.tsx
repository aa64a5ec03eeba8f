import type { ReactElement } from 'react';

import { SettingsRemark } from '@/features/settings/settings-entry';
import { Entry, Screen, Section, Text } from '@/ui';

import { CREDITS } from './credits';

export function CreditsScreen(): ReactElement {
  return (
    <Screen back head="Settings" title="Credits">
      {CREDITS.map(({ title, use, credits }) => (
        <Section key={title} title={title}>
          <SettingsRemark>{use}</SettingsRemark>
          {credits.map(({ work, by, licence }) => (
            <Entry
              key={work}
              label={`${work}, by ${by}. ${licence}`}
              title={<Text variant="strong">{work}</Text>}
              detail={
                <>
                  <Text variant="small">{by}</Text>
                  <Text variant="gloss">{licence}</Text>
                </>
              }
            />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
