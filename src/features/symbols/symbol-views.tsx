import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { catalogueOf, type SymbolGroup } from '@/catalogue';
import { KanaTable, SymbolChart } from '@/features/charts';
import type { LanguageCode } from '@/scoring';
import { useLanguageStats } from '@/storage';
import { type Colours, CORNER, Row, space, Text, Touchable, useStyles } from '@/ui';

import { SymbolGrid } from './symbol-grid';

type SymbolView = 'Grid' | 'Chart' | 'Kana';

interface SymbolViewsProps {
  language: LanguageCode;
  group: SymbolGroup;
}

/** A group's symbols as a grid, a chart or the kana table, whichever of those it has. */
export function SymbolViews({ language, group }: SymbolViewsProps): ReactElement {
  const styles = useStyles(makeStyles);
  const [chosen, setChosen] = useState<SymbolView>('Grid');
  const stats = useLanguageStats(language)?.symbols ?? {};
  const bestScores = Object.fromEntries(Object.entries(stats).map(([id, { bestScore }]) => [id, bestScore]));
  const symbols = catalogueOf(language).symbols.filter((symbol) => symbol.group === group);

  const views: SymbolView[] = ['Grid'];
  if (group !== 'special') views.push('Chart');
  if (language === 'ja') views.push('Kana');
  const view = views.includes(chosen) ? chosen : 'Grid';

  return (
    <>
      <Row justify="space-between" wrap style={styles.bar}>
        <Text variant="gloss">
          {symbols.filter(({ id }) => id in bestScores).length} of {symbols.length} practised
        </Text>
        {views.length > 1 && (
          <View role="tablist" aria-label="View" style={styles.views}>
            {views.map((option) => (
              <Touchable
                key={option}
                role="tab"
                label={option}
                selected={option === view}
                onPress={() => setChosen(option)}
              >
                <Text
                  variant="small"
                  tone={option === view ? 'ink' : 'faded'}
                  style={[styles.option, option === view && styles.selected]}
                >
                  {option}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </Row>
      {view === 'Grid' && <SymbolGrid symbols={symbols} />}
      {view === 'Chart' && group !== 'special' && (
        <SymbolChart language={language} group={group} bestScores={bestScores} />
      )}
      {view === 'Kana' && <KanaTable bestScores={bestScores} />}
    </>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    bar: { minHeight: 56, alignContent: 'center' },
    views: { flexDirection: 'row' },
    option: {
      paddingHorizontal: space(2.5),
      paddingVertical: space(0.5),
      borderWidth: 1,
      borderRadius: CORNER,
      borderColor: 'transparent',
    },
    selected: { borderColor: colours.ink },
  });
