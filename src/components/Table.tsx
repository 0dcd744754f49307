import { useState, type ReactElement, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { useLocale } from '@/core/i18n/useLocale';
import { space, typeScale } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';

import { Button } from './Button';
import { Card } from './Card';
import { Text } from './Text';

export interface TableColumn<Row> {
  title: string;
  unit?: string;
  cell: (row: Row) => ReactNode;
  /** A smaller second line, such as the ±. */
  note?: (row: Row) => string | undefined;
  /** The least width. */
  width?: number;
}

interface TableProps<Row> {
  label: string;
  /** The first column names the row; the others are figures, aligned right. */
  columns: readonly TableColumn<Row>[];
  rows: readonly Row[];
  total?: Row;
}

const FIRST_ROWS = 15;
const MORE_ROWS = 100;
const NAME_WIDTH = 112;
const DIGIT_WIDTH = 9.2;
const NOTE_SCALE = typeScale.caption.fontSize / typeScale.secondary.fontSize;

/** About how many tabular digits a text is wide. */
const digitsWide = (text: ReactNode): number =>
  typeof text === 'string' ? text.length - 0.55 * text.replace(/[^\s.,/²³tfil]/g, '').length : 0;

/** Figures in rows. It scrolls sideways where it must, and shows long tables a part at a time. */
export function Table<Row>({ label, columns, rows, total }: TableProps<Row>): ReactElement {
  const { t } = useLocale();
  const { border, soft } = usePalette();
  const { fontScale } = useWindowDimensions();
  const [limit, setLimit] = useState(FIRST_ROWS);
  const shown = [...rows.slice(0, limit), ...(total ? [total] : [])];

  const widths = columns.map(({ width, title, cell, note }, index) => {
    if (index === 0) return fontScale * (width ?? NAME_WIDTH);
    const longest = Math.max(
      5,
      ...title.split(' ').map(digitsWide),
      ...shown.flatMap((row) => [digitsWide(cell(row)), NOTE_SCALE * digitsWide(note?.(row))]),
    );
    return fontScale * (width ?? longest * DIGIT_WIDTH + space.sm);
  });
  const sized = (index: number): ViewStyle => ({
    width: widths[index],
    flexGrow: index === 0 ? 2 : 1,
  });
  const align = (index: number): 'right' | undefined => (index === 0 ? undefined : 'right');

  return (
    <Card flush>
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.fill}>
        <View role="table" aria-label={label} style={styles.fill}>
          <View role="row" style={[styles.row, styles.head, { backgroundColor: soft }]}>
            {columns.map(({ title, unit }, index) => (
              <View key={index} role="columnheader" style={sized(index)}>
                <Lines strong main={title} note={unit} align={align(index)} />
              </View>
            ))}
          </View>
          {shown.map((row, position) => (
            <View
              key={position}
              role="row"
              style={[styles.row, styles.ruled, { borderColor: border }]}
            >
              {columns.map(({ cell, note }, index) => (
                <View key={index} role="cell" style={sized(index)}>
                  <Lines
                    strong={row === total}
                    main={cell(row)}
                    note={note?.(row)}
                    align={align(index)}
                  />
                </View>
              ))}
            </View>
          ))}
        </View>
      </ScrollView>
      {rows.length > limit && (
        <View style={[styles.ruled, { borderColor: border }]}>
          <Button
            kind="quiet"
            label={t.common.showMore(rows.length - limit)}
            onPress={() => setLimit(limit + MORE_ROWS)}
          />
        </View>
      )}
    </Card>
  );
}

interface LinesProps {
  main: ReactNode;
  note: string | undefined;
  strong: boolean;
  align: 'right' | undefined;
}

function Lines({ main, note, strong, align }: LinesProps): ReactElement {
  const numeric = align === 'right';
  return (
    <>
      <Text variant="secondary" numeric={numeric} strong={strong} align={align}>
        {main}
      </Text>
      {note ? (
        <Text variant="caption" numeric={numeric} tone="muted" align={align}>
          {note}
        </Text>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  row: { flexDirection: 'row', paddingHorizontal: space.md, paddingVertical: space.sm },
  head: { alignItems: 'flex-end' },
  ruled: { borderTopWidth: 1 },
});
