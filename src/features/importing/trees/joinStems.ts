import { group, max, pairs, range, sum } from 'd3-array';

import type { Locale } from '@/core/i18n/locale';
import { LIMITS, within } from '@/model/limits';

import { valueText } from '../files/sheet';
import type { Entry } from './readEntries';
import type { ListedTree } from './treeList';

const contentOf = ({ cells }: Entry): string => cells.map(valueText).join('\n').trimEnd();

/**
 * Whether the list gives a fork by repeating the tree's number with no stem number. Two equal rows
 * in succession are then twin stems, and otherwise one row typed twice.
 */
export function forksByRepeating(places: readonly Entry[][]): boolean {
  const repeats = places
    .flatMap((entries) => pairs(entries))
    .filter(([a, b]) => a.label !== '' && a.label === b.label && b.stem === null);
  return sum(repeats, ([a, b]) => (contentOf(a) === contentOf(b) ? -1 : 1)) > 0;
}

/** Refuses each numbered row that says exactly what an earlier one of its plot does. */
export function refuseRepeats(entries: Entry[], allowTwins: boolean, { t }: Locale): void {
  const numbered = entries.filter(({ label, dbhsCm }) => label !== '' && dbhsCm.length > 0);
  for (const namesakes of group(numbered, ({ label }) => label).values()) {
    if (namesakes.length === 1) continue;
    const rowSaying = new Map<string, number>();
    namesakes.forEach((entry, at) => {
      const content = contentOf(entry);
      const earlier = rowSaying.get(content);
      const isTwin = allowTwins && entry.row === namesakes[0]!.row + at;
      if (earlier === undefined) rowSaying.set(content, entry.row);
      else if (!isTwin) {
        const text = t.importing.remarks.repeats(earlier);
        entry.refusals.push(...entry.dbhsCm.splice(0).map((dbhCm) => ({ text, dbhCm })));
      }
    });
  }
}

function addStems({ stems }: ListedTree, { row, stem, dbhsCm, details }: Entry): void {
  for (const dbhCm of dbhsCm) {
    const isFree = stem !== null && stems.every((other) => other.stem !== stem);
    const next = isFree ? stem : (max(stems, (other) => other.stem) ?? 0) + 1;
    stems.push({ row, stem: next, dbhCm, details });
  }
}

const canTake = (tree: ListedTree, { names, dbhsCm, stem, count }: Entry): boolean =>
  count === 1 &&
  (names.length === 0 || names === tree.names) &&
  Math.max(stem ?? 0, ...tree.stems.map((one) => one.stem)) + dbhsCm.length <= LIMITS.stem.max;

/** Makes trees of one plot's rows, joining those that are further stems of a tree. */
export function joinStems(entries: readonly Entry[], { t }: Locale): ListedTree[] {
  const words = t.importing.remarks;
  const trees: ListedTree[] = [];
  const byLabel = new Map<string, ListedTree>();
  const rowOfNumber = new Map<number, number>();

  function forkedFrom(entry: Entry): ListedTree | undefined {
    const { label, stem, names } = entry;
    const above = trees[trees.length - 1];
    if (label === '') {
      const isFurther = stem === null ? above?.label && names.length === 0 : stem > 1;
      return isFurther ? above : undefined;
    }
    const namesake = byLabel.get(label);
    const isFurther =
      stem === null ? namesake === above : namesake?.stems.every((other) => other.stem !== stem);
    return isFurther ? namesake : undefined;
  }

  function numberFor({ label, row, count, remarks }: Entry): number | null {
    const number = /^\d+$/.test(label) ? Number(label) : 0;
    if (count > 1 || !within(number, LIMITS.treeNumber)) return null;
    const takenOn = rowOfNumber.get(number);
    if (takenOn === undefined) rowOfNumber.set(number, row);
    else remarks.push(words.renumbered(number, takenOn));
    return takenOn === undefined ? number : null;
  }

  for (const entry of entries) {
    if (entry.dbhsCm.length === 0) continue;
    const { label, names } = entry;
    const trunk = forkedFrom(entry);
    if (trunk && canTake(trunk, entry)) {
      if (entry.stem === null) entry.remarks.push(words.furtherStem(trunk.stems[0]!.row));
      addStems(trunk, entry);
      continue;
    }
    range(entry.count).forEach(() => {
      const tree = { label, names, number: numberFor(entry), stems: [] };
      addStems(tree, entry);
      trees.push(tree);
      byLabel.set(label, tree);
    });
  }
  return trees;
}
