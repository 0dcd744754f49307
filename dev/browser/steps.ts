/** What a user does in the web build, for the browser tests and benchmarks. */
import type { Locator, Page } from '@playwright/test';

type Name = string | RegExp;

export const button = (page: Page, name: Name): Locator =>
  page.getByRole('button', { name, exact: true });
export const heading = (page: Page, name: Name): Locator =>
  page.getByRole('heading', { name, exact: true });
export const field = (page: Page, name: Name): Locator =>
  page.getByRole('textbox', { name, exact: true });
/** Screens beneath the top one stay in the page, hidden. */
export const text = (page: Page, words: Name): Locator =>
  page.getByText(words).filter({ visible: true });

export const tap = (page: Page, name: Name): Promise<void> => button(page, name).click();
export const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', { name, exact: true }).click();
export const pick = (page: Page, name: Name): Promise<void> =>
  page.getByRole('radio', { name, exact: true }).click();
export const tick = (page: Page, name: Name): Promise<void> =>
  page.getByRole('checkbox', { name }).click();
export const answer = (page: Page, name: Name): Promise<void> =>
  page.getByRole('dialog').getByRole('button', { name, exact: true }).click();

/** From the Projects tab to the new project's screen. `choices` are options to pick on the form. */
export async function createProject(
  page: Page,
  { name = 'Test A', area = '10', choices = [] as string[] } = {},
): Promise<void> {
  await tap(page, 'Create project');
  await field(page, 'Name').fill(name);
  await field(page, /^Total area/).fill(area);
  for (const choice of choices) await pick(page, choice);
  await tap(page, 'Create project');
  await heading(page, name).waitFor();
}

/** From a fresh install to Tree entry in a first plot. */
export async function startFirstPlot(page: Page, choices: string[] = []): Promise<void> {
  await page.goto('/');
  await createProject(page, { choices });
  await tap(page, 'Add plot');
  await tap(page, 'Add tree');
  await heading(page, 'Tree 1').waitFor();
}

/** Types a tree on the keyboard, and waits until the screen has moved on to the next. */
export async function recordTree(page: Page, diameter: string, height = ''): Promise<void> {
  const title = await page.getByRole('heading', { level: 1 }).innerText();
  await field(page, /^(DBH|Girth) /).fill(diameter);
  await page.keyboard.type(`\n${height}\n`);
  await heading(page, title).waitFor({ state: 'detached' });
}
