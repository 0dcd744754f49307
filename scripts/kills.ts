/** Kills the browser at random moments of entry, import and restore: `npm run test:kills -- [SEED]`. */
import { randomLcg } from 'd3-random';

import { Profile } from '../dev/browser/chromium';
import { ACTIVITIES, KillDrill } from '../dev/browser/KillDrill';
import { startScratchServer } from '../dev/server/scratchServer';

const KILLS = 50;

async function main(): Promise<void> {
  const seed = Number(process.argv[2] ?? Date.now() % 1e9);
  const random = randomLcg(seed);
  const server = await startScratchServer();
  const profile = new Profile();
  console.log(`Seed ${seed}`);
  try {
    const drill = new KillDrill(profile, server);
    await drill.prepare();
    for (let kill = 0; kill < KILLS; kill++) {
      const activity = ACTIVITIES[kill % ACTIVITIES.length]!;
      console.log(`Kill ${kill + 1}, during ${activity}: ${await drill.round(activity, random())}`);
    }
  } finally {
    await profile.remove();
    await server.remove();
  }
}

void main();
