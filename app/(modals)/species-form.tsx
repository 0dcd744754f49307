import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { SpeciesFormScreen } from '@/features/catalog/SpeciesFormScreen';

export default function SpeciesFormRoute(): ReactElement {
  const { id, name } = useLocalSearchParams<{ id?: string; name?: string }>();
  return <SpeciesFormScreen id={id} name={name} />;
}
