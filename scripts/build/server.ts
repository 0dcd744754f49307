/** Builds the server into dist/server. Its libraries stay in node_modules. */
import { cpSync, rmSync } from 'node:fs';

import { buildSync } from 'esbuild';

rmSync('dist/server', { recursive: true, force: true });
buildSync({
  entryPoints: ['server/main.ts'],
  outdir: 'dist/server',
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  logLevel: 'info',
});
for (const folder of ['migrations', 'public']) {
  cpSync(`server/${folder}`, `dist/server/${folder}`, { recursive: true });
}
