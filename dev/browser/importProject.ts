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

/** On a project's Export tab, downloads its project file. Resolves to the file's path. */
export async function exportProjectFile(page: Page): Promise<string> {
  const download = page.waitForEvent('download');
  await tap(page, 'Export project file');
  return (await download).path();
}

/** The JPEG of each photo, by photo id. */
type Pictures = ReadonlyMap<string, Uint8Array>;

/** Keeps a project's file on disk for as long as the work runs. */
export async function withProjectFile<Result>(
  data: ProjectData,
  pictures: Pictures | undefined,
  work: (path: string) => Promise<Result>,
): Promise<Result> {
  const folder = await mkdtemp(join(tmpdir(), 'stemtally-import-'));
  try {
    const path = join(folder, 'project.stemtally');
    await writeFile(path, await projectFileOf(data, pictures));
    return await work(path);
  } finally {
    await rm(folder, { recursive: true });
  }
}

/** Brings a project into the web build, which must be in English, and ends on the project's screen. */
export function importProject(page: Page, data: ProjectData, pictures?: Pictures): Promise<void> {
  return withProjectFile(data, pictures, async (path) => {
    await page.goto('/');
    await openProjectImport(page);
    await chooseProjectFile(page, path);
    const refusal = page.getByRole('alert');
    const opened = heading(page, data.project.name).and(page.getByRole('heading', { level: 1 }));
    await opened.or(refusal).first().waitFor({ timeout: 180_000 });
    if (!(await opened.isVisible())) throw new Error(await refusal.innerText());
  });
}
