import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { clamp } from '@/scoring/numbers';

import { scoreTone } from './score-tone';
import { Text } from './text';
import { useStyles, useTheme } from './theme';
import { type Colours, type Tone, type Variant } from './tokens';

interface ScoreBadgeProps {
  /** Null for what has not been practised. */
  score: number | null;
  variant?: Variant;
}

export function ScoreBadge({ score, variant = 'strong' }: ScoreBadgeProps): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <Text variant={variant} tone={score === null ? 'faded' : scoreTone(score)} style={styles.badge}>
      {score === null ? '—' : Math.round(score)}
    </Text>
  );
}

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
}

export function ProgressBar({ label, value, tone = 'ink' }: ProgressBarProps): ReactElement {
  const styles = useStyles(makeStyles);
  const colours = useTheme();
  const percent = Math.round(clamp(value, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: colours[tone] }]} />
    </View>
  );
}

interface FigureProps {
  value: string | number;
  caption: string;
  tone?: Tone;
}

/** A large numeral over its caption. */
export function Figure({ value, caption, tone }: FigureProps): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <View accessible role="group" aria-label={`${value} ${caption}`} style={styles.figure}>
      <Text variant="figure" tone={tone}>
        {value}
      </Text>
      <Text variant="gloss">{caption}</Text>
    </View>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    badge: { flexShrink: 0 },
    track: { height: 4, backgroundColor: colours.rule },
    fill: { height: '100%' },
    figure: { flexShrink: 1 },
  });
