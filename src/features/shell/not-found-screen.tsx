import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState, Screen } from '@/ui';

/** For an address that names no screen, language, symbol or word. */
export function NotFoundScreen(): ReactElement {
  return (
    <Screen back head="Not found">
      <EmptyState
        glyph="ʔ"
        title="There is no such page"
        message="The link may be mistyped, or from another version of the app."
        action={{ label: 'Go to Learn', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
