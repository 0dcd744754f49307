import * as v from 'valibot';

import { saveOwnSpecies } from '@/db/ownSpecies';
import { readProjectData } from '@/db/projectData';
import { listProjects } from '@/db/projects';
import { describeAreaClashes } from '@/features/importing/plan/areaClashes';
import { readAreaList } from '@/features/importing/trees/readAreaList';
import { computeResults } from '@/forestry/results';
import { findInconsistency } from '@/model/bundleChecks';
import { treeSchema } from '@/model/tree';

import { databaseWith } from '../../dev/memorySqlite';
import { ProjectBuilder } from '../../dev/samples/projectBuilder';
import { syntheticProject } from '../../dev/samples/syntheticProject';
import { workbookFile } from '../export/support';
import { english, fileOf, importInto, read, valuesOf } from './support';

const NUMBERED = 'Plot,Tree,DAP\nP1,1,20\nP1,2,30\nP2,1,40';
const UNNUMBERED = 'Plot,DAP\nP1,20\nP1,30\nP1,25\nP1,12\nP1,18\nP1,33';

async function withProject(settings, build) {
  const builder = new ProjectBuilder(settings);
  build(builder);
  return { db: await databaseWith([builder.data]), projectId: builder.data.project.id };
}

test('empty plots, listed or not, count as zero in a new project', async () => {
  const { plan, ...data } = await importInto(
    await databaseWith(),
    'Stratum,Plot,Tree,DBH cm,Total height\nNorth,1,A-7,30,20\nNorth,2,,,\nNorth,3,1,x,',
    { details: { plotSizeM2: 500, plotCounts: new Map([['North', 5]]) } },
  );
  expect(data.project).toMatchObject({ name: 'Tally', areaHa: 10, method: 'plots' });
  expect(data.plots.map(({ code, isEmpty, measuredAt }) => [code, isEmpty, !!measuredAt])).toEqual([
    ['1', false, true],
    ['2', true, true],
    ['3', false, false],
    ['Empty 1', true, true],
    ['Empty 2', true, true],
  ]);
  expect(v.parse(v.array(treeSchema), data.trees)).toMatchObject([
    { number: 1, notes: 'Tree A-7' },
  ]);
  expect(findInconsistency(data)).toBeNull();
  // 14.137 m³/ha in one of four measured plots.
  expect(computeResults(data).overall.volume.perHa).toBeCloseTo(3.534, 3);
});

test('girths and merchantable heights without plots make that kind of census', async () => {
  const csv = 'UT;CAP;Altura comercial\n1;190;16\n2;350;21';
  const { project, units, trees } = await importInto(await databaseWith(), csv);
  expect(project).toMatchObject({
    method: 'census',
    stemMeasure: 'girth',
    heightKind: 'merchantable',
    formFactor: 0.7,
    areaHa: 20,
  });
  expect(valuesOf(units, 'name', 'type')).toEqual([
    ['1', 'cuttingUnit'],
    ['2', 'cuttingUnit'],
  ]);
  expect(trees[0]).toMatchObject({ plotId: null, heightM: 16, dbhCm: expect.closeTo(60.479, 3) });
});

test('species are matched by name, synonym or code, and never guessed', async () => {
  const db = await databaseWith();
  const clone = new ProjectBuilder().species('Eucalyptus GG100', { code: 'E1' });
  await db.write((sql) => saveOwnSpecies(sql, clone));
  const expected = [
    ['PINUS RADIATA D. Don;', 'Pinus radiata', 'builtIn'],
    ['Tabebuia serratifolia;', 'Handroanthus serratifolius', 'builtIn'],
    ['e1;', 'Eucalyptus GG100', 'own'],
    ['DF;Douglas-fir', 'Pseudotsuga menziesii', 'builtIn'],
    [';cedro', 'cedro', 'field'],
    ['Pinus inventus;Douglas-fir', 'Pinus inventus', 'field'],
    ['122;', '122', 'field'],
    [';', 'Unidentified', 'unidentified'],
  ];
  const csv = ['DAP;Species;Common name', ...expected.map(([names]) => `20;${names}`)].join('\n');
  const { trees, species } = await importInto(db, csv);
  const matched = trees.map(({ speciesId }) => species.find(({ id }) => id === speciesId));
  expect(valuesOf(matched, 'scientific', 'kind')).toEqual(expected.map((row) => row.slice(1)));
});

