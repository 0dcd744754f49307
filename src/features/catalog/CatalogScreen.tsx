import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { Button, IconButton } from '@/components/Button';
import { Footer, Screen } from '@/components/Screen';
import { FoundSpecies } from '@/components/species/FoundSpecies';
import { SpeciesQuery } from '@/components/species/SpeciesQuery';
import { SpeciesRow } from '@/components/species/SpeciesRow';
import { useLocale } from '@/core/i18n/useLocale';
import { useWide } from '@/core/theme/useWide';
import { useSpeciesSearch } from '@/workflows/species/useSpeciesSearch';

import { FavouriteButton } from './FavouriteButton';
import { FilterChips, type CatalogFilter } from './FilterChips';
import { speciesHref } from './links';
import { ValueColumns, ValueHeadings } from './ValueColumns';
import { writeValues } from './writeValues';

export function CatalogScreen(): ReactElement {
  const locale = useLocale();
  const { t } = locale;
  const wide = useWide();
  const [text, setText] = useState('');
  const [filter, setFilter] = useState<CatalogFilter>({});
  const searching = useSpeciesSearch(text, { filter });
  const { found } = searching;
  const narrowed = text !== '' || filter.region || filter.group;
  const add = (): void => {
    const isNew = found?.count === 0 || found?.approximate;
    router.push({ pathname: '/species-form', params: isNew ? { name: text.trim() } : {} });
  };
  return (
    <Screen
      title={t.shell.tabs.catalog}
      actions={
        <>
          <IconButton
            icon={FileSpreadsheet}
            label={t.catalog.importAndExport}
            onPress={() => router.push('/species-list')}
          />
          <IconButton
            icon={BookOpen}
            label={t.settings.sources}
            onPress={() => router.push('/sources')}
          />
        </>
      }
    >
      <SpeciesQuery value={text} onChange={setText} />
      <FilterChips filter={filter} onChange={setFilter} />
      <FoundSpecies
        searching={searching}
        headings={wide && <ValueHeadings />}
        advice={filter.only && !narrowed ? t.catalog.noneYet[filter.only] : t.catalog.tryOwnSpecies}
      >
        {(hit) => (
          <SpeciesRow
            {...hit}
            note={wide ? undefined : writeValues(hit.species, locale)}
            onPress={() => router.push(speciesHref(hit.species.id))}
            actions={
              <>
                {wide && <ValueColumns species={hit.species} />}
                <FavouriteButton species={hit.species} />
              </>
            }
          />
        )}
      </FoundSpecies>
      <Footer>
        <Button icon={Plus} label={t.catalog.add} onPress={add} />
      </Footer>
    </Screen>
  );
}
