import { toFix } from '@/core/geo/fixes';

import type { Gps } from './types';

// expo-location confuses its own watch numbers with the browser's here, and then reports no fixes.
export const deviceGps: Gps = {
  isAllowed: async () =>
    (await navigator.permissions.query({ name: 'geolocation' })).state === 'granted',
  watch(onFix, onProblem) {
    const id = navigator.geolocation.watchPosition(
      ({ coords }) => onFix(toFix(coords)),
      // After any other error the browser keeps trying.
      (error) => error.code === error.PERMISSION_DENIED && onProblem('denied'),
      { enableHighAccuracy: true, maximumAge: 0 },
    );
    return () => navigator.geolocation.clearWatch(id);
  },
};
