import { AccessibilityInfo, type TextProps, useWindowDimensions, type ViewProps } from 'react-native';

/** A text length that follows the reader's text size. Phones scale text by themselves. */
export const scalable = (size: number, _maxScale: number): number => size;

/** The reader's text size: 1 is the default. */
export const useFontScale = (): number => useWindowDimensions().fontScale;

/** Has the screen reader say something, after whatever it is saying now. */
export function announce(message: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
}

/** Props that make a screen reader say `label` in place of the text. */
export const spokenAs = (label: string): TextProps => ({ accessibilityLabel: label });

/** Props that tell a screen reader which language the text is in. */
export const inLanguage = (language: string): TextProps => ({ accessibilityLanguage: language });

/** Props that act on keys. Phones reach the same actions through accessibility actions. */
export const onKeys = (_actions: Record<string, () => void>): ViewProps => ({});

/** Names the browser's tab. Phones have none. */
export function setPageTitle(_title: string): void {}

/** For text shown with the alert or status role, which only browsers speak by themselves. */
export const announceOnPhone = announce;
