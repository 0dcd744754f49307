import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Section } from '@/components/Card';
import { ListRow, RowGroup } from '@/components/ListRow';
import { useLocale } from '@/core/i18n/useLocale';
import { listProducts } from '@/db/products';
import { useStored } from '@/workflows/useDatabase';

export function ProductSettings(): ReactElement {
  const { taper } = useLocale().t;
  const { data } = useStored(['products'], listProducts);
  return (
    <Section title={taper.logs}>
      <RowGroup>
        <ListRow
          title={taper.products}
          value={data && taper.productCount(data.length)}
          onPress={() => router.push('/products')}
        />
      </RowGroup>
    </Section>
  );
}
