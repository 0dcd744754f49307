import fc from 'fast-check';
import Papa from 'papaparse';

import { planSummary, planWorkbook } from '@/features/export/workbook/planWorkbook';
import { sendWorkbook } from '@/features/export/workbook/sendWorkbook';
import { sendTreesCsv } from '@/features/export/workbook/treesCsv';
import { plotResults } from '@/forestry/plotResults';
import { computeResults } from '@/forestry/results';
import { productResults } from '@/forestry/taper/productResults';
import { treeResultAt } from '@/forestry/treeResults';

import { ProjectBuilder } from '../../dev/samples/projectBuilder';
import { syntheticProject } from '../../dev/samples/syntheticProject';
import { memoryOutbox } from '../support/doubles/documents';
import { SAMPLE, sampleProject, TREE_M3 } from './sample';
import {
  anyProject,
  anyReader,
  near,
  openWorkbook,
  quietly,
  readBack,
  sourceFor,
  workbookFile,
} from './support';

const EVERYTHING = { workbookKind: 'full', leftOutSheets: [] };
const sumOf = (records, header) => records.reduce((sum, record) => sum + record[header], 0);

describe('the workbook', () => {
  let sample;
  beforeAll(async () => {
    sample = await openWorkbook(sampleProject().data);
  });

  it('has every sheet, and data sheets with one bold, frozen, filtered row of distinct headers', () => {
    expect(sample.names.join()).toBe(
      'Summary,Units,Plots,Trees,Species,Stand table,Sampling,Products,Taper,Logs,Points,Photos,Checks,Methods',
    );
    for (const name of sample.names.filter((one) => !/Summary|Sampling|Methods/.test(one))) {
      const sheet = sample.book.getWorksheet(name);
      const [headers] = sample.lines(name);
      expect(new Set(headers).size).toBe(headers.length);
      expect(sheet.getRow(1).getCell(headers.length).font.bold).toBe(true);
      expect(sheet.views[0].state).toBe('frozen');
      expect(sheet.autoFilter).toMatch(/^A1:/);
    }
  });

  it('gives the worked stratified estimate and its confidence limits', () => {
    const { perHa, error } = SAMPLE;
    expect(sample.line('Summary', 'Volume (m³)')).toEqual(
      [perHa, error, 10 * perHa, 10 * error, (100 * error) / perHa].map((value) => near(value)),
    );
    expect(sample.text('Summary')).toContain('Target not met');
    const statistics = sample
      .lines('Sampling')
      .find(([unit, name]) => unit === 'Total' && name === 'Volume (m³)');
    expect(statistics).toEqual(
      expect.arrayContaining([perHa - error, perHa + error].map((value) => near(value))),
    );
    // The pilots hold 1 and 3 trees: a mean of 2 and a standard deviation of √2.
    expect(sample.line('Sampling', 'CV (%)')).toEqual([near(50 * Math.SQRT2)]);
  });

  it('keeps codes as text and dates as dates, and tells empty plots from planned ones', () => {
    const [first, , empty, , planned] = sample.records('Plots');
    expect(first).toMatchObject({
      Plot: '007',
      Latitude: -23.55052,
      Date: expect.any(Date),
      'Volume (m³/ha)': near(20 * TREE_M3),
    });
    expect(empty).toMatchObject({ Status: 'No trees', 'Volume (m³/ha)': 0 });
    expect(planned).toMatchObject({ Status: 'Planned', 'Volume (m³/ha)': undefined });
    expect(sample.records('Trees')[1]).toMatchObject({
      Status: 'Dead',
      'DBH (cm)': 40,
      'Volume (m³)': undefined,
    });
  });

  it('cites each coefficient', () => {
    expect(sample.records('Species')[0]).toMatchObject({
      Species: 'Pinus radiata',
      'Wood density (t/m³)': 0.5,
      'Wood density: source': expect.stringContaining('GWDD v1'),
      'Form factor: source': 'Project setting',
      // 1.2 of the 1.6 trees a plot, as much of the basal area, and 2 of 3 occurrences.
      'Importance value': near(75 + 75 + 200 / 3),
    });
    expect(sample.text('Methods')).toContain('doi:10.5061/dryad.234');
  });

  it('lists taper points, logs, field points and photos', () => {
    expect(sample.records('Taper').map((row) => row['Diameter (cm)'])).toEqual([32, 26, 19]);
    const smalian = (4 * (Math.PI / 4) * (0.32 ** 2 + 0.26 ** 2)) / 2;
    expect(sample.records('Logs')).toMatchObject([
      {
        Plot: '007',
        Tree: 1,
        Product: 'Sawlog',
        'Small end (cm)': near(26),
        'Volume (m³)': near(smalian),
      },
      { Product: 'Waste', 'Starts at (m)': 4.3, 'Length (m)': near(15.7) },
    ]);
    expect(sample.records('Points')).toMatchObject([{ Point: 'Gate', Longitude: -46.632 }]);
    expect(sample.records('Photos')).toMatchObject([
      { Subject: 'Tree', Unit: 'North', Plot: '007', Tree: 1 },
      { Unit: 'South' },
    ]);
  });

  it('points out odd trees, estimated heights, unidentified species and poor GPS', async () => {
    const builder = new ProjectBuilder();
    const plot = builder.plot(builder.unit(), { lat: 1, lon: 1, accuracyM: 22 });
    const speciesId = builder.species('Pinus radiata').id;
    for (let i = 0; i < 10; i++)
      builder.tree(plot, { speciesId, dbhCm: 12 + 4 * i, heightM: 10 + 2 * i });
    builder.tree(plot, { speciesId, dbhCm: 30, heightM: 5 });
    builder.tree(plot, { dbhCm: 30 });
    builder.tree(plot, { speciesId, dbhCm: 31 });
    builder.tree(plot, { speciesId });
    const book = await openWorkbook(builder.data);
    expect(book.records('Checks').map((row) => [row.Check, row['Tree numbers']])).toEqual([
      ['Draft with no diameter', '14'],
      ['Short for its diameter', '11'],
      ['Unidentified species', '12'],
      ['Poor GPS accuracy', undefined],
      ['Estimated height', '12, 13'],
    ]);
  });

  it('holds nothing of the units and sheets that were left out', async () => {
    const { data } = sampleProject();
    const book = await openWorkbook(data, {
      leftOutUnits: [data.units[1].id],
      leftOutSheets: ['logs'],
    });
    expect(book.names).not.toContain('Logs');
    expect(book.text()).not.toMatch(/South|Tectona/);
    expect(book.text('Summary')).toContain('Covers 1 of the project’s 2 units: North.');
    expect(book.line('Summary', 'Volume (m³)')[2]).toEqual(near(6 * 2 * 20 * TREE_M3));
  });

  it('keeps names that look like formulas or markup as text', async () => {
    const { data } = sampleProject({ name: '=1+1' });
    data.units[0].name = '<b>Ñandú & Co';
    const file = await workbookFile(data);
    const book = await readBack(file);
    expect(file.name).toBe('=1+1 2026-11-20.xlsx');
    expect(book.lines('Summary')[0]).toEqual(['=1+1']);
    expect(book.records('Trees')[0].Unit).toBe('<b>Ñandú & Co');
  });

  it('says what is missing, and writes no zero in its place', async () => {
    const builder = new ProjectBuilder();
    const unit = builder.unit();
    expect((await openWorkbook(builder.data)).text('Summary')).toContain(
      'Nothing has been measured',
    );

    builder.tree(builder.plot(unit), { dbhCm: 30 });
    const book = await openWorkbook(builder.data);
    expect(book.line('Summary', 'Trees')).toEqual([20, undefined, 200]);
    expect(book.line('Summary', 'Volume (m³)')).toEqual([]);
    expect(book.text('Summary')).toMatch(/1 tree needs a height.*needs another plot in: Unit 1/);
    expect(book.records('Units')).toMatchObject([{ 'Missing heights': 1, 'CO₂e (t)': undefined }]);
  });

  it('has no NaN for any project, in any language', () =>
    fc.assert(
      fc.asyncProperty(anyProject, anyReader, async (data, reader) => {
        expect((await openWorkbook(data, reader)).text()).not.toMatch(
          /NaN|Infinity|undefined|null|object/,
        );
      }),
      { seed: 4, numRuns: 20 },
    ));

  it('reports each stage, and leaves no file when cancelled between them', async () => {
    const source = sourceFor(sampleProject().data);
    const outbox = memoryOutbox();
    const labels = [];
    const sending = sendWorkbook(
      planWorkbook(source, EVERYTHING),
      source,
      outbox,
      async ({ label }) => {
        labels.push(label);
        if (label === 'Compressing the file') throw new Error('cancelled');
      },
    );
    await expect(sending).rejects.toThrow('cancelled');
    expect(labels).toEqual(
      expect.arrayContaining(['Filling the sheet Trees', 'Writing the workbook']),
    );
    expect(outbox).toMatchObject({ delivered: [], discarded: ['Test A 2026-11-20.xlsx'] });
  });
});

