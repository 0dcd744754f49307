import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SearchField } from '@/components/fields/SearchField';
import { Column } from '@/components/Flow';
import { Loaded } from '@/components/Loaded';
import { LongList } from '@/components/LongList';
import { Text } from '@/components/Text';
import { TreeRow } from '@/components/TreeRow';
import { useLocale } from '@/core/i18n/useLocale';
import { space } from '@/core/theme/tokens';
import type { PlaceDetails } from '@/db/places';
import { readProjectSpecies } from '@/db/projectSpecies';
import { listTrees } from '@/db/treeQueries';
import { useEstimatedHeights } from '@/workflows/trees/useEstimatedHeights';
import { useStored } from '@/workflows/useDatabase';

const PAGE = 60;
/** With more trees than this, scrolling to one is slower than typing its number. */
const SEARCH_FROM = 30;

/** A place's trees, newest first, read a page at a time. Its children scroll away above them. */
export function TreeList({
  place,
  children,
}: {
  place: PlaceDetails;
  children: ReactNode;
}): ReactElement {
  const { t } = useLocale();
  const [limit, setLimit] = useState(PAGE);
  const [search, setSearch] = useState('');
  const number = search.trim() === '' ? undefined : Number(search) || 0;
  const query = useStored(
    ['trees', place.unitId, place.plotId, limit, number],
    async (sql) => {
      const trees = await listTrees(sql, place, limit, number);
      return {
        trees,
        species: await readProjectSpecies(
          sql,
          place.projectId,
          trees.map((tree) => tree.speciesId),
        ),
      };
    },
    { keepPrevious: true },
  );
  const estimates = useEstimatedHeights(place);
  const { treeCount } = place.plot ?? place.unit;
  const plotState = place.plot?.isEmpty ? 'empty' : 'planned';
  const nothing =
    number === undefined
      ? t.plots.withoutTrees[place.plot ? plotState : 'census']
      : t.plots.noSuchTree;

  return (
    <Loaded query={query}>
      {({ trees, species }) => (
        <LongList
          data={trees}
          extraData={estimates}
          keyExtractor={({ id }) => id}
          onEndReached={() => trees.length === limit && setLimit(2 * limit)}
          ListHeaderComponent={
            <Column gap="lg" style={styles.above}>
              {children}
              <Text role="heading" aria-level={2} variant="heading">
                {t.terms.treeCount(treeCount)}
              </Text>
              {treeCount > SEARCH_FROM && (
                <SearchField
                  label={t.plots.findTree}
                  inputMode="numeric"
                  value={search}
                  onChange={setSearch}
                />
              )}
            </Column>
          }
          ListEmptyComponent={
            <Text tone="muted" style={styles.nothing}>
              {nothing}
            </Text>
          }
          renderItem={({ item }) => (
            <TreeRow
              tree={item}
              species={species.get(item.speciesId)!}
              project={place.project}
              estimatedHeightM={estimates.get(item.id)}
              onPress={() => router.push(`/tree/${item.id}`)}
            />
          )}
        />
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({
  above: { padding: space.lg, paddingBottom: space.sm },
  nothing: { paddingHorizontal: space.lg, paddingBottom: space.lg },
});
