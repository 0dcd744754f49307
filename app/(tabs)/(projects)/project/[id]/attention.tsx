import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AttentionScreen } from '@/features/results/AttentionScreen';

export default function AttentionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <AttentionScreen projectId={id} />;
}
