import * as Location from 'expo-location';

import { toFix } from '@/core/geo/fixes';

import type { Gps } from './types';

const FRESH_MS = 10_000;
const EVERY_SECOND: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  distanceInterval: 0,
  // Otherwise Android gives no fix to a user who turns down Google's network positioning.
  mayShowUserSettingsDialog: false,
};

export const deviceGps: Gps = {
  isAllowed: async () => (await Location.getForegroundPermissionsAsync()).granted,
  watch(onFix, onProblem) {
    let stopped = false;
    let previousTime = 0;

    function receive({ coords, timestamp }: Location.LocationObject): void {
      // A phone starts with the last place it knew. Fixes that follow each other closely are live
      // even when its clock is wrong.
      const fresh = [Date.now(), previousTime].some(
        (time) => Math.abs(timestamp - time) < FRESH_MS,
      );
      const repeated = timestamp === previousTime;
      const accuracy = coords.accuracy ?? 0;
      previousTime = timestamp;
      if (fresh && !repeated && accuracy > 0 && !stopped) onFix(toFix({ ...coords, accuracy }));
    }
    const fail: typeof onProblem = (problem) => void (stopped || onProblem(problem));

    async function subscribe(): Promise<Location.LocationSubscription | void> {
      if (!(await Location.requestForegroundPermissionsAsync()).granted) return fail('denied');
      if (!(await Location.hasServicesEnabledAsync())) return fail('off');
      if (!stopped) return Location.watchPositionAsync(EVERY_SECOND, receive, () => fail('off'));
    }

    const subscribed = subscribe().catch(() => fail('off'));
    return () => {
      stopped = true;
      void subscribed.then((subscription) => subscription?.remove());
    };
  },
};
