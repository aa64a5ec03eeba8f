import type { ErrorBoundaryProps } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactElement, useEffect } from 'react';
import { ScrollView } from 'react-native';

import { Column, ErrorState, useTheme } from '@/ui';

/** Shown in place of the whole app, navigator included, when a screen throws. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { paper } = useTheme();
  useEffect(() => SplashScreen.hide(), []);
  return (
    <ScrollView
      style={{ backgroundColor: paper }}
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'center' }}
    >
      <Column>
        <ErrorState
          title="Something went wrong"
          message={`Your saved practice is untouched. The cause: ${error.message}`}
          onRetry={retry}
        />
      </Column>
    </ScrollView>
  );
}
