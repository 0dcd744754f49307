import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Section } from '@/components/Card';
import { Chart } from '@/components/charts/Chart';
import { Figure } from '@/components/Figure';
import { Inline } from '@/components/Flow';
import { Text } from '@/components/Text';
import { stemChart } from '@/core/charts/stemChart';
import { dotted } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import { profilerFor } from '@/forestry/taper/chooseProfile';
import { formFactorFor, treeStock } from '@/forestry/tree';
import { PROJECT_DEFAULTS } from '@/model/project';
import type { Species } from '@/model/species';

/** Round figures in each system's own units. */
const SIZES = { metric: { dbh: 30, height: 20 }, us: { dbh: 12, height: 65 } };

interface ExampleTreeProps {
  species: Species;
  /** By default, the settings of a new project. */
  project?: typeof PROJECT_DEFAULTS;
}

/** What the species' values make of one ordinary tree: its figures and its stem. */
export function ExampleTree({
  species,
  project = PROJECT_DEFAULTS,
}: ExampleTreeProps): ReactElement {
  const locale = useLocale();
  const { t, format } = locale;
  const dbhCm = format.toStored('diameter', SIZES[format.system].dbh);
  const heightM = format.toStored('height', SIZES[format.system].height);
  const stock = treeStock(dbhCm, heightM, species, project);
  const profile = profilerFor(project, species)(dbhCm, heightM);
  const ratio = (value: number): string => format.brief('ratio', value, 3);
  return (
    <Section
      title={t.catalog.example(format.brief('diameter', dbhCm), format.brief('height', heightM))}
      note={t.catalog.exampleNote(
        ratio(formFactorFor(project, species).value),
        ratio(project.carbonFraction),
      )}
    >
      <Card>
        <Inline wrap top gap="md">
          {(['volume', 'biomass', 'carbon', 'co2e'] as const).map((measure) => (
            <Figure
              key={measure}
              label={t.terms.measures[measure]}
              value={format.measure(measure === 'volume' ? 'volume' : 'mass', stock[measure])}
            />
          ))}
        </Inline>
        <View style={styles.stem}>
          <Chart
            label={t.taper.profile}
            height={280}
            draw={(size) => stemChart({ profile }, size, locale)}
          />
        </View>
        <Text variant="secondary" tone="muted" align="center">
          {dotted(t.taper.profile, t.taper.profiles[profile.kind])}
        </Text>
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ stem: { width: '100%', maxWidth: 320, alignSelf: 'center' } });
