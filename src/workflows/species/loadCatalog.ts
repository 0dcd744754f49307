import { Refusal } from '@/core/Refusal';

import { Catalog } from './Catalog';
import type { CatalogAsset } from './catalogFormat';
import { readAsset } from './readAsset';

let loading: Promise<Catalog> | null = null;

/** Reads the built-in catalog when it is first needed. After a failure the next call tries again. */
export function loadCatalog(): Promise<Catalog> {
  loading ??= readAsset().then(
    (asset) => new Catalog(asset as CatalogAsset),
    () => {
      loading = null;
      throw new Refusal('catalogUnavailable', ({ t }) => t.catalog.unavailable);
    },
  );
  return loading;
}
