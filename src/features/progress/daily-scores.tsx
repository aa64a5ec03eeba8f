import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { CHART_DAYS, type Day, type DayTotals, useToday } from '@/storage';
import { counted, Entry, Plate, ScoreBadge, Section, Text, Touchable } from '@/ui';

import { DailyChart } from './daily-chart';
import { dailySeries, describeSeries } from './daily-series';
import { describeDay } from './dates';

export function DailyScores({ days }: { days: Record<Day, DayTotals> }): ReactElement {
  const today = useToday();
  const [asList, setAsList] = useState(false);
  const series = dailySeries(days, today);
  const practised = series.filter(({ average }) => average !== null).reverse();
  const toggleLabel = asList ? 'Show as chart' : 'Show as list';
  const toggle = (
    <Touchable label={toggleLabel} onPress={() => setAsList(!asList)}>
      <Text variant="small" style={styles.link}>
        {toggleLabel}
      </Text>
    </Touchable>
  );

  return (
    <Section title={`Last ${CHART_DAYS} days`} action={practised.length > 0 && toggle}>
      {asList && practised.length > 0 ? (
        practised.map(({ day, attempts, average }) => (
          <Entry
            key={day}
            label={`${describeDay(day, today)}: average ${average} over ${counted(attempts, 'attempt')}`}
            title={<Text variant="strong">{describeDay(day, today)}</Text>}
            detail={counted(attempts, 'attempt')}
            trailing={<ScoreBadge score={average} />}
          />
        ))
      ) : (
        <Plate caption={`${describeSeries(series)} The dotted line is a pass.`}>
          <DailyChart series={series} today={today} />
        </Plate>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
