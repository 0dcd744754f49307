import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { CameraScreen } from '@/features/photos/CameraScreen';

export default function CameraRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <CameraScreen ownerId={id} />;
}
