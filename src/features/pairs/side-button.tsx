import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { type Colours, CORNER, Icon, type IconName, space, Text, Touchable, useStyles } from '@/ui';

interface SideButtonProps {
  icon: IconName;
  label: string;
  primary?: boolean;
  onPress: () => void;
}

/** A captioned icon, which fits beside the record button at any text size. */
export function SideButton({ icon, label, primary, onPress }: SideButtonProps): ReactElement {
  const styles = useStyles(makeStyles);
  const tone = primary ? 'paper' : 'ink';
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.button, primary && styles.primary]}
      pressedStyle={primary ? styles.primaryPressed : undefined}
    >
      <Icon name={icon} size={22} tone={tone} />
      <Text variant="tab" tone={tone} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    button: {
      alignItems: 'center',
      gap: space(0.5),
      width: 76,
      minHeight: 60,
      borderRadius: CORNER,
      outlineOffset: 2,
    },
    primary: { backgroundColor: colours.ink },
    primaryPressed: { backgroundColor: colours.faded },
  });
