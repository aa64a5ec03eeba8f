import { type ReactElement, useEffect, useId, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';

import { announceOnPhone } from '@/device/presentation';

import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { useStyles } from './theme';
import { addToastHost, dismissToast, subscribeToToasts, takeToastAction, toastFor } from './toast-queue';
import { type Colours, CORNER, space } from './tokens';
import { Touchable } from './touchable';

/** Draws the current toast. Each screen and sheet has one at the foot of its page, clear of its buttons. */
export function ToastHost({ lift = 0 }: { lift?: number }): ReactElement {
  const styles = useStyles(makeStyles);

  const host = useId();
  useEffect(() => addToastHost(host), [host]);
  const toast = useSyncExternalStore(subscribeToToasts, () => toastFor(host));
  useEffect(() => {
    if (toast)
      announceOnPhone(toast.action ? `${toast.message}. ${toast.action.label} is available.` : toast.message);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { bottom: lift + space(3) }]}>
      {toast && (
        <Column>
          <View style={styles.toast}>
            <Text variant="small" tone="paper" style={styles.message}>
              {toast.message}
            </Text>
            {toast.action && (
              <Touchable
                label={toast.action.label}
                onPress={takeToastAction}
                style={styles.button}
                pressedStyle={styles.pressed}
              >
                <Text variant="label" tone="paper" style={styles.action}>
                  {toast.action.label}
                </Text>
              </Touchable>
            )}
            <Touchable
              label="Dismiss"
              onPress={dismissToast}
              style={styles.button}
              pressedStyle={styles.pressed}
            >
              <Icon name="close" size={16} tone="paper" />
            </Touchable>
          </View>
        </Column>
      )}
    </View>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    host: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
    toast: { flexDirection: 'row', alignItems: 'center', borderRadius: CORNER, backgroundColor: colours.ink },
    message: { flex: 1, paddingVertical: space(3), paddingLeft: space(4) },
    button: { alignItems: 'center', paddingHorizontal: space(2) },
    action: { textDecorationLine: 'underline' },
    pressed: { backgroundColor: colours.faded },
  });
