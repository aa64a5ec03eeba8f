import BottomSheet, { BottomSheetBackdrop, type BottomSheetBackdropProps } from '@gorhom/bottom-sheet';
import { type ReactElement, type ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Easing, ReduceMotion, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button';
import { Column, Row, Rule } from './layout';
import { Text } from './text';
import { useStyles, useTheme } from './theme';
import { ToastHost } from './toast';
import { type Colours, space } from './tokens';

const GAP_ABOVE = 48;
const MAX_HEIGHT = 860;
const SLIDE = { duration: 240, easing: Easing.out(Easing.cubic) };
const JUMP = { duration: 1 };

interface SheetProps {
  title: string;
  /** Called for its close button, a drag down, a tap outside, Escape and Android's back gesture. */
  onClose: () => void;
  footer: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that is open for as long as it is mounted. The modal keeps focus inside it. */
export function Sheet({ title, onClose, footer, children }: SheetProps): ReactElement {
  const styles = useStyles(makeStyles);
  const { top, bottom } = useSafeAreaInsets();
  const height = Math.min(MAX_HEIGHT, useWindowDimensions().height - top - GAP_ABOVE);
  const reducedMotion = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      {/* Takes the modal's first focus: a browser would scroll to a button that is still sliding in. */}
      <GestureHandlerRootView tabIndex={-1} style={styles.root} onAccessibilityEscape={onClose}>
        <BottomSheet
          snapPoints={[height]}
          enableDynamicSizing={false}
          enablePanDownToClose
          enableContentPanningGesture={false}
          enableOverDrag={false}
          onClose={onClose}
          // Left to handle Reduce Motion itself, the library can fail to open the sheet.
          overrideReduceMotion={ReduceMotion.Never}
          animateOnMount={!reducedMotion}
          animationConfigs={reducedMotion ? JUMP : SLIDE}
          // By default the whole sheet is one slider to a screen reader, which hides its content.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          backgroundComponent={null}
          backdropComponent={Backdrop}
          handleComponent={Handle}
        >
          <View style={styles.sheet}>
            <Column>
              <Row justify="space-between" style={styles.headerRow}>
                <Text variant="head" tone="faded" heading={2}>
                  {title}
                </Text>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </Row>
              <Rule />
            </Column>
            <View style={styles.page}>
              <ScrollView contentContainerStyle={styles.content}>
                <Column>{children}</Column>
              </ScrollView>
              <ToastHost />
            </View>
            <View style={[styles.footer, { paddingBottom: bottom + space(3) }]}>
              <Column>{footer}</Column>
            </View>
          </View>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  );
}

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  const { scrim } = useTheme();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      style={[props.style, { backgroundColor: scrim }]}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
    />
  );
}

function Handle(): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <View style={styles.handle}>
      <View style={styles.grip} />
    </View>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    root: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
    handle: {
      height: 20,
      alignItems: 'center',
      justifyContent: 'center',
      borderTopWidth: 2,
      borderColor: colours.ink,
      backgroundColor: colours.sheet,
    },
    grip: { width: 36, height: 3, backgroundColor: colours.rule },
    sheet: { flex: 1, backgroundColor: colours.sheet },
    headerRow: { marginRight: -space(3) },
    page: { flex: 1 },
    content: { paddingTop: space(1), paddingBottom: space(6) },
    footer: { paddingTop: space(1), borderTopWidth: 1, borderColor: colours.rule },
  });
