import type { ReactElement } from 'react';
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
  return (
    <Row gap={2} style={styles.field}>
      <Icon name="search" tone="faded" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.faded}
        selectionColor={colours.rubric}
        value={value}
        onChangeText={onChange}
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
    field: { paddingVertical: space(1), borderBottomWidth: 1, borderColor: colours.ink },
    input: { flex: 1, minWidth: 0, minHeight: 48, paddingHorizontal: space(1), color: colours.ink },
  });
