import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Inline } from '@/components/Flow';
import { Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/Progress';
import { Text } from '@/components/Text';
import { writeAccuracy } from '@/core/geo/coordinates';
import { averageFixes, type Fix } from '@/core/geo/fixes';
import { useLocale } from '@/core/i18n/useLocale';
import type { GpsProblem } from '@/services/field/types';
import { useGps } from '@/workflows/useGps';

import { AccuracyWarning } from './AccuracyWarning';

const FIXES_WANTED = 10;
const PATIENCE_S = 60;

export type CaptureProblem = GpsProblem | 'noFix';

interface GpsCaptureProps {
  onCaptured: (average: Fix) => void;
  /** Null when the user cancelled. */
  onStopped: (problem: CaptureProblem | null) => void;
}

/** Collects fixes from the moment it is shown. */
export function GpsCapture({ onCaptured, onStopped }: GpsCaptureProps): ReactElement {
  const { t, format } = useLocale();
  const [fixes, setFixes] = useState<Fix[]>([]);
  const [timedOut, setTimedOut] = useState(false);
  const complete = fixes.length === FIXES_WANTED;
  const over = complete || timedOut;
  const average = averageFixes(fixes);

  useGps(!over, {
    onFix: (fix) => setFixes((all) => [...all, fix].slice(0, FIXES_WANTED)),
    onProblem: onStopped,
  });
  const finish = useEffectEvent(() => {
    if (!average) onStopped('noFix');
    else if (complete) onCaptured(average);
  });
  useEffect(() => {
    if (over) return finish();
    const timer = setTimeout(() => setTimedOut(true), PATIENCE_S * 1000);
    return () => clearTimeout(timer);
  }, [over]);

  return (
    <Card>
      <ProgressBar
        label={t.location.fixCount(fixes.length, FIXES_WANTED)}
        fraction={fixes.length / FIXES_WANTED}
      />
      {average && <Text variant="figure">{writeAccuracy(average.accuracyM, format)}</Text>}
      {timedOut ? (
        <Notice kind="warning" text={t.location.fewFixes(fixes.length)} />
      ) : (
        <Text tone="muted">{average ? t.location.holdStill : t.location.searching}</Text>
      )}
      <AccuracyWarning position={average} />
      <Inline wrap>
        <Button grow kind="quiet" label={t.common.cancel} onPress={() => onStopped(null)} />
        {average && (
          <Button
            grow
            kind={timedOut ? 'primary' : 'secondary'}
            label={t.location.acceptFixes(fixes.length)}
            onPress={() => onCaptured(average)}
          />
        )}
      </Inline>
    </Card>
  );
}
