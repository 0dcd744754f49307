import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import { LABEL_SIZE, type Drawing } from '@/core/charts/drawing';
import { fonts } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';

interface ChartProps {
  /** What a screen reader says in place of the picture. */
  label: string;
  height: number;
  draw: (size: { width: number; height: number }) => Drawing;
}

/** Paints a drawing as wide as the room that it is given. */
export function Chart({ label, height, draw }: ChartProps): ReactElement {
  const palette = usePalette();
  const [width, setWidth] = useState(0);
  const drawing = width > 0 ? draw({ width, height }) : null;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {drawing && (
        <Svg width={width} height={height}>
          {drawing.shapes.map(({ path, fill, stroke, strokeWidth, dash }, index) => (
            <Path
              key={index}
              d={path}
              fill={fill ? palette[fill] : 'none'}
              stroke={stroke && palette[stroke]}
              strokeWidth={strokeWidth}
              strokeDasharray={dash}
            />
          ))}
          {drawing.labels.map(({ text, x, y, anchor, ink = 'muted', italic }, index) => (
            <SvgText
              key={index}
              x={x}
              y={y}
              textAnchor={anchor}
              fill={palette[ink]}
              fontSize={LABEL_SIZE}
              fontFamily={italic ? fonts.italic : fonts.regular}
            >
              {text}
            </SvgText>
          ))}
        </Svg>
      )}
    </View>
  );
}
