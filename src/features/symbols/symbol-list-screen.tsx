import { useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { isLanguageCode, languageOf, SYMBOL_GROUPS, type SymbolGroup } from '@/catalogue';
import { CourseEntry } from '@/features/course';
import { DrillLinks } from '@/features/round';
import { openSearch } from '@/features/routes';
import { NotFoundScreen } from '@/features/shell/not-found-screen';
import type { LanguageCode } from '@/scoring';
import { storage } from '@/storage';
import { IconButton, LARGE_TEXT, Screen, Section, Segments, space, useFontScale } from '@/ui';

import { GROUP_NAMES } from './groups';
import { SymbolViews } from './symbol-views';

const GROUP_OPTIONS = SYMBOL_GROUPS.map((value) => ({ value, label: GROUP_NAMES[value] }));

export function SymbolListScreen(): ReactElement {
  const { code } = useLocalSearchParams();
  return isLanguageCode(code) ? <SymbolList language={code} /> : <NotFoundScreen />;
}

function SymbolList({ language }: { language: LanguageCode }): ReactElement {
  const { name, variety } = languageOf(language);
  const [group, setGroup] = useState<SymbolGroup>('vowel');
  useFocusEffect(useCallback(() => void storage.updateSettings({ lastLanguage: language }), [language]));
  // With large text, two more buttons at the foot would leave little room for the symbols.
  const largeText = useFontScale() > LARGE_TEXT;
  const drills = <DrillLinks language={language} />;
  const search = (): void => openSearch(language);
  return (
    <Screen
      back
      head={variety}
      title={name}
      actions={<IconButton icon="search" label="Search" onPress={search} />}
      footer={!largeText && drills}
    >
      <CourseEntry language={language} />
      <Segments label="Symbol group" options={GROUP_OPTIONS} value={group} onChange={setGroup} />
      <SymbolViews language={language} group={group} />
      {largeText && (
        <Section title="Drills">
          <View style={{ marginTop: space(3) }}>{drills}</View>
        </Section>
      )}
    </Screen>
  );
}