describe('a second import', () => {
  test.each([NUMBERED, UNNUMBERED, 'DAP\n20\n30'])('of the same list adds nothing', async (csv) => {
    const db = await databaseWith();
    const first = await importInto(db, csv);
    const second = await importInto(db, csv, { projectId: first.project.id });
    expect(second.trees).toEqual(first.trees);
    expect(valuesOf(second.plan.refused, 'text')).toEqual(
      first.trees.map(() => 'Already in the project.'),
    );
  });

  test('of a corrected and longer list adds only the new trees', async () => {
    const db = await databaseWith();
    const projectId = (await importInto(db, NUMBERED)).project.id;
    const { plan, trees } = await importInto(db, `${NUMBERED}.5\nP2,2,15`, { projectId });
    expect(valuesOf(trees, 'dbhCm')).toEqual([20, 30, 40, 15]);
    expect(plan.refused[2].text).toBe('The project already has a tree 1 there, with another DBH.');
  });

  test('is noticed under another unit’s name, and as a new project', async () => {
    const db = await databaseWith();
    const projectId = (await importInto(db, UNNUMBERED)).project.id;
    const elsewhere = await importInto(db, UNNUMBERED, { projectId, unit: 'South' });
    expect([elsewhere.trees.length, elsewhere.units.length]).toEqual([6, 1]);
    expect((await importInto(db, UNNUMBERED)).plan.twin).toBe('Tally');
    expect((await importInto(db, NUMBERED)).plan.twin).toBeNull();
  });

  test('can be insisted on, under new numbers', async () => {
    const db = await databaseWith();
    const projectId = (await importInto(db, NUMBERED)).project.id;
    const { trees } = await importInto(db, NUMBERED, { projectId, addRepeats: true });
    expect(valuesOf(trees, 'number')).toEqual([1, 2, 3, 4, 1, 2]);
  });
});

describe('in an existing project', () => {
  test('planned plots are filled where they are, keep their size, and gain a position', async () => {
    const { db, projectId } = await withProject({}, (builder) => {
      builder.plot(builder.unit({ areaHa: 4 }), { sizeM2: 250 });
      builder.plot(builder.unit({ areaHa: 6 }));
    });
    await db.write((sql) => sql.raw("update projects set sync_state = 'backedUp'", []));
    const csv = 'Plot,DAP,Lat,Lon\np1,20,-1.5,-51.5\np1,30,-1.5,-51.5\np2,,-1.6,-51.6';
    const { plots } = await importInto(db, csv, { projectId });
    expect(valuesOf(plots, 'code', 'sizeM2', 'isEmpty', 'lat', 'measuredAt')).toEqual([
      ['P1', 250, false, -1.5, expect.any(String)],
      ['P2', 500, true, -1.6, expect.any(String)],
    ]);
    expect(await db.read(listProjects)).toMatchObject([
      { syncState: 'dirty', treeCount: 2, areaHa: 10 },
    ]);
  });

  test.each([
    [25, 25],
    [10, 20],
  ])('of %d ha, a new unit of 10 ha makes it %d ha', async (areaHa, expected) => {
    const { db, projectId } = await withProject({ areaHa }, (builder) =>
      builder.plot(builder.unit()),
    );
    const { project } = await importInto(db, 'Stratum,Plot,DAP\nSouth,1,20', { projectId });
    expect(project.areaHa).toBe(expected);
  });

  test.each([
    ['total', 'HC\n20;12', { heightM: null, merchHeightM: 12 }],
    [
      'merchantable',
      'HT;HC\n20;18;12',
      { heightM: 12, merchHeightM: null, notes: 'Height: 18\u00a0m' },
    ],
  ])('of %s heights, the other kind is never taken for them', async (heightKind, csv, tree) => {
    const { db, projectId } = await withProject({ heightKind }, (builder) => builder.unit());
    expect((await importInto(db, `DAP;${csv}`, { projectId })).trees).toMatchObject([tree]);
  });

  test('an import that is refused or cancelled halfway leaves nothing behind', async () => {
    const { db, projectId } = await withProject({ areaHa: 0.05 }, (builder) => builder.unit());
    const contents = () => db.read((sql) => readProjectData(sql, projectId));
    const before = await contents();
    await expect(importInto(db, NUMBERED, { projectId })).rejects.toThrow('plotsExceedUnit');
    const onStep = async (fraction) => fraction > 0 && Promise.reject(new Error('cancelled'));
    await expect(importInto(db, `DAP\n${'20\n'.repeat(10_001)}`, { onStep })).rejects.toThrow(
      'cancelled',
    );
    expect(await contents()).toEqual(before);
    expect(await db.read(listProjects)).toHaveLength(1);
  });
});

