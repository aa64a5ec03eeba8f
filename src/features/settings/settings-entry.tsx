import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Entry, Icon, type IconName, space, Text } from '@/ui';

interface SettingsEntryProps {
  title: string;
  detail: string;
  /** In place of the chevron. */
  icon?: IconName;
  disabled?: boolean;
  onPress: () => void;
}

export function SettingsEntry({ title, detail, icon, disabled, onPress }: SettingsEntryProps): ReactElement {
  const tone = disabled ? 'faded' : 'ink';
  return (
    <Entry
      label={`${title}, ${detail}`}
      title={
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
      }
      detail={detail}
      trailing={icon && <Icon name={icon} tone={tone} />}
      chevron={!icon}
      disabled={disabled}
      onPress={onPress}
    />
  );
}

export function SettingsRemark({ children }: { children: ReactNode }): ReactElement {
  return (
    <Text variant="small" tone="faded" style={styles.remark}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ remark: { paddingTop: space(3) } });
