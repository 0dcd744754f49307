import type { Locale } from '@/core/i18n/locale';

import type { Sheet } from '../files/sheet';
import type { Table } from '../tables/chooseTable';
import type { Column } from '../tables/Column';
import { interpret } from '../tables/ColumnChooser';
import type { Answers, Interpretation } from '../tables/Interview';
import { layOutNames, NAME_WORDS, type NameLayout } from '../tables/speciesColumns';
import { layOutHeights, type HeightLayout } from './layOutHeights';
import { layOutNumbers, type NumberLayout } from './layOutNumbers';
import { layOutPlaces, type PlaceLayout } from './layOutPlaces';
import { layOutSizes, type SizeLayout } from './layOutSizes';
import { layOutStatus, type StatusLayout } from './layOutStatus';
import { layOutPosition, type PositionLayout } from './positions';
import { TREE_LIST, TREE_WORDS } from './treeWords';

/** Where a tree list keeps each thing. */
export interface TreeLayout extends SizeLayout, HeightLayout, PlaceLayout, NumberLayout {
  table: Table;
  names: NameLayout;
  status: StatusLayout | undefined;
  quality: Column | undefined;
  position: PositionLayout | undefined;
  notes: Column | undefined;
}

/** A column headed "Tree" that does not number the trees names them. */
const NAMES = { ...NAME_WORDS, commonName: [...NAME_WORDS.commonName, /^(tree|arbol|arvore)$/] };

export function interpretTreeList(
  sheets: readonly Sheet[],
  answers: Answers,
  locale: Locale,
): Interpretation<TreeLayout> {
  const { terms, importing: words } = locale.t;
  return interpret(sheets, TREE_LIST, { answers, locale }, (chooser) => {
    const measures = layOutSizes(chooser);
    if (!measures) return words.needsSize;
    return {
      table: chooser.table,
      ...measures,
      ...layOutHeights(chooser, measures.sizes[0]),
      ...layOutPlaces(chooser, measures.sizes[0].unit === 'in'),
      ...layOutNumbers(chooser),
      names: layOutNames(chooser, NAMES),
      status: layOutStatus(chooser),
      quality: chooser.column(terms.quality, chooser.named(TREE_WORDS.quality)[0]),
      position: layOutPosition(chooser),
      notes: chooser.column(terms.notes, chooser.named(TREE_WORDS.notes)[0]),
    };
  });
}
