import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import {
  chromium,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import which from 'which';

export const PHONE = { width: 360, height: 640 };
export const DESK = { width: 1280, height: 800 };

/** `CHROMIUM_PATH`, or the Chromium or Chrome on PATH. */
export function chromiumPath(): string {
  const names = ['chromium', 'chromium-browser', 'google-chrome'];
  const path =
    process.env.CHROMIUM_PATH ??
    names.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!path) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return path;
}

/** A browser profile on disk, which outlives the browser as a user's does. */
export class Profile {
  private readonly folder = mkdtempSync(join(tmpdir(), 'stemtally-profile-'));
  private context: BrowserContext | undefined;

  async start(options: BrowserContextOptions & { args?: string[] } = {}): Promise<Page> {
    this.context = await chromium.launchPersistentContext(this.folder, {
      executablePath: chromiumPath(),
      viewport: PHONE,
      locale: 'en-US',
      ...options,
    });
    return this.context.pages()[0] ?? this.context.newPage();
  }

  async processIds(): Promise<number[]> {
    const session = await this.context?.browser()?.newBrowserCDPSession();
    const info = await session?.send('SystemInfo.getProcessInfo');
    return info?.processInfo.map(({ id }) => id) ?? [];
  }

  /** Ends every process of the browser with no chance to tidy up, like a flat battery. */
  async kill(): Promise<void> {
    const ids = await this.processIds();
    if (ids.length === 0) throw new Error('There is no browser to kill');
    const closed = this.context?.waitForEvent('close');
    for (const id of ids.reverse()) {
      try {
        process.kill(id, 'SIGKILL');
      } catch {
        // It has already gone down with another.
      }
    }
    await closed;
  }

  async stop(): Promise<void> {
    await this.context?.close();
  }

  async remove(): Promise<void> {
    await this.stop();
    rmSync(this.folder, { recursive: true, force: true, maxRetries: 5 });
  }
}
