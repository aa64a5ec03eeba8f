import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { arrowHead, straight } from '@/features/mouth/drawing/shapes';
import { blend, distance, type Point } from '@/features/mouth/model/geometry';
import { type Colours, Plate, Row, Section, Text, useStyles, useTheme } from '@/ui';

import { type BestScores, ChartCell, type ChartProps, useCellSize } from './chart-cell';
import { ChartFrame } from './chart-frame';
import {
  chartHeight,
  chartPoint,
  type ChartSize,
  placeVowels,
  shapePoint,
  type Vowel,
  vowelFamilies,
  type VowelFamily,
} from './vowel-layout';

const MAX_WIDTH = 460;

const TEXTS: Record<VowelFamily['name'], { title: string; caption: string }> = {
  steady: {
    title: 'Steady vowels',
    caption: 'Where the top of the tongue is, with the lips to the left. Figures are your best scores.',
  },
  nasal: { title: 'Nasal vowels', caption: 'Air flows through the nose as well as the mouth.' },
  gliding: { title: 'Gliding vowels', caption: 'Start at the symbol and move along the arrow.' },
  'r-coloured': {
    title: 'Vowels with r',
    caption: 'Each ends in the middle, with the tongue drawn back for r.',
  },
};

export function VowelCharts({ symbols, bestScores }: ChartProps): ReactElement {
  const styles = useStyles(makeStyles);
  const cell = useCellSize();
  return (
    <View>
      {vowelFamilies(symbols).map(({ name, vowels }, index) => {
        const plate = (
          <Plate key={name} caption={TEXTS[name].caption}>
            <View role="group" aria-label={TEXTS[name].title} style={styles.chart}>
              <ChartFrame minWidth={6 * cell.width}>
                {(width) => <Quadrilateral vowels={vowels} size={{ width, cell }} bestScores={bestScores} />}
              </ChartFrame>
            </View>
          </Plate>
        );
        return index === 0 ? (
          plate
        ) : (
          <Section key={name} title={TEXTS[name].title}>
            {plate}
          </Section>
        );
      })}
    </View>
  );
}

function glideArrow(from: Point, to: Point, clearance: number): string {
  const length = distance(from, to);
  if (length <= clearance + 8) return '';
  const tip = blend(from, to, length > 3 * clearance ? 1 - 16 / length : 1);
  return straight([blend(from, to, clearance / length), tip]) + arrowHead(from, tip);
}

function Quadrilateral({
  vowels,
  size,
  bestScores,
}: {
  vowels: Vowel[];
  size: ChartSize;
  bestScores: BestScores;
}): ReactElement {
  const styles = useStyles(makeStyles);
  const colours = useTheme();
  const { width, cell } = size;
  const height = chartHeight(size);
  const through = (...corners: Point[]): string =>
    straight(corners.map(([openness, backness]) => chartPoint(openness, backness, size)));
  const placed = placeVowels(vowels, size);
  const arrows = placed.map(({ vowel: { features }, at }) =>
    features.glide ? glideArrow(at, shapePoint(features.glide, size), 0.6 * cell.height) : '',
  );
  return (
    <>
      <Row justify="space-between" style={{ paddingLeft: cell.width / 2 }}>
        <Text variant="gloss">front, high</Text>
        <Text variant="gloss">back</Text>
      </Row>
      <View>
        <View aria-hidden>
          <Svg width={width} height={height} fill="none">
            <Path
              d={`${through([0, 0], [0, 1], [1, 1], [1, 0])}Z`}
              fill={colours.wash}
              stroke={colours.faded}
            />
            <Path
              d={
                through([1 / 3, 0], [1 / 3, 1]) +
                through([2 / 3, 0], [2 / 3, 1]) +
                through([0, 0.5], [1, 0.5])
              }
              stroke={colours.rule}
            />
            <Path d={arrows.join('')} stroke={colours.rubric} strokeWidth={1.5} strokeLinejoin="round" />
          </Svg>
        </View>
        <Text
          variant="gloss"
          style={[
            styles.low,
            { right: width - chartPoint(1, 0, size)[0] + cell.width * 0.75, bottom: cell.height / 4 },
          ]}
        >
          low
        </Text>
        {placed.map(({ vowel, at: [x, y] }) => (
          <ChartCell
            key={vowel.id}
            symbol={vowel}
            bestScores={bestScores}
            style={[styles.vowel, cell, { left: x - cell.width / 2, top: y - cell.height / 2 }]}
          />
        ))}
      </View>
    </>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    chart: { width: '100%', maxWidth: MAX_WIDTH, alignSelf: 'center' },
    vowel: {
      position: 'absolute',
      backgroundColor: colours.sheet,
      borderWidth: 1,
      borderColor: colours.rule,
    },
    low: { position: 'absolute' },
  });
