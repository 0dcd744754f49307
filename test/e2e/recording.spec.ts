import {
  answer,
  button,
  createProject,
  field,
  heading,
  openTab,
  pick,
  recordTree,
  startFirstPlot,
  tap,
  text,
  tick,
} from '../../dev/browser/steps';
import { expect, test } from './support/test';

const padKeys = async (page, digits) => {
  for (const key of digits) await tap(page, key === '.' ? 'Decimal point' : key);
};

test('acceptance 1: a fresh install is empty, and a new project has 0 trees', async ({ page }) => {
  await page.goto('/');
  await expect(heading(page, 'No inventories yet')).toBeVisible();
  await tap(page, 'Create project');
  await field(page, 'Name').fill('Test A');
  await field(page, 'Total area (ha)').fill('10');
  await pick(page, 'Circular');
  await field(page, 'Plot size (m²)').fill('500');
  await expect(text(page, 'Radius 12.62 m')).toBeVisible();
  await tap(page, 'Create project');
  await tap(page, 'Back');
  await expect(button(page, /^Test A/)).toContainText('10 ha · 1 unit · 0 trees');
});

test('acceptance 2: DBH 30 and height 20 give 0.707 m³ and 14.14 m³/ha', async ({ page }) => {
  await startFirstPlot(page);
  await field(page, 'DBH (cm)').fill('30');
  await field(page, 'Height (m)').fill('20');
  await expect(text(page, '0.707 m³')).toBeInViewport();
  await expect(text(page, '14.14 m³/ha')).toBeInViewport();
  await tap(page, 'Back');
  await expect(button(page, /^Tree 1/)).toContainText('0.707 m³');
});

test('acceptance 3: five trees recorded offline survive a kill', async ({ profile, baseURL }) => {
  const page = await profile.start({ baseURL });
  await page.goto('/');
  await heading(page, 'No inventories yet').waitFor();
  await page.context().setOffline(true);
  await createProject(page);
  await tap(page, 'Add plot');
  await tap(page, 'Add tree');
  await heading(page, 'Tree 1').waitFor();
  for (const dbh of [21, 22, 23, 24, 25]) await recordTree(page, String(dbh), '18');
  await profile.kill();

  const again = await profile.start({ baseURL });
  await again.goto('/');
  await tap(again, /^Test A.*5 trees/);
  await tap(again, /^Plot P1/);
  for (const n of [1, 2, 3, 4, 5])
    await expect(button(again, new RegExp(`^Tree ${n}`))).toContainText(`2${n}.0 cm · 18.0 m`);
});

test('acceptance 4: DBH 400 is refused with its range', async ({ page }) => {
  await startFirstPlot(page);
  await field(page, 'DBH (cm)').fill('400');
  await tap(page, 'Next tree');
  await expect(page.getByRole('alert')).toHaveText('Must be from 1 to 300 cm.');
  await expect(heading(page, 'Tree 1')).toBeVisible();
  await tap(page, 'Back');
  await expect(heading(page, '0 trees')).toBeVisible();
  await expect(text(page, '1 draft has no diameter yet.')).toBeVisible();
});

test('acceptance 5: pilots of 100, 120 and 80 m³/ha give CV 20 % and 17 plots', async ({
  page,
}) => {
  await page.goto('/');
  await createProject(page);
  await openTab(page, 'Pre-sampling');
  await expect(text(page, 'Add at least 2 pilot plots')).toBeVisible();
  for (const volume of ['100', '120', '80']) {
    await field(page, /^Pilot volume/).fill(volume);
    await tap(page, 'Add');
  }
  await expect(text(page, /^CV20\s%$/)).toBeVisible();
  await expect(text(page, /^17 plots$/)).toBeVisible();
  await expect(text(page, /^Current error49\.3\s%$/)).toBeVisible();
});

test('acceptance 8: that tree holds 0.459 t of biomass, 0.216 t of carbon and 0.792 t of CO₂e', async ({
  page,
}) => {
  await startFirstPlot(page);
  await page.keyboard.type('30\n20');
  for (const figure of [
    /^Biomass0\.459\st$/,
    /^Carbon0\.216\st$/,
    /^CO₂e0\.792\st$/,
    /^Wood densityDefault0\.5\st\/m³$/,
  ]) {
    await expect(text(page, figure)).toBeVisible();
  }
});

test('a tree costs its digits and two taps, with nothing scrolled', async ({ page }) => {
  await startFirstPlot(page);
  for (const name of ['Find a species', 'Add stem', '1', '0', 'Next tree'])
    await expect(button(page, name)).toBeInViewport({ ratio: 1 });
  await padKeys(page, '30.5');
  await tap(page, 'Go to Height');
  await padKeys(page, '21');
  await tap(page, 'Next tree');
  await expect(heading(page, 'Tree 2')).toBeVisible();
  await expect(field(page, 'DBH (cm)')).toBeFocused();
  await expect(button(page, /^Tree 1/)).toContainText('30.5 cm · 21.0 m');
});

test('typing 400 over a DBH of 30 leaves 30 stored, through a reload too', async ({ page }) => {
  await startFirstPlot(page);
  await recordTree(page, '30', '20');
  await tap(page, 'Back');
  await tap(page, /^Tree 1/);
  await padKeys(page, '40');
  await page.waitForTimeout(500);
  await page.reload();
  await expect(field(page, 'DBH (cm)')).toHaveValue('40');
  await tap(page, 'Back');
  await expect(button(page, /^Tree 1/)).toContainText('Half-typed30.0 cm');

  await tap(page, /^Tree 1/);
  await padKeys(page, '0');
  await tap(page, 'Next tree');
  await expect(page.getByRole('alert')).toHaveText('Must be from 1 to 300 cm. Stored: 30.0 cm');
});

