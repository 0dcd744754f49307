import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { LoadedScreen } from '@/components/Loaded';
import { Body, Footer, Screen } from '@/components/Screen';
import { dotted } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import { usePalette } from '@/core/theme/usePalette';
import { useWide } from '@/core/theme/useWide';
import { readPlace, type PlaceDetails } from '@/db/places';
import type { StoredPlot } from '@/db/plots';
import { newTreeHref } from '@/workflows/navigation';
import { useDatabase, useStored } from '@/workflows/useDatabase';

import { PlotSummary } from './PlotSummary';
import { TreeList } from './TreeList';
import { UnfinishedNotice } from './UnfinishedNotice';

interface PlaceScreenProps {
  ids: { plotId: string } | { unitId: string };
  /** What other features add to a plot: its position and photos. */
  extras?: (plot: StoredPlot) => ReactNode;
  /** Takes the tree list's place on a desk. */
  table: (place: PlaceDetails) => ReactNode;
}

/** A plot, or a census's cutting unit, with its trees. */
export function PlaceScreen({ ids, ...slots }: PlaceScreenProps): ReactElement {
  const query = useStored(['place', ids], (sql) => readPlace(sql, ids));
  return <LoadedScreen query={query}>{(place) => <Place place={place} {...slots} />}</LoadedScreen>;
}

function Place({
  place,
  extras,
  table,
}: Omit<PlaceScreenProps, 'ids'> & { place: PlaceDetails }): ReactElement {
  const { t, format } = useLocale();
  const { border } = usePalette();
  const db = useDatabase();
  const wide = useWide();
  const { project, unit, plot } = place;
  const title = plot ? t.terms.plotNamed(plot.code) : unit.name;
  const edit = (): void =>
    router.push(
      plot ? `/plot-form?id=${plot.id}` : `/unit-form?project=${project.id}&id=${unit.id}`,
    );
  const details = plot && (
    <>
      <PlotSummary plot={plot} />
      {extras?.(plot)}
    </>
  );

  return (
    <Screen
      title={title}
      subtitle={dotted(project.name, plot ? unit.name : format.brief('area', place.unitAreaHa))}
      back={`/project/${project.id}`}
      actions={<IconButton icon={Pencil} label={t.common.editNamed(title)} onPress={edit} />}
    >
      <View style={styles.halves}>
        <View style={styles.trees}>
          <UnfinishedNotice place={place} />
          {wide ? table(place) : <TreeList place={place}>{details}</TreeList>}
          <Footer>
            <Button
              icon={Plus}
              label={t.plots.addTree}
              onPress={() => router.push(newTreeHref(db.newId(), place))}
            />
          </Footer>
        </View>
        {wide && details && (
          <View style={[styles.aside, { borderColor: border }]}>
            <Body>{details}</Body>
          </View>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  halves: { flex: 1, flexDirection: 'row' },
  trees: { flex: 1 },
  aside: { width: 320, borderLeftWidth: 1 },
});
