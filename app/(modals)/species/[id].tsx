import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SpeciesScreen } from '@/features/catalog/SpeciesScreen';

export default function SpeciesRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <SpeciesScreen id={id} />;
}
