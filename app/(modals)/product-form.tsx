import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ProductFormScreen } from '@/features/taper/ProductFormScreen';

export default function ProductFormRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return <ProductFormScreen id={id} />;
}
