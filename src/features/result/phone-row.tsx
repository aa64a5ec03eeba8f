import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import {
  type Colours,
  Icon,
  type IconName,
  Row,
  space,
  Text,
  type Tone,
  Touchable,
  useStyles,
  useTheme,
} from '@/ui';

import type { Outcome } from './outcome';
import { markPhone, type Verdict } from './phone-marks';
import { describePhone } from './wording';

const VERDICT_MARKS: Record<Verdict, { tone: Tone; icon: IconName }> = {
  good: { tone: 'good', icon: 'check' },
  close: { tone: 'close', icon: 'tilde' },
  off: { tone: 'rubric', icon: 'cross' },
};

interface PhoneRowProps {
  outcome: Outcome;
  selected: number | null;
  onSelect: (index: number) => void;
}

/** The word, phone by phone, marked as a proofreader would. */
export function PhoneRow({ outcome, selected, onSelect }: PhoneRowProps): ReactElement {
  const styles = useStyles(makeStyles);
  const { word, assessment } = outcome;
  return (
    <View style={styles.word}>
      <Text variant="entry" align="center" language={word.languageCode}>
        {word.text}
      </Text>
      <Row justify="center" align="stretch" wrap>
        {word.phones.map(({ lead, ipa, trail }, index) => {
          const { verdict, note } = markPhone(assessment, index);
          const { tone, icon } = VERDICT_MARKS[verdict];
          return (
            <Touchable
              key={index}
              testID={`phone-${index}`}
              label={describePhone(outcome, index)}
              selected={index === selected}
              onPress={() => onSelect(index)}
              style={[
                styles.phone,
                lead.startsWith(' ') && styles.newWord,
                index === selected && styles.selected,
              ]}
            >
              <Text variant="tile" tone={tone}>
                {lead.trim() + ipa + trail}
              </Text>
              <Underline verdict={verdict} />
              <Icon name={icon} size={16} tone={tone} />
              {note && (
                <Text tone={tone} variant="small">
                  {note}
                </Text>
              )}
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

/** Solid, dashed or double, so that the verdict does not rest on colour. */
function Underline({ verdict }: { verdict: Verdict }): ReactElement {
  const styles = useStyles(makeStyles);
  const colour = useTheme()[VERDICT_MARKS[verdict].tone];
  return (
    <View style={styles.underline}>
      <Svg width="100%" height={6} style={StyleSheet.absoluteFill}>
        {(verdict === 'off' ? [1, 5] : [1]).map((y) => (
          <Line
            key={y}
            x1={0}
            x2="100%"
            y1={y}
            y2={y}
            stroke={colour}
            strokeWidth={2}
            strokeDasharray={verdict === 'close' ? '5 3' : undefined}
          />
        ))}
      </Svg>
    </View>
  );
}

const makeStyles = (colours: Colours) =>
  StyleSheet.create({
    word: {
      marginTop: space(4),
      marginBottom: space(1),
      paddingTop: space(3),
      borderTopWidth: 1,
      borderColor: colours.rule,
    },
    phone: {
      alignItems: 'center',
      justifyContent: 'flex-start',
      paddingHorizontal: space(1),
      paddingBottom: space(1),
    },
    newWord: { marginLeft: space(3) },
    selected: { backgroundColor: colours.wash },
    underline: { alignSelf: 'stretch', height: 10 },
  });
