import { test as base, expect } from '@playwright/test';

import { Profile } from '../../../dev/browser/chromium';
import { serveWebBuild } from '../../../dev/browser/site';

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
