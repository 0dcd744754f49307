import { importProject } from '../../dev/browser/importProject';
import { answer, button, field, heading, openTab, tap, text } from '../../dev/browser/steps';
import { ProjectBuilder } from '../../dev/samples/projectBuilder';
import { startTileServer } from '../../dev/tileServer';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

/** P1 is measured. P2 and P3 are planned, 2 km from it and 55 m from each other. */
async function openMap(page) {
  const builder = new ProjectBuilder();
  const unit = builder.unit();
  builder.tree(builder.plot(unit, { lat: 48.02, lon: 8 }), { dbhCm: 30 });
  builder.plot(unit, { lat: 48, lon: 8 });
  builder.plot(unit, { lat: 48.0005, lon: 8 });
  await importProject(page, builder.data);
  await tap(page, /map/);
  await button(page, 'Plot P1, measured').waitFor();
}

const shownTiles = (page) =>
  page
    .locator('.leaflet-tile img')
    .evaluateAll((all) => all.filter((image) => image.naturalWidth > 0).length);

test('a group opens out, and a marker opens its plot', async ({ page }) => {
  await openMap(page);
  await expectAccessible(page);
  await tap(page, '2 places');
  await tap(page, 'Plot P3, planned');
  await heading(page, 'Plot P3').waitFor();
  await tap(page, 'Back');
  await expect(button(page, 'Plot P2, planned')).toBeInViewport();
  await tap(page, 'Show everything');
  await button(page, 'Plot P1, measured').press('Enter');
  await expect(heading(page, 'Plot P1')).toBeVisible();
});

test('field points are added by a long press or the button, edited and deleted', async ({
  page,
}) => {
  const label = '<img src=x> Gate';
  await openMap(page);
  await page.mouse.click(40, 300, { delay: 900 });
  await field(page, 'Label').fill(label);
  await tap(page, 'Add point');
  await expect(button(page, label)).toHaveText(label);
  const { x, y } = await button(page, label).boundingBox();
  expect(Math.hypot(x + 24 - 40, y + 24 - 300)).toBeLessThan(3);

  await tap(page, label);
  await field(page, 'Label').fill('Ford');
  await expectAccessible(page);
  await tap(page, 'Done');
  await tap(page, 'Ford');
  await tap(page, 'Delete point');
  await answer(page, 'Delete');

  await tap(page, 'Add point');
  await tap(page, 'Map centre');

  await tap(page, 'Add point');
  expect((await button(page, 'Point 1').boundingBox()).x + 24).toBeCloseTo(180, -0.7);
  await expect(button(page, 'Ford')).toHaveCount(0);
});

test('cached tiles outlive their server, and with none there is the grid', async ({ page }) => {
  const server = await startTileServer();
  try {
    await openMap(page);
    await openTab(page, 'Settings');
    await tap(page, /^Tile server/);
    await field(page, 'Address').fill(server.address);
    await field(page, 'Attribution').fill('© <b>Forest Service</b>');
    await expectAccessible(page);
    await tap(page, 'Done');
    await openTab(page, 'Map');
    await expect(text(page, '© <b>Forest Service</b>')).toBeVisible();
    await expect.poll(() => shownTiles(page)).toBeGreaterThanOrEqual(4);

    await tap(page, '2 places');
    await tap(page, 'Save this area');
    await answer(page, 'Download');
    await text(page, 'This area is saved for offline use').waitFor();
    expect(server.requests).toContain('0/0/0');
  } finally {
    await server.stop();
  }

  await page.reload();
  await expect.poll(() => shownTiles(page)).toBeGreaterThanOrEqual(4);

  await openTab(page, 'Settings');
  // One request checked the address; each of the others fetched a tile, once.
  await expect(text(page, `${server.requests.length - 1} tiles`)).toBeVisible();
  await tap(page, 'Clear saved maps');
  await answer(page, 'Delete');
  await text(page, /^0 tiles/).waitFor();
  await openTab(page, 'Map');
  await expect(page.locator('.grid .leaflet-tile').first()).toHaveCSS(
    'background-image',
    /gradient/,
  );
  await expect.poll(() => shownTiles(page)).toBe(0);
  await tap(page, 'Plot P1, measured');
  await expect(heading(page, 'Plot P1')).toBeVisible();
});
