import type { ReactElement } from 'react';

import { LANGUAGES } from '@/catalogue';
import { TodayPanel } from '@/features/course';
import { openGuide, openSearch } from '@/features/routes';
import { useSettings } from '@/storage';
import { IconButton, Screen, Section } from '@/ui';

import { LanguageEntry } from './language-entry';

export function LearnScreen(): ReactElement {
  const { lastLanguage } = useSettings();
  const search = (): void => openSearch(lastLanguage ?? 'en');
  return (
    <Screen
      title="Learn"
      actions={
        <>
          <IconButton icon="info" label="Guide to symbols and scores" onPress={openGuide} />
          <IconButton icon="search" label="Search" onPress={search} />
        </>
      }
    >
      <TodayPanel />
      <Section title="Languages">
        {LANGUAGES.map((language) => (
          <LanguageEntry key={language.code} language={language} lastUsed={language.code === lastLanguage} />
        ))}
      </Section>
    </Screen>
  );
}
