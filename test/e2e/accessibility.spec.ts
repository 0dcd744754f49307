import {
  answer,
  createProject,
  heading,
  openTab,
  recordTree,
  startFirstPlot,
  tap,
  text,
  tick,
} from '../../dev/browser/steps';
import { expectAccessible } from './support/accessibility';
import { test } from './support/test';

async function check(page, title) {
  await heading(page, title).first().waitFor();
  await expectAccessible(page);
}

test('projects, their forms and settings are accessible', async ({ page }) => {
  await page.goto('/');
  await check(page, 'No inventories yet');
  await createProject(page);
  await tap(page, 'More for Test A');
  await check(page, 'Test A');
  await answer(page, 'Edit project');
  await check(page, 'Edit project');
  await tap(page, 'Close');
  await tap(page, 'Add stratum');
  await check(page, 'Add stratum');
  await page.goto('/');
  await text(page, '0 trees').waitFor();
  await check(page, 'Projects');
  await openTab(page, 'Settings');
  await check(page, 'Settings');
  await tap(page, /^Products/);
  await check(page, 'Cutting order');
  await tap(page, /^Sawlog/);
  await check(page, 'Edit Sawlog');
  await page.goto('/nowhere');
  await check(page, 'Nothing here');
});

test('recording and results are accessible', async ({ page }) => {
  await startFirstPlot(page);
  await recordTree(page, '30', '20');
  await page.keyboard.type('41\n25');
  await check(page, 'Tree 2');
  await tap(page, 'Taper and logs');
  await check(page, 'Logs');
  await tap(page, 'Back');
  await tap(page, 'Back');
  await check(page, '2 trees');
  await tick(page, 'Pilot plot');
  await tap(page, 'Edit Plot P1');
  await check(page, 'Edit Plot P1');
  await tap(page, 'Close');
  await tap(page, 'Back');
  await tap(page, 'Add plot');
  await tick(page, 'No trees here');
  await tap(page, 'Back');
  await check(page, 'Stratum 1');
  await openTab(page, 'Pre-sampling');
  await tick(page, 'Plot P2');
  await check(page, 'Plots by stratum');
  await openTab(page, 'Results');
  await check(page, 'By plot');
});
