import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Section } from '@/components/Card';
import { Inline } from '@/components/Flow';
import { Text } from '@/components/Text';
import { useLocale } from '@/core/i18n/useLocale';
import { space, TOUCH_TARGET } from '@/core/theme/tokens';

import { PointRow } from './PointRow';
import type { Stem } from './readStem';

/** A row for each point, and an empty one for the next. */
export function PointTable({ tree, project, points }: Stem): ReactElement {
  const { t } = useLocale();
  const row = { tree, measure: project.stemMeasure };
  const headings = [t.terms.height, t.terms.stemMeasures[row.measure]] as const;
  const labels = (name: (heading: string) => string): [string, string] => [
    name(headings[0]),
    name(headings[1]),
  ];
  return (
    <Section title={t.taper.points} note={t.taper.pointsNote}>
      <Inline aria-hidden style={styles.headings}>
        {headings.map((heading) => (
          <Text key={heading} variant="secondary" strong style={styles.heading}>
            {heading}
          </Text>
        ))}
      </Inline>
      {points.map((point, index) => (
        <PointRow
          key={point.id}
          {...row}
          point={point}
          labels={labels((heading) => t.taper.ofPoint(heading, index + 1))}
        />
      ))}
      <PointRow {...row} labels={labels(t.taper.ofNewPoint)} />
    </Section>
  );
}

const styles = StyleSheet.create({
  headings: { paddingRight: TOUCH_TARGET + space.sm },
  heading: { flex: 1 },
});
