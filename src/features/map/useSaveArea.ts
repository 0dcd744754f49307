import { router } from 'expo-router';
import { useEffect } from 'react';

import { metresPerPixel, type Viewport } from '@/core/geo/mercator';
import { writeDistance } from '@/core/geo/scale';
import { tilesOfArea } from '@/core/geo/tiles';
import { useLocale } from '@/core/i18n/useLocale';
import { useServices } from '@/services/useServices';
import { useMapSource } from '@/stores/map';
import { confirm, inform, toast } from '@/stores/prompts';
import { useTask, type Task } from '@/workflows/useTask';

import { MOST_TILES_AT_ONCE, saveTiles } from './saveTiles';

/** "Save this area": says how much detail that gives, then downloads it as the task. */
export function useSaveArea(): { task: Task; saveArea: (viewport: Viewport) => void } {
  const { t, format } = useLocale();
  const { area: words, source } = t.map;
  const { tiles: cache } = useServices();
  const address = useMapSource((state) => state.address);
  const ask = (message: string, label: string): Promise<boolean> =>
    confirm({ title: words.save, message, label, kind: 'primary' });

  const { failure, ...task } = useTask();
  // In a dialog, since a banner would take room from the map for the rest of the day.
  useEffect(() => void (failure !== null && inform(words.save, failure)), [failure, words]);

  const saveArea = (viewport: Viewport): void =>
    task.start(async (report) => {
      if (address === '') {
        if (await ask(words.needsSource, source.enter)) router.push('/tile-source');
        return;
      }
      const tiles = tilesOfArea(viewport, MOST_TILES_AT_ONCE);
      const detailM = metresPerPixel({ lat: viewport.lat, zoom: tiles[tiles.length - 1]!.z });
      if (!(await ask(words.offer(tiles.length, writeDistance(detailM, format)), words.start)))
        return;
      const saved = await saveTiles(cache, address, tiles, (done) =>
        report({ label: words.progress(done, tiles.length), fraction: done / tiles.length }),
      );
      toast(saved === tiles.length ? words.saved : words.savedSome(saved, tiles.length));
    });
  return { task: { ...task, failure: null }, saveArea };
}
