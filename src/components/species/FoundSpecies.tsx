import type { FlashListRef } from '@shopify/flash-list';
import { range } from 'd3-array';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useLocale } from '@/core/i18n/useLocale';
import { space } from '@/core/theme/tokens';
import type { Hit } from '@/workflows/species/SpeciesSearch';
import type { Searching } from '@/workflows/species/useSpeciesSearch';

import { EmptyState } from '../EmptyState';
import { Column, Inline } from '../Flow';
import { Loaded, Spinner } from '../Loaded';
import { LongList } from '../LongList';
import { Notice } from '../Notice';
import { Text } from '../Text';

/** The list lays out every row that it is given, so it gets more only as it is scrolled. */
const FIRST_ROWS = 100;

interface FoundSpeciesProps {
  searching: Searching;
  /** What to do when nothing is found. */
  advice: string;
  /** A notice above the list. */
  above?: ReactNode;
  /** Of columns in the rows. */
  headings?: ReactNode;
  children: (hit: Hit) => ReactElement;
}

/** The hits of a search, as a list of any length. */
export function FoundSpecies({
  searching,
  advice,
  above,
  headings,
  children,
}: FoundSpeciesProps): ReactElement {
  const { t } = useLocale();
  const { found, key, catalog, stored } = searching;
  const list = useRef<FlashListRef<number>>(null);
  const [grown, setGrown] = useState({ key, rows: FIRST_ROWS });
  const rows = grown.key === key ? grown.rows : FIRST_ROWS;
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [key]);

  if (!found) return <Loaded query={stored}>{() => null}</Loaded>;
  const summary = found.approximate ? t.catalog.closest : t.catalog.speciesCount(found.count);
  const nothing = catalog.isPending ? (
    <Spinner />
  ) : (
    <EmptyState drawing="forest" title={t.catalog.nothingFound} text={advice} />
  );
  return (
    <>
      <Column gap="sm" style={styles.status}>
        {above}
        {catalog.isError && (
          <Notice
            kind="warning"
            text={t.catalog.unavailable}
            action={{ label: t.common.tryAgain, onPress: () => void catalog.refetch() }}
          />
        )}
        {found.count > 0 && (
          <Inline>
            <Text aria-live="polite" variant="secondary" tone="muted">
              {catalog.isPending ? t.common.loading : summary}
            </Text>
            {headings}
          </Inline>
        )}
      </Column>
      {found.count === 0 ? (
        nothing
      ) : (
        <LongList
          ref={list}
          data={range(Math.min(rows, found.count))}
          extraData={found}
          renderItem={({ item }) => (item < found.count ? children(found.at(item)) : null)}
          onEndReachedThreshold={4}
          onEndReached={() => rows < found.count && setGrown({ key, rows: 4 * rows })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingHorizontal: space.lg, paddingVertical: space.sm },
});
