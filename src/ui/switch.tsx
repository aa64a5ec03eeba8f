import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { useStyles } from './theme';
import { type Colours, CORNER, space } from './tokens';
import { Touchable } from './touchable';

interface SwitchProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function Switch({ label, detail, value, onChange }: SwitchProps): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <Touchable
      role="switch"
      label={label}
      checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <View style={styles.words}>
        <Text variant="strong">{label}</Text>
        {detail && <Text variant="gloss">{detail}</Text>}
      </View>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={[styles.thumb, value && styles.thumbOn]}>
          {value && <Icon name="check" size={14} />}
        </View>
      </View>
    </Touchable>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: space(4),
      paddingVertical: space(3),
      borderBottomWidth: 1,
      borderColor: colours.rule,
    },
    words: { flex: 1 },
    track: { width: 50, padding: 3, borderWidth: 1, borderColor: colours.faded, borderRadius: CORNER },
    trackOn: { alignItems: 'flex-end', backgroundColor: colours.ink, borderColor: colours.ink },
    thumb: {
      width: 20,
      height: 20,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: 1,
      backgroundColor: colours.faded,
    },
    thumbOn: { backgroundColor: colours.paper },
  });
