import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/Button';
import { Badge } from '@/components/Chip';
import { Column, Inline } from '@/components/Flow';
import { ListRow } from '@/components/ListRow';
import { Text } from '@/components/Text';
import { dotted } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import { space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';
import type { PlotLine } from '@/db/plots';
import type { StoredUnit } from '@/db/units';

export interface UnitLine {
  unit: StoredUnit;
  areaHa: number;
  plotCount: number;
}

export function StratumHeading({ unit, areaHa, plotCount }: UnitLine): ReactElement {
  const { t, format } = useLocale();
  const { border } = usePalette();
  return (
    <Inline style={[styles.heading, { borderColor: border }]}>
      <Column grow gap="none">
        <Text role="heading" aria-level={2} variant="heading">
          {unit.name}
        </Text>
        <Text variant="secondary" tone="muted">
          {dotted(
            format.brief('area', areaHa),
            plotCount === 0 ? t.projects.noPlotsYet : t.terms.plotCount(plotCount),
            plotCount > 0 && t.terms.treeCount(unit.treeCount),
          )}
        </Text>
      </Column>
      <IconButton
        icon={Pencil}
        tone="primary"
        label={t.common.editNamed(unit.name)}
        onPress={() => router.push(`/unit-form?project=${unit.projectId}&id=${unit.id}`)}
      />
    </Inline>
  );
}

export function CuttingUnitRow({ unit, areaHa }: UnitLine): ReactElement {
  const { t, format } = useLocale();
  return (
    <ListRow
      title={unit.name}
      detail={format.brief('area', areaHa)}
      value={unit.treeCount > 0 ? t.terms.treeCount(unit.treeCount) : t.projects.notStarted}
      onPress={() => router.push(`/unit/${unit.id}`)}
    />
  );
}

export function PlotRow({ plot }: { plot: PlotLine }): ReactElement {
  const { terms } = useLocale().t;
  const withoutTrees = terms.plotStatuses[plot.isEmpty ? 'empty' : 'planned'];
  return (
    <ListRow
      title={terms.plotNamed(plot.code)}
      marks={plot.isPilot && <Badge label={terms.pilot} />}
      value={plot.treeCount > 0 ? terms.treeCount(plot.treeCount) : withoutTrees}
      onPress={() => router.push(`/plot/${plot.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  heading: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingTop: space.md,
    paddingBottom: space.sm,
    borderBottomWidth: 1,
  },
});
