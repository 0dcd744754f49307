import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';

import { EmptyState } from '@/components/EmptyState';
import { Spinner } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useLocale } from '@/core/i18n/useLocale';
import type { Obstacle } from '@/services/transfer/types';
import { useServices } from '@/services/useServices';
import { toast } from '@/stores/prompts';

/** Holds its children back until this window is the only one with the device's data. */
export function SingleTabGate({ children }: { children: ReactNode }): ReactNode {
  const words = useLocale().t.desktop;
  const { appWindow } = useServices();
  const [state, setState] = useState<'claiming' | 'claimed' | Obstacle>('claiming');
  const announceUpdate = useEffectEvent(() => toast(words.updateReady));
  useEffect(() => {
    void appWindow
      .claim({ onObstacle: setState, onUpdateReady: () => announceUpdate() })
      .then(() => setState('claimed'));
  }, [appWindow]);

  if (state === 'claimed') return children;
  if (state === 'claiming') return <Spinner />;
  return (
    <Screen title="Stemtally">
      <EmptyState drawing={state === 'openElsewhere' ? 'forest' : 'stump'} {...words[state]} />
    </Screen>
  );
}
