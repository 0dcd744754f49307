import type { Database } from '@/db/database';
import { wipeRecords } from '@/db/wipe';
import type { Services } from '@/services/useServices';
import { useMapSource } from '@/stores/map';
import { useSpeciesMarks } from '@/stores/speciesMarks';

/** Deletes what the user recorded and what shows where they worked. Photo files follow their rows. */
export async function wipeDevice(db: Database, { tiles, outbox }: Services): Promise<void> {
  await wipeRecords(db);
  useSpeciesMarks.setState(useSpeciesMarks.getInitialState());
  // A tile address may hold a key.
  useMapSource.setState(useMapSource.getInitialState());
  await Promise.all([tiles.clear(), outbox.clear()]);
}
