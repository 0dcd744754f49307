import { router, useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Loaded } from '@/components/Loaded';
import { SpeciesPicker } from '@/components/species/SpeciesPicker';
import { Text } from '@/components/Text';
import { useLocale } from '@/core/i18n/useLocale';
import { space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';
import type { PlaceDetails } from '@/db/places';
import type { TreeLine } from '@/db/treeWindow';
import { useEstimatedHeights } from '@/workflows/trees/useEstimatedHeights';

import { treeColumns, type TreeColumn } from './columns';
import type { TableCursor } from './TableCursor';
import type { TableEditor } from './TableEditor';
import { TreeTableRow } from './TreeTableRow';
import { useTreeWindow } from './useTreeWindow';

/** A tree that is jumped to has this many rows above it. */
const ROWS_ABOVE = 2;

interface TreeGridProps {
  place: PlaceDetails;
  editor: TableEditor;
  cursor: TableCursor;
}

export function TreeGrid({ place, editor, cursor }: TreeGridProps): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const { fontScale } = useWindowDimensions();
  const { query, rowHeight, onScroll } = useTreeWindow(place);
  const estimates = useEstimatedHeights(place);
  const [picking, setPicking] = useState<TreeLine | null>(null);
  const [frameWidth, setFrameWidth] = useState(0);
  const [rowWidth, setRowWidth] = useState(Infinity);
  const scroller = useRef<ScrollView>(null);
  const { formFactor, fixedFormFactor, heightKind, carbonFraction } = place.project;
  const columns = treeColumns(heightKind, editor.fields, locale, fontScale);
  const rows = query.data?.rows;

  useEffect(() => {
    cursor.measure({
      rows: rows ?? 0,
      columns: columns.map(({ key }) => key).filter((key) => key !== 'volume'),
      scrollTo: (index) =>
        scroller.current?.scrollTo({ y: (index - ROWS_ABOVE) * rowHeight, animated: false }),
    });
  }, [cursor, rows, columns, rowHeight]);

  const away = useRef(false);
  const open = ({ tree }: TreeLine): void =>
    void editor.release().then((saved) => {
      if (!saved || away.current) return;
      away.current = true;
      router.push(`/tree/${tree.id}`);
    });
  useFocusEffect(
    useCallback(() => {
      if (away.current) cursor.returnTo('open');
      away.current = false;
    }, [cursor]),
  );

  useEffect(() => (picking ? () => cursor.returnTo('species') : undefined), [cursor, picking]);

  if (rows === 0) {
    const plotState = place.plot?.isEmpty ? 'empty' : 'planned';
    return (
      <Text tone="muted" style={styles.nothing}>
        {t.plots.withoutTrees[place.plot ? plotState : 'census']}
      </Text>
    );
  }
  return (
    <>
      <Loaded query={query}>
        {({ first, lines, rows: count }) => (
          <ScrollView
            horizontal
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.grow}
          >
            <View
              role="table"
              aria-label={t.terms.measures.trees}
              aria-rowcount={count + 1}
              style={styles.grow}
            >
              <Head columns={columns} scrollbar={frameWidth - rowWidth} />
              <ScrollView
                ref={scroller}
                role="rowgroup"
                keyboardShouldPersistTaps="handled"
                onLayout={({ nativeEvent }) => setFrameWidth(nativeEvent.layout.width)}
                onContentSizeChange={(width) => setRowWidth(width)}
                scrollEventThrottle={32}
                onScroll={({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y)}
                style={styles.body}
                contentContainerStyle={{ height: count * rowHeight }}
              >
                {lines.map((line, offset) => (
                  <TreeTableRow
                    key={line.tree.id}
                    index={first + offset}
                    line={line}
                    rules={{ formFactor, fixedFormFactor, heightKind, carbonFraction }}
                    columns={columns}
                    height={rowHeight}
                    estimatedHeightM={estimates.get(line.tree.id)}
                    editor={editor}
                    cursor={cursor}
                    onPickSpecies={setPicking}
                    onOpen={open}
                  />
                ))}
              </ScrollView>
            </View>
          </ScrollView>
        )}
      </Loaded>
      {picking && (
        <SpeciesPicker
          projectId={place.projectId}
          onPick={(species) => {
            editor.change(picking, {}, species);
            setPicking(null);
          }}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}

/** `scrollbar` is the width that the rows lose to theirs. */
function Head({ columns, scrollbar }: { columns: TreeColumn[]; scrollbar: number }): ReactElement {
  const { soft } = usePalette();
  const paddingRight = Math.max(0, Math.min(scrollbar, space.lg));
  return (
    <View
      role="row"
      aria-rowindex={1}
      style={[styles.head, { backgroundColor: soft, paddingRight }]}
    >
      {columns.map(({ key, title, unit, wordy, size }) => (
        <View key={key} role="columnheader" style={[size, wordy ? styles.left : styles.right]}>
          <Text variant="caption" strong>
            {title}
          </Text>
          <Text variant="caption" tone="muted">
            {unit}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  body: { flex: 1 },
  head: { flexDirection: 'row', paddingVertical: space.xs },
  left: { paddingLeft: space.sm },
  right: { alignItems: 'flex-end', paddingRight: space.sm },
  nothing: { flex: 1, paddingHorizontal: space.lg },
});
