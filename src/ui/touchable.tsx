import type { ReactElement, ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { onKeys } from '@/device/presentation';

import { useTheme } from './theme';
import { TOUCH_TARGET } from './tokens';

export interface TouchableProps {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  role?: 'button' | 'tab' | 'switch';
  /** For a tab, or a button that stays on. */
  selected?: boolean;
  /** For a switch. */
  checked?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  /** In place of the wash ground. */
  pressedStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
  testID?: string;
}

/** The base of every control: labelled, large enough for a thumb, and visibly pressed. */
export function Touchable({
  label,
  role = 'button',
  selected,
  checked,
  style,
  pressedStyle,
  ...props
}: TouchableProps): ReactElement {
  const { wash } = useTheme();
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={checked}
      // Phones call a button that stays on "selected", and browsers "pressed".
      accessibilityState={{ selected }}
      {...(role === 'tab' ? { 'aria-selected': selected } : { 'aria-pressed': selected })}
      // Browsers press only real buttons with the space bar.
      {...(role !== 'button' && !props.disabled && onKeys({ ' ': props.onPress }))}
      style={({ pressed }) => [styles.target, style, pressed && (pressedStyle ?? { backgroundColor: wash })]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center', outlineOffset: -2 },
});
