import fc from 'fast-check';
import { HyperFormula } from 'hyperformula';

import { computeResults } from '@/forestry/results';

import { syntheticProject } from '../../dev/samples/syntheticProject';
import { SAMPLE, sampleProject } from './sample';
import { anyProject, anyReader, near, openWorkbook } from './support';

/** The audit workbook in a spreadsheet engine that is given the formulas and not their cached values. */
async function recalculated(data, reader) {
  const file = await openWorkbook(data, { ...reader, workbookKind: 'audit' });
  const typed = (cell = null) =>
    typeof cell === 'string' ? `'${cell}` : cell?.formula ? `=${cell.formula}` : cell;
  const engine = HyperFormula.buildFromSheets(
    Object.fromEntries(
      file.names.map((name) => [name, file.lines(name).map((row) => row.map(typed))]),
    ),
    { licenseKey: 'gpl-v3', useArrayArithmetic: true, smartRounding: false },
  );
  const values = (name) => engine.getSheetValues(engine.getSheetId(name));
  return {
    file,
    line: (label) =>
      values('Summary')
        .find(([first]) => first === label)
        .slice(1),
    setTree(index, header, value) {
      const col = values('Trees')[0].indexOf(header);
      engine.setCellContents({ sheet: engine.getSheetId('Trees'), row: index + 1, col }, value);
    },
    /** Checks every formula against its cached value, and gives how many there are. */
    expectCached() {
      const [found, cached] = [{}, {}];
      for (const sheet of file.book.worksheets) {
        const grid = values(sheet.name);
        sheet.eachRow((cells) =>
          cells.eachCell(({ formula, result = '', address, row, col }) => {
            if (!formula) return;
            found[`${sheet.name}!${address}`] = grid[row - 1][col - 1];
            cached[`${sheet.name}!${address}`] =
              typeof result === 'number' ? near(result, 7) : result;
          }),
        );
      }
      expect(found).toEqual(cached);
      return Object.keys(found).length;
    },
  };
}

describe('the audit workbook', () => {
  it.each([
    ['metric', 9, 'Summary,Units,Plots,Trees'],
    ['us', 9, 'Summary,Units,Plots,Trees'],
    ['us', 0, 'Summary,Units,Trees'],
  ])(
    'recalculates to the engine’s figures in %s units with %i plots',
    async (system, plots, sheets) => {
      const audit = await recalculated(syntheticProject({ trees: 120, plots, units: 3 }), {
        system,
      });
      expect(audit.file.names.join()).toBe(sheets);
      expect(audit.expectCached()).toBeGreaterThan(120 * 5);
      const estimates = audit.file
        .lines('Trees')
        .slice(1)
        .map((row) => row[plots ? 8 : 7])
        .filter(Boolean);
      expect(new Set(estimates.map((value) => typeof value))).toEqual(new Set(['number']));
    },
  );

  it('does so for any project, in any language', () =>
    fc.assert(
      fc.asyncProperty(anyProject, anyReader, async (data, reader) => {
        (await recalculated(data, reader)).expectCached();
      }),
      { seed: 4, numRuns: 30 },
    ));

  it('moves the totals and their errors when a DBH is changed', async () => {
    const { data } = sampleProject();
    const audit = await recalculated(data);
    expect(audit.line('Volume (m³)')[2]).toEqual(near(SAMPLE.error, 7));

    audit.setTree(0, 'DBH (cm)', 45);
    data.trees[0].dbhCm = 45;
    const { perHa, total, error } = computeResults(data).overall.volume;
    expect(perHa).toBeGreaterThan(SAMPLE.perHa);
    expect(audit.line('Volume (m³)')).toEqual(
      [perHa, error.se, error.perHa, total, error.total, error.pct].map((value) => near(value, 7)),
    );
  });

  it('withholds volume until a missing height is typed in', async () => {
    const { data } = sampleProject();
    data.trees[2].heightM = null;
    const audit = await recalculated(data);
    expect(new Set(audit.line('Volume (m³)'))).toEqual(new Set(['']));
    audit.setTree(2, 'Measured height (m)', 20);
    expect(audit.line('Volume (m³)')[0]).toEqual(near(SAMPLE.perHa));
  });
});
