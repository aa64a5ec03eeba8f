import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { IconButton } from './button';
import { Icon } from './icon';
import { Row } from './layout';
import { variantStyles } from './text';
import { useStyles, useTheme } from './theme';
import { type Colours, space } from './tokens';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (value: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, value, onChange, autoFocus }: SearchFieldProps): ReactElement {
  const styles = useStyles(makeStyles);
  const colours = useTheme();
  const [focused, setFocused] = useState(false);
  return (
    <Row gap={2} style={[styles.field, focused && styles.focused]}>
      <Icon name="search" tone={focused ? 'ink' : 'faded'} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.faded}
        selectionColor={colours.rubric}
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[variantStyles.body, styles.input]}
      />
      {value !== '' && <IconButton icon="close" tone="faded" label="Clear" onPress={() => onChange('')} />}
    </Row>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    field: { padding: space(1), paddingLeft: space(2), borderBottomWidth: 1, borderColor: colours.faded },
    // In place of the browser's ring, which would box in the text alone.
    focused: { backgroundColor: colours.wash, borderColor: colours.ink },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      paddingHorizontal: space(1),
      color: colours.ink,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  });
