import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { isPoor, POOR_ACCURACY_M } from '@/core/geo/fixes';
import { useLocale } from '@/core/i18n/useLocale';
import type { Position } from '@/model/fields';

export function AccuracyWarning({ position }: { position: Position | null }): ReactNode {
  const { t, format } = useLocale();
  if (!position || !isPoor(position)) return null;
  return (
    <Notice kind="warning" text={t.location.poor(format.brief('length', POOR_ACCURACY_M, 0))} />
  );
}
