import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import type { ProjectData } from '@/model/projectData';

import { projectFileOf } from '../samples/projectFileOf';
import { answer, heading, tap } from './steps';

/** From the Projects tab to the import screen. */
export async function openProjectImport(page: Page): Promise<void> {
  await tap(page, 'Import');
  await answer(page, 'Open a project file');
}

/** On the import screen, picks the file at this path. */
export async function chooseProjectFile(page: Page, path: string): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, 'Choose file');
  await (await chooser).setFiles(path);
}

/**
 * Brings a project into the web build through a project file, and ends on the project's screen.
 * The app must be in English. `pictures` holds the JPEG of each photo, by photo id.
 */
export async function importProject(
  page: Page,
  data: ProjectData,
  pictures?: ReadonlyMap<string, Uint8Array>,
): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), 'stemtally-import-'));
  try {
    const path = join(folder, 'project.stemtally');
    await writeFile(path, await projectFileOf(data, pictures));
    await page.goto('/');
    await openProjectImport(page);
    await chooseProjectFile(page, path);
    const refusal = page.getByRole('alert');
    const opened = heading(page, data.project.name).and(page.getByRole('heading', { level: 1 }));
    await opened.or(refusal).first().waitFor({ timeout: 180_000 });
    if (!(await opened.isVisible())) throw new Error(await refusal.innerText());
  } finally {
    await rm(folder, { recursive: true });
  }
}
