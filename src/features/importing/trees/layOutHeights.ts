import { optionsFrom } from '@/components/fields/options';
import { USUAL_SLENDERNESS } from '@/forestry/tree';
import type { Project } from '@/model/project';
import { nameKey } from '@/workflows/species/spelling';

import type { Column } from '../tables/Column';
import type { ColumnChooser } from '../tables/ColumnChooser';
import { CONVERSIONS } from '../tables/fileUnits';
import type { Measure } from '../tables/measureReader';
import { guessHeightUnit } from './guessUnits';
import { sameMeasurement } from './sizeColumns';
import { CELL_WORDS, TREE_WORDS } from './treeWords';

export interface HeightLayout {
  /** What `height` holds. */
  heightKind: Project['heightKind'];
  height?: Measure;
  /** Beside a total height. */
  merchHeight?: Measure;
  /** Marks the rows whose height is an estimate. */
  estimated?: Column;
}

const { totalHeight, merchHeight } = TREE_WORDS;
const MOST_MARKS = 4;

export const marksEstimate = (text: string): boolean =>
  [CELL_WORDS.yes, CELL_WORDS.estimated].some((pattern) => pattern.test(nameKey(text)));

/** The columns of measured heights, the likeliest first. */
export const heightColumns = (chooser: ColumnChooser): Column[] =>
  chooser.numeric([...totalHeight, ...TREE_WORDS.height, ...merchHeight]);

const storedMedian = ({ column, unit, conversions, derive = Number }: Measure): number =>
  derive(conversions![unit!]!(column.quantile(0.5)));

export function layOutHeights(chooser: ColumnChooser, size: Measure): HeightLayout {
  const { terms, importing: words } = chooser.locale.t;
  const measure = (column: Column | undefined): Measure | undefined =>
    column && chooser.measure(column, CONVERSIONS.height, guessHeightUnit(column, size.unit));
  const estimates = chooser.named(TREE_WORDS.estimatedHeight);
  const marks = estimates.find(
    ({ counts }) => counts.size <= MOST_MARKS && [...counts.keys()].some(marksEstimate),
  );

  const [guess, rival] = heightColumns(chooser);
  const estimate = estimates.find((one) => one !== marks && one.isNumeric);
  const isRivalled =
    guess && rival && !rival.isNamed(merchHeight) && !sameMeasurement(guess, rival);
  const question = guess
    ? isRivalled && words.questions.height
    : estimate && words.questions.estimates(estimate.name);
  const height = measure(chooser.column(terms.height, guess, question));
  if (!height) return { heightKind: 'total' };

  const { column } = height;
  const [bole] = chooser.numeric(merchHeight);
  const isOpen = !bole && !column.isNamed([...totalHeight, ...merchHeight]);
  const isSquat = storedMedian(height) / storedMedian(size) < USUAL_SLENDERNESS.min;
  const heightKind = chooser.about(column, {
    label: terms.heightKind,
    options: optionsFrom(terms.heightKinds),
    guess: column.isNamed(merchHeight) || (isOpen && isSquat) ? 'merchantable' : 'total',
    question: isOpen && words.questions.heightKind(column.name),
  });
  return {
    heightKind,
    height,
    merchHeight:
      heightKind === 'total' ? measure(chooser.column(terms.merchHeight, bole)) : undefined,
    estimated: chooser.column(words.roles.estimated, marks),
  };
}
