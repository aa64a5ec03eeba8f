import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';

import type { RecorderControls } from '@/features/recording';
import { type Colours, Icon, useStyles } from '@/ui';

const BUTTON = 76;
const RING = 108;

/** The record button, inside a ring that swells with what the microphone hears. */
export function RecordButton({ recorder }: { recorder: RecorderControls }): ReactElement {
  const styles = useStyles(makeStyles);
  const { level, phase, mode, buttonProps, buttonLabel } = recorder;
  const listening = phase === 'listening';
  const reducedMotion = useReducedMotion();
  // Under Reduce Motion the ring keeps its size, and darkens with the level.
  const meter = useAnimatedStyle(() => ({
    opacity: reducedMotion ? 0.6 * level.get() : 0.3,
    transform: [{ scale: reducedMotion ? 1 : (BUTTON + (RING - BUTTON) * level.get()) / RING }],
  }));
  return (
    <Pressable role="button" aria-label={buttonLabel} testID="record" style={styles.target} {...buttonProps}>
      {({ pressed }) => (
        <>
          {listening && (
            <View style={styles.ring}>
              <Animated.View testID="level-meter" style={[styles.meter, meter]} />
            </View>
          )}
          <View style={[styles.button, !listening && (pressed || phase !== 'idle') && styles.waiting]}>
            <Icon name={listening && mode === 'tap' ? 'stop' : 'microphone'} size={34} tone="paper" />
          </View>
        </>
      )}
    </Pressable>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    target: { width: RING, height: RING, borderRadius: RING / 2, userSelect: 'none' },
    ring: {
      flex: 1,
      borderRadius: RING / 2,
      borderWidth: 1,
      borderColor: colours.rubric,
      pointerEvents: 'none',
    },
    meter: { flex: 1, borderRadius: RING / 2, backgroundColor: colours.rubric },
    button: {
      position: 'absolute',
      top: (RING - BUTTON) / 2,
      left: (RING - BUTTON) / 2,
      width: BUTTON,
      height: BUTTON,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: BUTTON / 2,
      backgroundColor: colours.rubric,
      pointerEvents: 'none',
    },
    waiting: { backgroundColor: colours.faded },
  });
