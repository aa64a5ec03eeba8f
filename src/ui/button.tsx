import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { useStyles } from './theme';
import { type Colours, CORNER, FONTS, space, type Tone } from './tokens';
import { Touchable } from './touchable';

type ButtonKind = 'primary' | 'outline' | 'plain' | 'danger';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: ButtonKind;
  icon?: IconName;
  disabled?: boolean;
  /** A fuller label for screen readers, which should hold the visible one. */
  spoken?: string;
  style?: StyleProp<ViewStyle>;
}

const TONES: Record<ButtonKind, Tone> = { primary: 'paper', outline: 'ink', plain: 'ink', danger: 'rubric' };

export function Button({
  label,
  kind = 'primary',
  icon,
  spoken,
  style,
  ...props
}: ButtonProps): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <Touchable
      label={spoken ?? label}
      style={[styles.button, styles[kind], props.disabled && styles.disabled, style]}
      pressedStyle={kind === 'primary' ? styles.primaryPressed : undefined}
      {...props}
    >
      {icon && <Icon name={icon} size={20} tone={TONES[kind]} />}
      <Text
        variant="strong"
        tone={TONES[kind]}
        align="center"
        style={kind === 'plain' && !icon && styles.link}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  disabled?: boolean;
  selected?: boolean;
  tone?: Tone;
}

export function IconButton({ icon, tone, ...props }: IconButtonProps): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <Touchable style={[styles.icon, props.disabled && styles.disabled]} {...props}>
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    button: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space(2),
      minHeight: 48,
      maxWidth: '100%',
      paddingHorizontal: space(4),
      paddingVertical: space(2),
      borderRadius: CORNER,
      outlineOffset: 2,
    },
    primary: { backgroundColor: colours.ink },
    primaryPressed: { backgroundColor: colours.faded },
    outline: { borderWidth: 1, borderColor: colours.ink },
    danger: { borderWidth: 1, borderColor: colours.rubric },
    plain: { minHeight: 44, paddingHorizontal: space(2) },
    // With no frame and no icon, bold words would read as a heading.
    link: { fontFamily: FONTS.regular, textDecorationLine: 'underline' },
    icon: { alignItems: 'center', borderRadius: CORNER },
    disabled: { opacity: 0.38 },
  });
