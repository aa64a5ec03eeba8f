import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ReactElement, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { enableScreens } from 'react-native-screens';

import { StorageNotice } from '@/features/settings/storage-notice';
import { useStorageStart } from '@/storage';
import { useTheme } from '@/ui';

import { FONT_FILES } from './fonts';

void SplashScreen.preventAutoHideAsync();
// Off by default on the web, where the tabs behind the open one would then stay in the keyboard's path.
enableScreens();

export function RootLayout(): ReactElement | null {
  const { paper } = useTheme();
  const reducedMotion = useReducedMotion();
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const storageReady = useStorageStart();
  // Without its fonts the app is plainer, but it still works.
  const ready = storageReady && (fontsLoaded || fontError !== null);

  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  useEffect(() => {
    void setBackgroundColorAsync(paper);
  }, [paper]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <Stack
        screenOptions={{
          headerShown: false,
          animation: reducedMotion ? 'none' : 'default',
          contentStyle: { backgroundColor: paper },
        }}
      />
      <StorageNotice />
    </GestureHandlerRootView>
  );
}