test('a census by girth records stems and dead trees straight into its unit', async ({ page }) => {
  await page.goto('/');
  await createProject(page, { choices: ['Census', 'Girth', 'Merchantable only'] });
  await tap(page, 'Add tree');
  await field(page, 'Girth (cm)').fill('200');
  await field(page, 'Merch. height (m)').fill('15');
  await tap(page, 'Add stem');
  await heading(page, 'Tree 1, stem 2').waitFor();
  await tick(page, 'Dead');
  await recordTree(page, '100,5');
  await expect(heading(page, 'Tree 2')).toBeVisible();
  await tap(page, 'Back');
  await openTab(page, 'Results');
  // 2² / 4π × 15 × 0.7
  await expect(text(page, /^Merchantable bole volume3\.342\sm³± 0, full count$/)).toBeVisible();
  await expect(page.getByRole('row', { name: /^Dead trees/ })).toContainText('0.1 /ha');
});

test('a missing height withholds volume and leads to the tree', async ({ page }) => {
  await startFirstPlot(page);
  await recordTree(page, '30');
  await tap(page, 'Back');
  await heading(page, 'Plot P1').waitFor();
  await tap(page, 'Back');
  await tap(page, 'Add plot');
  await tick(page, 'No trees here');
  await tap(page, 'Back');
  await openTab(page, 'Results');
  await expect(text(page, '1 tree needs a height.')).toBeVisible();
  await tap(page, 'Show');
  await tap(page, /^Plot P1 · Tree 1/);
  await expect(field(page, 'Height (m)')).toBeFocused();
  await field(page, 'Height (m)').fill('20');
  await tap(page, 'Back');
  await heading(page, 'Every tree is finished').waitFor();
  await tap(page, 'Back');
  // The empty plot halves 14.14 m³/ha.
  await expect(text(page, '7.07 m³/ha')).toBeVisible();
});

test('strata are checked against the area, plots move, and deleting names what goes', async ({
  page,
}) => {
  await startFirstPlot(page);
  await recordTree(page, '30', '20');
  await recordTree(page, '31', '20');
  await tap(page, 'Previous tree');
  await heading(page, 'Tree 2').waitFor();
  await tap(page, 'Delete tree');
  await answer(page, 'Delete');
  await expect(heading(page, '1 tree')).toBeVisible();
  await tap(page, 'Back');

  await tap(page, 'Add stratum');
  await field(page, 'Area (ha)').fill('11');
  await tap(page, 'Done');
  await expect(page.getByRole('alert')).toContainText('11 ha, more than the project’s 10 ha');
  await field(page, 'Area (ha)').fill('4');
  await tap(page, 'Done');

  await tap(page, /^Plot P1/);
  await tap(page, 'Edit Plot P1');
  await tap(page, 'Stratum: Stratum 1');
  await answer(page, 'Stratum 2');
  await tap(page, 'Done');
  await tap(page, 'Back');
  await expect(text(page, '4 ha · 1 plot · 1 tree')).toBeVisible();
  await tap(page, 'Back');

  const card = await button(page, /^Test A/).boundingBox();
  await page.mouse.move(card.x + 250, card.y + 30);
  await page.mouse.down();
  await page.mouse.move(card.x + 60, card.y + 30, { steps: 12 });
  await page.mouse.up();
  await expect(page.getByRole('dialog')).toContainText('This deletes 1 tree');
  await answer(page, 'Delete');
  await expect(heading(page, 'No inventories yet')).toBeVisible();
});

test('a form asks before losing what was typed, and US units are remembered', async ({ page }) => {
  await page.goto('/settings');
  await tap(page, /^Units/);
  await answer(page, 'US (in, ft, ac)');
  await page.goto('/');
  await tap(page, 'Create project');
  await field(page, 'Total area (ac)').fill('25');
  await tap(page, 'Close');
  await answer(page, 'Keep editing');
  await expect(field(page, 'Total area (ac)')).toHaveValue('25');
  // Playwright's own goBack would wait for the navigation that the app holds up.
  const browser = await page.context().newCDPSession(page);
  const { entries, currentIndex } = await browser.send('Page.getNavigationHistory');
  await browser.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
  await answer(page, 'Discard');
  await expect(heading(page, 'No inventories yet')).toBeVisible();
});

test('a full disk is shown, keeps the tree on screen, and loses nothing', async ({
  profile,
  baseURL,
}) => {
  const page = await profile.start({ baseURL });
  await startFirstPlot(page);
  await recordTree(page, '21', '18');
  await page.waitForTimeout(500);
  const browser = await page.context().newCDPSession(page);
  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize: 1 });
  // An open file keeps the room that it was promised.
  await page.reload();
  await field(page, 'DBH (cm)').fill('22');
  await tap(page, 'Next tree');
  await expect(page.getByRole('alert')).toContainText('Not saved. The device’s storage is full');
  await expect(field(page, 'DBH (cm)')).toHaveValue('22');

  await browser.send('Storage.overrideQuotaForOrigin', { origin: baseURL });
  await tap(page, 'Next tree');
  await heading(page, 'Tree 3').waitFor();
  await page.goto('/');
  await expect(button(page, /^Test A/)).toContainText('2 trees');
});
