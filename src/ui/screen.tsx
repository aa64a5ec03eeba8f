import { router, useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { setPageTitle } from '@/device/presentation';

import { IconButton } from './button';
import { Column, Row, Rule } from './layout';
import { Text } from './text';
import { useStyles } from './theme';
import { ToastHost } from './toast';
import { type Colours, space, TOUCH_TARGET } from './tokens';

const APP_NAME = 'Phonetic Trainer';

/** A screen opened by its address has nothing behind it, and goes to Learn. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

interface ScreenProps {
  /** The running head: "English · Vowels". */
  head?: string;
  /** Left out by a screen that sets its own headword; the running head is then its heading. */
  title?: string;
  /** The browser tab's title, where it is not `title`. */
  pageTitle?: string;
  /** For a screen above the tabs. */
  back?: boolean;
  actions?: ReactNode;
  /** Stays at the thumb while the page scrolls. */
  footer?: ReactNode;
  /** False for a screen that brings its own list. */
  scroll?: boolean;
  /** When this changes, the page starts again from its top. */
  pageKey?: string;
  children: ReactNode;
}

export function Screen({
  head = APP_NAME,
  title,
  pageTitle = title ?? head,
  back = false,
  actions,
  footer,
  scroll = true,
  pageKey,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles(makeStyles);
  const { top, left, right, bottom } = useSafeAreaInsets();
  const focused = useIsFocused();
  // Once the title is scrolling away, the running head takes its place.
  const [pastTitle, setPastTitle] = useState(false);
  useEffect(() => {
    if (focused) setPageTitle(`${pageTitle} – ${APP_NAME}`);
  }, [focused, pageTitle]);

  // Under a tab, the tab bar already keeps clear of the home bar.
  const bottomInset = back ? bottom : 0;
  const page = (
    <Column style={scroll ? styles.grow : styles.fill}>
      {title && (
        <Text variant="title" heading={1} style={styles.title}>
          {title}
        </Text>
      )}
      {title && <Rule heavy />}
      {children}
    </Column>
  );
  return (
    <View role="main" style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <Column>
        <Row style={styles.runningHead}>
          {back && (
            <View style={styles.back}>
              <IconButton icon="back" label="Back" onPress={goBack} />
            </View>
          )}
          <Text variant="head" tone="faded" heading={title ? undefined : 1} style={styles.fill}>
            {pastTitle ? (title ?? head) : head}
          </Text>
          <Row style={styles.actions}>{actions}</Row>
        </Row>
        {title ? (
          <View style={!pastTitle && styles.unseen}>
            <Rule />
          </View>
        ) : (
          <Rule heavy />
        )}
      </Column>
      <View style={styles.fill}>
        {scroll ? (
          <ScrollView
            key={pageKey}
            // A page with no control on it must still scroll by keyboard.
            tabIndex={0}
            style={styles.scroller}
            scrollEventThrottle={100}
            onScroll={(event) => setPastTitle(event.nativeEvent.contentOffset.y > space(4))}
            keyboardShouldPersistTaps="handled"
            automaticallyAdjustKeyboardInsets
            contentContainerStyle={[styles.grow, { paddingBottom: space(6) + (footer ? 0 : bottomInset) }]}
          >
            {page}
          </ScrollView>
        ) : (
          <View style={[styles.fill, !footer && { paddingBottom: bottomInset }]}>{page}</View>
        )}
        {focused && <ToastHost lift={footer ? 0 : bottomInset} />}
      </View>
      {footer && (
        <View style={[styles.footer, { paddingBottom: space(3) + bottomInset }]}>
          <Column>{footer}</Column>
        </View>
      )}
    </View>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colours.paper },
    fill: { flex: 1 },
    grow: { flexGrow: 1 },
    scroller: { outlineOffset: -2 },
    unseen: { opacity: 0 },
    runningHead: { minHeight: TOUCH_TARGET + space(2), paddingTop: space(1) },
    // The icons' ink, not their touch targets, lines up with the margins.
    back: { marginLeft: -space(3) },
    actions: { marginRight: -space(2.5) },
    title: { paddingBottom: space(3), flexShrink: 0 },
    footer: { paddingTop: space(3), borderTopWidth: 1, borderColor: colours.rule },
  });
