import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { usePalette } from '@/core/theme/usePalette';

import type { CellProps } from './cells';
import type { TreeColumn } from './columns';
import { TreeCell, type RowContents } from './TreeCell';

interface RowProps extends RowContents, Pick<CellProps, 'index' | 'cursor' | 'editor'> {
  columns: readonly TreeColumn[];
  height: number;
}

function Row(props: RowProps): ReactElement {
  const { index, line, columns, height, cursor, editor } = props;
  const { border, card } = usePalette();
  const treeId = line.tree.id;
  const tabbable = useStore(cursor.store, (current) => current.index === index);
  // A row that is scrolled out of existence loses the focus without a blur.
  useEffect(() => () => void editor.acceptTyped(treeId), [editor, treeId]);
  return (
    <View
      role="row"
      aria-rowindex={index + 2}
      style={[
        styles.row,
        { top: index * height, height, backgroundColor: card, borderColor: border },
      ]}
    >
      {columns.map((column) => (
        <TreeCell key={column.key} row={props} cell={{ index, column, cursor, editor, tabbable }} />
      ))}
    </View>
  );
}

/** Every keystroke has the rows read again, and only those that changed are drawn again. */
export const TreeTableRow = memo(Row, (...versions) => {
  const [before, after] = versions.map(({ line, rules, ...rest }) => ({
    ...rest,
    values: JSON.stringify([line, rules]),
  }));
  return shallow(before, after);
});

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', borderBottomWidth: 1 },
});
