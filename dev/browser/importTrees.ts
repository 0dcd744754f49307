/** The steps of importing a spreadsheet, for the browser tests and benchmarks. */
import type { Page } from '@playwright/test';

import { answer, tap } from './steps';

/** From the Projects tab to the screen that asks for a tree list. */
export async function openTreeImport(page: Page): Promise<void> {
  await tap(page, 'Import');
  await answer(page, 'Import a tree list');
}

export async function chooseSpreadsheet(
  page: Page,
  name: string,
  contents: string | Uint8Array,
  button = 'Choose file',
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, button);
  const buffer = Buffer.from(contents);
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

/** Picks an option under one question, where several questions offer the same ones. */
export const reply = (page: Page, question: RegExp, option: string): Promise<void> =>
  page
    .getByRole('radiogroup', { name: question })
    .getByRole('radio', { name: option, exact: true })
    .click();
