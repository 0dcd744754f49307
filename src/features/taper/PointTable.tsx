import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Section } from '@/components/Card';
import { Inline } from '@/components/Flow';
import { Text } from '@/components/Text';
import { useLocale } from '@/core/i18n/useLocale';
import { space, TOUCH_TARGET } from '@/core/theme/tokens';
import type { TaperPoint, Tree } from '@/model/tree';

import { PointRow } from './PointRow';

/** A row for each point, and an empty one for the next. */
export function PointTable({ tree, points }: { tree: Tree; points: TaperPoint[] }): ReactElement {
  const { t } = useLocale();
  return (
    <Section title={t.taper.points} note={t.taper.pointsNote}>
      <Inline aria-hidden style={styles.headings}>
        {[t.terms.height, t.taper.diameter].map((heading) => (
          <Text key={heading} variant="secondary" strong style={styles.heading}>
            {heading}
          </Text>
        ))}
      </Inline>
      {points.map((point, index) => (
        <PointRow
          key={point.id}
          tree={tree}
          point={point}
          labels={[t.taper.pointHeight(index + 1), t.taper.pointDiameter(index + 1)]}
        />
      ))}
      <PointRow tree={tree} labels={[t.taper.newHeight, t.taper.newDiameter]} />
    </Section>
  );
}

const styles = StyleSheet.create({
  headings: { paddingRight: TOUCH_TARGET + space.sm },
  heading: { flex: 1 },
});
