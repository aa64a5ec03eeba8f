import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { contrastById } from '@/catalogue';
import { NotFoundScreen } from '@/features/shell/not-found-screen';

import { ContrastPage } from './contrast-page';
import { ListeningDrill } from './listening-drill';
import { SpeakingDrill } from './speaking-drill';

export function DrillScreen(): ReactElement {
  const { contrastId, mode } = useLocalSearchParams<{ contrastId: string; mode?: string }>();
  const contrast = contrastById(contrastId);
  if (!contrast) return <NotFoundScreen />;
  if (mode === 'listening') return <ListeningDrill key={contrast.id} contrast={contrast} />;
  if (mode === 'speaking') return <SpeakingDrill key={contrast.id} contrast={contrast} />;
  return <ContrastPage contrast={contrast} />;
}
