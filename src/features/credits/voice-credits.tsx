import type { ReactElement } from 'react';

import { SettingsRemark } from '@/features/settings/settings-entry';
import { PREPARED_VOICES } from '@/features/voices';
import { LANGUAGE_NAMES } from '@/scoring';
import { counted, Section } from '@/ui';

import { CreditEntry } from './credit-entry';

/** The speakers whom this build can play, if any. */
export function VoiceCredits(): ReactElement | null {
  const { credits } = PREPARED_VOICES;
  if (credits.length === 0) return null;
  return (
    <Section title="Native speakers">
      <SettingsRemark>
        These recordings were cut to the word, levelled and re-encoded. Each keeps its licence, whose terms
        are at creativecommons.org/licenses.
      </SettingsRemark>
      {credits.map(({ language, credit, licence, recordings }) => (
        <CreditEntry
          key={`${language} ${credit} ${licence}`}
          work={counted(recordings, `${LANGUAGE_NAMES[language]} recording`)}
          by={credit}
          licence={licence}
        />
      ))}
    </Section>
  );
}
