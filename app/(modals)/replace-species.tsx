import type { ReactElement } from 'react';

import { CopyRoute } from '@/features/catalog/CopyRoute';
import { ReplaceScreen } from '@/features/catalog/ReplaceScreen';

export default function ReplaceRoute(): ReactElement {
  return <CopyRoute screen={ReplaceScreen} />;
}
