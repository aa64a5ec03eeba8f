export { announce, useFontScale } from '@/device/presentation';

export * from './below-the-fold';
export * from './button';
export * from './counted';
export * from './dialog';
export * from './entry';
export * from './icon';
export * from './ipa';
export * from './language-segments';
export * from './layout';
export * from './score-tone';
export * from './scores';
export * from './screen';
export * from './search-field';
export * from './segments';
export * from './sheet';
export * from './slider';
export * from './states';
export * from './step-marks';
export * from './swipe-row';
export * from './switch';
export { Text } from './text';
export * from './theme';

export { dismissToast, showToast } from './toast-queue';
export * from './tokens';
export * from './touchable';
