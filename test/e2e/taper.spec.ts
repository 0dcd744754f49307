import {
  answer,
  createProject,
  field,
  heading,
  openTab,
  startFirstPlot,
  tap,
  text,
} from '../../dev/browser/steps';
import { expect, test } from './support/test';

async function addPoint(page, height, diameter) {
  await field(page, /^Height of the new point/).fill(height);
  await page.keyboard.press('Enter');
  await field(page, /^Diameter of the new point/).fill(diameter);
  await page.keyboard.press('Enter');
}

test('acceptance 9: a 20 cm, 4 m product gives only logs whose small end is at least 20 cm', async ({
  page,
}) => {
  await page.goto('/products');
  for (const name of [/^Sawlog/, /^Pulpwood/]) {
    await tap(page, name);
    await tap(page, 'Delete product');
    await answer(page, 'Delete');
  }
  await tap(page, 'Add product');
  await field(page, 'Name').fill('Saw 20');
  await field(page, /^Minimum small-end/).fill('20');
  await field(page, /^Log length 1/).fill('4');
  await tap(page, 'Done');
  await heading(page, 'Products').waitFor();

  await startFirstPlot(page);
  await page.keyboard.type('30\n20');
  await tap(page, 'Taper and logs');
  for (const [height, diameter] of [
    ['8,3', '22'],
    ['0.3', '34'],
    ['12.3', '17'],
    ['4.3', '27'],
  ])
    await addPoint(page, height, diameter);

  // Smalian: 4 × π/4 × (0.34² + 0.27²) / 2, and the same for 0.27 and 0.22.
  await expect(text(page, /^1\. Saw 20.*small end 27\.0\scm0\.296\sm³$/)).toBeVisible();
  await expect(text(page, /^2\. Saw 20.*small end 22\.0\scm0\.191\sm³$/)).toBeVisible();
  await expect(text(page, /small end/)).toHaveCount(2);
  await expect(text(page, 'The stem above 8.3 m')).toBeVisible();
});

test('impossible points and heights get a message', async ({ page }) => {
  await startFirstPlot(page);
  await page.keyboard.type('30\n20');
  await tap(page, 'Taper and logs');
  await addPoint(page, '12', '17');
  for (const [height, diameter, message] of [
    ['12', '16', 'There is already a point at 12 m.'],
    ['21', '5', 'That is above the tree’s height of 20 m.'],
    ['5', '-3', 'Must be from 0 to 600 cm.'],
  ]) {
    await addPoint(page, height, diameter);
    await expect(text(page, message)).toBeVisible();
  }
  await addPoint(page, '5', '26');
  await expect(field(page, /^Height of point/)).toHaveCount(2);
  await tap(page, 'Back');
  await field(page, 'Height (m)').fill('11');
  await tap(page, 'Next tree');
  await expect(page.getByRole('alert')).toContainText(
    'Cannot be below the highest taper point, 12 m.',
  );
});

test('only the project last worked on starts out following a product change', async ({ page }) => {
  await startFirstPlot(page);
  await page.keyboard.type('30\n20\n');
  await heading(page, 'Tree 2').waitFor();
  await page.goto('/');
  await createProject(page, { name: 'Current' });
  await page.goto('/products');
  await tap(page, 'Cut Pulpwood earlier');
  await expect(page.getByRole('checkbox', { name: 'Current' })).toBeChecked();
  await expect(page.getByRole('checkbox', { name: 'Test A' })).not.toBeChecked();
  await answer(page, 'Update ticked projects');

  await page.goto('/');
  await tap(page, /^Test A/);
  await openTab(page, 'Results');
  const firstProduct = page
    .getByRole('table', { name: 'Volume by product' })
    .getByRole('row')
    .nth(1);
  await expect(firstProduct).toContainText('Sawlog');
  await tap(page, 'Use those in Settings');
  await answer(page, 'Use those in Settings');
  await expect(firstProduct).toContainText('Pulpwood');
});
