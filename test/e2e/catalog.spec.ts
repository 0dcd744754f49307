import { DESK } from '../../dev/browser/chromium';
import { importProject } from '../../dev/browser/importProject';
import {
  answer,
  button,
  field,
  heading,
  openTab,
  recordTree,
  startFirstPlot,
  tap,
  text,
  tick,
} from '../../dev/browser/steps';
import { ProjectBuilder } from '../../dev/samples/projectBuilder';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

const OWN_ID = '5b0c1f0e-8a53-4c4b-9d0e-1f6f3f0a7c11';
const CATALOG_FILE = /\/catalog-\w+\.js/;

const search = (page, words) => field(page, 'Find a species').fill(words);

async function filter(page, chip, option) {
  await tap(page, chip);
  await answer(page, option);
}

/** One tree of 30 cm and 20 m, of an own species with density 0.5 and BEF 1.3. */
async function importStand(page, name) {
  const builder = new ProjectBuilder({ name });
  builder.species('Inga nova', { id: OWN_ID });
  const tree = builder.tree(builder.plot(builder.unit()), {
    dbhCm: 30,
    heightM: 20,
    speciesId: OWN_ID,
  });
  await importProject(page, builder.data);
  return { species: `/project/${tree.projectId}/species`, tree: `/tree/${tree.id}` };
}

test('the catalog is searched, filtered and scrolled, and a species shows its sources', async ({
  page,
}) => {
  await page.goto('/catalog');
  for (const [words, row] of [
    ['pin rad', /^Pinus radiata/],
    ['teca', /^Tectona grandis Teca/],
    ['PINRAD', /^Pinus radiata PINRAD/],
    ['ipe', /^Handroanthus serratifolius/],
    ['mogno', /^Swietenia macrophylla Mogno/],
    ['Tabebuia serratifolia', /^Handroanthus serratifolius syn\. Tabebuia serratifolia/],
    ['eucaliptus grandis', /^Eucalyptus grandis/],
  ]) {
    await search(page, words);
    await expect(button(page, row)).toBeInViewport();
  }
  await expect(text(page, 'No exact match')).toBeVisible();
  await tick(page, 'Favourite: Eucalyptus grandis');
  await expectAccessible(page);
  await search(page, 'euc');
  await expect(button(page, /^Eucalyptus/).first()).toContainText('Eucalyptus grandis');

  await page.reload();
  await filter(page, 'Show', 'Favourites');
  await expect(text(page, /^1 species/)).toBeVisible();
  await filter(page, 'Group', 'Conifer');
  await expect(heading(page, 'No species found')).toBeVisible();
  await tick(page, 'Favourites');
  await answer(page, 'All');
  await page.setViewportSize(DESK);
  await button(page, /^Abies alba/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(button(page, /^Widdringtonia sp\./)).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [0] });
  await filter(page, 'Region', 'Europe');
  await expect(button(page, /^Abies alba/)).toBeInViewport();
  await expectAccessible(page);

  await search(page, 'scots');
  await tap(page, /^Pinus sylvestris/);
  await expect(text(page, /Species value · lmfor · n\s=\s2,588 · derived/)).toBeVisible();
  // π/4 × 0.3² × 20 × 0.494
  await expect(text(page, /^0\.698\sm³$/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Stem profile' })).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Data sources and licences');
  await expect(text(page, /dryad\.234[^]*Licence: CC0/)).toBeVisible();
  await expectAccessible(page);
});

test('a built-in species is copied, checked, edited and deleted', async ({ page }) => {
  await page.goto('/species/tectona-grandis');
  await tap(page, 'Copy and edit');
  await expect(text(page, 'The catalog already has Tectona grandis')).toBeVisible();
  await field(page, 'Scientific name').fill('Tectona grandis clone 4');
  await field(page, /^Wood density/).fill('650');
  await field(page, 'B1').fill('1.1');
  await tap(page, 'Add to my species');
  await expect(text(page, /looks like kg\/m³\. If so, enter 0\.65/)).toBeVisible();
  await expect(text(page, 'Give all three')).toBeVisible();
  await expectAccessible(page);
  await field(page, /^Wood density/).fill('0,65');
  await field(page, 'B1').clear();
  await tap(page, 'Add to my species');
  await expect(heading(page, 'Tectona grandis clone 4')).toBeVisible();
  await expect(text(page, /^0\.65\st\/m³$/)).toBeVisible();
  await expect(text(page, 'Your value')).toHaveCount(1);

  await tap(page, 'Edit species');
  await field(page, 'Form factor').fill('0.4');
  await tap(page, 'Done');
  await expect(text(page, /^0\.565\sm³$/)).toBeVisible();
  await tap(page, 'Delete species');
  await answer(page, 'Delete');
  await expect(heading(page, 'Tectona grandis')).toBeVisible();
  await expect(text(page, 'Your value')).toHaveCount(0);
  await tap(page, 'Back');
  await filter(page, 'Show', 'Mine');
  await expect(text(page, 'copy a built-in one')).toBeVisible();
});

