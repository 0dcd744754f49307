import { readFileSync } from 'node:fs';

import { chooseSpreadsheet, openTreeImport, reply } from '../../dev/browser/importTrees';
import { answer, button, field, heading, openTab, pick, tap, text } from '../../dev/browser/steps';
import { asWorkbook } from '../../dev/samples/tallyFile';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

const TALLY = Buffer.from(
  'Inventário\n\nTalhão;Parcela;Árvore;Espécie;DAP;Altura\nSão João;1;1;Pau-ção;300;20\nSão João;1;2;Pau-ção;?3;\nSão João;2;;;;\n',
  'latin1',
);

async function previewTally(page) {
  await reply(page, /In which unit is “DAP”/, 'mm');
  await pick(page, 'Total');
  await tap(page, 'See the preview');
  await heading(page, 'Preview').waitFor();
}

test('a tree list becomes a project, and importing it again doubles nothing', async ({ page }) => {
  await page.goto('/');
  await openTreeImport(page);
  await chooseSpreadsheet(page, 'empty.csv', '\n');
  await expect(text(page, 'The file is empty.')).toBeVisible();
  await expectAccessible(page);

  await chooseSpreadsheet(page, 'Fazenda.csv', TALLY);
  await tap(page, 'See the preview');
  await expect(text(page, 'Choose one. Most likely: mm')).toBeVisible();
  await expectAccessible(page);
  await previewTally(page);
  await expect(text(page, /^0\.071\sm²$/)).toBeVisible();
  await expect(text(page, 'Row 5')).toBeVisible();
  await expect(text(page, 'DAP “?3”: That is not a number.')).toBeVisible();
  await expectAccessible(page);

  await tap(page, 'Continue');
  await field(page, 'Area of São João (ha)').fill('10');
  await field(page, 'Plot size (m²)').fill('500');
  await tap(page, 'Import 1 tree');
  await expect(text(page, 'Choose one.')).toBeVisible();
  await pick(page, 'Some are missing');
  await field(page, 'Plots in São João').fill('4');
  await tap(page, 'Back');
  await tap(page, 'Continue');
  await expectAccessible(page);
  await tap(page, 'Import 1 tree');
  await openTab(page, 'Results');
  // 14.14 m³/ha in one plot of four.
  await expect(text(page, /^3\.53\sm³\/ha/).first()).toBeVisible();

  await tap(page, 'More for Fazenda');
  await answer(page, 'Import a tree list');
  await chooseSpreadsheet(page, 'Fazenda.csv', TALLY);
  await previewTally(page);
  await expect(text(page, '1 stem is in this project already.')).toBeVisible();
  await expect(button(page, 'Continue')).toBeDisabled();
});

test('a species list is imported, exported, and found unchanged', async ({ page }) => {
  const rows = [
    ['Especie', 'Densidad (kg/m³)'],
    ['Inga nova', 620],
    ['Inga mala', 9000],
    ['Inga parva', 500],
  ];
  await page.goto('/species-list');
  await chooseSpreadsheet(page, 'especies.xlsx', asWorkbook({ Hoja1: rows }));
  await tap(page, 'See the preview');
  await expect(text(page, /^0\.620\st\/m³$/)).toBeVisible();
  await expect(text(page, 'Row 3')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Import 2 species');
  await heading(page, 'Catalog').waitFor();

  await page.goto('/species-list');
  const download = page.waitForEvent('download');
  await tap(page, 'Export 2 own species');
  const exported = readFileSync(await (await download).path());
  await expectAccessible(page);
  await chooseSpreadsheet(page, 'mine.xlsx', exported);
  await tap(page, 'See the preview');
  await expect(text(page, 'There is nothing new to import.')).toBeVisible();
});