test('units’ areas are read from a table of their own', async () => {
  const { areasHa } = await readAreaList(
    fileOf('ut;aem\n1;99,33\n2;1.250\n9;5'),
    ['1', '2', '3'],
    english,
  );
  expect([...areasHa]).toEqual([
    ['1', 99.33],
    ['2', 1250],
  ]);
  await expect(readAreaList(fileOf('ut;aem\n1;1.250'), ['1'], english)).rejects.toThrow('noAreas');
});

describe.each(['en', 'es', 'pt'])('our own Trees sheet, written in %s,', (language) => {
  test.each([
    ['metric', 'audit', 6, {}],
    ['us', 'full', 6, { stemMeasure: 'girth' }],
    ['us', 'full', 0, { heightKind: 'merchantable' }],
  ])('imports again from a %s %s workbook', async (system, workbookKind, plots, project) => {
    const original = syntheticProject({ trees: 90, plots, units: 2, species: 3, project });
    const [first, second, third] = original.trees;
    // The audit workbook has no plot size, notes or position beside a tree.
    const isFull = workbookKind === 'full';
    const extras = { notes: '=1+1, leaning', lat: -1.775, lon: -51.5 };
    Object.assign(first, { dead: true, quality: 3 }, isFull && extras);
    Object.assign(second, {
      unitId: first.unitId,
      plotId: first.plotId,
      number: first.number,
      stem: 2,
      speciesId: first.speciesId,
    });
    Object.assign(third, {
      speciesId: 'unidentified',
      heightM: 1.3,
      merchHeightM: plots ? 1 : null,
    });

    const { bytes } = await workbookFile(original, { language, system, workbookKind });
    expect(await read(bytes)).toMatchObject({ asked: [], refused: [], changed: [], passed: [] });

    const described = (data) =>
      data.trees
        .map(({ id, projectId, unitId, plotId, speciesId, updatedAt, ...tree }) => {
          const plot = data.plots.find((one) => one.id === plotId);
          const unit = data.units.find((one) => one.id === unitId);
          const { scientific } = data.species.find((one) => one.id === speciesId);
          return JSON.stringify(
            [unit.name, plot?.code, plot?.sizeM2, scientific, tree],
            (_, value) => (typeof value === 'number' ? value.toFixed(8) : value),
          );
        })
        .sort();

    const details = { plotSizeM2: isFull ? 50 : 500 };
    const imported = await importInto(await databaseWith(), bytes, { details });
    expect(original.trees.filter(({ heightM }) => heightM === null).length).toBeGreaterThan(40);
    expect(described(imported)).toEqual(described(original));
    expect(imported.project).toMatchObject(project);

    const { areasHa } = await readAreaList(fileOf(bytes), ['Unit 1', 'Unit 2'], english);
    expect([...areasHa.values()]).toEqual([20, 20]);
  });
});

test('areas in the file that differ from the project’s are named', async () => {
  const { db, projectId } = await withProject({}, (builder) => builder.plot(builder.unit()));
  const csv = 'Stratum,Stratum area (ha),Plot,Plot size (m2),DBH cm\nUnit 1,25,P1,1000,30';
  const { plan } = await importInto(db, csv, { projectId });
  expect(describeAreaClashes(plan, english).replaceAll('\u00a0', ' ').split('\n').slice(1)).toEqual(
    [
      'Unit 1: 25 ha in the file, 10 ha in the project',
      'Plot P1: 1,000 m² in the file, 500 m² in the project',
    ],
  );
});

test('a form that was not filled in is no empty plot, and a dead top is no dead tree', async () => {
  const csv =
    'Parcela,Árvore,DAP cm,Obs\n1,1,20,morta a ponta\n1,2,22,morta por fogo\n2,1,,\n2,2,,';
  const { plan, plots, trees } = await importInto(await databaseWith(), csv);
  expect(valuesOf(trees, 'dead')).toEqual([false, true]);
  expect(plots[1]).toMatchObject({ isEmpty: false, measuredAt: null });
  expect(valuesOf(plan.refused, 'row')).toEqual([4, 5]);
});