describe.each([
  { system: 'metric', area: ['ha', 1], diameter: ['cm', 1], length: ['m', 1], mass: ['t', 1] },
  {
    system: 'us',
    area: ['ac', 0.40468564224],
    diameter: ['in', 2.54],
    length: ['ft', 0.3048],
    mass: ['ton', 0.90718474],
  },
])(
  'in $system units, the workbook agrees with the engine',
  ({ system, area: [ha, HA], diameter: [cm, CM], length: [m, M], mass: [t, T] }) => {
    const data = syntheticProject({ trees: 240, plots: 12, units: 3, species: 6 });
    const results = computeResults(data);
    const cell = (stored, size) => (typeof stored === 'number' ? near(stored / size) : undefined);
    let book;
    beforeAll(async () => {
      book = await openWorkbook(data, { system });
    });

    it('tree by tree', () => {
      const expected = data.trees.map((tree, index) => {
        const { stock, heightM, basalArea } = treeResultAt(results, index);
        return {
          [`DBH (${cm})`]: cell(tree.dbhCm, CM),
          [`Measured height (${m})`]: cell(tree.heightM, M),
          [`Estimated height (${m})`]: cell(tree.heightM === null && heightM, M),
          [`Basal area (${m}²)`]: cell(basalArea, M ** 2),
          [`Volume (${m}³)`]: cell(stock?.volume, M ** 3),
          [`CO₂e (${t})`]: cell(stock?.co2e, T),
        };
      });
      expect(book.records('Trees')).toMatchObject(expected);
    });

    it('for plots, units and products', () => {
      expect(book.records('Plots')).toMatchObject(
        plotResults(results).map(({ perHa }) => ({
          [`Trees/${ha}`]: cell(perHa.trees, 1 / HA),
          [`Volume (${m}³/${ha})`]: cell(perHa.volume, M ** 3 / HA),
        })),
      );
      expect(book.records('Units')).toMatchObject(
        results.units.map(({ areaHa, summary }) => ({
          [`Area (${ha})`]: cell(areaHa, HA),
          [`± Volume (${m}³)`]: cell(summary.volume.error.total, M ** 3),
          [`Carbon (${t}/${ha})`]: cell(summary.carbon.perHa, T / HA),
        })),
      );
      const [sawlog] = productResults(results);
      expect(book.line('Summary', 'Sawlog')[3]).toEqual(cell(sawlog.volume.error.total, M ** 3));
      const byUnit = book.records('Products').filter(({ Product }) => Product === 'Sawlog');
      expect(sumOf(byUnit, `Volume (${m}³)`)).toEqual(cell(sawlog.volume.total, M ** 3));
    });

    it.each(['Units', 'Species', 'Stand table'])('in the sum of %s', (name) => {
      expect(sumOf(book.records(name), `Volume (${m}³)`)).toEqual(
        cell(results.overall.volume.total, M ** 3),
      );
    });

    it('in the height curve, from which an estimate can be worked out again', async () => {
      const census = await openWorkbook(
        syntheticProject({ trees: 80, plots: 0, units: 1, species: 1 }),
        { system },
      );
      const [, , a, b] = census.line('Methods', 'Unit 1');
      const tree = census.records('Trees').find((row) => row[`Estimated height (${m})`]);
      expect(tree[`Estimated height (${m})`]).toEqual(
        near(1.3 / M + a + b * Math.log(tree[`DBH (${cm})`])),
      );
    });
  },
);

