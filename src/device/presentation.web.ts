import type { KeyboardEvent } from 'react';
import { type TextProps, useWindowDimensions, type ViewProps } from 'react-native';

const ROOT_FONT_SIZE = 16;
const ANNOUNCEMENT_LIFE_MS = 7000;

// React Native's types know only numbers here; react-native-web passes CSS through.
export const scalable = (size: number, maxScale: number): number =>
  `min(${size / ROOT_FONT_SIZE}rem, ${size * maxScale}px)` as unknown as number;

let measured: { width: number; scale: number } | undefined;

export function useFontScale(): number {
  const { width } = useWindowDimensions();
  // Reading a computed style forces a layout, so it is done once for each window size.
  if (measured?.width !== width) measure(width);
  return measured?.scale ?? 1;
}

function measure(width: number): void {
  measured = {
    width,
    scale: parseFloat(getComputedStyle(document.documentElement).fontSize) / ROOT_FONT_SIZE,
  };
}

// A live region speaks only if it was on the page before its text.
const liveRegion = document.body.appendChild(document.createElement('div'));
liveRegion.setAttribute('role', 'log');
liveRegion.setAttribute('aria-live', 'polite');
liveRegion.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)';

export function announce(message: string): void {
  const line = liveRegion.appendChild(document.createElement('div'));
  line.textContent = message;
  setTimeout(() => line.remove(), ANNOUNCEMENT_LIFE_MS);
}

// Browsers ignore a label on plain text.
export const spokenAs = (label: string): TextProps => ({ role: 'img', 'aria-label': label });

export const inLanguage = (language: string): TextProps => ({ lang: language }) as TextProps;

export const onKeys = (actions: Record<string, () => void>): ViewProps =>
  ({
    onKeyDown: (event: KeyboardEvent) => {
      const action = actions[event.key];
      if (!action) return;
      event.preventDefault();
      action();
    },
  }) as ViewProps;

export function setPageTitle(title: string): void {
  document.title = title;
}

export function announceOnPhone(_message: string): void {}
