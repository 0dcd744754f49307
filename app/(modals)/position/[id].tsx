import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PositionScreen } from '@/features/location/PositionScreen';

export default function PositionRoute(): ReactElement {
  const { id, capture } = useLocalSearchParams<{ id: string; capture?: string }>();
  return <PositionScreen id={id} capture={capture !== undefined} />;
}
