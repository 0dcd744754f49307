import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PhotoScreen } from '@/features/photos/PhotoScreen';

export default function PhotoRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PhotoScreen id={id} />;
}
