import { DESK } from '../../dev/browser/chromium';
import { importProject } from '../../dev/browser/importProject';
import { button, field, heading, openTab, tap } from '../../dev/browser/steps';
import { fullProject } from '../projectFile/fullProject';
import { expect, test } from './support/test';

test.use({ viewport: DESK });

const { bundle, pictures } = fullProject();
const project = bundle.project.id;
const [unit, plot, tree, point, photo] = ['units', 'plots', 'trees', 'points', 'photos'].map(
  (list) => bundle[list][0].id,
);
const species = `project=${project}&species=${bundle.trees[0].speciesId}`;

const INNER_SCREENS = [
  ...['?tab=results', '/attention', '/species'].map((part) => `/project/${project}${part}`),
  ...['plot', 'position', 'camera'].map((screen) => `/${screen}/${plot}`),
  ...['tree', 'taper'].map((screen) => `/${screen}/${tree}`),
  ...['project-species', 'species-values', 'replace-species'].map(
    (screen) => `/${screen}?${species}`,
  ),
  ...['export-workbook', 'export-report', 'report-details', 'report-preview'].map(
    (screen) => `/${screen}?project=${project}`,
  ),
  `/project-form?id=${project}`,
  `/unit-form?project=${project}&id=${unit}`,
  `/plot-form?id=${plot}`,
  `/point/${point}`,
  `/photo/${photo}`,
  ...['/species/tectona-grandis', '/species-form', '/species-list', '/sources'],
  ...['/import-project', '/import-trees', '/products', '/product-form'],
  ...['/tile-source', '/backup-server', '/restore'],
];

/** A screen that is loading, missing or crashed is headed with the app's name. */
const expectRealScreen = (page) =>
  expect(page.getByRole('heading', { level: 1 }), page.url()).toHaveText(/^(?!Stemtally$)./);

test('every screen opens from its address alone, and has a way back', async ({ page }) => {
  test.slow();
  test.slow();
  await importProject(page, bundle, pictures);
  for (const address of INNER_SCREENS) {
    const there = (url) => url.href.includes(address);
    await page.goto(address);
    await expectRealScreen(page);
    await expect(page).toHaveURL(there);
    await tap(page, /^(Back|Close)$/);
    await expect(page).not.toHaveURL(there);
    await expectRealScreen(page);
  }
});

test('the browser’s Back, Forward and Reload keep to the screens', async ({ page }) => {
  await importProject(page, bundle, pictures);
  await tap(page, /^Plot P1/);
  await tap(page, 'Open, Tree 1');
  await heading(page, 'Tree 1').waitFor();
  await page.reload();
  await expect(field(page, 'DBH (cm)')).toHaveValue('30');
  await page.goBack();
  await expect(heading(page, 'Plot P1')).toBeVisible();
  await page.goForward();
  await expect(heading(page, 'Tree 1')).toBeVisible();
  await page.goBack();
  await heading(page, 'Plot P1').waitFor();

  for (const tab of ['Map', 'Catalog', 'Settings']) {
    await openTab(page, tab);
    await expect(page).toHaveURL(new RegExp(tab, 'i'));
    await page.reload();
    await expect(page.getByRole('tab', { name: tab, selected: true })).toBeVisible();
    await page.goBack();
    await expect(heading(page, 'Plot P1')).toBeVisible();
  }
  await page.goBack();
  await expect(button(page, /^Plot P2/)).toBeVisible();
});
