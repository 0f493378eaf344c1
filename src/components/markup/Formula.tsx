import type { FormulaShape, FormulaSource } from '@quadside/rules/markup/types';
import { flattenMentions } from '@quadside/rules/mentions/format';
import type { Token } from 'markdown-it';
import { use, useId, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { usePalette } from '../../contexts/AppearanceContext';
import { useFontScale } from '../../hooks/useFontScale';
import { Text } from '../ui/Text';
import { MarkdownContext } from './MarkdownContext';

// At this size the lower-case letters of the maths font are about as tall as those of the body.
const FONT_SIZE = 17;
const UNITS_PER_EM = 1_000;

// Layout reserves no room for a transform, so a deeper descent would overlap the next line.
const MAX_INLINE_DESCENT = 350;

/** Shows the TeX source until its drawing has arrived, and if there is none. */
export function Formula({ token }: { token: Token }): ReactElement {
  const { selectable, paths, drawings } = use(MarkdownContext);
  const color = usePalette().text;
  const fontScale = useFontScale();
  const clipIdPrefix = useId();
  const source = token.meta as FormulaSource;
  const drawing = drawings.get(source);

  if (!drawing) {
    return (
      <Text variant="code" selectable={selectable}>
        {flattenMentions(token.content)}
      </Text>
    );
  }

  function renderShape(shape: FormulaShape, index: number): ReactElement {
    const { transform, pathIndex, strokeWidth, text, fontSize, clip } = shape;
    if (clip) {
      const clipId = `${clipIdPrefix}${index}`;
      return (
        <G key={index}>
          <Defs>
            <ClipPath id={clipId}>
              <Rect {...clip} />
            </ClipPath>
          </Defs>
          <G clipPath={`url(#${clipId})`}>{renderShape({ ...shape, clip: undefined }, index)}</G>
        </G>
      );
    }
    if (pathIndex === undefined) {
      return (
        <SvgText key={index} transform={transform} fontSize={fontSize} fill={color}>
          {text}
        </SvgText>
      );
    }
    const paint = strokeWidth ? { fill: 'none', stroke: color, strokeWidth } : { fill: color };
    return <Path key={index} d={paths[pathIndex]} transform={transform} {...paint} />;
  }

  const { x, y, width, height } = drawing.bounds;
  const scale = (FONT_SIZE * fontScale) / UNITS_PER_EM;
  const descent = Math.min(y + height, MAX_INLINE_DESCENT) * scale;
  return (
    <View
      accessible
      role="img"
      aria-label={source.tex}
      style={[
        { width: width * scale, height: height * scale },
        !token.block && { maxWidth: '100%', transform: [{ translateY: descent }] },
      ]}
    >
      <Svg width="100%" height="100%" viewBox={`${x} ${y} ${width} ${height}`}>
        {drawing.shapes.map(renderShape)}
      </Svg>
    </View>
  );
}
