import { rollup, sort, sum } from 'd3-array';

import { nameKey } from '@/workflows/species/spelling';

import { excerpt, type Column } from '../tables/Column';
import type { ColumnChooser } from '../tables/ColumnChooser';
import { CELL_WORDS, TREE_WORDS } from './treeWords';

export interface StatusLayout {
  column: Column;
  /** The texts in it that mean a dead tree. */
  dead: ReadonlySet<string>;
}

/** A column with more values than this is free text, and only its commonest are offered. */
const MOST_CODES = 12;

/** Whether a value means dead under this header. Undefined for a code that only its author knows. */
function meansDead(key: string, column: Column): boolean | undefined {
  if (CELL_WORDS.dead.test(key)) return true;
  const asksIfDead = column.isNamed(TREE_WORDS.dead);
  if (asksIfDead || column.isNamed(TREE_WORDS.live)) {
    if (CELL_WORDS.yes.test(key)) return asksIfDead;
    if (CELL_WORDS.no.test(key)) return !asksIfDead;
  }
  return CELL_WORDS.live.test(key) ? false : undefined;
}

/** Settles which column tells dead trees from live ones, and what each of its codes means. */
export function layOutStatus(chooser: ColumnChooser): StatusLayout | undefined {
  const { terms, workbook, importing: words } = chooser.locale.t;
  const { dead, live, status, remarks, notes } = TREE_WORDS;
  const saysDead = ({ counts }: Column): boolean =>
    [...counts.keys()].some(
      (text) => /^m$/i.test(text) || (/^\D/.test(text) && CELL_WORDS.dead.test(nameKey(text))),
    );
  const column = chooser.column(
    words.roles.status,
    chooser.named([...dead, ...live, ...status, ...remarks, ...notes]).find(saysDead) ??
      chooser.named([...dead, ...live, ...status]).find(({ counts }) => counts.size <= MOST_CODES),
  );
  if (!column) return undefined;

  const ownPurpose = column.isNamed([...remarks, ...notes]);
  const codes = rollup(
    column.counts,
    (spellings) => ({ texts: spellings.map(([text]) => text), rows: sum(spellings, ([, n]) => n) }),
    ([text]) => nameKey(text),
  );
  const deadTexts = sort(codes, ([, { rows }]) => -rows).flatMap(([key, { texts, rows }], rank) => {
    const known = meansDead(key, column);
    const likely =
      /^(d|m|ds|sd)$|^dead\b/.test(key) || (key === '2' && /cd$/.test(column.header.phrase));
    // Among remarks M is dead, but D is a dominant tree.
    const isCode = !ownPurpose || key === 'm';
    const guess = known ?? (likely && isCode);
    if (rank >= MOST_CODES) return guess ? texts : [];
    const isDead = chooser.about(column, {
      label: words.statusCode(column.name, excerpt(texts[0])),
      options: [
        { value: false, label: workbook.live },
        { value: true, label: terms.dead },
      ],
      guess,
      hint: () => words.rowCount(rows),
      question:
        known === undefined && isCode && words.questions.status(column.name, excerpt(texts[0])),
    });
    return isDead ? texts : [];
  });
  // Remarks that say "dead" among other things are still wanted as notes.
  if (column.isNamed(notes)) chooser.used.delete(column);
  return { column, dead: new Set(deadTexts) };
}
