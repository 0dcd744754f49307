/** Signing in, backing up and restoring as a user does, on a page that a scratch server serves. */
import type { Page } from '@playwright/test';

import type { Inbox } from '../server/inbox';
import { button, field, openTab, tap, text } from './steps';

/** On Settings, opens the sign-in page in its popup. */
export async function openSignIn(page: Page): Promise<Page> {
  const opening = page.waitForEvent('popup');
  await tap(page, 'Sign in');
  return opening;
}

/** From any tab to Settings, signed in with the code that the server mails. */
export async function signIn(
  page: Page,
  inbox: Pick<Inbox, 'codeFor'>,
  email: string,
): Promise<void> {
  await openTab(page, 'Settings');
  const popup = await openSignIn(page);
  await field(popup, 'Email address').fill(email);
  await tap(popup, 'Send code');
  await field(popup, 'Code').waitFor();
  await field(popup, 'Code').fill(inbox.codeFor(email));
  await tap(popup, 'Sign in');
  await button(page, 'Backup now').waitFor();
}

/** From any tab to Settings, with everything backed up. */
export async function backUp(page: Page): Promise<void> {
  await openTab(page, 'Settings');
  await tap(page, 'Backup now');
  await text(page, 'Everything is backed up.').waitFor();
}

/** From any tab, taps the latest backup of a project. Once restored, the project's screen opens. */
export async function startRestore(page: Page, projectName: string): Promise<void> {
  await openTab(page, 'Settings');
  await tap(page, 'Restore');
  const versions = page.getByRole('group', { name: projectName, exact: true });
  await versions.getByRole('button').first().click();
}
