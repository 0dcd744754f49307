import { readFileSync } from 'node:fs';

import { unzipSync } from 'fflate';

import { DESK } from '../../dev/browser/chromium';
import {
  chooseProjectFile,
  exportProjectFile,
  openProjectImport,
} from '../../dev/browser/importProject';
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
} from '../../dev/browser/steps';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

async function addOwnTeak(page, density) {
  await page.goto('/species/tectona-grandis');
  await tap(page, 'Copy and edit');
  await field(page, 'Scientific name').fill('Tectona nostra');
  await field(page, /^Wood density/).fill(density);
  await tap(page, 'Add to my species');
  await heading(page, 'Tectona nostra').waitFor();
}

async function figuresOn(page) {
  await openTab(page, 'Results');
  await page.getByRole('table', { name: 'Volume by product' }).waitFor();
  await page.getByRole('table', { name: 'By plot' }).waitFor();
  return page.getByRole('table').allTextContents();
}

const entriesOf = (path) =>
  Object.entries(unzipSync(readFileSync(path))).map(([name, bytes]) => [
    name,
    Buffer.from(bytes).toString('latin1'),
  ]);

test('a project goes from a phone to a desktop with other products and species, and back', async ({
  page: phone,
  profile,
  baseURL,
}) => {
  await phone.context().grantPermissions(['camera']);
  await addOwnTeak(phone, '0.65');
  await startFirstPlot(phone);
  await tap(phone, 'Find a species');
  await field(phone, 'Find a species').fill('nostra');
  await tap(phone, /^Tectona nostra/);
  await recordTree(phone, '30', '20');
  await recordTree(phone, '42.5', '26');
  await tap(phone, 'Back');
  await heading(phone, 'Plot P1').waitFor();
  await tap(phone, 'Take photo');
  await phone.locator('video').waitFor();
  await tap(phone, 'Take photo');
  await button(phone, /^Photo:/).waitFor();
  await tap(phone, 'Done');
  await tap(phone, 'Back');
  const inTheField = await figuresOn(phone);
  await openTab(phone, 'Export');
  const outward = await exportProjectFile(phone);

  const desktop = await profile.start({ baseURL, viewport: DESK });
  await addOwnTeak(desktop, '0.4');
  await desktop.goto('/products');
  await tap(desktop, /^Sawlog/);
  await tap(desktop, 'Delete product');
  await answer(desktop, 'Delete');
  await heading(desktop, 'Cutting order').waitFor();
  await desktop.goto('/import-project');
  await chooseProjectFile(desktop, outward);
  expect(await figuresOn(desktop)).toEqual(inTheField);
  expect(inTheField.join()).toMatch(/Sawlog/);
  await openTab(desktop, 'Export');
  expect(entriesOf(await exportProjectFile(desktop))).toEqual(entriesOf(outward));
  expect(entriesOf(outward)[1][1]).toMatch(/^\xff\xd8/);

  await openTab(desktop, 'Units');
  await tap(desktop, /^Plot P1/);
  await expect(button(desktop, /^Photo:/).locator('img')).toHaveJSProperty('naturalWidth', 256);
  await field(desktop, 'DBH, Tree 1').fill('36');
  await tap(desktop, 'Back');
  await expect.poll(() => figuresOn(desktop)).not.toEqual(inTheField);
  const atTheDesk = await figuresOn(desktop);
  await openTab(desktop, 'Export');
  const homeward = await exportProjectFile(desktop);
  await openTab(desktop, 'Catalog');
  await field(desktop, 'Find a species').fill('nostra');
  await expect(button(desktop, /^Tectona nostra/)).toHaveCount(2);

  await tap(phone, 'Back');
  await openProjectImport(phone);
  await chooseProjectFile(phone, homeward);
  await expect(phone.getByRole('group', { name: 'On this device' })).toContainText(/2 treesEdited/);
  await expect(phone.getByRole('group', { name: 'In the file' })).toContainText('Edited later');
  await expectAccessible(phone);
  await tap(phone, 'Replace');
  await answer(phone, 'Replace');
  expect(await figuresOn(phone)).toEqual(atTheDesk);
});

test('a foreign file is refused, and then the sample gives results, a map and a report', async ({
  page,
}) => {
  await page.goto('/import-project');
  await chooseProjectFile(page, 'package.json');
  await expect(page.getByRole('alert')).toHaveText('This is not a Stemtally project file.');
  await expectAccessible(page);

  await chooseProjectFile(page, 'dev/samples/cedar-creek.stemtally');
  expect((await figuresOn(page)).join()).toMatch(/Pseudotsuga menziesii/);
  const id = new URL(page.url()).pathname.split('/').pop();
  await page.goto('/map');
  await expect(page.locator('.leaflet-marker-icon').first()).toBeVisible();
  await page.goto(`/report-preview?project=${id}`);
  await expect(text(page.frameLocator('iframe'), 'A sample landowner').first()).toBeVisible();
});
