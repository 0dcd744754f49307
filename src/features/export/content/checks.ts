import { groups } from 'd3-array';

import { writeAccuracy } from '@/core/geo/coordinates';
import { isPoor, POOR_ACCURACY_M } from '@/core/geo/fixes';
import { dotted, speciesName } from '@/core/i18n/names';
import { oddSlenderness } from '@/forestry/tree';
import { treeResultAt } from '@/forestry/treeResults';

import type { Source } from './source';
import { tableOf, type Table } from './table';

/** Gravest first. */
const CHECKS = [
  'needsHeight',
  'draft',
  'halfTyped',
  'short',
  'tall',
  'unidentified',
  'poorGps',
  'estimated',
] as const;
type Check = (typeof CHECKS)[number];

/** The Trees sheet shows them all. */
const LISTED_NUMBERS = 15;

/** The indexes of the trees that each check finds. */
function checkTrees({ results, project, trees, unfinished }: Source): Record<Check, number[]> {
  const { inventory, stems } = results;
  const unknown = inventory.species.map(({ kind }) => kind === 'unidentified' || kind === 'field');
  const found: Record<Check, number[]> = {
    ...unfinished,
    short: [],
    tall: [],
    unidentified: [],
    poorGps: [],
    estimated: [],
  };
  for (const index of trees) {
    const tree = inventory.trees[index]!;
    if (isPoor(tree)) found.poorGps.push(index);
    if (tree.dbhCm === null || tree.dead) continue;
    const odd = oddSlenderness(tree, project.heightKind);
    if (odd) found[odd].push(index);
    if (unknown[stems.species[index]!]) found.unidentified.push(index);
    if (tree.heightM === null && stems.heightM[index] !== 0) found.estimated.push(index);
  }
  return found;
}

interface Finding {
  check: Check | null;
  unit?: string;
  plot?: string;
  cases?: number;
  numbers?: string;
  detail?: string;
}

function poorlyLocatedPlaces({ t, format, plots, results }: Source): Finding[] {
  const finding = { check: 'poorGps', cases: 1 } as const;
  return [
    ...plots
      .filter(({ plot }) => isPoor(plot))
      .map(({ unit, plot }) => ({
        ...finding,
        unit: unit.name,
        plot: plot.code,
        detail: writeAccuracy(plot.accuracyM!, format),
      })),
    ...results.inventory.points.filter(isPoor).map(({ label, accuracyM }) => ({
      ...finding,
      detail: dotted(t.workbook.point, label, writeAccuracy(accuracyM!, format)),
    })),
  ];
}

function effectOf(check: Check, { t, format }: Source): string {
  const { effects } = t.workbook;
  if (check === 'poorGps') return effects.poorGps(format.brief('length', POOR_ACCURACY_M, 0));
  return check === 'short' || check === 'tall' ? effects.asRecorded : effects[check];
}

/** The trees of one plot or cutting unit share a row where there is the same to say of them. */
function treeFindings(check: Check, indexes: readonly number[], source: Source): Finding[] {
  const { t, format, results } = source;
  const { inventory, stems } = results;
  const detailOf = (index: number): string => {
    const { dbhCm, heightM, accuracyM } = inventory.trees[index]!;
    if (check === 'poorGps') return writeAccuracy(accuracyM!, format);
    if (check === 'unidentified') return speciesName(inventory.species[stems.species[index]!]!, t);
    if (check !== 'short' && check !== 'tall') return '';
    return dotted(
      `${t.terms.dbh} ${format.measure('diameter', dbhCm!)}`,
      `${t.terms.height} ${format.measure('height', heightM!)}`,
    );
  };
  return groups(indexes, (index) => stems.place[index], detailOf)
    .flatMap(([, byDetail]) => byDetail)
    .map(([detail, together]) => {
      const { unit, plot } = treeResultAt(results, together[0]!);
      const all = [...new Set(together.map((index) => inventory.trees[index]!.number))];
      const numbers =
        all.slice(0, LISTED_NUMBERS).join(', ') + (all.length > LISTED_NUMBERS ? '…' : '');
      return { check, unit: unit.name, plot: plot?.code, cases: together.length, numbers, detail };
    });
}

function findingTable(
  findings: readonly Finding[],
  source: Source,
): Table<keyof Finding | 'effect'> {
  const { terms, workbook } = source.t;
  return tableOf(findings, {
    check: [workbook.check, ({ check }) => (check ? workbook.checks[check] : workbook.noFindings)],
    unit: [terms.unit, ({ unit }) => unit],
    plot: source.sampled && [terms.plot, ({ plot }) => plot],
    numbers: [workbook.treeNumbers, ({ numbers }) => numbers],
    detail: [workbook.detail, ({ detail }) => detail],
    cases: [workbook.cases, ({ cases }) => cases, 'count'],
    effect: [workbook.effect, ({ check }) => check && effectOf(check, source)],
  });
}

/** Where each finding is. With none, one row says so. */
export function checkTable(source: Source): Table {
  const found = checkTrees(source);
  const findings = CHECKS.flatMap((check) => [
    ...(check === 'poorGps' ? poorlyLocatedPlaces(source) : []),
    ...treeFindings(check, found[check], source),
  ]);
  return findingTable(findings.length > 0 ? findings : [{ check: null }], source);
}

/** How many cases there are of each check that found any. */
export function checkCountTable(source: Source): Table {
  const found = checkTrees(source);
  const counts = CHECKS.map((check) => ({
    check,
    cases: found[check].length + (check === 'poorGps' ? poorlyLocatedPlaces(source).length : 0),
  })).filter(({ cases }) => cases > 0);
  return findingTable(counts, source).only(['check', 'cases', 'effect']);
}
