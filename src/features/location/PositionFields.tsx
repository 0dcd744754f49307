import Crosshair from 'lucide-react-native/icons/crosshair';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import { useState, type ReactElement } from 'react';

import { Button } from '@/components/Button';
import { NumberField } from '@/components/fields/TextField';
import { Column, Inline } from '@/components/Flow';
import { Notice } from '@/components/Notice';
import { Text } from '@/components/Text';
import {
  splitCoordinates,
  writeAccuracy,
  writeCoordinate,
  type Axis,
} from '@/core/geo/coordinates';
import { metresBetween, type Fix } from '@/core/geo/fixes';
import { writeDistance } from '@/core/geo/scale';
import { dotted } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import type { Position } from '@/model/fields';
import { useServices } from '@/services/useServices';
import type { EntryForm } from '@/workflows/forms/useEntryForm';
import { useAttempt } from '@/workflows/useAttempt';

import { AccuracyWarning } from './AccuracyWarning';
import { GpsCapture, type CaptureProblem } from './GpsCapture';
import { positionFrom, type PositionEntries } from './positionEntries';

const AXES = ['lat', 'lon'] as const;

interface PositionFieldsProps {
  form: Pick<EntryForm<PositionEntries>, 'field' | 'values'>;
  stored: Position | null;
  /** Offered as a third way to fill the fields. */
  mapCentre?: Position | null;
  capturing: boolean;
  onCapturing: (capturing: boolean) => void;
  /** Resolves to true if it dealt with the capture, which then does not fill the fields. */
  onCaptured?: (fix: Fix) => Promise<boolean>;
}

/** Latitude and longitude, to be typed or filled by the GPS. */
export function PositionFields(props: PositionFieldsProps): ReactElement {
  const { form, stored, mapCentre, capturing, onCapturing, onCaptured } = props;
  const { t, format } = useLocale();
  const { haptics } = useServices();
  const [problem, setProblem] = useState<CaptureProblem | null>(null);
  const { lat, lon, source = null } = form.values;
  const position =
    lat === undefined || lon === undefined ? null : positionFrom({ lat, lon, source });
  const movedM = position && stored ? metresBetween(position, stored) : 0;
  const facts = dotted(
    typeof position?.accuracyM === 'number' &&
      t.location.accuracy(writeAccuracy(position.accuracyM, format)),
    movedM > 0 && t.location.moved(writeDistance(movedM, format)),
  );

  function fill(from: Position): void {
    for (const axis of AXES) form.field(axis).onChange(writeCoordinate(from[axis], format));
    form.field('source').onChange(from);
  }
  function type(axis: Axis, text: string): void {
    const keystroke = text.slice(0, -1) === form.field(axis).value;
    const pair = keystroke ? null : splitCoordinates(text);
    if (pair) for (const each of AXES) form.field(each).onChange(pair[each]);
    else form.field(axis).onChange(text);
  }
  function stop(reason: CaptureProblem | null): void {
    setProblem(reason);
    onCapturing(false);
  }
  async function accept(fix: Fix): Promise<void> {
    haptics.accepted();
    stop(null);
    if (!(await onCaptured?.(fix))) fill(fix);
  }

  return (
    <Column gap="lg">
      {capturing ? (
        <GpsCapture onCaptured={(fix) => void accept(fix)} onStopped={stop} />
      ) : (
        <>
          {problem && <ProblemBanner problem={problem} />}
          <Inline wrap>
            <Button
              grow
              kind="secondary"
              icon={LocateFixed}
              label={t.location.capture}
              onPress={() => onCapturing(true)}
            />
            {mapCentre && (
              <Button
                grow
                kind="secondary"
                icon={Crosshair}
                label={t.location.mapCentre}
                onPress={() => fill(mapCentre)}
              />
            )}
          </Inline>
          {facts !== '' && <Text strong>{facts}</Text>}
          <AccuracyWarning position={position} />
        </>
      )}
      {AXES.map((axis) => (
        <NumberField
          key={axis}
          signed
          autoCapitalize="characters"
          label={t.location.axes[axis]}
          hint={t.location.hints[axis]}
          {...form.field(axis)}
          onChange={(text) => {
            // What the user types is never overwritten by a capture that ends later.
            onCapturing(false);
            type(axis, text);
          }}
        />
      ))}
    </Column>
  );
}

function ProblemBanner({ problem }: { problem: CaptureProblem }): ReactElement {
  const { location } = useLocale().t;
  const { openSystemSettings } = useServices();
  const attempt = useAttempt();
  const action =
    problem === 'denied' && openSystemSettings
      ? { label: location.openSettings, onPress: () => attempt(openSystemSettings) }
      : undefined;
  return (
    <Notice
      kind="warning"
      text={`${location.trouble[problem]} ${location.typeInstead}`}
      action={action}
    />
  );
}
