import type { ReactElement } from 'react';

import { Column } from '@/components/Flow';
import { Text } from '@/components/Text';
import { positionOf, writeAccuracy, writePosition } from '@/core/geo/coordinates';
import { isPoor } from '@/core/geo/fixes';
import { dotted } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';

import type { PhotoPlace } from './subject';

/** A photo's coordinates, and where they come from if not from a good fix. */
export function PlaceStamp({ place }: { place: PhotoPlace }): ReactElement {
  const { t, format } = useLocale();
  const { accuracyM, positionFrom } = place;
  const position = positionOf(place);
  const accuracy = accuracyM !== null && writeAccuracy(accuracyM, format);
  const caveat = dotted(
    positionFrom !== 'gps' && t.photos.noFix,
    positionFrom !== 'gps' && positionFrom && t.photos.borrowed[positionFrom],
    isPoor(place) && t.photos.rough,
  );
  return (
    <Column gap="none">
      <Text variant="secondary" numeric selectable>
        {position ? dotted(writePosition(position, format), accuracy) : t.photos.noPosition}
      </Text>
      {caveat !== '' && (
        <Text variant="secondary" tone="warning">
          {caveat}
        </Text>
      )}
    </Column>
  );
}
