import type { ReactElement } from 'react';

import { Badge } from '@/components/Chip';
import { useLocale } from '@/core/i18n/useLocale';
import { hasOverride, lagsBehind } from '@/model/coefficients';
import type { Species } from '@/model/species';

/** How a project's copy departs from the species as the catalog has it now. */
export function CopyBadges({
  copy,
  current,
}: {
  copy: Species;
  current: Species | null;
}): ReactElement {
  const { catalog } = useLocale().t;
  return (
    <>
      {hasOverride(copy) && <Badge tone="muted" label={catalog.overridden} />}
      {current && lagsBehind(copy, current) && <Badge tone="warning" label={catalog.differs} />}
    </>
  );
}
