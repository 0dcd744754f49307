import fc from 'fast-check';

import { editProject } from '@/db/editProject';
import { addPlot, deletePlot, markPlotEmpty, readPlot, updatePlot } from '@/db/plots';
import { editProducts, followProducts, projectsWithOtherProducts } from '@/db/products';
import { readProjectData } from '@/db/projectData';
import { createProject, deleteProject, readProject, updateProject } from '@/db/projects';
import { addTree, deleteTree, updateTree } from '@/db/trees';
import { deleteUnit, saveUnit } from '@/db/units';
import { LIMITS } from '@/model/limits';
import { nextName } from '@/model/naming';
import { PROJECT_DEFAULTS } from '@/model/project';

import { databaseWith } from '../../dev/memorySqlite';
import { ProjectBuilder } from '../../dev/samples/projectBuilder';
import { syntheticProject } from '../../dev/samples/syntheticProject';
import { holds } from '../support/properties';

async function oneTree() {
  const builder = new ProjectBuilder();
  const unit = builder.unit();
  const plot = builder.plot(unit);
  const tree = builder.tree(plot, {
    dbhCm: 100 / Math.PI,
    heightM: 20,
    notes: '“Ñandú” \\ "x"\n🌲',
    draft: { heightM: { text: '2', unit: 'm' } },
  });
  builder.taper(tree, [[5, 25]]);
  const db = await databaseWith([builder.data]);
  const rows = (query) => db.read((sql) => sql.raw(query, []));
  return { db, rows, unit, plot, tree, data: builder.data, project: builder.data.project };
}

test('a project is read back exactly as stored', async () => {
  const { db, data } = await oneTree();
  expect(await db.read((sql) => readProjectData(sql, data.project.id))).toEqual(data);
});

test('every measurement in range is read back to the last bit', async () => {
  const any = (range) => fc.double({ ...range, noNaN: true }).map((value) => value + 0);
  const keys = ['dbhCm', 'heightM', 'merchHeightM', 'lat', 'lon', 'accuracyM'];
  const trees = fc.array(
    fc.record(Object.fromEntries(keys.map((key) => [key, any(LIMITS[key])]))),
    { minLength: 100 },
  );
  await holds(
    fc.asyncProperty(trees, async (values) => {
      const builder = new ProjectBuilder({ method: 'census' });
      const unit = builder.unit();
      values.forEach((tree) =>
        builder.tree(unit, { ...tree, merchHeightM: Math.min(tree.merchHeightM, tree.heightM) }),
      );
      const db = await databaseWith([builder.data]);
      expect(await db.read((sql) => readProjectData(sql, unit.projectId))).toEqual(builder.data);
    }),
    5,
  );
});

test('an edit makes a backed-up project dirty, and a failed one changes nothing', async () => {
  const { db, rows, tree, project } = await oneTree();
  await updateTree(db, tree, { dbhCm: 31 });
  expect(await rows('select sync_state from projects')).toEqual([['local']]);

  await rows("update projects set sync_state = 'backedUp'");
  const failing = editProject(db, project.id, async (sql) => {
    await sql.raw('delete from trees', []);
    throw new Error('interrupted');
  });
  await expect(failing).rejects.toThrow('interrupted');
  expect(await db.read((sql) => readProject(sql, project.id))).toMatchObject({
    syncState: 'backedUp',
    treeCount: 1,
  });
  await updateTree(db, tree, { dbhCm: 32 });
  expect(await rows('select sync_state from projects')).toEqual([['dirty']]);
});

test('deleting a plot or a project takes all that it holds', async () => {
  const first = await oneTree();
  await deletePlot(first.db, first.plot);
  expect(await first.rows('select id from trees union select id from taper_points')).toEqual([]);
  const second = await oneTree();
  await deleteProject(second.db, second.project.id);
  expect(
    await second.rows(
      'select id from trees union select id from units union select id from project_species',
    ),
  ).toEqual([]);
});

