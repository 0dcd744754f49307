import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { useLocale } from '@/core/i18n/useLocale';
import { followProducts, projectsWithOtherProducts } from '@/db/products';
import { confirm } from '@/stores/prompts';
import { useAttempt } from '@/workflows/useAttempt';
import { useDatabase, useStored } from '@/workflows/useDatabase';

/** Says so when a project's products are not those in Settings, and offers to take them. */
export function OtherProductsNotice({ projectId }: { projectId: string }): ReactNode {
  const { taper } = useLocale().t;
  const db = useDatabase();
  const attempt = useAttempt();
  const { data } = useStored(['otherProducts'], projectsWithOtherProducts);
  if (!data?.includes(projectId)) return null;
  const follow = async (): Promise<void> => {
    const question = { title: taper.products, message: taper.takeNewMessage, label: taper.takeNew };
    if (await confirm({ ...question, kind: 'primary' })) await followProducts(db, [projectId]);
  };
  return (
    <Notice text={taper.differ} action={{ label: taper.takeNew, onPress: () => attempt(follow) }} />
  );
}
