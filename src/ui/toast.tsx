import { type ReactElement, useEffect, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { announceOnPhone } from '@/device/presentation';

import { Icon } from './icon';
import { Column } from './layout';
import { Text } from './text';
import { useStyles } from './theme';
import { currentToast, dismissToast, subscribeToToasts, takeToastAction } from './toast-queue';
import { type Colours, CORNER, space } from './tokens';
import { Touchable } from './touchable';

/** Clears a tab bar or a footer. */
const LIFT = 84;

/** Draws the current toast. Mounted once, above every screen. */
export function ToastHost(): ReactElement {
  const styles = useStyles(makeStyles);
  const { bottom } = useSafeAreaInsets();
  const toast = useSyncExternalStore(subscribeToToasts, currentToast);
  useEffect(() => {
    if (toast)
      announceOnPhone(toast.action ? `${toast.message}. ${toast.action.label} is available.` : toast.message);
  }, [toast]);

  return (
    <View role="status" style={[styles.host, { bottom: bottom + LIFT }]}>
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
