import type { ReactNode } from 'react';

import { Notice } from '@/components/Notice';
import { useLocale } from '@/core/i18n/useLocale';
import { listOwnSpecies } from '@/db/ownSpecies';
import { nameKey } from '@/workflows/species/spelling';
import { useCatalog } from '@/workflows/species/useCatalog';
import { useStored } from '@/workflows/useDatabase';

/** Warns when another species has the name being typed. Two provenances may well share one. */
export function DuplicateNotice({ id, name }: { id: string; name: string }): ReactNode {
  const { t, language } = useLocale();
  const { data: catalog } = useCatalog();
  const { data: ownKeys } = useStored(['otherOwnNames', id], async (sql) => {
    const others = (await listOwnSpecies(sql)).filter((species) => species.id !== id);
    return new Set(others.map(({ scientific }) => nameKey(scientific)));
  });
  const key = nameKey(name);
  if (key !== '' && ownKeys?.has(key))
    return <Notice kind="warning" text={t.catalog.duplicateOwn} />;

  const [entry] = catalog?.entriesNamed(key, ['scientific', 'synonym']) ?? [];
  if (!catalog || entry === undefined) return null;
  return (
    <Notice
      kind="warning"
      text={t.catalog.duplicateBuiltIn(catalog.speciesAt(entry, language).scientific)}
    />
  );
}
