import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import type { Fix } from '@/core/geo/fixes';
import type { GpsProblem } from '@/services/field/types';
import { useServices } from '@/services/useServices';

/** After this long without another fix, the user may have walked away from the last. */
const FIX_LIFE_MS = 60_000;

interface GpsListeners {
  onFix?: (fix: Fix) => void;
  onProblem?: (problem: GpsProblem) => void;
}

/**
 * Runs the receiver while `enabled` and the screen is on top, asking for permission if need be.
 * Gives the latest fix for as long as it can be trusted.
 */
export function useGps(enabled: boolean, { onFix, onProblem }: GpsListeners = {}): Fix | null {
  const { gps } = useServices();
  const running = useIsFocused() && enabled;
  const [latest, setLatest] = useState<Fix | null>(null);
  const fixed = useEffectEvent((fix: Fix) => onFix?.(fix));
  const failed = useEffectEvent((problem: GpsProblem) => onProblem?.(problem));

  useEffect(() => {
    if (!running) return;
    let expiry: ReturnType<typeof setTimeout> | undefined;
    function hold(fix: Fix | null): void {
      clearTimeout(expiry);
      if (fix) expiry = setTimeout(() => hold(null), FIX_LIFE_MS);
      setLatest(fix);
    }
    const stop = gps.watch(
      (fix) => {
        hold(fix);
        fixed(fix);
      },
      (problem) => failed(problem),
    );
    // Timers stand still while the phone is in a pocket.
    const pocket = AppState.addEventListener(
      'change',
      (state) => state === 'background' && hold(null),
    );
    return () => {
      stop();
      pocket.remove();
      hold(null);
    };
  }, [gps, running]);

  return latest;
}
