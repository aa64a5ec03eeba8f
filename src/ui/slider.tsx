import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { onKeys } from '@/device/presentation';

import { IconButton } from './button';
import { Row } from './layout';
import { type SliderRange, snapToStep } from './slider-steps';
import { Text } from './text';
import { useStyles } from './theme';
import { type Colours, CORNER, space, TOUCH_TARGET } from './tokens';

const THUMB_WIDTH = 12;
const DRAG_SLOP = 6;
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

interface SliderProps extends SliderRange {
  label: string;
  value: number;
  /** The value as it is shown and spoken: "1.0×". */
  format: (value: number) => string;
  onChange: (value: number) => void;
}

/** Works by dragging, tapping, its − and + buttons, the arrow keys and a screen reader's swipes. */
export function Slider({ label, value, format, onChange, ...range }: SliderProps): ReactElement {
  const { min, max, step } = range;
  const styles = useStyles(makeStyles);
  const [width, setWidth] = useState(0);
  const travel = Math.max(1, width - THUMB_WIDTH);

  const set = (next: number): void => {
    const snapped = snapToStep(next, range);
    if (snapped !== value) onChange(snapped);
  };
  const decrease = (): void => set(value - step);
  const increase = (): void => set(value + step);
  const follow = ({ x }: { x: number }): void => set(min + ((x - THUMB_WIDTH / 2) / travel) * (max - min));
  const gesture = Gesture.Race(
    Gesture.Pan().activeOffsetX([-DRAG_SLOP, DRAG_SLOP]).runOnJS(true).onStart(follow).onUpdate(follow),
    Gesture.Tap().maxDistance(DRAG_SLOP).runOnJS(true).onStart(follow),
  );

  const position = ((value - min) / (max - min)) * travel;
  return (
    <View style={styles.slider}>
      <Row justify="space-between" gap={2}>
        <Text variant="strong">{label}</Text>
        <Text>{format(value)}</Text>
      </Row>
      <Row gap={1} style={styles.controls}>
        <IconButton icon="minus" label={`Decrease ${label.toLowerCase()}`} onPress={decrease} />
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            accessible
            tabIndex={0}
            accessibilityRole="adjustable"
            aria-label={label}
            // Android takes whole numbers only.
            aria-valuemin={Math.round(min / step)}
            aria-valuemax={Math.round(max / step)}
            aria-valuenow={Math.round(value / step)}
            aria-valuetext={format(value)}
            accessibilityActions={ADJUSTMENTS}
            onAccessibilityAction={(event) =>
              event.nativeEvent.actionName === 'increment' ? increase() : decrease()
            }
            {...onKeys({
              ArrowLeft: decrease,
              ArrowDown: decrease,
              ArrowRight: increase,
              ArrowUp: increase,
              Home: () => set(min),
              End: () => set(max),
            })}
            onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
            style={styles.area}
          >
            <View style={styles.track} />
            <View style={[styles.filled, { width: position }]} />
            <View style={[styles.thumb, { left: position }]} />
          </View>
        </GestureDetector>
        <IconButton icon="plus" label={`Increase ${label.toLowerCase()}`} onPress={increase} />
      </Row>
    </View>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    slider: { paddingTop: space(3) },
    controls: { marginHorizontal: -space(3) },
    area: { flex: 1, height: TOUCH_TARGET, justifyContent: 'center', cursor: 'pointer' },
    track: { height: 1, backgroundColor: colours.faded },
    filled: { position: 'absolute', height: 3, backgroundColor: colours.ink },
    thumb: {
      position: 'absolute',
      width: THUMB_WIDTH,
      height: 26,
      borderRadius: CORNER,
      backgroundColor: colours.ink,
    },
  });
