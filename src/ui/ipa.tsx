import { Fragment, type ReactElement } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import type { Phone } from '@/scoring';

import { Text, type TextProps } from './text';
import { useStyles } from './theme';
import { type Colours, FONTS } from './tokens';

/** Phonetic symbols. Screen readers cannot read IPA, so the spoken form is compulsory. */
export function Ipa({ style, ...props }: TextProps & { spoken: string }): ReactElement {
  const styles = useStyles(makeStyles);
  return <Text {...props} style={[styles.ipa, style]} />;
}

interface TranscriptionProps extends Pick<TextProps, 'variant' | 'tone' | 'align'> {
  phones: readonly Phone[];
  /** The phones to mark as the ones being learnt. */
  highlight?: { index: number; count: number };
  spoken?: string;
}

/** A word's transcription between slashes. */
export function Transcription({
  phones,
  highlight = { index: 0, count: 0 },
  spoken = 'Phonetic transcription',
  ...props
}: TranscriptionProps): ReactElement {
  const styles = useStyles(makeStyles);
  return (
    <Ipa spoken={spoken} {...props}>
      <NativeText style={styles.slash}>/</NativeText>
      {phones.map(({ lead, ipa, trail }, index) =>
        index >= highlight.index && index < highlight.index + highlight.count ? (
          <Fragment key={index}>
            {lead}
            <NativeText style={styles.highlight}>{ipa + trail}</NativeText>
          </Fragment>
        ) : (
          lead + ipa + trail
        ),
      )}
      <NativeText style={styles.slash}>/</NativeText>
    </Ipa>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    // Capitals and italics change what a symbol means: italic a is ɑ.
    ipa: { fontFamily: FONTS.regular, textTransform: 'none' },
    slash: { color: colours.faded },
    highlight: { color: colours.rubric, fontFamily: FONTS.bold },
  });
