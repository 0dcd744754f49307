import { backUp, signIn, startRestore } from '../../dev/browser/backupSteps';
import { DESK, PHONE } from '../../dev/browser/chromium';
import {
  answer,
  button,
  createProject,
  field,
  heading,
  openTab,
  recordTree,
  tap,
  text,
  tick,
} from '../../dev/browser/steps';
import { expect, testWithServer as test } from './support/test';

async function chooseSpecies(page, typed, name) {
  await tap(page, 'Find a species');
  await field(page, 'Find a species').fill(typed);
  await button(page, name).first().click();
}

/** Fifteen trees of 30 cm, all of one height. */
async function measurePlot(page, stratum, height, { pilot = false, first = async () => {} } = {}) {
  await tap(page, 'Add plot');
  await answer(page, stratum);
  if (pilot) await tick(page, 'Pilot plot');
  await tap(page, 'Add tree');
  await heading(page, 'Tree 1').waitFor();
  await first();
  while (!(await heading(page, 'Tree 16').isVisible())) await recordTree(page, '30,0', height);
  await tap(page, 'Back');
  await heading(page, '15 trees').waitFor();
  await tap(page, 'Back');
}

async function makeMistakes(page) {
  await chooseSpecies(page, 'pin rad', /^Pinus radiata/);
  await field(page, 'DBH (cm)').fill('3O');
  await tap(page, 'Next tree');
  await expect(page.getByRole('alert')).toHaveText('That is not a number.');
  await recordTree(page, '30', '2');
  await tap(page, /^Tree 1 .*Check height/);
  await heading(page, 'Tree 1').waitFor();
  await field(page, 'Height (m)').fill('20');

  await tap(page, 'Taper and logs');
  await field(page, /^Height of the new point/).fill('8');
  await page.keyboard.type('\n22\n');
  await text(page, 'From the measured points').waitFor();
  await tap(page, 'Back');
  await tap(page, 'Take photo');
  await page.locator('video').waitFor();
  await tap(page, 'Take photo');
  await button(page, /^Photo:/).waitFor();
  await tap(page, 'Done');
  await tap(page, 'Next tree');
  await heading(page, 'Tree 2').waitFor();
}

for (const [size, viewport] of Object.entries({ phone: PHONE, desk: DESK })) {
  test.describe(`on a ${size}`, () => {
    test.use({ viewport, permissions: ['camera'] });

    test('a cruise goes from pilot plots to exports, backup and restore', async ({
      page,
      site,
      email,
    }) => {
      test.slow();
      await page.goto('/');
      await createProject(page, { name: 'Ridge' });
      await tap(page, 'More for Ridge');
      await answer(page, 'Edit project');
      await tick(page, 'Use this form factor for every species');
      await tap(page, 'Done');
      await tap(page, 'Add stratum');
      await field(page, 'Area (ha)').fill('4');
      await tap(page, 'Done');

      await measurePlot(page, 'Stratum 1', '20', { pilot: true, first: () => makeMistakes(page) });
      await measurePlot(page, 'Stratum 1', '24', { pilot: true });
      await measurePlot(page, 'Stratum 2', '16', { pilot: true });
      await measurePlot(page, 'Stratum 2', '18');
      // Heights of 20, 24 and 16 m are in the proportion 100 : 120 : 80.
      await openTab(page, 'Pre-sampling');
      await expect(text(page, '13 plots still to measure.')).toBeVisible();
      // 300 trees/ha × 0.070686 m² × 0.5 × (22 m × 6 ha + 17 m × 4 ha)
      const total = text(page, /^Total volume2,120\.6\sm³±[^T]*$/);
      await openTab(page, 'Results');
      await expect(total).toBeVisible();

      await openTab(page, 'Export');
      await tap(page, 'Export workbook');
      const download = page.waitForEvent('download');
      await tap(page, 'Download workbook');
      expect((await download).suggestedFilename()).toMatch(/^Ridge .*\.xlsx$/);
      await tap(page, 'Close');
      await tap(page, 'Export report');
      await tap(page, 'Preview report');
      await expect(page.frameLocator('[title="Report preview"]').locator('body')).toContainText(
        '2,120.6 m³',
      );

      await page.goto('/');
      await signIn(page, site.inbox, email);
      await backUp(page);
      await openTab(page, 'Projects');
      await tap(page, 'More for Ridge');
      await answer(page, 'Delete project');
      await answer(page, 'Delete');
      await startRestore(page, 'Ridge');
      await openTab(page, 'Results');
      await expect(total).toBeVisible();
    });

    test('a census is recorded and read in US units', async ({ page }) => {
      await page.goto('/settings');
      await tap(page, /^Units/);
      await answer(page, /^US/);
      await openTab(page, 'Projects');
      await createProject(page, { area: '2', choices: ['Census'] });
      await tap(page, 'Add tree');
      await heading(page, 'Tree 1').waitFor();
      await recordTree(page, '24', '100');
      await recordTree(page, '12', '80');
      await tap(page, 'Back');
      await openTab(page, 'Results');
      // 0.5 × (π ft² × 100 ft + π/4 ft² × 80 ft) = 60π ft³, on 2 acres
      await expect(page.getByRole('row', { name: /^Volume \d/ })).toContainText(
        /94\.2\sft³\/ac.*188\.5\sft³/,
      );
    });
  });
}
