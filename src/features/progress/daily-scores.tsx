import { type ReactElement, useState } from 'react';

import { PASS_SCORE } from '@/scoring';
import { CHART_DAYS, type Day, type DayTotals, useToday } from '@/storage';
import { Button, counted, Entry, Plate, ScoreBadge, Section, Text } from '@/ui';

import { DailyChart } from './daily-chart';
import { dailySeries, describeSeries } from './daily-series';
import { describeDay } from './dates';

export function DailyScores({ days }: { days: Record<Day, DayTotals> }): ReactElement {
  const today = useToday();
  const [asList, setAsList] = useState(false);
  const series = dailySeries(days, today);
  const practised = series.filter(({ average }) => average !== null).reverse();
  const toggle = (
    <Button
      kind="plain"
      label={asList ? 'Show as chart' : 'Show as list'}
      onPress={() => setAsList(!asList)}
    />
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
        <Plate caption={`${describeSeries(series)} Each point is a day’s average; ${PASS_SCORE} is a pass.`}>
          <DailyChart series={series} today={today} />
        </Plate>
      )}
    </Section>
  );
}
