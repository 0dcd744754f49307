import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { DESK } from '../../dev/browser/chromium';
import { serveWebBuild } from '../../dev/browser/site';
import {
  button,
  createProject,
  field,
  heading,
  recordTree,
  startFirstPlot,
  tap,
  text,
} from '../../dev/browser/steps';
import { expectAccessible } from './support/accessibility';
import { expect, test } from './support/test';

test.use({ viewport: DESK });

const keptOffline = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

test('it can be installed, and carries on after a restart with the server stopped', async ({
  profile,
}) => {
  const site = await serveWebBuild();
  const options = { baseURL: site.url, viewport: DESK };
  try {
    const online = await profile.start(options);
    await startFirstPlot(online);
    await recordTree(online, '30', '20');
    await keptOffline(online);
    const devTools = await online.context().newCDPSession(online);
    expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({
      installabilityErrors: [],
    });
    await devTools.send('Network.clearBrowserCache');
    await profile.stop();
  } finally {
    await site.stop();
  }

  const page = await profile.start(options);
  await page.goto('/');
  await tap(page, /^Test A.*1 tree/);
  await tap(page, /^Plot P1/);
  await tap(page, 'Add tree');
  await heading(page, 'Tree 2').waitFor();
  await recordTree(page, '41.5');
  await tap(page, 'Back');
  await heading(page, '2 trees').waitFor();
  await page.reload();
  await expect(field(page, 'DBH, Tree 2')).toHaveValue('41.5');

  await page.goto('/catalog');
  await field(page, 'Find a species').fill('pinus radiata');
  await expect(button(page, /^Pinus radiata/).first()).toBeVisible();
  await expect(page.goto('/oauth/authorize')).rejects.toThrow('ERR_CONNECTION_REFUSED');
});

test('an update leaves typing alone, and runs from the next start', async ({ page }, testInfo) => {
  const folder = testInfo.outputPath('site');
  cpSync('dist/web', folder, { recursive: true });
  const rewrite = (file, old, replacement) =>
    writeFileSync(
      join(folder, file),
      readFileSync(join(folder, file), 'utf8').replace(old, replacement),
    );
  const site = await serveWebBuild(folder);
  try {
    await page.goto(`${site.url}/project-form`);
    await field(page, 'Name').pressSequentially('North ');
    await keptOffline(page);

    rewrite('index.html', '<body', '<body data-release="next"');
    rewrite('sw.js', /(index\.html",\s*"?revision"?:\s*")/, '$1next');
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect(text(page, 'An update is ready')).toBeVisible();
    await page.keyboard.type('block');
    await expect(field(page, 'Name')).toHaveValue('North block');
    await expect(page.locator('body')).not.toHaveAttribute('data-release');
    await field(page, /^Total area/).fill('10');
    await tap(page, 'Create project');
    await heading(page, 'North block').waitFor();

    await page.reload();
    await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
    await expect(heading(page, 'North block')).toBeVisible();
  } finally {
    await site.stop();
  }
});

test('a second tab waits, and takes over when the first one closes', async ({ page, context }) => {
  await startFirstPlot(page);
  await recordTree(page, '30', '20');
  const second = await context.newPage();
  await second.goto('/');
  await expect(heading(second, 'Stemtally is open elsewhere')).toBeVisible();
  await expectAccessible(second);

  await page.bringToFront();
  await recordTree(page, '32', '21');
  await page.close();
  await expect(button(second, /^Test A/)).toContainText('2 trees');
});

test('a page that is slow to let go of the database is waited for', async ({ page, context }) => {
  // As after a reload in mid-statement, this page has the file and no longer the lock.
  await page.addInitScript(() => (navigator.locks.request = (_name, _options, hold) => hold({})));
  await page.goto('/');
  await createProject(page);
  const next = await context.newPage();
  await next.goto('/');
  await next.waitForEvent('load');
  await page.close();
  await expect(button(next, /^Test A/)).toBeVisible();
});

test('it asks the browser to keep its data', async ({ page }) => {
  await page.addInitScript(() => {
    navigator.storage.persist = async () => !(window.askedToPersist = true);
  });
  await page.goto('/');
  await heading(page, 'No inventories yet').waitFor();
  expect(await page.evaluate(() => window.askedToPersist)).toBe(true);
});

test('a browser without the storage it needs is told so', async ({ page }) => {
  await page.addInitScript(() => delete Navigator.prototype.locks);
  await page.goto('/');
  await expect(text(page, 'Open Stemtally at an https address')).toBeVisible();
});
