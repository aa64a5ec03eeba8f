import { curveMonotoneX, line } from 'd3-shape';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { symbolsForPhone, type Word } from '@/catalogue';
import { AccentPattern, accentPatternOf } from '@/features/accent';
import { MelodyButton } from '@/features/playback';
import type { PitchCurves } from '@/scoring';
import { clamp } from '@/scoring/numbers';
import { FONTS, Row, Section, space, Text, useTheme } from '@/ui';

import {
  alongWord,
  describeCurve,
  evenlySpaced,
  moraEnds,
  stressedSyllable,
  whereVoiced,
} from './pitch-axis';

const HEIGHT = 120;
const INSET = 14;
const LABEL_HEIGHT = 28;

/** The learner's pitch over a native speaker's, along the word's phones or morae. */
export function PitchPlot({ word, curves }: { word: Word; curves: PitchCurves }): ReactElement {
  const colours = useTheme();
  // As in the mouth diagram above it: the learner is dashed, and the target is solid rubric.
  const pens = {
    yours: { stroke: colours.ink, strokeWidth: 2.5, strokeDasharray: '6 3' },
    native: { stroke: colours.rubric, strokeWidth: 2.5 },
  };
  const [width, setWidth] = useState(0);
  const morae = word.languageCode === 'ja' ? accentPatternOf(word) : null;
  const ends = morae ? moraEnds(morae, word.phones, curves.phoneEnds) : curves.phoneEnds;
  const cell = width / ends.length;
  const stressed = stressedSyllable(word.phones);
  const fall = morae?.findIndex(({ accented }) => accented) ?? -1;

  const voiced = word.phones.map(({ ipa }) => {
    const features = symbolsForPhone(ipa, word.languageCode)[0]?.features;
    return features?.kind !== 'consonant' || features.voiced;
  });

  const pathOf = (curve: (number | null)[]): string =>
    line<number | null>()
      .defined((pitch) => pitch !== null)
      .x((_, index) => width * evenlySpaced(alongWord(index, curve.length), ends))
      .y((pitch) => HEIGHT / 2 - clamp(pitch ?? 0, -1, 1) * (HEIGHT / 2 - INSET))
      .curve(curveMonotoneX)(curve) ?? '';

  return (
    <Section title="Pitch" action={morae && <MelodyButton word={word} kind="plain" />}>
      <View
        accessible
        role="img"
        aria-label={`Pitch curve. Yours ${describeCurve(curves.take)}. The native one ${describeCurve(curves.native)}.`}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        style={styles.plot}
      >
        <Svg width={width} height={HEIGHT + (morae ? 0 : LABEL_HEIGHT)}>
          {stressed && (
            <Rect
              testID="stressed-syllable"
              x={stressed.first * cell}
              width={(stressed.last - stressed.first + 1) * cell}
              y={0}
              height={HEIGHT + LABEL_HEIGHT}
              fill={colours.wash}
            />
          )}
          {ends.slice(1).map((_, index) => (
            <Line
              key={index}
              x1={(index + 1) * cell}
              x2={(index + 1) * cell}
              y1={0}
              y2={HEIGHT}
              stroke={index === fall ? colours.ink : colours.rule}
            />
          ))}
          <Path
            testID="native-pitch"
            d={pathOf(whereVoiced(curves.native, curves.phoneEnds, voiced))}
            fill="none"
            {...pens.native}
          />
          <Path testID="take-pitch" d={pathOf(curves.take)} fill="none" {...pens.yours} />
          {!morae && <Line x1={0} x2={width} y1={HEIGHT} y2={HEIGHT} stroke={colours.faded} />}
          {!morae &&
            word.phones.map(({ ipa }, index) => (
              <SvgText
                key={index}
                x={(index + 0.5) * cell}
                y={HEIGHT + 20}
                textAnchor="middle"
                fontFamily={FONTS.regular}
                fontSize={18}
                fill={colours.ink}
              >
                {ipa}
              </SvgText>
            ))}
        </Svg>
      </View>
      {morae && <AccentPattern morae={morae} fill />}
      <Row justify="center" wrap style={styles.legend}>
        <Key label="yours" {...pens.yours} />
        <Key label="native" {...pens.native} />
        {stressed && <Key label="stressed syllable" stroke={colours.wash} strokeWidth={14} />}
      </Row>
      {!morae && (
        <Text variant="gloss" align="center">
          A word may rise or fall as you like{stressed ? ': what counts is where the stress lies.' : '.'}
        </Text>
      )}
    </Section>
  );
}

interface KeyProps {
  label: string;
  stroke: string;
  strokeWidth: number;
  strokeDasharray?: string;
}

function Key({ label, ...pen }: KeyProps): ReactElement {
  return (
    <Row gap={1.5}>
      <Svg width={23} height={14}>
        <Line x1={0} x2={23} y1={7} y2={7} {...pen} />
      </Svg>
      <Text variant="gloss">{label}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  plot: { marginTop: space(3), overflow: 'hidden' },
  legend: { columnGap: space(4), marginTop: space(2) },
});
