import type { ReactElement } from 'react';

import { CopyRoute } from '@/features/catalog/CopyRoute';
import { CopyScreen } from '@/features/catalog/CopyScreen';

export default function SpeciesCopyRoute(): ReactElement {
  return <CopyRoute screen={CopyScreen} />;
}
