import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, G, Path, Text as SvgText } from 'react-native-svg';

import { FONTS, useStyles } from '@/ui';

import { paintsOf, pathProps } from './drawing/paints';
import { type Drawing, LABEL_SIZE, type Shape } from './drawing/shapes';

/** A drawing as wide as its parent. */
export function DrawingView({ drawing, label }: { drawing: Drawing; label: string }): ReactElement {
  const paints = useStyles(paintsOf);
  const clipId = useId().replace(/\W/g, '');
  const { width, height, inside, shapes, labels } = drawing;
  const draw = (shape: Shape, index: number): ReactElement => (
    <Path key={index} {...pathProps(shape, paints)} />
  );
  return (
    <View accessible role="img" aria-label={label} style={{ width: '100%', aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {inside && (
          <>
            <ClipPath id={clipId}>
              <Path d={inside.outline} />
            </ClipPath>
            <G clipPath={`url(#${clipId})`}>{inside.shapes.map(draw)}</G>
          </>
        )}
        {shapes.map(draw)}
        {labels.map(({ text, at: [x, y], anchor }, index) => (
          <SvgText
            key={index}
            x={x}
            y={y}
            textAnchor={anchor}
            fontFamily={FONTS.italic}
            fontSize={LABEL_SIZE}
            fill={paints.ink}
          >
            {text}
          </SvgText>
        ))}
      </Svg>
    </View>
  );
}
