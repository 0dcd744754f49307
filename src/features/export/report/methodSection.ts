import { captioned, note, type Block } from '../content/blocks';
import { methodBlocks } from '../content/methods';
import { hasProducts } from '../content/products';
import type { Source } from '../content/source';
import { speciesTable } from '../content/standTables';
import { rowsOf } from '../content/table';

const isOrigin = (key: string): boolean => key.endsWith('Origin');

/** Many species share a source, so the table numbers each one and notes below it spell them out. */
function coefficientBlocks(source: Source): Block[] {
  const { t, project, species } = source;
  const usesModels =
    hasProducts(source) &&
    project.heightKind === 'total' &&
    species.some((row) => row.species.taperB1 !== null);
  const table = speciesTable(source).only([
    ...['species', 'woodDensity', 'densityOrigin', 'bef', 'befOrigin', 'formFactor', 'formOrigin'],
    ...(usesModels ? ['b1', 'b2', 'b3', 'taperOrigin'] : []),
  ]);

  const marks = new Map<string, string>();
  const rows = rowsOf(table).map((row) =>
    row.map((value, column) => {
      if (!isOrigin(table.headings[column]!.key)) return value;
      if (typeof value !== 'string') return '';
      if (!marks.has(value)) marks.set(value, `[${marks.size + 1}]`);
      return marks.get(value)!;
    }),
  );
  const headings = table.headings.map((heading) =>
    isOrigin(heading.key) ? { ...heading, title: t.report.source } : heading,
  );
  return [
    captioned(t.report.captions.coefficients, {
      ...table,
      headings,
      rowAt: (index) => rows[index]!,
    }),
    ...Array.from(marks, ([origin, mark]) => note(`${mark} ${origin}`)),
  ];
}

export const methodSection = (source: Source): Block[] =>
  methodBlocks(source, source.species.length > 0 ? coefficientBlocks(source) : []);
