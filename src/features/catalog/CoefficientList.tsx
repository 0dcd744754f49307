import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Section } from '@/components/Card';
import { Column, Inline } from '@/components/Flow';
import { ListRow, RowGroup } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { NO_FIGURE } from '@/core/i18n/figures';
import { describeOrigin } from '@/core/i18n/origins';
import { useLocale } from '@/core/i18n/useLocale';
import { space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';
import { COEFFICIENTS, type Coefficient } from '@/model/coefficients';
import type { Species } from '@/model/species';

import { writeTaper } from './writeValues';

/** Each coefficient with its source, and a line on what it means. */
export function CoefficientList({ species }: { species: Species }): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const { border } = usePalette();
  const { densityTm3, bef, formFactor, origins } = species;
  const lines: Record<Coefficient, { label: string; value: string; without?: string }> = {
    density: { label: t.terms.density, value: format.brief('density', densityTm3) },
    bef: { label: t.terms.bef, value: format.brief('ratio', bef, 3) },
    formFactor: {
      label: t.terms.formFactor,
      value: formFactor === null ? '' : format.brief('ratio', formFactor, 3),
      without: t.catalog.noFormFactor,
    },
    taper: {
      label: t.catalog.taper,
      value: writeTaper(species, locale),
      without: t.catalog.noTaper,
    },
  };
  return (
    <Section title={t.catalog.coefficients}>
      <RowGroup>
        {COEFFICIENTS.map((coefficient) => {
          const { label, value, without } = lines[coefficient];
          const origin = origins[coefficient];
          return (
            <Column
              key={coefficient}
              accessible
              gap="xs"
              style={[styles.row, { borderColor: border }]}
            >
              <Inline wrap style={styles.line}>
                <Text style={styles.shrink}>{label}</Text>
                <Text strong numeric style={styles.shrink}>
                  {value || NO_FIGURE}
                </Text>
              </Inline>
              <Text variant="secondary" strong tone="primary">
                {value && origin ? describeOrigin(origin, locale) : without}
              </Text>
              <Text variant="secondary" tone="muted">
                {t.catalog.meanings[coefficient]}
              </Text>
            </Column>
          );
        })}
        <ListRow
          icon={BookOpen}
          title={t.settings.sources}
          onPress={() => router.push('/sources')}
        />
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.md, borderBottomWidth: 1 },
  line: { justifyContent: 'space-between', rowGap: 0 },
  shrink: { flexShrink: 1 },
});
