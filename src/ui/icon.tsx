import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from './theme';
import type { Tone } from './tokens';

const STAR = 'M12 3.2l2.6 5.9 6.4.6-4.8 4.3 1.4 6.3L12 17l-5.6 3.3 1.4-6.3L3 9.7l6.4-.6z';

/** Pen strokes on a 24 unit square. */
const STROKES = {
  back: 'M20 12H4M10 6l-6 6 6 6',
  previous: 'M15 5l-7 7 7 7',
  forward: 'M9 5l7 7-7 7',
  down: 'M5 9l7 7 7-7',
  up: 'M5 15l7-7 7 7',
  close: 'M5 5l14 14M19 5L5 19',
  check: 'M4 13l5 5L20 6',
  cross: 'M6 6l12 12M18 6L6 18',
  tilde: 'M3.5 14c2-5 5-5 8.5-2s6.5 3 8.5-2',
  plus: 'M12 5v14M5 12h14',
  minus: 'M5 12h14',
  star: STAR,
  'star-filled': STAR,
  speaker: 'M3.5 9.5v5h3.5l5 4.5V5L7 9.5zM15.5 9a4.2 4.2 0 010 6M18.2 6.2a8.2 8.2 0 010 11.6',
  play: 'M7.5 5v14L19 12z',
  stop: 'M6.5 6.5h11v11h-11z',
  microphone:
    'M12 3a3 3 0 00-3 3v6a3 3 0 006 0V6a3 3 0 00-3-3zM5.5 11.5a6.5 6.5 0 0013 0M12 18v3.5M8.5 21.5h7',
  search: 'M10.5 4a6.5 6.5 0 100 13 6.5 6.5 0 000-13zM15.3 15.3L21 21',
  trash: 'M4 6.5h16M9.5 6.5v-3h5v3M6 6.5l1 14h10l1-14M10 10.5v6M14 10.5v6',
  retry: 'M4.5 12a7.5 7.5 0 102.4-5.5L4.5 8.8M4.5 4v4.8h4.8',
  book: 'M12 6.5C10 4.8 6.5 4.5 3 5v13.5c3.5-.5 7-.2 9 1.5 2-1.7 5.5-2 9-1.5V5c-3.5-.5-7-.2-9 1.5zM12 6.5V20',
  chart: 'M3.5 3.5v17h17M7 15.5l4-5 3.5 3L20 6',
  sliders: 'M3.5 7H13M17 7h3.5M3.5 17H7M11 17h9.5M13 4h4v6h-4zM7 14h4v6H7z',
  share: 'M12 15V3M8 7l4-4 4 4M4.5 13v7.5h15V13',
  import: 'M12 3v12M8 11l4 4 4-4M4.5 13v7.5h15V13',
  info: 'M12 3a9 9 0 100 18 9 9 0 000-18zM12 11v6M12 7.3v.4',
  melody: 'M9 18V5.5l10-2V16M9 18a2.5 2.5 0 11-5 0 2.5 2.5 0 015 0zM19 16a2.5 2.5 0 11-5 0 2.5 2.5 0 015 0z',
  person: 'M12 4a4 4 0 100 8 4 4 0 000-8zM4.5 20.5c.6-3.8 3.6-5.5 7.5-5.5s6.9 1.7 7.5 5.5',
  backspace: 'M8.5 5.5H21v13H8.5L3 12zM11.5 9l6 6M17.5 9l-6 6',
};

export type IconName = keyof typeof STROKES;

const FILLED: readonly IconName[] = ['star-filled', 'stop'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
}

/** Decoration only: the control that holds it carries the label. */
export function Icon({ name, size = 24, tone = 'ink' }: IconProps): ReactElement {
  const colour = useTheme()[tone];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Path
          d={STROKES[name]}
          stroke={colour}
          fill={FILLED.includes(name) ? colour : 'none'}
          strokeWidth={size < 20 ? 2.2 : 1.6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
