import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { useStyles } from './theme';
import { type Colours, space, type Variant } from './tokens';
import { Touchable } from './touchable';

export interface EntryProps {
  /** What a screen reader says for the whole row. */
  label: string;
  title: ReactNode;
  detail?: ReactNode;
  leading?: ReactNode;
  /** Part of the row, such as a score. */
  trailing?: ReactNode;
  /** Controls of their own, beside the row. */
  actions?: ReactNode;
  chevron?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
  disabled?: boolean;
  testID?: string;
}

const asText = (content: ReactNode, variant: Variant): ReactNode =>
  typeof content === 'string' ? <Text variant={variant}>{content}</Text> : content;

/** A list row, set as a dictionary entry. */
export function Entry({
  label,
  title,
  detail,
  leading,
  trailing,
  actions,
  chevron,
  onPress,
  testID,
  ...press
}: EntryProps): ReactElement {
  const styles = useStyles(makeStyles);
  const content = (
    <>
      {leading}
      <View style={styles.words}>
        {asText(title, 'entry')}
        {asText(detail, 'gloss')}
      </View>
      {trailing}
      {chevron && <Icon name="forward" size={16} tone="faded" />}
    </>
  );
  return (
    <View style={styles.entry} testID={testID}>
      {onPress ? (
        <Touchable label={label} onPress={onPress} style={styles.content} {...press}>
          {content}
        </Touchable>
      ) : (
        <View accessible role="group" aria-label={label} style={styles.content}>
          {content}
        </View>
      )}
      {actions}
    </View>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    entry: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1, borderColor: colours.rule },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      gap: space(3),
      minHeight: 56,
      paddingVertical: space(3),
    },
    words: { flex: 1 },
  });
