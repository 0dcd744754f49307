import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { PlotFormScreen } from '@/features/plots/PlotFormScreen';

export default function PlotFormRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PlotFormScreen id={id} />;
}
