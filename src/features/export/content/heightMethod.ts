import { HEIGHTS_PER_CURVE, LOWEST_CURVE_VALUE, type HeightCurve } from '@/forestry/heightCurves';
import { BREAST_HEIGHT_M } from '@/forestry/tree';
import { treeResultAt } from '@/forestry/treeResults';
import { LIMITS } from '@/model/limits';

import { captioned, formula, heading, paragraph, type Block } from './blocks';
import { nameOf } from './columns';
import type { Source } from './source';
import { tableOf, type Table } from './table';

const CURVE_DIGITS = 4;

/** The curves that gave a height to any of the trees, for diameters in the reader's unit. */
function curveTable(source: Source): Table {
  const { t, format, results, trees } = source;
  const firstTreeOf = new Map<HeightCurve, number>();
  for (const index of trees) {
    const curve = results.curves.usedFor(index);
    if (curve && !firstTreeOf.has(curve)) firstTreeOf.set(curve, index);
  }
  const rows = Array.from(firstTreeOf, ([curve, index]) => ({
    ...treeResultAt(results, index),
    ...curve,
  }));
  const ofOne = (what: 'unit' | 'species', { group }: HeightCurve): boolean =>
    group === what || group === 'speciesInUnit';
  const logOfUnit = Math.log(format.unit('diameter').size);
  return tableOf(rows, {
    unit: [t.terms.unit, (row) => (ofOne('unit', row) ? row.unit.name : t.report.everyOne)],
    species: [
      t.terms.species,
      (row) => (ofOne('species', row) ? nameOf(row.species, source) : t.report.everyOne),
    ],
    count: ['n', ({ count }) => count, 'count'],
    a: ['a', ({ a, b }) => a + b * logOfUnit, 'height', CURVE_DIGITS],
    b: ['b', ({ b }) => b, 'height', CURVE_DIGITS],
  });
}

/** How heights were estimated. Nothing where none was. */
export function heightMethod(source: Source): { text: Block[]; tables: Block[] } {
  const { t, format, results, sampled } = source;
  if (!results.overall?.estimatedHeights) return { text: [], tables: [] };
  const words = t.report.methods;
  const { dbh } = t.terms;
  const breast = format.editable('length', BREAST_HEIGHT_M);
  const scaled = [
    paragraph(words.plotRatio),
    formula(`r = Σ ${dbh}² · (H − ${breast}) / Σ ${dbh}² · c`),
    formula(`H = ${breast} + r · c`),
  ];
  return {
    text: [
      heading(t.workbook.estimatedHeights),
      paragraph(words.curves(HEIGHTS_PER_CURVE)),
      formula(`c = a + b · ln(${dbh}) ≈ H − ${breast}`),
      ...(sampled ? scaled : [formula(`H = ${breast} + c`)]),
      paragraph(
        words.heightBounds(
          format.brief('length', LOWEST_CURVE_VALUE, 3),
          format.brief('height', LIMITS.heightM.max),
        ),
      ),
    ],
    tables: [captioned(t.report.captions.curves, curveTable(source))],
  };
}
