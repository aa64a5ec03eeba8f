import type { ReactElement } from 'react';

import { SettingsRemark } from '@/features/settings/settings-entry';
import { Screen, Section } from '@/ui';

import { CreditEntry } from './credit-entry';
import { CREDITS } from './credits';
import { VoiceCredits } from './voice-credits';

export function CreditsScreen(): ReactElement {
  return (
    <Screen back head="Settings" title="Credits">
      <VoiceCredits />
      {CREDITS.map(({ title, use, credits }) => (
        <Section key={title} title={title}>
          <SettingsRemark>{use}</SettingsRemark>
          {credits.map((credit) => (
            <CreditEntry key={credit.work} {...credit} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
