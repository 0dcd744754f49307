import { readFile } from 'node:fs/promises';

import { unzipSync } from 'fflate';

import { backUp, openSignIn, signIn, startRestore } from '../../dev/browser/backupSteps';
import { importProject } from '../../dev/browser/importProject';
import {
  answer,
  button,
  field,
  heading,
  openTab,
  recordTree,
  tap,
  text,
  tick,
} from '../../dev/browser/steps';
import { photographed } from '../../dev/samples/photographed';
import { expectAccessible } from './support/accessibility';
import { expect, testWithServer as test } from './support/test';

/** A project of 12 trees with two photos, on a device that is signed in. */
async function startWithProject(page, { inbox }, email) {
  const shot = (width) =>
    page.screenshot({ type: 'jpeg', clip: { x: 0, y: 0, width, height: 90 } });
  const project = photographed('North block', 12, [await shot(120), await shot(160)]);
  await importProject(page, project.bundle, project.pictures);
  await page.goto('/');
  await expect(text(page, 'Not backed up')).toBeVisible();
  await signIn(page, inbox, email);
  return project;
}

async function addTree(page, { plots }) {
  await page.goto(`/plot/${plots[0].id}`);
  await tap(page, 'Add tree');
  await heading(page, /^Tree \d+$/).waitFor();
  await recordTree(page, '30', '20');
  await page.goto('/');
}

async function exportedFiles(page) {
  await openTab(page, 'Export');
  const download = page.waitForEvent('download');
  await tap(page, 'Export project file');
  return unzipSync(await readFile(await (await download).path()));
}

async function expectCard(page, words) {
  await openTab(page, 'Projects');
  await expect(button(page, /^North block \d/)).toContainText(words);
}

test('acceptance 11: a deleted project is restored with its trees and photos', async ({
  page,
  site,
  email,
}) => {
  const { bundle, pictures } = await startWithProject(page, site, email);
  await backUp(page);
  await expect(text(page, /^Last backup: /)).toBeVisible();
  await expectAccessible(page);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toMatch(/token|eyJ|code=/);

  await expectCard(page, 'Backed up');
  await tap(page, / for North block$/);
  await answer(page, /^Delete/);
  await answer(page, 'Delete');
  await expect(heading(page, 'No inventories yet')).toBeVisible();
  await page.reload();

  await startRestore(page, 'North block');
  await expect(text(page, 'Project restored')).toBeVisible();
  const files = await exportedFiles(page);
  for (const [id, jpeg] of pictures) expect(Buffer.from(files[`photos/${id}.jpg`])).toEqual(jpeg);
  const { trees } = JSON.parse(Buffer.from(files['project.json']).toString());
  expect(trees.dbhCm).toEqual(bundle.trees.map(({ dbhCm }) => dbhCm));
  await tap(page, 'Back');
  await expectCard(page, /12 trees.*Backed up/);
});

test('acceptance 12: offline, Backup now says No connection and the project stays dirty', async ({
  page,
  context,
  site,
  email,
}) => {
  const { bundle } = await startWithProject(page, site, email);
  await backUp(page);
  await addTree(page, bundle);
  await expectCard(page, 'Changed since backup');

  await context.setOffline(true);
  await openTab(page, 'Settings');
  await tap(page, 'Backup now');
  await expect(text(page, /^No connection\./)).toBeVisible();
  await expectCard(page, 'Changed since backup');

  const uploads = [];
  page.on('request', (request) => request.method() !== 'GET' && uploads.push(request.method()));
  await context.setOffline(false);
  await expectCard(page, /13 trees.*Backed up/);
  expect(uploads).toEqual(['POST']);
});

