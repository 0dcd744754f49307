import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { TaperScreen } from '@/features/taper/TaperScreen';

export default function TaperRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <TaperScreen treeId={id} />;
}
