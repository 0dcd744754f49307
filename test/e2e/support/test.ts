import { randomUUID } from 'node:crypto';

import { test as base, expect } from '@playwright/test';

import { Profile } from '../../../dev/browser/chromium';
import { serveWebBuild } from '../../../dev/browser/site';
import { startScratchServer } from '../../../dev/server/scratchServer';

export { expect };

export const test = base.extend({
  site: [
    async ({}, provide) => {
      const site = await serveWebBuild();
      await provide(site);
      await site.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ site }, provide) => provide(site.url),
  /** An uncaught error on the page fails the test. */
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(page);
    expect(errors).toEqual([]);
  },
  profile: async ({}, provide) => {
    const profile = new Profile();
    await provide(profile);
    await profile.remove();
  },
});

/** The app as the real server serves it, with PostgreSQL and an inbox behind it. */
export const testWithServer = test.extend({
  site: [
    async ({ browser: _ }, provide) => {
      const server = await startScratchServer({ settings: { CODES_PER_IP: '1000' } });
      await provide(server);
      await server.remove();
    },
    { scope: 'worker' },
  ],
  email: ({ site: _ }, provide) => provide(`${randomUUID().slice(0, 8)}@stemtally.test`),
});
