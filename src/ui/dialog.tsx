import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button, type ButtonProps } from './button';
import { Stack } from './layout';
import { Text } from './text';
import { useStyles } from './theme';
import { type Colours, CORNER, PAGE_MARGIN, space } from './tokens';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  actions: Pick<ButtonProps, 'label' | 'onPress' | 'kind'>[];
  cancelLabel?: string;
  /** Also called for Escape and Android's back gesture. */
  onCancel: () => void;
  children?: ReactNode;
}

export function Dialog({
  visible,
  title,
  message,
  actions,
  cancelLabel = 'Cancel',
  onCancel,
  children,
}: DialogProps): ReactElement | null {
  const styles = useStyles(makeStyles);
  const reducedMotion = useReducedMotion();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={reducedMotion ? 'none' : 'fade'}
      onRequestClose={onCancel}
    >
      <ScrollView style={styles.scrim} contentContainerStyle={styles.centre}>
        <View style={styles.dialog}>
          <Text variant="heading" heading={2}>
            {title}
          </Text>
          {message && <Text>{message}</Text>}
          {children}
          {/* Cancel is first in focus order, so that a stray Enter destroys nothing. */}
          <Stack gap={2} style={styles.actions}>
            <Button kind="plain" label={cancelLabel} onPress={onCancel} />
            <Stack gap={2}>
              {actions.map((action) => (
                <Button key={action.label} {...action} />
              ))}
            </Stack>
          </Stack>
        </View>
      </ScrollView>
    </Modal>
  );
}

interface ConfirmDialogProps extends Omit<DialogProps, 'actions'> {
  confirmLabel: string;
  onConfirm: () => void;
}

/** Asks before something is destroyed. */
export function ConfirmDialog({ confirmLabel, onConfirm, ...props }: ConfirmDialogProps): ReactElement {
  return <Dialog {...props} actions={[{ label: confirmLabel, onPress: onConfirm, kind: 'danger' }]} />;
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    scrim: { backgroundColor: colours.scrim },
    centre: {
      flexGrow: 1,
      justifyContent: 'center',
      alignItems: 'center',
      paddingHorizontal: PAGE_MARGIN,
      paddingVertical: space(14),
    },
    dialog: {
      width: '100%',
      maxWidth: 420,
      gap: space(3),
      padding: space(6),
      paddingBottom: space(3),
      borderRadius: CORNER,
      borderTopWidth: 2,
      borderColor: colours.ink,
      backgroundColor: colours.sheet,
    },
    actions: { flexDirection: 'column-reverse', marginTop: space(2) },
  });
