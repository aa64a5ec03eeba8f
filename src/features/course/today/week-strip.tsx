import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { addDays, type Day, type LanguageStats } from '@/storage';
import { type Colours, Icon, space, Text, useStyles } from '@/ui';

const DAYS = 7;
const MARK = 20;
const WEEKDAY = new Intl.DateTimeFormat('en-GB', { weekday: 'short', timeZone: 'UTC' });

/** The last seven days, with a tick for each one practised. A missed day breaks nothing. */
export function WeekStrip({ days, today }: { days: LanguageStats['days']; today: Day }): ReactElement {
  const styles = useStyles(makeStyles);
  const week = Array.from({ length: DAYS }, (_, index) => addDays(today, index + 1 - DAYS));
  const count = week.filter((day) => day in days).length;
  return (
    <View
      accessible
      role="img"
      aria-label={`Practised on ${count} of the last ${DAYS} days`}
      style={styles.week}
    >
      {week.map((day) => (
        <View key={day} style={styles.day}>
          <View style={styles.mark}>
            {day in days ? <Icon name="check" size={MARK - 1} tone="good" /> : <View style={styles.rest} />}
          </View>
          <Text variant="tab" tone={day === today ? 'ink' : 'faded'}>
            {WEEKDAY.format(new Date(day))}
          </Text>
        </View>
      ))}
    </View>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    week: { flexDirection: 'row', paddingTop: space(3) },
    day: { flex: 1, alignItems: 'center', gap: space(1) },
    mark: { height: MARK, justifyContent: 'center' },
    rest: { width: space(2), height: 1, backgroundColor: colours.faded },
  });
