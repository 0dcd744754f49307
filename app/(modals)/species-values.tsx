import type { ReactElement } from 'react';

import { CopyRoute } from '@/features/catalog/CopyRoute';
import { OverrideScreen } from '@/features/catalog/OverrideScreen';

export default function OverrideRoute(): ReactElement {
  return <CopyRoute screen={OverrideScreen} />;
}