describe('past the size that a device can write', () => {
  it('the summary leaves out the trees and says so, or does not fit at all', async () => {
    const source = sourceFor(syntheticProject({ trees: 2000, plots: 10, species: 3 }));
    expect(planWorkbook(source, EVERYTHING).cells).toBeGreaterThan(2000 * 20);
    expect(planSummary(source, EVERYTHING, 100)).toBeNull();

    const outbox = memoryOutbox();
    await sendWorkbook(planSummary(source, EVERYTHING, 10_000), source, outbox, quietly);
    const book = await readBack(outbox.delivered[0]);
    expect(book.names).not.toContain('Trees');
    expect(book.text('Summary')).toContain('Left out for their size: Trees.');
  });

  it('the CSV has every tree, in pieces, with local decimals and no runnable text', async () => {
    const data = syntheticProject({ trees: 4100, plots: 0 });
    Object.assign(data.trees[0], { dbhCm: 30.5, lat: -23.5, lon: -46, notes: '=1+1; "a"\nb' });
    const outbox = memoryOutbox();
    const report = jest.fn(quietly);
    await sendTreesCsv(sourceFor(data, { language: 'pt' }), outbox, report);

    const [{ name, bytes }] = outbox.delivered;
    const rows = Papa.parse(bytes.toString(), {
      header: true,
      delimiter: ';',
      skipEmptyLines: true,
    }).data;
    expect(name).toBe('4100 trees 2026-11-20 árvores.csv');
    expect(bytes.toString('hex', 0, 3)).toBe('efbbbf');
    expect(report).toHaveBeenCalledTimes(3);
    expect(rows).toHaveLength(4100);
    expect(rows[0]).toMatchObject({
      'DAP (cm)': '30,5',
      Latitude: '-23,5',
      Observações: '\'=1+1; "a"\nb',
    });
  });
});
