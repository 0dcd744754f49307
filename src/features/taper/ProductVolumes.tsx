import type { ReactNode } from 'react';

import { Section } from '@/components/Card';
import { EstimateTable } from '@/components/EstimateTable';
import { useLocale } from '@/core/i18n/useLocale';
import type { Results } from '@/forestry/results';
import { productResults } from '@/forestry/taper/productResults';

import { OtherProductsNotice } from './OtherProductsNotice';

export function ProductVolumes({ results }: { results: Results }): ReactNode {
  const { taper } = useLocale().t;
  const rows = productResults(results);
  if (!rows) return null;
  return (
    <Section title={taper.byProduct} note={taper.byProductNote}>
      <OtherProductsNotice projectId={results.inventory.project.id} />
      <EstimateTable
        label={taper.byProduct}
        heading={taper.product}
        rows={rows.map(({ product, volume }) => ({
          name: product?.name ?? taper.waste,
          measure: 'volume',
          estimate: volume,
        }))}
      />
    </Section>
  );
}
