import { mean, pairs } from 'd3-array';

import type { Column } from '../tables/Column';
import type { ColumnChooser } from '../tables/ColumnChooser';
import { TREE_WORDS } from './treeWords';

export interface NumberLayout {
  tree: Column | undefined;
  stem: Column | undefined;
  /** How many like trees a row of a tally stands for. */
  count: Column | undefined;
}

const shareOfSteps = ({ cells }: Column, fits: (step: number) => boolean): number =>
  mean(pairs(cells.slice(0, 500).map(Number)), ([a, b]) => Number(fits(b - a))) ?? 0;

/** Counts go up and down, unlike a running number or a plot's total repeated on each of its rows. */
const looksLikeTally = (column: Column): boolean =>
  column.numbers.every(Number.isInteger) &&
  column.quantile(1) > 1 &&
  shareOfSteps(column, (step) => step === 1) < 0.6 &&
  (column.quantile(0.5) === 1 || shareOfSteps(column, (step) => step === 0) < 0.6);

export function layOutNumbers(chooser: ColumnChooser): NumberLayout {
  const { terms, importing: words } = chooser.locale.t;
  const numbered = (patterns: readonly RegExp[], except?: Column): Column | undefined =>
    chooser.named(patterns).find((one) => one !== except && /\d/.test(one.examples));
  const tally = chooser.named(TREE_WORDS.count).find(looksLikeTally);
  const stems = numbered(TREE_WORDS.stem);
  // A list that numbers only its stems, one after another, means them as trees.
  const runsOn = stems && shareOfSteps(stems, (step) => step === 1) > 0.6;
  const tree = chooser.column(
    terms.treeNumber,
    numbered(TREE_WORDS.tree, tally) ?? (runsOn ? stems : undefined),
  );
  // Where no tree has a second row, "Fuste" is the grade of the bole.
  const hasForks =
    !tree ||
    tree.cells.length < (stems?.cells.length ?? 0) ||
    tree.cells.some((cell, at) => cell === tree.cells[at + 1]);
  return {
    tree,
    stem: chooser.column(terms.stem, hasForks && stems !== tree ? stems : undefined),
    count: chooser.column(words.roles.count, tally, tally && words.questions.count),
  };
}
