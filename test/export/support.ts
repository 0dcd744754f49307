import ExcelJS from 'exceljs';
import fc from 'fast-check';

import { createLocale } from '@/core/i18n/locale';
import { sourceOf } from '@/features/export/content/source';
import { planWorkbook } from '@/features/export/workbook/planWorkbook';
import { sendWorkbook } from '@/features/export/workbook/sendWorkbook';
import { computeResults } from '@/forestry/results';

import { ProjectBuilder } from '../../dev/samples/projectBuilder';
import { memoryOutbox } from '../support/doubles/documents';

export const quietly = async () => {};

export const sourceFor = (
  data,
  { language = 'en', system = 'metric', leftOutUnits = [], classWidthCm = 5 } = {},
) =>
  sourceOf(computeResults(data), createLocale(language, system), {
    leftOutUnits,
    classWidthCm,
    date: new Date(2026, 10, 20, 12),
  });

/** The file that the app would hand over, as `{ name, mimeType, bytes }`. */
export async function workbookFile(
  data,
  { workbookKind = 'full', leftOutSheets = [], ...scope } = {},
) {
  const source = sourceFor(data, scope);
  const outbox = memoryOutbox();
  await sendWorkbook(
    planWorkbook(source, { workbookKind, leftOutSheets }),
    source,
    outbox,
    quietly,
  );
  return outbox.delivered[0];
}

/** Opens a workbook with another library than the one that wrote it. */
export async function readBack({ bytes }) {
  const book = await new ExcelJS.Workbook().xlsx.load(bytes);
  const lines = (name) =>
    Array.from(book.getWorksheet(name).getSheetValues().slice(1), (row = []) =>
      Array.from(row.slice(1)),
    );
  const names = book.worksheets.map(({ name }) => name);
  return {
    book,
    names,
    lines,
    text: (...some) => (some.length > 0 ? some : names).flatMap(lines).flat().join(' '),
    line: (name, label) =>
      lines(name)
        .find(([first]) => first === label)
        .slice(1),
    records(name) {
      const [headers, ...rows] = lines(name);
      return rows.map((row) => Object.fromEntries(headers.map((header, i) => [header, row[i]])));
    },
  };
}

export const openWorkbook = async (data, options) => readBack(await workbookFile(data, options));

/** Equal to this many significant digits. */
export const near = (value, digits = 9) =>
  expect.closeTo(value, digits - Math.ceil(Math.log10(Math.abs(value) + 1)));

const anyTree = fc.record({
  dbhCm: fc.option(
    fc.integer({ min: 10, max: 3000 }).map((mm) => mm / 10),
    { freq: 12 },
  ),
  heightM: fc.option(
    fc.integer({ min: 13, max: 900 }).map((dm) => dm / 10),
    { freq: 15 },
  ),
  dead: fc.nat(7).map((roll) => roll === 7),
  kind: fc.nat(7),
});

/** Small projects of every awkward shape: empty and planned plots, drafts, missing heights, no data. */
export const anyProject = fc
  .tuple(
    fc.record({
      method: fc.constantFrom('plots', 'plots', 'census'),
      heightKind: fc.constantFrom('total', 'merchantable'),
      stemMeasure: fc.constantFrom('diameter', 'girth'),
      confidence: fc.constantFrom(0.9, 0.95, 0.99),
    }),
    fc.array(
      fc.array(
        fc.record({
          sizeM2: fc.constantFrom(200, 500),
          visited: fc.boolean(),
          trees: fc.array(anyTree, { maxLength: 5 }),
        }),
        { maxLength: 5 },
      ),
      { minLength: 1, maxLength: 3 },
    ),
  )
  .map(([settings, units]) => {
    const builder = new ProjectBuilder({ ...settings, areaHa: 30 });
    builder.product('Sawlog', 20, [4]);
    for (const [index, plots] of units.entries()) {
      const unit = builder.unit({ areaHa: 4 + 3 * index });
      for (const { sizeM2, visited, trees } of plots) {
        const place =
          settings.method === 'plots'
            ? builder.plot(unit, { sizeM2, isEmpty: visited && trees.length === 0 })
            : unit;
        for (const { kind, ...tree } of trees) {
          const species = builder.species(`Arbor n${kind}`, { densityTm3: 0.3 + kind / 20 });
          builder.tree(place, { ...tree, speciesId: species.id });
        }
      }
    }
    return builder.data;
  });

export const anyReader = fc.record({
  language: fc.constantFrom('en', 'es', 'pt'),
  system: fc.constantFrom('metric', 'us'),
});
