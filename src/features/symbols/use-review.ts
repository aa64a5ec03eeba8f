import { router } from 'expo-router';
import { useState } from 'react';

import { isLanguageCode, symbolById } from '@/catalogue';
import { reviewOrder, useFavourites } from '@/storage';
import { announce } from '@/ui';

export interface Review {
  /** From 1. */
  position: number;
  count: number;
  previous: () => void;
  next: () => void;
}

/** Where a symbol stands in "Review all", or null outside one. `scope` is 'all' or a language code. */
export function useReview(symbolId: string, scope: string | undefined): Review | null {
  const favourites = useFavourites();
  // Fixed at the start, so that taking a star off does not lose the learner's place.
  const [order] = useState(() =>
    scope === 'all' || isLanguageCode(scope) ? reviewOrder(favourites, scope).filter(symbolById) : [],
  );
  const index = order.indexOf(symbolId);
  if (index < 0) return null;

  const step = (by: number): void => {
    const id = order[index + by];
    router.setParams({ id });
    announce(`${symbolById(id)?.name}, ${index + by + 1} of ${order.length}`);
  };
  return { position: index + 1, count: order.length, previous: () => step(-1), next: () => step(1) };
}
