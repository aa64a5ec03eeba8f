import { type ReactElement, useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { announceOnPhone } from '@/device/presentation';

import { Button } from './button';
import { Text } from './text';
import { useStyles, useTheme } from './theme';
import { type Colours, space, type Tone } from './tokens';

interface Action {
  label: string;
  onPress: () => void;
}

interface EmptyStateProps {
  title: string;
  message?: string;
  /** A symbol set large, as an ornament. */
  glyph?: string;
  action?: Action;
}

export function EmptyState({ title, message, glyph, action }: EmptyStateProps): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <View style={styles.state}>
      {glyph && (
        <View aria-hidden>
          <Text variant="symbol" tone="rubric">
            {glyph}
          </Text>
        </View>
      )}
      <Text variant="entry" align="center">
        {title}
      </Text>
      {message && (
        <Text tone="faded" align="center">
          {message}
        </Text>
      )}
      {action && <Button kind="outline" style={styles.action} {...action} />}
    </View>
  );
}

export function LoadingState({ label }: { label: string }): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} color={useTheme().faded} />
      <Text variant="gloss">{label}</Text>
    </View>
  );
}

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry?: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  const styles = useStyles(makeStyles);
  useEffect(() => announceOnPhone(`${title}. ${message}`), [title, message]);
  return (
    <View role="alert" style={styles.grow}>
      <EmptyState
        glyph="ʔ"
        title={title}
        message={message}
        action={onRetry && { label: 'Try again', onPress: onRetry }}
      />
    </View>
  );
}

interface NoticeProps {
  message: string;
  title?: string;
  tone?: Tone;
  action?: Action;
  /** For what has just happened: a screen reader says it at once. */
  urgent?: boolean;
}

/** A remark set between rules, in the flow of the page. */
export function Notice({ message, title, tone = 'ink', action, urgent }: NoticeProps): ReactElement {
  const styles = useStyles(makeStyles);
  const colours = useTheme();
  useEffect(() => {
    if (urgent) announceOnPhone(title ? `${title}. ${message}` : message);
  }, [urgent, title, message]);
  return (
    <View role={urgent ? 'alert' : undefined} style={[styles.notice, { borderColor: colours[tone] }]}>
      {title && (
        <Text variant="strong" tone={tone}>
          {title}
        </Text>
      )}
      <Text variant="small">{message}</Text>
      {action && <Button kind="outline" style={styles.noticeAction} {...action} />}
    </View>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    grow: { flexGrow: 1 },
    state: {
      flexGrow: 1,
      alignSelf: 'center',
      alignItems: 'center',
      justifyContent: 'center',
      width: '100%',
      maxWidth: 360,
      gap: space(2),
      paddingVertical: space(10),
    },
    action: { marginTop: space(3) },
    notice: {
      alignSelf: 'stretch',
      gap: space(1),
      marginVertical: space(2),
      paddingVertical: space(3),
      paddingHorizontal: space(4),
      borderTopWidth: 1,
      backgroundColor: colours.wash,
    },
    noticeAction: { alignSelf: 'flex-start', marginVertical: space(1) },
  });
