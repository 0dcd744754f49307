import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Inline } from '@/components/Flow';
import { Text, type StyledTextProps } from '@/components/Text';
import { NO_FIGURE } from '@/core/i18n/figures';
import { useLocale } from '@/core/i18n/useLocale';
import { space, TOUCH_TARGET } from '@/core/theme/tokens';
import type { Species } from '@/model/species';

import { writeTaper } from './writeValues';

const WIDTHS = [100, 56, 64, 200];

function Cells({ cells, ...text }: StyledTextProps & { cells: string[] }): ReactElement[] {
  return cells.map((cell, column) => (
    <Text
      key={column}
      numeric
      variant="secondary"
      align="right"
      {...text}
      style={{ width: WIDTHS[column] }}
    >
      {cell || NO_FIGURE}
    </Text>
  ));
}

/** On a desk, a species' values stand in columns beside its name. */
export function ValueColumns({ species }: { species: Species }): ReactElement {
  const locale = useLocale();
  const { format } = locale;
  const { densityTm3, bef, formFactor } = species;
  const ratio = (value: number | null): string =>
    value === null ? '' : format.value('ratio', value, 3);
  return (
    <Inline style={styles.values}>
      <Cells
        cells={[
          format.measure('density', densityTm3),
          ratio(bef),
          ratio(formFactor),
          writeTaper(species, locale, 2),
        ]}
      />
    </Inline>
  );
}

export function ValueHeadings(): ReactElement {
  const { t } = useLocale();
  const { densityShort, befShort, formFactorShort, taperShort } = t.catalog;
  return (
    <Inline style={styles.headings}>
      <Cells strong tone="muted" cells={[densityShort, befShort, formFactorShort, taperShort]} />
    </Inline>
  );
}

const styles = StyleSheet.create({
  values: { marginRight: space.lg },
  headings: { marginLeft: 'auto', marginRight: TOUCH_TARGET },
});
