import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { setTimeout as pause } from 'node:timers/promises';

import type { Page } from '@playwright/test';
import { strFromU8, unzipSync } from 'fflate';

import { bundleFrom, type Bundle, type BundleJson } from '@/model/bundle';

import { noisePicture, photographed, type Photographed } from '../samples/photographed';
import { ProjectBuilder } from '../samples/projectBuilder';
import type { ScratchServer } from '../server/scratchServer';
import { backUp, signIn, startRestore } from './backupSteps';
import type { Profile } from './chromium';
import {
  chooseProjectFile,
  exportProjectFile,
  importProject,
  openProjectImport,
  withProjectFile,
} from './importProject';
import { answer, button, heading, recordTree, tap } from './steps';

export const ACTIVITIES = ['entry', 'import', 'restore'] as const;
type Activity = (typeof ACTIVITIES)[number];

const ENTRY_MS = 2500;
/** Kills spread a little past the usual duration, so that some land on the commit and after it. */
const OVERRUN = 1.2;

/** Kills one user's browser again and again in mid-work, and checks what is there after each restart. */
export class KillDrill {
  private readonly profile: Profile;
  private readonly server: ScratchServer;
  private page!: Page;
  private readonly tally = new ProjectBuilder({ name: 'Tally', method: 'census' });
  private readonly unit = this.tally.unit();
  /** The DBH of each tree that the screen moved on from, by number. */
  private readonly acknowledged = new Map<number, number>();
  private readonly incoming: Photographed = photographed('Incoming', 6000, [
    noisePicture(400_000),
    noisePicture(400_000),
  ]);
  private arrivalMs = 0;

  constructor(profile: Profile, server: ScratchServer) {
    this.profile = profile;
    this.server = server;
  }

  async prepare(): Promise<void> {
    await this.restart();
    const { page, incoming } = this;
    await importProject(page, this.tally.data);
    await importProject(page, incoming.bundle, incoming.pictures);
    await page.goto('/');
    await signIn(page, this.server.inbox, `${randomUUID()}@stemtally.test`);
    await backUp(page);
    await this.deleteIncoming();
    await startRestore(page, 'Incoming');
    const start = performance.now();
    await button(page, 'Add plot').waitFor();
    this.arrivalMs = performance.now() - start;
    await this.deleteIncoming();
  }

  /** Kills at `moment`, from 0 to 1 of the activity. Throws on any loss, else says what it found. */
  async round(activity: Activity, moment: number): Promise<string> {
    if (activity === 'entry') return this.interruptEntry(moment * ENTRY_MS);
    const { bundle, pictures } = this.incoming;
    await withProjectFile(bundle, pictures, async (path) => {
      await this.page.goto('/');
      if (activity === 'import') {
        await openProjectImport(this.page);
        await chooseProjectFile(this.page, path);
      } else {
        await startRestore(this.page, 'Incoming');
      }
      await pause(moment * OVERRUN * this.arrivalMs);
      await this.profile.kill();
    });
    await this.restart();
    await this.checkTally();

    const found = await this.exported(bundle.project.id);
    if (!found) return 'the project is absent';
    assert.deepEqual(found.bundle.trees, bundle.trees);
    for (const [id, jpeg] of pictures)
      assert.equal(Buffer.compare(found.files[`photos/${id}.jpg`]!, jpeg), 0);
    await this.deleteIncoming();
    return 'the project is whole';
  }

  private async interruptEntry(afterMs: number): Promise<string> {
    const { page } = this;
    await page.goto(`/unit/${this.unit.id}`);
    await tap(page, 'Add tree');
    const first = Number((await heading(page, /^Tree \d+$/).innerText()).split(' ')[1]);
    const typing = async (): Promise<void> => {
      for (let number = first; ; number++) {
        const dbhCm = 10.5 + (number % 80);
        await recordTree(page, String(dbhCm), '20');
        this.acknowledged.set(number, dbhCm);
      }
    };
    await Promise.race([typing(), pause(afterMs)]);
    await this.profile.kill();
    await this.restart();
    await this.checkTally();
    return `all ${this.acknowledged.size} acknowledged trees are there`;
  }

  private async checkTally(): Promise<void> {
    const found = await this.exported(this.unit.projectId);
    assert.ok(found, 'The project being recorded is gone');
    const stored = new Map(
      found.bundle.trees.map(({ number, dbhCm, heightM }) => [number, [dbhCm, heightM]]),
    );
    for (const [number, dbhCm] of this.acknowledged)
      assert.deepEqual(stored.get(number), [dbhCm, 20], `Tree ${number} was lost`);
  }

  private async exported(
    id: string,
  ): Promise<{ bundle: Bundle; files: Record<string, Uint8Array> } | null> {
    const { page } = this;
    await page.goto(`/project/${id}?tab=export`);
    const absent = heading(page, 'Nothing here');
    await absent.or(button(page, 'Export project file')).waitFor();
    if (await absent.isVisible()) return null;
    const files = unzipSync(await readFile(await exportProjectFile(page)));
    return {
      files,
      bundle: bundleFrom(JSON.parse(strFromU8(files['project.json']!)) as BundleJson),
    };
  }

  private async deleteIncoming(): Promise<void> {
    await this.page.goto('/');
    await tap(this.page, 'More for Incoming');
    await answer(this.page, 'Delete project');
    await answer(this.page, 'Delete');
    await button(this.page, 'More for Incoming').waitFor({ state: 'detached' });
  }

  private async restart(): Promise<void> {
    this.page = await this.profile.start({ baseURL: this.server.url });
  }
}
