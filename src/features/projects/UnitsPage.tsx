import { router } from 'expo-router';
import Leaf from 'lucide-react-native/icons/leaf';
import MapIcon from 'lucide-react-native/icons/map';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { SearchField } from '@/components/fields/SearchField';
import { Column, Inline } from '@/components/Flow';
import { Loaded } from '@/components/Loaded';
import { LongList } from '@/components/LongList';
import { Notice } from '@/components/Notice';
import { Footer } from '@/components/Screen';
import { useLocale } from '@/core/i18n/useLocale';
import { space } from '@/core/theme/tokens';
import { addPlot, listPlots, type PlotLine } from '@/db/plots';
import type { StoredProject } from '@/db/projects';
import { listUnits, type StoredUnit } from '@/db/units';
import { shareArea } from '@/model/areas';
import { UNIT_TYPE } from '@/model/project';
import { choose } from '@/stores/prompts';
import { newTreeHref } from '@/workflows/navigation';
import { useAttempt } from '@/workflows/useAttempt';
import { useDatabase, useStored } from '@/workflows/useDatabase';

import { CuttingUnitRow, PlotRow, StratumHeading, type UnitLine } from './UnitRows';

/** With more plots than this, scrolling to one is slower than typing its code. */
const SEARCH_FROM = 20;

interface UnitsPageProps {
  project: StoredProject;
  /** Shown below the units. */
  children: ReactNode;
}

export function UnitsPage({ project, children }: UnitsPageProps): ReactElement {
  const query = useStored(['units', project.id], async (sql) => ({
    units: await listUnits(sql, project.id),
    plots: await listPlots(sql, project.id),
  }));
  return (
    <Loaded query={query}>
      {(layout) => (
        <>
          <UnitList project={project} {...layout}>
            {children}
          </UnitList>
          <AddButton project={project} units={layout.units} />
        </>
      )}
    </Loaded>
  );
}

function UnitList({
  project,
  units,
  plots,
  children,
}: UnitsPageProps & { units: StoredUnit[]; plots: PlotLine[] }): ReactElement {
  const { t, format } = useLocale();
  const [search, setSearch] = useState('');
  const wanted = search.trim().toLowerCase();
  const { byUnit, unassignedHa } = shareArea(project.areaHa, units);
  const UnitRow = project.method === 'census' ? CuttingUnitRow : StratumHeading;
  const lines = units.flatMap((unit): (UnitLine | PlotLine)[] => {
    const own = plots.filter(({ unitId }) => unitId === unit.id);
    const found = own.filter(({ code }) => code.toLowerCase().includes(wanted));
    if (wanted !== '' && found.length === 0) return [];
    return [{ unit, areaHa: byUnit.get(unit.id) ?? 0, plotCount: own.length }, ...found];
  });

  return (
    <LongList
      data={lines}
      keyExtractor={(line) => ('unit' in line ? line.unit.id : line.id)}
      getItemType={(line) => ('unit' in line ? 'unit' : 'plot')}
      renderItem={({ item }) => ('unit' in item ? <UnitRow {...item} /> : <PlotRow plot={item} />)}
      ListHeaderComponent={
        <Column style={styles.above}>
          <ProjectLinks project={project} />
          {unassignedHa > 0 && (
            <Notice
              kind="warning"
              text={t.projects.unassigned(format.brief('area', unassignedHa, 4))}
            />
          )}
          {plots.length > SEARCH_FROM && (
            <SearchField
              label={t.projects.findPlot}
              value={search}
              onChange={setSearch}
              hint={lines.length === 0 ? t.projects.noSuchPlot : undefined}
            />
          )}
        </Column>
      }
      ListFooterComponent={<Column style={styles.below}>{children}</Column>}
    />
  );
}

function ProjectLinks({ project: { id, method } }: { project: StoredProject }): ReactElement {
  const { t } = useLocale();
  const type = UNIT_TYPE[method];
  return (
    <Inline wrap>
      <Chip
        icon={Plus}
        label={t.terms.unitTypes[type]}
        spoken={t.projects.addUnit[type]}
        onPress={() => router.push(`/unit-form?project=${id}`)}
      />
      <Chip
        icon={Leaf}
        label={t.projects.speciesShort}
        spoken={t.projects.species}
        onPress={() => router.push(`/project/${id}/species`)}
      />
      <Chip
        icon={MapIcon}
        label={t.shell.tabs.map}
        spoken={t.projects.showMap}
        onPress={() => router.navigate(`/map?project=${id}`)}
      />
    </Inline>
  );
}

/** Adds a plot, or in a census a tree, asking where if there is a choice. */
function AddButton({
  project,
  units,
}: {
  project: StoredProject;
  units: StoredUnit[];
}): ReactElement {
  const { t } = useLocale();
  const db = useDatabase();
  const attempt = useAttempt();
  const census = project.method === 'census';
  const add = async (): Promise<void> => {
    const options = units.map(({ id, name }) => ({ key: id, label: name }));
    const title = t.projects.whichUnit[UNIT_TYPE[project.method]];
    const unitId = units.length === 1 ? units[0]?.id : await choose({ title, options });
    if (!unitId) return;
    router.push(
      census
        ? newTreeHref(db.newId(), { unitId, plotId: null })
        : `/plot/${await addPlot(db, project, unitId)}`,
    );
  };
  return (
    <Footer>
      <Button
        icon={Plus}
        label={census ? t.plots.addTree : t.projects.addPlot}
        onPress={() => attempt(add)}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  above: { paddingHorizontal: space.lg, paddingVertical: space.md },
  below: { padding: space.lg },
});
