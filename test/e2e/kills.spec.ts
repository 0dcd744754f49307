import { KillDrill } from '../../dev/browser/KillDrill';
import { expect, testWithServer as test } from './support/test';

test('kills during entry, import and restore lose no tree and leave no half project', async ({
  profile,
  site,
}) => {
  test.slow();
  const drill = new KillDrill(profile, site);
  await drill.prepare();
  expect(await drill.round('entry', 0.9)).toMatch(/acknowledged trees are there/);
  expect(await drill.round('import', 0.4)).toMatch(/absent|whole/);
  expect(await drill.round('restore', 0.7)).toMatch(/absent|whole/);
});
