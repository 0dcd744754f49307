import { DESK } from '../../dev/browser/chromium';
import { importProject } from '../../dev/browser/importProject';
import { button, field, heading, tap, text } from '../../dev/browser/steps';
import { ProjectBuilder } from '../../dev/samples/projectBuilder';
import { syntheticProject } from '../../dev/samples/syntheticProject';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

test.use({ viewport: DESK });

const row = (page, number) =>
  page.getByRole('row').filter({ has: field(page, `DBH, Tree ${number}`) });

async function press(page, ...keys) {
  for (const key of keys) await page.keyboard.press(key);
}

/** Three trees of 30 cm and 20 m, the first with a taper point at 12 m, and a draft. */
async function openSmallPlot(page) {
  const builder = new ProjectBuilder();
  const plot = builder.plot(builder.unit());
  const [first] = [1, 2, 3].map(() =>
    builder.tree(plot, { dbhCm: 30, heightM: 20, notes: 'Scar\nLean' }),
  );
  builder.taper(first, [[12, 17]]);
  builder.tree(plot, { heightM: 20 });
  await importProject(page, builder.data);
  await tap(page, /^Plot P1/);
}

test('trees are edited from the keyboard, and Tree entry shows the same', async ({ page }) => {
  await openSmallPlot(page);
  await expect(row(page, 4)).toContainText('Draft');
  await expectAccessible(page);

  await field(page, 'DBH, Tree 1').click();
  await page.keyboard.type('40\n31,5\n\n25\n');
  await expect(heading(page, '4 trees')).toBeVisible();
  await expect(row(page, 1)).toContainText('1.257');
  await press(
    page,
    'ArrowUp',
    'ArrowUp',
    'ArrowRight',
    '2',
    '2',
    'Tab',
    '1',
    '5',
    'Tab',
    '2',
    'Tab',
    'Space',
  );
  await press(page, 'ArrowRight', 'End', 's', 'ArrowRight', 'Enter');

  await expect(heading(page, 'Tree 2')).toBeVisible();
  await expect(field(page, 'DBH (cm)')).toHaveValue('31.5');
  await expect(field(page, 'Height (m)')).toHaveValue('22');
  await expect(field(page, 'Merchantable height (m)')).toHaveValue('15');
  await expect(field(page, 'Notes')).toHaveValue('Scar\nLeans');
  await expect(page.getByRole('checkbox', { name: 'Quality 2' })).toBeChecked();
  await field(page, 'DBH (cm)').fill('33');
  await tap(page, 'Back');
  await expect(field(page, 'DBH, Tree 2')).toHaveValue('33');
  await expect(row(page, 2)).toContainText('Dead');
  await expect(button(page, 'Open, Tree 2')).toBeFocused();

  await field(page, 'DBH, Tree 3').click();
  await press(page, 'ArrowLeft', 'Enter');
  await field(page, 'Find a species').fill('pinus taeda');
  await button(page, /^Pinus taeda/)
    .first()
    .click();
  await expect(button(page, 'Species, Tree 3: Pinus taeda')).toBeFocused();
  await press(page, 'ArrowRight', '3', '5');
  await page.goBack();
  await tap(page, /^Plot P1/);
  await field(page, 'DBH, Tree 3').waitFor();
  await page.reload();
  await expect(field(page, 'DBH, Tree 3')).toHaveValue('35');
  await expect(button(page, 'Species, Tree 3: Pinus taeda')).toBeVisible();
});

test('what Tree entry refuses the table refuses, and the stored value stays', async ({ page }) => {
  await openSmallPlot(page);
  for (const [label, typed, reason, stored] of [
    ['DBH', '400', 'Must be from 1 to 300 cm.', '30'],
    ['DBH', '3o', 'That is not a number.', '30'],
    ['Height', '11', 'Cannot be below the highest taper point, 12 m.', '20'],
    ['Merchantable height', '21', 'Cannot be above the total height, 20 m.', ''],
    ['Tree number', '3', 'There is already a tree 3 here.', '1'],
  ]) {
    const cell = field(page, `${label}, Tree 1`);
    await field(page, 'Notes, Tree 1').click();
    await cell.click();
    await page.keyboard.type(`${typed}\n`);
    await expect(page.getByRole('alert')).toContainText(`Tree 1 · ${label}: ${reason}`);
    await expect(cell).toBeFocused();
    await press(page, 'Escape');
    await expect(cell).toHaveValue(stored);
  }

  await field(page, 'DBH, Tree 2').click();
  await press(page, '4', '0', '0', 'Tab');
  await tap(page, 'Open, Tree 3');
  await heading(page, 'Tree 3').waitFor();
  await tap(page, 'Back');
  await heading(page, '3 trees').waitFor();
  await page.reload();
  await expect(field(page, 'DBH, Tree 2')).toHaveValue('400');
  await expect(row(page, 2)).toContainText(/Half-typed.*0\.707/);
});

test('a long table draws only the rows in sight, and reaches any tree', async ({ page }) => {
  await importProject(page, syntheticProject({ trees: 3000, plots: 0, units: 1 }));
  await tap(page, /^Unit 1/);
  await expect(page.getByPlaceholder(/^≈\d/).first()).toBeVisible();
  await field(page, 'Find a tree by number').fill('3001');
  await press(page, 'Enter');
  await expect(text(page, 'No tree here has that number.')).toBeVisible();
  await field(page, 'Find a tree by number').fill('1500');
  for (const [key, number] of [
    ['Enter', 1500],
    ['PageDown', 1510],
    ['Control+End', 3000],
    ['ArrowDown', 3000],
    ['Control+Home', 1],
  ]) {
    await press(page, key);
    await expect(field(page, `DBH, Tree ${number}`)).toBeFocused();
    await expect(field(page, `DBH, Tree ${number}`)).toBeInViewport();
  }
  expect(await page.getByRole('row').count()).toBeLessThan(60);
});
