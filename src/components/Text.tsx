import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps } from 'react-native';

import { fonts, typeScale, type Palette } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';

export type Tone = Extract<
  keyof Palette,
  'text' | 'muted' | 'primary' | 'onPrimary' | 'warning' | 'danger'
>;

export interface StyledTextProps extends TextProps {
  variant?: keyof typeof typeScale;
  tone?: Tone;
  /** Headings, titles and figures are strong by default. */
  strong?: boolean;
  italic?: boolean;
  /** Tabular digits. Figures have them by default. */
  numeric?: boolean;
  align?: 'center' | 'right';
}

const FACES = [
  [fonts.regular, fonts.italic],
  [fonts.strong, fonts.strongItalic],
] as const;

export function Text({
  variant = 'body',
  tone = 'text',
  strong = typeScale[variant].fontSize > typeScale.body.fontSize,
  italic = false,
  numeric = variant === 'figure',
  align,
  style,
  ...rest
}: StyledTextProps): ReactElement {
  const color = usePalette()[tone];
  const fontFamily = FACES[strong ? 1 : 0][italic ? 1 : 0];
  return (
    <NativeText
      {...rest}
      style={[
        typeScale[variant],
        numeric && styles.numeric,
        { color, fontFamily, textAlign: align },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ numeric: { fontVariant: ['tabular-nums'] } });
