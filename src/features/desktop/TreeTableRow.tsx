import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { shallow } from 'zustand/shallow';

import { SpeciesName } from '@/components/species/SpeciesName';
import { Text } from '@/components/Text';
import { dotted, speciesName, treeName } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import { space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';
import type { TreeLine } from '@/db/treeWindow';
import { oddSlenderness, treeStock } from '@/forestry/tree';
import { TEXT_LIMITS } from '@/model/limits';

import { ButtonCell, InputCell, type CellProps } from './cells';
import type { TreeColumn } from './columns';

/** Stands for a note's line breaks, which a single-line input would drop. */
const LINE_BREAK = '↵';

interface RowProps extends Pick<CellProps, 'index' | 'cursor' | 'editor'> {
  line: TreeLine;
  rules: Parameters<typeof treeStock>[3];
  columns: readonly TreeColumn[];
  height: number;
  estimatedHeightM: number | undefined;
  onPickSpecies: (line: TreeLine) => void;
  onOpen: (line: TreeLine) => void;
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

function TreeCell({ row, cell }: { row: RowProps; cell: CellProps }): ReactElement {
  const { t, format } = useLocale();
  const palette = usePalette();
  const { line, rules, editor, estimatedHeightM } = row;
  const { key } = cell.column;
  const { tree, species } = useStore(editor.store, ({ edited }) => edited[line.tree.id]) ?? line;
  const refused = useStore(
    editor.store,
    ({ refusal }) => refusal?.treeId === tree.id && refusal.field === key,
  );
  const named = (what: string): string => `${what}, ${treeName(tree, t)}`;
  const estimated = tree.dbhCm !== null && tree.heightM === null && !tree.dead;

  switch (key) {
    case 'species': {
      const warning = dotted(
        tree.dbhCm === null ? t.terms.draft : tree.draft && !cell.tabbable && t.trees.halfTyped,
        !tree.dead && oddSlenderness(tree, rules.heightKind) && t.trees.checkHeight,
      );
      const marks = dotted(
        tree.stem > 1 && `${t.terms.stem} ${tree.stem}`,
        tree.dead && t.terms.dead,
        warning,
      );
      return (
        <ButtonCell
          {...cell}
          label={`${named(t.terms.species)}: ${dotted(speciesName(species, t), marks)}`}
          onPress={() => row.onPickSpecies(line)}
        >
          <SpeciesName species={species} variant="secondary" numberOfLines={marks ? 1 : 2} />
          {marks !== '' && (
            <Text variant="caption" strong tone={warning ? 'warning' : 'muted'} numberOfLines={1}>
              {marks}
            </Text>
          )}
        </ButtonCell>
      );
    }
    case 'quality':
      return (
        <InputCell
          {...cell}
          label={named(t.terms.quality)}
          inputMode="numeric"
          value={String(tree.quality ?? '')}
          problem={refused ? 'danger' : undefined}
          onChangeText={(text) => editor.grade(line, text)}
        />
      );
    case 'dead':
      return (
        <ButtonCell
          {...cell}
          role="checkbox"
          aria-checked={tree.dead}
          label={named(t.terms.dead)}
          onPress={() => editor.change(line, { dead: !tree.dead })}
        >
          {tree.dead ? (
            <SquareCheck size={20} color={palette.primary} />
          ) : (
            <Square size={20} color={palette.fieldBorder} />
          )}
        </ButtonCell>
      );
    case 'volume': {
      const heightM = tree.heightM ?? estimatedHeightM;
      const stock =
        tree.dbhCm !== null && heightM && !tree.dead
          ? treeStock(tree.dbhCm, heightM, species, rules)
          : null;
      return (
        <View role="cell" style={[cell.column.size, styles.volume]}>
          <Text variant="secondary" tone="muted" numeric align="right">
            {stock && (estimated ? '≈' : '') + format.value('volume', stock.volume)}
          </Text>
        </View>
      );
    }
    case 'notes':
      return (
        <InputCell
          {...cell}
          label={named(t.terms.notes)}
          maxLength={TEXT_LIMITS.notes}
          value={tree.notes.replace(/\r?\n/g, LINE_BREAK)}
          onChangeText={(text) => editor.change(line, { notes: text.replaceAll(LINE_BREAK, '\n') })}
        />
      );
    case 'open':
      return (
        <ButtonCell {...cell} label={named(cell.column.title)} onPress={() => row.onOpen(line)}>
          <ChevronRight size={20} color={palette.muted} />
        </ButtonCell>
      );
    default: {
      const estimate = estimatedHeightM
        ? `≈${format.value('height', estimatedHeightM)}`
        : t.desktop.estimated;
      const halfTyped = tree.draft?.[key] && 'warning';
      return (
        <InputCell
          {...cell}
          label={named(editor.fields.label(key))}
          inputMode="decimal"
          value={editor.fields.text(tree, key)}
          placeholder={key === 'heightM' && estimated ? estimate : undefined}
          problem={refused ? 'danger' : halfTyped}
          onChangeText={(text) => editor.type(line, key, text)}
          onEnter={() => editor.accept(line, key)}
          onEscape={() => editor.revert(line, key)}
        />
      );
    }
  }
}

const styles = StyleSheet.create({
  row: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', borderBottomWidth: 1 },
  volume: { justifyContent: 'center', paddingRight: space.sm },
});
