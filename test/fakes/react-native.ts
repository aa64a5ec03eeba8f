/** The little of React Native that the device layer uses, for tests that run without a renderer. */
import { phone } from './audio-api';

const listeners = new Set<(state: string) => void>();

export const Platform = {
  get OS() {
    return phone.os;
  },
};

export const AppState = {
  addEventListener: (_name: 'change', listener: (state: string) => void) => void listeners.add(listener),
};

export const changeAppState = (state: 'active' | 'background') =>
  listeners.forEach((listener) => listener(state));
