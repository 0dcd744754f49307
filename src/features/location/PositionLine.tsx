import { router } from 'expo-router';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { Column, Inline } from '@/components/Flow';
import { Text } from '@/components/Text';
import { positionOf, writeAccuracy, writePosition } from '@/core/geo/coordinates';
import { dotted } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import type { Plot } from '@/model/project';

import { AccuracyWarning } from './AccuracyWarning';

/** Where a plot or a tree is, and the two ways to set that. */
export function PositionLine({
  id,
  lat,
  lon,
  accuracyM,
}: Pick<Plot, 'id' | 'lat' | 'lon' | 'accuracyM'>): ReactElement {
  const { t, format } = useLocale();
  const position = positionOf({ lat, lon, accuracyM });
  const accuracy = accuracyM !== null && writeAccuracy(accuracyM, format);
  return (
    <Column gap="sm">
      <Text variant="secondary" numeric tone={position ? 'text' : 'muted'}>
        {position ? dotted(writePosition(position, format), accuracy) : t.location.none}
      </Text>
      <AccuracyWarning position={position} />
      <Inline wrap>
        <Chip
          icon={LocateFixed}
          label={t.location.capture}
          onPress={() => router.push(`/position/${id}?capture=1`)}
        />
        <Chip label={t.location.type} onPress={() => router.push(`/position/${id}`)} />
      </Inline>
    </Column>
  );
}
