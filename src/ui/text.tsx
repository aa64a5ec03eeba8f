import { Children, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, Text as NativeText, type TextStyle } from 'react-native';

import { inLanguage, scalable, spokenAs } from '@/device/presentation';

import { hasJapanese, scriptRuns } from './scripts';
import { useTheme } from './theme';
import { FONTS, type Tone, TYPE, type Variant } from './tokens';

export interface TextProps {
  children: ReactNode;
  variant?: Variant;
  tone?: Tone;
  align?: 'center' | 'right';
  /** The language of the text, where it is not English. */
  language?: string;
  /** What a screen reader says in its place. */
  spoken?: string;
  heading?: 1 | 2 | 3;
  numberOfLines?: number;
  style?: StyleProp<TextStyle>;
  testID?: string;
}

export function Text({
  children,
  variant = 'body',
  tone = TYPE[variant].tone ?? 'ink',
  align,
  language,
  spoken,
  heading,
  style,
  ...rest
}: TextProps): ReactElement {
  const colours = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={TYPE[variant].maxScale}
      style={[variantStyles[variant], { color: colours[tone], textAlign: align }, style]}
      {...(language && inLanguage(language))}
      {...(spoken && spokenAs(spoken))}
      {...(heading && { role: 'heading', 'aria-level': heading })}
      {...rest}
    >
      {Children.map(children, setJapanese)}
    </NativeText>
  );
}

/** Left to itself, Android may draw kanji in their Chinese shapes. */
function setJapanese(child: ReactNode): ReactNode {
  if (typeof child !== 'string' || !hasJapanese(child)) return child;
  return scriptRuns(child).map((run, index) =>
    hasJapanese(run) ? (
      <NativeText key={index} style={styles.japanese} {...inLanguage('ja')}>
        {run}
      </NativeText>
    ) : (
      run
    ),
  );
}

export const variantStyles: Record<string, TextStyle> = StyleSheet.create(
  Object.fromEntries(
    Object.entries(TYPE).map(([variant, role]): [string, TextStyle] => [
      variant,
      {
        fontFamily: role.font,
        fontSize: scalable(role.size, role.maxScale),
        lineHeight: scalable(role.line, role.maxScale),
        flexShrink: 1,
        maxWidth: '100%',
        ...(role.capitals && { textTransform: 'uppercase', letterSpacing: 1.2 }),
      },
    ]),
  ),
);

const styles = StyleSheet.create({ japanese: { fontFamily: FONTS.japanese } });
