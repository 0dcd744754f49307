import { createLocale } from '@/core/i18n/locale';
import {
  addMissingOwnSpecies,
  deleteOwnSpecies,
  listOwnSpecies,
  saveOwnSpecies,
} from '@/db/ownSpecies';
import { readProjectData } from '@/db/projectData';
import { readProject } from '@/db/projects';
import {
  countTreesBySpecies,
  followSpecies,
  listSpeciesInUse,
  readProjectSpecies,
  replaceSpecies,
  saveCopy,
} from '@/db/projectSpecies';
import { updateTree } from '@/db/trees';
import { computeResults } from '@/forestry/results';
import { lagsBehind, withoutOverrides, withValues } from '@/model/coefficients';
import { UNIDENTIFIED } from '@/model/species';
import { Catalog } from '@/workflows/species/Catalog';
import { loadCatalog } from '@/workflows/species/loadCatalog';
import { newOwnSpecies } from '@/workflows/species/newSpecies';
import { readAsset } from '@/workflows/species/readAsset';

import { databaseWith } from '../../dev/memorySqlite';
import { ProjectBuilder } from '../../dev/samples/projectBuilder';

const OWN = newOwnSpecies(null, 'own', 'Inga nova');
/** Of one tree of 30 cm and 20 m with form factor 0.5. */
const VOLUME = 0.706858;

function censusOf(name, species) {
  const builder = new ProjectBuilder({ name, method: 'census' });
  builder.data.species.push(species);
  const unit = builder.unit();
  builder.tree(unit, { dbhCm: 30, heightM: 20, speciesId: species.id });
  builder.tree(unit, { notes: 'a draft', speciesId: species.id });
  return builder.data;
}

async function twoProjects(species = OWN) {
  const projects = [censusOf('North', species), censusOf('South', species)];
  const db = await databaseWith(projects);
  await db.write(async (sql) => {
    await addMissingOwnSpecies(sql, [species]);
    await sql.raw("update projects set sync_state = 'backedUp'", []);
  });
  const [north, south] = projects.map(({ project: { id }, trees }) => ({
    id,
    trees,
    biomass: async () =>
      computeResults(await db.read((sql) => readProjectData(sql, id))).overall.biomass.total,
    copy: async () => (await db.read((sql) => readProjectSpecies(sql, id))).get(species.id),
    state: async () => (await db.read((sql) => readProject(sql, id))).syncState,
    counts: async () => Object.fromEntries(await db.read((sql) => countTreesBySpecies(sql, id))),
  }));
  return { db, north, south };
}

test('a changed catalog leaves a project’s figures alone until the project takes its values', async () => {
  const teak = (await loadCatalog()).byId('tectona-grandis', 'en');
  const { db, north, south } = await twoProjects(teak);
  const before = await north.biomass();
  expect(before).toBeCloseTo(VOLUME * teak.densityTm3 * teak.bef, 5);

  const updated = new Catalog(await readAsset());
  updated.entries.densityTm3.fill(0.9);
  const newTeak = updated.byId(teak.id, 'en');
  await updateTree(db, north.trees[0], { speciesId: teak.id }, newTeak);
  expect(await north.biomass()).toBe(before);
  expect(lagsBehind(await north.copy(), newTeak)).toBe(true);
  expect(lagsBehind(await north.copy(), { ...teak, common: 'Teca' })).toBe(false);

  await followSpecies(db, [north.id], [newTeak]);
  expect(await north.biomass()).toBeCloseTo(VOLUME * 0.9 * teak.bef, 5);
  expect(await south.biomass()).toBe(before);
});

test('after an edit only the projects that follow change and turn dirty', async () => {
  const { db, north, south } = await twoProjects();
  const edited = withValues(OWN, { densityTm3: 1 }, 'user');
  await db.write((sql) => saveOwnSpecies(sql, edited));
  await followSpecies(db, [north.id], [edited]);
  expect(await north.biomass()).toBeCloseTo(VOLUME * 1.3, 5);
  expect(await south.biomass()).toBeCloseTo(0.45946, 5);
  expect([await north.state(), await south.state()]).toEqual(['dirty', 'backedUp']);
});

test('an override is for one project, survives following, and can be dropped', async () => {
  const formed = withValues(OWN, { formFactor: 0.25 }, 'user');
  const { db, north, south } = await twoProjects(formed);
  await saveCopy(
    db,
    north.id,
    withValues(formed, { densityTm3: 0.8, formFactor: null }, 'project'),
  );
  expect(await north.biomass()).toBeCloseTo(VOLUME * 0.8 * 1.3, 5);
  expect(await south.copy()).toEqual(formed);
  expect(lagsBehind(await north.copy(), formed)).toBe(false);

  const edited = withValues(formed, { densityTm3: 0.3, bef: 2 }, 'user');
  await followSpecies(db, [north.id], [edited]);
  expect(await north.biomass()).toBeCloseTo(VOLUME * 0.8 * 2, 5);
  expect(withoutOverrides(await north.copy(), edited)).toEqual(edited);
});

test('replacing moves all of one project’s trees, drafts too', async () => {
  const { db, north, south } = await twoProjects();
  const teak = (await loadCatalog()).byId('tectona-grandis', 'en');
  await replaceSpecies(db, north.id, OWN.id, teak);
  expect([await north.counts(), await south.counts()]).toEqual([{ [teak.id]: 1 }, { own: 1 }]);
  expect(await north.copy()).toBeUndefined();
  expect(await north.state()).toBe('dirty');
  expect(await db.read(listSpeciesInUse)).toEqual([teak.id, OWN.id]);
});

test('deleting a species in use is refused, naming the projects', async () => {
  const { db, north, south } = await twoProjects();
  const reason = () =>
    deleteOwnSpecies(db, OWN.id).catch((refusal) => refusal.explain(createLocale('en', 'metric')));
  expect((await reason()).split('\n').slice(-2).sort()).toEqual(['• North', '• South']);
  await replaceSpecies(db, north.id, OWN.id, UNIDENTIFIED);
  expect(await reason()).toMatch(/in:\n\n• South$/);
  expect(await db.read(listOwnSpecies)).toEqual([OWN]);

  for (const tree of south.trees) await updateTree(db, tree, { speciesId: UNIDENTIFIED.id });
  await deleteOwnSpecies(db, OWN.id);
  expect(await db.read(listOwnSpecies)).toEqual([]);
  expect(await south.copy()).toBeUndefined();
});

test('an arriving project changes no own species, and its overrides stay its own', async () => {
  const { db } = await twoProjects();
  const fresh = newOwnSpecies(null, 'fresh', 'Ocotea nova');
  const overridden = withValues(newOwnSpecies(null, 'other', 'Virola nova'), { bef: 3 }, 'project');
  await db.write((sql) =>
    addMissingOwnSpecies(sql, [UNIDENTIFIED, { ...OWN, bef: 2 }, fresh, overridden]),
  );
  expect(await db.read(listOwnSpecies)).toEqual([OWN, fresh]);
});
