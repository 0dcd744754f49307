import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { computeResults } from '@/forestry/results';
import { requiredPlots } from '@/forestry/sampleSize';
import type { Measure, Summary } from '@/forestry/summary';
import { treeBucker } from '@/forestry/taper/productResults';

import { readCsv } from '../readCsv';
import { loadInventoryCase, loadTaperCase } from './cases';

/** One figure as the engine gives it and as the reference does. Null: there is no such figure. */
export interface Comparison {
  what: string;
  ours: number | null;
  theirs: number | null;
}

type Answer = Partial<Record<'per_ha' | 'se' | 'half_width' | 'total', number | null>>;
type Answers = Record<string, Answer | number | null>;
type Expected =
  | { kind: 'plots' | 'census'; project: Answers; units: Record<string, Answers> }
  | { kind: 'taper'; trees: Record<string, { from_m: number; to_m: number; smalian_m3: number }> };

const MEASURE_NAMES: Partial<Record<string, Measure>> = {
  trees: 'trees',
  basal_area: 'basalArea',
  volume: 'volume',
  biomass: 'biomass',
  carbon: 'carbon',
  co2e: 'co2e',
};

function compareSummary(scope: string, summary: Summary | null, answers: Answers): Comparison[] {
  const counts: Partial<Record<string, number>> = {
    plots: summary?.plotCount,
    df: summary?.trees.error?.df ?? 0,
  };
  return Object.entries(answers).flatMap(([name, answer]): Comparison[] => {
    const what = `${scope} ${name}`;
    const measure = MEASURE_NAMES[name];
    const estimate = measure && summary?.[measure];
    if (answer === null || typeof answer === 'number') {
      return [{ what, ours: estimate?.perHa ?? counts[name] ?? null, theirs: answer }];
    }
    const ours: Answer = {
      per_ha: estimate?.perHa,
      se: estimate?.error?.se,
      half_width: estimate?.error?.perHa,
      total: estimate?.total,
    };
    return Object.entries(answer).map(([part, theirs]) => ({
      what: `${what} ${part}`,
      ours: ours[part as keyof Answer] ?? null,
      theirs,
    }));
  });
}

export function compareCase(folder: string): Comparison[] {
  const expected = JSON.parse(readFileSync(join(folder, 'expected.json'), 'utf8')) as Expected;
  if (expected.kind === 'taper') {
    const results = computeResults(loadTaperCase(folder));
    const buckTree = treeBucker(results);
    return Object.entries(expected.trees).map(([name, answer]) => {
      const stem = buckTree(results.inventory.trees.findIndex((tree) => tree.notes === name));
      const ours = stem?.profile.volumeBetween(answer.from_m, answer.to_m) ?? null;
      return { what: `stem ${name}`, ours, theirs: answer.smalian_m3 };
    });
  }
  const { overall, units } = computeResults(loadInventoryCase(folder, expected.kind));
  return [
    ...compareSummary('project', overall, expected.project),
    ...Object.entries(expected.units).flatMap(([name, answers]) => {
      const summary = units.find(({ unit }) => unit.name === name)?.summary ?? null;
      return compareSummary(`unit ${name}`, summary, answers);
    }),
  ];
}

export const compareRequiredPlots = (file: string): Comparison[] =>
  readCsv(file).map((row, index) => ({
    what: `row ${index + 2}`,
    ours: requiredPlots({
      cvPct: Number(row.cv_pct),
      errorPct: Number(row.error_pct),
      possiblePlots: Number(row.possible_plots),
      confidence: Number(row.confidence),
    }),
    theirs: Number(row.n),
  }));
