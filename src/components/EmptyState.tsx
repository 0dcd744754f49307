import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { usePalette } from '@/core/theme/usePalette';

import { Column } from './Flow';
import { Body } from './Screen';
import { Text } from './Text';

/** Line drawings on a 160 × 120 sheet. */
const DRAWINGS = {
  forest:
    'M8 110H152M52 110V92M52 10 36 38H45L29 64H40L22 92H82L64 64H75L59 38H68ZM116 110V66M116 86 105 76M116 78 126 68M108 90C88 92 86 70 96 63C92 46 106 36 116 40C130 34 142 48 137 62C149 72 143 92 124 90',
  plot: 'M12 88A68 22 0 1 0 148 88A68 22 0 1 0 12 88M80 88V46L100 53 80 60M86 89H94M102 90H110M118 91H126M134 92H142M44 86V58M44 14 28 58H60ZM120 76V54M120 22 108 54H132Z',
  tape: 'M16 110H144M52 110C62 100 62 84 62 66M62 52V10M108 110C98 100 98 84 98 66M98 52V10M59 50Q80 58 101 50H140V63H101Q80 71 59 63ZM70 53V59M80 54V62M90 53V59M110 50V56M120 50V58M130 50V56M74 20V34M86 82V96',
  chart:
    'M20 14V106H146M36 106V78H52V106M62 106V40H78V106M88 106V58H104V106M114 106V86H130V106M70 26V52M64 26H76M96 46V70M90 46H102',
  stump:
    'M14 108H146M48 56A32 11 0 1 0 112 56A32 11 0 1 0 48 56M64 56A16 5 0 1 0 96 56A16 5 0 1 0 64 56M48 56V84Q48 102 34 108M112 56V84Q112 102 126 108M68 78V96M92 80V92M112 76Q128 70 128 48M128 48Q126 32 142 28Q144 44 128 48',
} as const;

interface EmptyStateProps {
  drawing: keyof typeof DRAWINGS;
  title: string;
  text: string;
  /** The action, unless the screen's footer has it. */
  children?: ReactNode;
}

export function EmptyState({ drawing, title, text, children }: EmptyStateProps): ReactElement {
  const { primary } = usePalette();
  return (
    <Body>
      <Column style={styles.centre}>
        <View aria-hidden style={styles.drawing}>
          <Svg width={160} height={120} viewBox="0 0 160 120">
            <Path
              d={DRAWINGS[drawing]}
              fill="none"
              stroke={primary}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          </Svg>
        </View>
        <Text role="heading" aria-level={2} variant="title" align="center">
          {title}
        </Text>
        <Text tone="muted" align="center">
          {text}
        </Text>
        {children}
      </Column>
    </Body>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 380,
  },
  drawing: { alignSelf: 'center' },
});
