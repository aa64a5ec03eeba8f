import { Fragment, type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';

import { PASS_SCORE } from '@/scoring';
import type { Day } from '@/storage';
import { FONTS, useTheme } from '@/ui';

import { type DailyScore, describeSeries, scorePath } from './daily-series';
import { shortDate } from './dates';

const HEIGHT = 180;
const MARGIN = { top: 12, right: 28, bottom: 28, left: 30 };
const LABEL_SIZE = 13;
const RULED_SCORES = [0, 50, PASS_SCORE, 100];

export function DailyChart({ series, today }: { series: DailyScore[]; today: Day }): ReactElement {
  const colours = useTheme();
  const [width, setWidth] = useState(0);
  const lastIndex = series.length - 1;
  const x = (index: number): number =>
    MARGIN.left + (index / lastIndex) * (width - MARGIN.left - MARGIN.right);
  const y = (score: number): number => MARGIN.top + (1 - score / 100) * (HEIGHT - MARGIN.top - MARGIN.bottom);

  const points = series.flatMap(({ average }, index) => (average === null ? [] : { index, average }));
  const latest = points.at(-1);
  const dates = [
    { index: 0, anchor: 'start' },
    { index: Math.ceil(lastIndex / 2), anchor: 'middle' },
    { index: lastIndex, anchor: 'middle' },
  ] as const;
  const label = { fontFamily: FONTS.regular, fontSize: LABEL_SIZE, fill: colours.faded };

  return (
    <View
      accessible
      role="img"
      aria-label={`Chart. ${describeSeries(series)}`}
      // A hidden tab measures zero wide.
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
      style={styles.chart}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {RULED_SCORES.map((score) => (
            <Fragment key={score}>
              <Line
                x1={x(0)}
                x2={x(lastIndex)}
                y1={y(score)}
                y2={y(score)}
                stroke={score === 0 || score === PASS_SCORE ? colours.faded : colours.rule}
                strokeDasharray={score === PASS_SCORE ? '2 4' : undefined}
              />
              <SvgText {...label} x={x(0) - 8} y={y(score) + 4} textAnchor="end">
                {score}
              </SvgText>
            </Fragment>
          ))}
          {series.map(({ day }, index) => (
            <Line key={day} x1={x(index)} x2={x(index)} y1={y(0)} y2={y(0) + 4} stroke={colours.faded} />
          ))}
          {dates.map(({ index, anchor }) => (
            <SvgText key={index} {...label} x={x(index)} y={HEIGHT - 6} textAnchor={anchor}>
              {series[index].day === today ? 'Today' : shortDate(series[index].day)}
            </SvgText>
          ))}
          <Path
            testID="daily-line"
            d={scorePath(series, x, y)}
            fill="none"
            stroke={colours.ink}
            strokeWidth={1.5}
            strokeLinejoin="round"
          />
          {points.map(({ index, average }) => (
            <Circle key={index} cx={x(index)} cy={y(average)} r={2.5} fill={colours.ink} />
          ))}
          {latest && <Circle cx={x(latest.index)} cy={y(latest.average)} r={4} fill={colours.rubric} />}
          {latest && (
            <SvgText
              x={x(latest.index) + 7}
              y={y(latest.average) + 4}
              fontFamily={FONTS.bold}
              fontSize={LABEL_SIZE}
              fill={colours.rubric}
            >
              {latest.average}
            </SvgText>
          )}
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ chart: { height: HEIGHT, overflow: 'hidden' } });
