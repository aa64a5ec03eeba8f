import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from './text';
import { useStyles } from './theme';
import { type Colours, COLUMN_WIDTH, PAGE_MARGIN, space } from './tokens';

interface GroupProps {
  children: ReactNode;
  /** In steps of 4 px. */
  gap?: number;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  style?: StyleProp<ViewStyle>;
}

export function Stack({ children, gap, align, justify, style }: GroupProps): ReactElement {
  return (
    <View style={[{ gap: gap && space(gap), alignItems: align, justifyContent: justify }, style]}>
      {children}
    </View>
  );
}

export function Row({
  wrap,
  align = 'center',
  style,
  ...props
}: GroupProps & { wrap?: boolean }): ReactElement {
  return <Stack align={align} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

/** The page's margins, and its column on a wide screen. */
export function Column({ children, style }: Pick<GroupProps, 'children' | 'style'>): ReactElement {
  return <View style={[styles.column, style]}>{children}</View>;
}

export function Rule({ heavy }: { heavy?: boolean }): ReactElement {
  const rules = useStyles(makeStyles);
  return <View style={heavy ? rules.heavy : rules.hairline} />;
}

interface SectionProps {
  title: string;
  action?: ReactNode;
  children: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactElement {
  const rules = useStyles(makeStyles);
  return (
    <View style={styles.section}>
      <Row justify="space-between" gap={2} wrap style={rules.underHeading}>
        <Text variant="label" heading={2} style={styles.heading}>
          {title}
        </Text>
        {action}
      </Row>
      {children}
    </View>
  );
}

/** A diagram with its caption, as in a textbook. */
export function Plate({ caption, children }: { caption: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.plate}>
      {children}
      <Text variant="gloss" align="center">
        {caption}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  column: {
    width: '100%',
    maxWidth: COLUMN_WIDTH + 2 * PAGE_MARGIN,
    alignSelf: 'center',
    paddingHorizontal: PAGE_MARGIN,
  },
  section: { marginTop: space(7) },
  heading: { paddingVertical: space(2) },
  plate: { gap: space(2), paddingVertical: space(3) },
});

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    hairline: { height: 1, backgroundColor: colours.rule },
    heavy: { height: 2, backgroundColor: colours.ink },
    underHeading: { borderBottomWidth: 1, borderColor: colours.ink },
  });
