import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check-big';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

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

/** Stands for a note's line breaks, which a single-line input would drop. */
const LINE_BREAK = '↵';

/** What all the cells of a row share. */
export interface RowContents {
  line: TreeLine;
  rules: Parameters<typeof treeStock>[3];
  estimatedHeightM: number | undefined;
  onPickSpecies: (line: TreeLine) => void;
  onOpen: (line: TreeLine) => void;
}

export function TreeCell({ row, cell }: { row: RowContents; cell: CellProps }): ReactElement {
  const { t, format } = useLocale();
  const palette = usePalette();
  const { line, rules, estimatedHeightM } = row;
  const { editor } = cell;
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

const styles = StyleSheet.create({ volume: { justifyContent: 'center', paddingRight: space.sm } });
