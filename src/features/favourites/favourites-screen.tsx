import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { LANGUAGES, symbolById } from '@/catalogue';
import { openLanguage, openReview } from '@/features/routes';
import { LANGUAGE_NAMES } from '@/scoring';
import { type LanguageFilter, reviewOrder, useFavourites } from '@/storage';
import { Button, EmptyState, LongList, Screen, Section, Segments, useFontScale } from '@/ui';

import { FavouriteEntry } from './favourite-entry';

/** What five names need to stand on one line. */
const WIDTH_FOR_NAMES = 375;

const filtersOf = (narrow: boolean): { value: LanguageFilter; label: string; short?: string }[] => [
  { value: 'all', label: 'All' },
  ...LANGUAGES.map(({ code, name }) => ({
    value: code,
    label: name,
    short: narrow ? code.toUpperCase() : undefined,
  })),
];

export function FavouritesScreen(): ReactElement {
  const favourites = useFavourites();
  const [filter, setFilter] = useState<LanguageFilter>('all');
  const narrow = useWindowDimensions().width / useFontScale() < WIDTH_FOR_NAMES;
  const shown = reviewOrder(favourites, filter);

  if (reviewOrder(favourites, 'all').length === 0) {
    return (
      <Screen title="Favourites">
        <EmptyState
          glyph="ə"
          title="No favourites yet — tap the star on any symbol."
          action={{ label: 'Browse the symbols', onPress: () => router.navigate('/') }}
        />
      </Screen>
    );
  }

  const reviewAll = (): void => openReview(shown[0], filter);
  return (
    <Screen title="Favourites" footer={shown.length > 0 && <Button label="Review all" onPress={reviewAll} />}>
      <Segments label="Language" options={filtersOf(narrow)} value={filter} onChange={setFilter} />
      {filter !== 'all' && shown.length === 0 && (
        <EmptyState
          title={`No ${LANGUAGE_NAMES[filter]} favourites yet`}
          message="Tap the star on any symbol."
          action={{
            label: `Browse ${LANGUAGE_NAMES[filter]}`,
            onPress: () => openLanguage(filter),
          }}
        />
      )}
      {LANGUAGES.map(({ code, name }) => {
        const entries = favourites.flatMap(({ symbolId, addedAt }) => {
          const symbol = shown.includes(symbolId) ? symbolById(symbolId) : undefined;
          if (symbol?.languageCode !== code) return [];
          return <FavouriteEntry key={symbolId} symbol={symbol} addedAt={addedAt} />;
        });
        return (
          entries.length > 0 && (
            <Section key={code} title={name}>
              <LongList first={6}>{entries}</LongList>
            </Section>
          )
        );
      })}
    </Screen>
  );
}
