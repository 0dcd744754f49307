import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Inline } from '@/components/Flow';
import { Text } from '@/components/Text';
import { MARK } from '@/core/theme/mark';
import { space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';

export function Wordmark(): ReactElement {
  const { primary } = usePalette();
  return (
    <Inline style={styles.wordmark}>
      <Svg width={32} height={32} viewBox="0 0 100 100">
        <Path d={MARK.crowns} fill={primary} />
        <Path
          d={MARK.strokes}
          stroke={primary}
          strokeWidth={MARK.strokeWidth}
          strokeLinecap="round"
        />
      </Svg>
      <Text variant="heading" tone="primary">
        Stemtally
      </Text>
    </Inline>
  );
}

const styles = StyleSheet.create({ wordmark: { minHeight: 56, paddingHorizontal: space.lg } });
