import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { IconButton } from './button';
import { Icon } from './icon';
import { useStyles } from './theme';
import { type Colours, space } from './tokens';

const REVEAL_WIDTH = 112;

interface SwipeRowProps {
  /** "Remove short i from favourites". */
  deleteLabel: string;
  onDelete: () => void;
  children: ReactNode;
}

/** A row that is deleted by a swipe to the left, or by its button. */
export function SwipeRow({ deleteLabel, onDelete, children }: SwipeRowProps): ReactElement {
  const styles = useStyles(makeStyles);
  const swipeable = useRef<SwipeableMethods>(null);
  const [swiping, setSwiping] = useState(false);
  return (
    <Swipeable
      ref={swipeable}
      rightThreshold={REVEAL_WIDTH * 0.65}
      overshootRight={false}
      renderRightActions={() => (
        <View style={styles.reveal}>
          <Icon name="trash" tone="paper" />
        </View>
      )}
      onSwipeableOpenStartDrag={() => setSwiping(true)}
      onSwipeableWillClose={() => setSwiping(false)}
      onSwipeableWillOpen={() => {
        onDelete();
        // The row is still here if the deletion fails.
        swipeable.current?.close();
      }}
    >
      {/* A mouse that lets go over the row would otherwise press it. */}
      <View style={[styles.row, swiping && styles.inert]}>
        <View style={styles.content}>{children}</View>
        <View style={styles.button}>
          <IconButton icon="trash" tone="faded" label={deleteLabel} onPress={onDelete} />
        </View>
      </View>
    </Swipeable>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    row: { flexDirection: 'row', backgroundColor: colours.paper },
    inert: { pointerEvents: 'none' },
    content: { flex: 1 },
    button: {
      justifyContent: 'center',
      paddingLeft: space(1),
      borderBottomWidth: 1,
      borderColor: colours.rule,
    },
    reveal: {
      width: REVEAL_WIDTH,
      alignItems: 'center',
      justifyContent: 'center',
      backgroundColor: colours.rubric,
    },
  });
