import type { ReactElement } from 'react';

import { BackupSection } from '@/features/backup/backup-section';
import { openCredits } from '@/features/routes';
import { Screen, Section } from '@/ui';

import { RecordingsSection } from './recordings-section';
import { ResetSection } from './reset-section';
import { SettingsEntry, SettingsRemark } from './settings-entry';
import { InstalledVoices, VoiceSection } from './voice-section';

export function SettingsScreen(): ReactElement {
  return (
    <Screen title="Settings">
      <VoiceSection />
      <InstalledVoices />
      <RecordingsSection />
      <BackupSection />
      <ResetSection />
      <Section title="About">
        <SettingsEntry title="Credits" detail="Voices, dictionaries and type" onPress={openCredits} />
        <SettingsRemark>
          Your voice is scored on this device, and nothing leaves it unless you export it. There is no
          account, advertising or tracking.
        </SettingsRemark>
      </Section>
    </Screen>
  );
}
