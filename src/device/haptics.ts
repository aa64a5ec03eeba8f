import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export type HapticKind = 'cue' | 'success' | 'warning' | 'select';

const ON_IOS: Record<HapticKind, () => Promise<void>> = {
  cue: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
  select: () => Haptics.selectionAsync(),
};

// These need no VIBRATE permission, and exist on every Android version.
const ON_ANDROID: Record<HapticKind, Haptics.AndroidHaptics> = {
  cue: Haptics.AndroidHaptics.Clock_Tick,
  success: Haptics.AndroidHaptics.Context_Click,
  warning: Haptics.AndroidHaptics.Long_Press,
  select: Haptics.AndroidHaptics.Virtual_Key,
};

/** Does nothing in a browser. */
export function haptic(kind: HapticKind): void {
  if (Platform.OS === 'ios') void ON_IOS[kind]();
  if (Platform.OS === 'android') void Haptics.performAndroidHapticsAsync(ON_ANDROID[kind]);
}
