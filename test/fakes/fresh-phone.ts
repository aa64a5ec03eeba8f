import { afterEach, beforeEach, vi } from 'vitest';
import * as audioApi from './audio-api';
import * as reactNative from './react-native';
import * as speech from './speech';

/** Gives each test a newly started phone and a fake clock. Import the code under test inside the test. */
export function startEachTestOnAFreshPhone() {
  beforeEach(() => {
    vi.resetModules();
    vi.useFakeTimers({ now: 0 });
    audioApi.resetPhone();
    speech.resetEngine();
    vi.doMock('react-native-audio-api', () => audioApi);
    vi.doMock('expo-speech', () => speech);
    vi.doMock('react-native', () => reactNative);
    // A bundled file is named by its own bytes.
    vi.doMock('@/device/assets/read-asset', () => ({ readAsset: async (bytes: Uint8Array) => bytes }));
  });
  afterEach(() => void vi.useRealTimers());
}

export const pass = (durationMs: number) => vi.advanceTimersByTimeAsync(durationMs);
