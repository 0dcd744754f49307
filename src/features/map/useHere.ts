import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import type { Fix } from '@/core/geo/fixes';
import { useLocale } from '@/core/i18n/useLocale';
import { useServices } from '@/services/useServices';
import { inform, toast } from '@/stores/prompts';
import { useGps } from '@/workflows/useGps';

/** The user's position, where that is allowed already. `seek` asks if it is not, and then reports it. */
export function useHere(onFound: (fix: Fix) => void): { here: Fix | null; seek: () => void } {
  const { t } = useLocale();
  const { gps } = useServices();
  const [allowed, setAllowed] = useState(false);
  const [seeking, setSeeking] = useState(false);
  useFocusEffect(
    useCallback(() => void gps.isAllowed().then(setAllowed, () => setAllowed(false)), [gps]),
  );

  const here = useGps(allowed || seeking, {
    onFix(fix) {
      if (seeking) onFound(fix);
      setAllowed(true);
      setSeeking(false);
    },
    onProblem(problem) {
      if (seeking) void inform(t.map.here, t.location.trouble[problem]);
      setAllowed(false);
      setSeeking(false);
    },
  });

  function seek(): void {
    if (here) return onFound(here);
    setSeeking(true);
    toast(t.location.searching);
  }
  return { here, seek };
}
