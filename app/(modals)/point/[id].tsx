import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FieldPointScreen, type PointAddress } from '@/features/location/FieldPointScreen';
import { PhotoStrip } from '@/features/photos/PhotoStrip';

export default function PointRoute(): ReactElement {
  const address = useLocalSearchParams<PointAddress>();
  return (
    <FieldPointScreen
      address={address}
      photos={({ id, projectId }) => (
        <PhotoStrip owner={{ projectId, ownerType: 'point', ownerId: id }} />
      )}
    />
  );
}