test('projects follow an edit only when ticked, keep their overrides, and block deletion', async ({
  page,
}) => {
  const delivered = await importStand(page, 'Delivered');
  const current = await importStand(page, 'Current');
  await tap(page, 'Species in this project');
  await tap(page, /^Inga nova.*1 tree$/);
  await tap(page, 'Change values for this project');
  await field(page, 'Biomass expansion factor').fill('2');
  await expectAccessible(page);
  await tap(page, 'Done');
  await expect(text(page, 'Set for this project')).toBeVisible();

  await page.goto(`/species/${OWN_ID}`);
  await tap(page, 'Delete species');
  await expect(page.getByRole('dialog')).toContainText(/cannot be deleted[^]*Current[^]*Delivered/);
  await answer(page, 'Close');
  await tap(page, 'Edit species');
  await field(page, /^Wood density/).fill('0.8');
  await tap(page, 'Done');
  await expect(page.getByRole('checkbox', { name: /^Current/ })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: /^Delivered/ })).not.toBeChecked();
  await answer(page, 'Update ticked projects');
  await expect(button(page, 'Current Project values 1 tree')).toBeVisible();
  await expect(button(page, 'Delivered Differs from catalog 1 tree')).toBeVisible();

  // 0.70686 m³ × 0.8 × 2, and × 0.5 × 1.3 as before.
  await page.goto(current.tree);
  await expect(text(page, /^1\.131\st$/)).toBeVisible();
  await page.goto(delivered.tree);
  await expect(text(page, /^0\.459\st$/)).toBeVisible();

  await page.goto(delivered.species);
  await expect(text(page, 'differs from the catalog for 1 species')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Use the catalog’s values');
  await answer(page, 'Use the catalog’s values');
  await expect(button(page, /^Inga nova Mine 0\.8\st\/m³/)).toBeVisible();
});

test('an unknown tree gets a field name without being lost, and its species later', async ({
  page,
}) => {
  await startFirstPlot(page);
  await field(page, /^DBH/).fill('41');
  await tap(page, 'Find a species');
  await search(page, 'corteza roja');
  await expectAccessible(page);
  await tap(page, 'Add as a field name');
  await expect(field(page, /^DBH/)).toHaveValue('41');
  await recordTree(page, '41', '22');
  await recordTree(page, '30', '20');
  await tap(page, 'Find a species');
  await search(page, 'mogno');
  await button(page, /^Swietenia macrophylla/).waitFor();
  await page.keyboard.press('Enter');
  await expect(page.getByRole('checkbox', { name: 'Swietenia macrophylla' })).toBeChecked();
  await recordTree(page, '50', '25');

  await page.goto('/');
  await tap(page, /^Test A/);
  await tap(page, 'Species in this project');
  await tap(page, /^corteza roja Field name.*2 trees$/);
  await button(page, 'Replace species').waitFor();
  await expectAccessible(page);
  await tap(page, 'Replace species');
  await tap(page, /^Swietenia macrophylla/);
  await answer(page, 'Replace species');
  await expect(button(page, /^Swietenia macrophylla.*3 trees$/)).toBeVisible();
  await expect(button(page, /^corteza roja/)).toHaveCount(0);
  await tap(page, 'Back');
  await expect(heading(page, 'Test A')).toBeVisible();
  await tap(page, 'Back');
  await openTab(page, 'Catalog');
  await filter(page, 'Show', 'In use');
  await expect(text(page, /^1 species/)).toBeVisible();
});

test.describe('with no stored copy of the app', () => {
  test.use({ serviceWorkers: 'block' });

  test('the catalog is not loaded at start-up, and trees can be named without it', async ({
    page,
  }) => {
    let requests = 0;
    await page.route(CATALOG_FILE, (route) => {
      requests++;
      return route.abort();
    });
    await startFirstPlot(page);
    await recordTree(page, '30', '20');
    expect(requests).toBe(0);

    await tap(page, 'Find a species');
    await expect(text(page, 'The built-in catalog could not be loaded')).toBeVisible();
    await search(page, 'teca');
    await tap(page, 'Add as a field name');
    await recordTree(page, '31', '20');
    await tap(page, 'Find a species');
    await search(page, 'teca');
    await expect(button(page, 'teca Field name')).toBeVisible();

    await button(page, 'Try again').waitFor();
    await page.unroute(CATALOG_FILE);
    await tap(page, 'Try again');
    await expect(button(page, /^Tectona grandis/)).toBeVisible();
  });
});
