/** Builds the desktop companion into dist/web, with the service worker that keeps it for offline use. */
import { generateSW } from 'workbox-build';

import { SERVER_PATHS } from '@/model/api';

import { runExpo } from './expo';

const FOLDER = 'dist/web';

async function build(): Promise<void> {
  await runExpo(['export', '--platform', 'web', '--output-dir', FOLDER]);
  const { count, size, warnings } = await generateSW({
    globDirectory: FOLDER,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, which is where the fonts and SQLite are exported to.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 50_000_000,
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [SERVER_PATHS],
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
    swDest: `${FOLDER}/sw.js`,
  });
  // A warning means that a file was left out, and would be missed only in the forest.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
  console.log(`Kept for offline use: ${count} files, ${(size / 1e6).toFixed(1)} MB`);
}

void build();