test('cruiser and lead both edit, and neither’s work is lost', async ({
  page,
  browser,
  site,
  email,
}) => {
  const { bundle } = await startWithProject(page, site, email);
  await backUp(page);
  const lead = await browser.newPage();
  await lead.goto('/');
  await signIn(lead, site.inbox, email);
  await startRestore(lead, 'North block');
  await text(lead, 'Project restored').waitFor();
  await addTree(lead, bundle);
  await addTree(lead, bundle);
  await backUp(lead);
  await lead.close();

  await addTree(page, bundle);
  await openTab(page, 'Settings');
  await tap(page, 'Backup now');
  await expect(text(page, /14 trees\) may hold work from another device/)).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Restore it as a copy');
  await expect(heading(page, 'North block (copy)')).toBeVisible();
  await tap(page, 'Back');
  await openTab(page, 'Settings');
  await tap(page, 'Back up on top of it');
  await expect(text(page, 'Everything is backed up.')).toBeVisible();

  await tap(page, 'Restore');
  await tap(page, 'Show 1 earlier version');
  const versions = page
    .getByRole('group', { name: 'North block', exact: true })
    .getByRole('button');
  await expect(versions).toHaveText([/Latest13 trees/, /Passed over14 trees/, /12 trees/]);
  await expectAccessible(page);
  await versions.last().click();
  await expect(page.getByRole('dialog')).toContainText(/device: 13 trees[^]*backup: 12 trees/);
  await answer(page, 'Replace');
  await heading(page, 'Restore').waitFor({ state: 'detached' });
  await tap(page, 'Back');
  await expectCard(page, '12 trees');
});

test('deleting the account keeps local projects, unless wiping them is chosen too', async ({
  page,
  site,
  email,
}) => {
  const { pictures } = await startWithProject(page, site, email);
  const photosOnServer = () =>
    site.sql('select from photos where id = any($1)', [[...pictures.keys()]]);
  await backUp(page);
  await tap(page, 'Delete my account and cloud data');
  await expectAccessible(page);
  await answer(page, 'Delete account');
  await expect(text(page, 'Account deleted')).toBeVisible();
  expect(await photosOnServer()).toHaveLength(0);
  await expectCard(page, /12 trees.*Not backed up/);

  await signIn(page, site.inbox, email);
  await backUp(page);
  expect(await photosOnServer()).toHaveLength(2);
  await tap(page, 'Delete my account and cloud data');
  await tick(page, 'Also wipe');
  await answer(page, 'Delete account');
  await expect(page.getByRole('dialog')).toContainText('1 project with 12 trees');
  await answer(page, 'Delete everything');
  await expect(text(page, 'Account and projects deleted')).toBeVisible();
  await openTab(page, 'Projects');
  await expect(heading(page, 'No inventories yet')).toBeVisible();
  const storedPictures = async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('photos');
    return Array.fromAsync(folder.keys());
  };
  await expect.poll(() => page.evaluate(storedPictures)).toEqual([]);
});

test('the sign-in page and the server’s address explain mistakes', async ({
  page,
  site,
  email,
}) => {
  await page.goto('/backup-server');
  await field(page, 'Server address').fill('http://backup.stemtally.test');
  await tap(page, 'Done');
  await expect(text(page, 'Use an https:// address')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Use the default server');
  await tap(page, 'Done');

  await page.goto('/restore');
  await (await openSignIn(page)).close();
  const popup = await openSignIn(page);
  await field(popup, 'Email address').fill('cruiser');
  await popup.keyboard.press('Enter');
  await expect(popup.getByRole('alert')).toHaveText('Enter an address like name@example.org.');
  await expectAccessible(popup);
  await field(popup, 'Email address').fill(email);
  await tap(popup, 'Send code');
  await field(popup, 'Code').fill('123');
  await tap(popup, 'Sign in');
  await expect(popup.getByRole('alert')).toHaveText('The code has 8 digits.');
  await expectAccessible(popup);
  await field(popup, 'Code').fill(site.inbox.codeFor(email));
  await tap(popup, 'Sign in');
  await expect(heading(page, 'No backups yet')).toBeVisible();
});