test.each([
  ['planned', false, null],
  ['empty', true, expect.any(String)],
])(
  'a plot that was %s is so again once a mistaken tree is deleted',
  async (_, isEmpty, measuredAt) => {
    const { db, project, unit, tree } = await oneTree();
    const plotId = await addPlot(db, project, unit.id);
    const plot = () => db.read((sql) => readPlot(sql, plotId));
    const draft = { ...tree, id: db.newId(), plotId, dbhCm: null };
    await markPlotEmpty(db, await plot(), isEmpty);
    await addTree(db, draft);
    expect(await plot()).toMatchObject({ code: 'P2', treeCount: 0, measuredAt });
    await updateTree(db, draft, { dbhCm: 20 });
    expect(await plot()).toMatchObject({ treeCount: 1, measuredAt: expect.any(String) });
    await deleteTree(db, draft);
    expect(await plot()).toMatchObject({ isEmpty, treeCount: 0, measuredAt });
  },
);

test.each([{ merchHeightM: 21 }, { number: 1e9 }, { stem: 1000 }])(
  '%j, which no project file may hold, is never stored',
  async (changes) => {
    const { db, tree } = await oneTree();
    await expect(updateTree(db, tree, changes)).rejects.toThrow();
  },
);

const addUnit =
  (values) =>
  ({ db, project }) =>
    saveUnit(db, project, { id: db.newId(), name: 'B', ...values });

test.each([
  ['unitsExceedProject', addUnit({ areaHa: 10.01 })],
  ['unitWithoutArea', addUnit({ areaHa: 10 })],
  ['plotsExceedUnit', addUnit({ areaHa: 9.96 })],
  ['secondOpenUnit', addUnit({ areaHa: null })],
  ['unitNameTaken', addUnit({ name: 'unit 1', areaHa: 1 })],
  ['plotsExceedUnit', ({ db, project }) => updateProject(db, project.id, { areaHa: 0.04 })],
  ['methodFixed', ({ db, project }) => updateProject(db, project.id, { method: 'census' })],
  ['lastUnit', ({ db, unit }) => deleteUnit(db, unit)],
])('%s is refused and changes nothing', async (reason, edit) => {
  const given = await oneTree();
  await expect(edit(given)).rejects.toThrow(reason);
  expect(await given.db.read((sql) => readProjectData(sql, given.project.id))).toEqual(given.data);
});

test('a project keeps its products until it follows those in Settings', async () => {
  const db = await databaseWith();
  const id = await createProject(db, { ...PROJECT_DEFAULTS, name: 'A', areaHa: 5 }, 'Stratum 1');
  const names = async () =>
    (await db.read((sql) => readProjectData(sql, id))).products.map(({ name }) => name);
  await editProducts(db, (list) => list.slice(1));
  expect(await names()).toEqual(['Sawlog', 'Pulpwood']);
  expect(await db.read(projectsWithOtherProducts)).toEqual([id]);
  await followProducts(db, [id]);
  expect(await names()).toEqual(['Pulpwood']);
});

test.each([
  [[], 'P1'],
  [['A-009'], 'A-010'],
  [['P3', 'P2'], 'P4'],
  [['p1', 'Ridge'], 'P2'],
])('the plot after %j is %s', (codes, next) => {
  expect(nextName(codes, 'P1')).toBe(next);
});

test('stored counts match the trees after any edits', async () => {
  const edits = fc.array(
    fc.tuple(fc.constantFrom('add', 'draft', 'accept', 'delete', 'move'), fc.nat(), fc.nat()),
    { maxLength: 25 },
  );
  await holds(
    fc.asyncProperty(edits, async (steps) => {
      const data = syntheticProject({ trees: 30, plots: 4, units: 2, species: 2 });
      const db = await databaseWith([data]);
      for (const [step, a, b] of steps) {
        const { trees, plots, units } = await db.read((sql) =>
          readProjectData(sql, data.project.id),
        );
        const tree = trees[a % trees.length];
        if (step === 'accept') await updateTree(db, tree, { dbhCm: 12 });
        else if (step === 'delete') await deleteTree(db, tree);
        else if (step === 'move') await updatePlot(db, plots[a % 4], { unitId: units[b % 2].id });
        else await addTree(db, { ...tree, id: db.newId(), dbhCm: step === 'add' ? 20 : null });
      }
      const miscounted = (table, key) =>
        `select id from ${table} where tree_count <> (select count(dbh_cm) from trees where trees.${key} = ${table}.id)`;
      expect(
        await db.read((sql) =>
          sql.raw(`${miscounted('units', 'unit_id')} union ${miscounted('plots', 'plot_id')}`, []),
        ),
      ).toEqual([]);
    }),
    20,
  );
});
