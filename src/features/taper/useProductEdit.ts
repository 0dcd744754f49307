import { useLocale } from '@/core/i18n/useLocale';
import { editProducts, followProducts, projectsWithOtherProducts } from '@/db/products';
import { askWhoFollows } from '@/workflows/askWhoFollows';
import { useDatabase } from '@/workflows/useDatabase';

/** Changes the products in Settings, then asks which projects follow. */
export function useProductEdit(): (rearrange: Parameters<typeof editProducts>[1]) => Promise<void> {
  const locale = useLocale();
  const db = useDatabase();
  return async (rearrange) => {
    await editProducts(db, rearrange);
    const differing = await db.read(projectsWithOtherProducts);
    await followProducts(db, await askWhoFollows(db, differing, locale));
  };
}
