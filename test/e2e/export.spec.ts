import ExcelJS from 'exceljs';
import { extractText, getDocumentProxy } from 'unpdf';

import { importProject } from '../../dev/browser/importProject';
import { answer, button, field, openTab, pick, tap, text, tick } from '../../dev/browser/steps';
import { syntheticProject } from '../../dev/samples/syntheticProject';
import { sampleProject, TREE_M3 } from '../export/sample';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

/** A headless browser has no print dialog, so the page that asks for one is printed by Chromium itself. */
async function printToPdf(page) {
  const attached = page.waitForEvent('frameattached');
  await tap(page, 'Print or save as PDF');
  const frame = await attached;
  await expect.poll(() => page.evaluate(() => window.printed)).toBeTruthy();

  const paper = await page.context().newPage();
  await paper.setContent(await frame.content());
  const pdf = await getDocumentProxy(new Uint8Array(await paper.pdf({ preferCSSPageSize: true })));
  const [, , width, height] = (await pdf.getPage(1)).view.map(Math.round);
  const pages = (await extractText(pdf)).text.map((words) => words.replace(/\s+/g, ' '));
  return { pages, width, height, name: await page.evaluate(() => window.printed) };
}

async function chooseLogo(page, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose a logo');
  await (await chooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
}

test.beforeEach(({ page }) =>
  page.addInitScript(() => {
    const noteAnyPrint = ({ target }) => {
      const view = target.contentWindow;
      if (view) view.print = () => (window.printed = view.document.title);
    };
    document.addEventListener('load', noteAnyPrint, true);
  }),
);

test('acceptance 10: the report prints to a PDF with the project’s name and results', async ({
  page,
}) => {
  const { data } = sampleProject({ name: '<b>Ñandú & Co' });
  await page.goto('/');
  await page.setViewportSize({ width: 1280, height: 800 });
  const picture = await page.screenshot({ type: 'jpeg' });
  await importProject(page, data, new Map(data.photos.map(({ id }) => [id, picture])));
  await openTab(page, 'Export');
  await tap(page, 'Export report');

  await tap(page, /^Report details/);
  await field(page, 'Client').fill('Aserradero Sur');
  await chooseLogo(page, Buffer.from('no picture'));
  await expect(text(page, /Choose a PNG or JPEG/)).toBeVisible();
  await answer(page, 'Close');
  await chooseLogo(page, picture);
  await button(page, 'Remove the logo').waitFor();
  await expectAccessible(page);
  await tap(page, 'Done');
  await pick(page, 'A4');
  await tap(page, 'Preview report');

  const preview = page.frameLocator('[title="Report preview"]');
  await expect(preview.getByAltText('Logo')).toHaveJSProperty('naturalWidth', 400);
  await expect(preview.getByAltText(/Plot 007/)).toHaveJSProperty('naturalWidth', 800);
  await expectAccessible(page);

  const { pages, ...pdf } = await printToPdf(page);
  expect(pdf).toEqual({
    width: 595,
    height: 842,
    name: expect.stringMatching(/^b Ñandú & Co [\d-]{10}$/),
  });
  expect(pages[0]).toContain('<b>Ñandú & Co');
  expect(pages[0]).toContain('Aserradero Sur');
  expect(pages[1]).toContain('22.62 43.44 226.19 434.39 192.0');
  expect(pages[1]).toContain('Target not met');
});

test('a long list has its header and a number on every page, and no table is too wide', async ({
  page,
}) => {
  const data = syntheticProject({ trees: 200, plots: 10 });
  data.units[0].name = 'W'.repeat(60);
  await importProject(page, data);
  await page.goto(`/export-report?project=${data.project.id}`);
  await tick(page, 'Tree list');
  await expectAccessible(page);
  await tap(page, 'Preview report');
  await button(page, 'Print or save as PDF').waitFor();
  await page.reload();

  const tables = page.frameLocator('[title="Report preview"]').locator('table');
  await tables.last().waitFor();
  const overhangs = await tables.evaluateAll((all) =>
    all.map((one) => one.offsetWidth - one.parentElement.offsetWidth),
  );
  expect(Math.max(...overhangs)).toBeLessThanOrEqual(1);

  const { pages, width } = await printToPdf(page);
  expect(width).toBe(612);
  for (const back of [1, 2, 3]) {
    expect(pages.at(-back)).toContain('Species');
    expect(pages.at(-back)).toContain(`${pages.length - back + 1} / ${pages.length}`);
  }
});

test('the workbook downloads with the chosen units and sheets, which are remembered', async ({
  page,
}) => {
  await importProject(page, { ...sampleProject().data, photos: [] });
  await openTab(page, 'Export');
  await button(page, 'Export workbook').waitFor();
  await expectAccessible(page);
  await tap(page, 'Export workbook');
  await pick(page, 'Only some');
  await tick(page, 'North');
  await expect(button(page, 'Download workbook')).toBeDisabled();
  await tick(page, 'South');
  await tick(page, 'Methods');
  await expectAccessible(page);
  await page.reload();

  async function download() {
    const downloading = page.waitForEvent('download');
    await tap(page, 'Download workbook');
    const file = await downloading;
    return {
      name: file.suggestedFilename(),
      book: await new ExcelJS.Workbook().xlsx.readFile(await file.path()),
    };
  }
  const volumeIn = ({ book }) =>
    book
      .getWorksheet('Summary')
      .getSheetValues()
      .find((row) => row?.[1] === 'Volume (m³)')[2];

  const full = await download();
  expect(full.name).toMatch(/^Test A [\d-]{10}\.xlsx$/);
  expect(volumeIn(full)).toBeCloseTo(20 * TREE_M3, 9);
  expect(full.book.getWorksheet('Methods')).toBeUndefined();

  await pick(page, 'Audit workbook');
  const audit = await download();
  expect(audit.name).toMatch(/ audit\.xlsx$/);
  expect(volumeIn(audit)).toEqual({ formula: expect.any(String), result: volumeIn(full) });
});
