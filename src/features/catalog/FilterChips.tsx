import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import { optionsFrom } from '@/components/fields/options';
import { useLocale } from '@/core/i18n/useLocale';
import { space } from '@/core/theme/tokens';
import { choose } from '@/stores/prompts';
import type { SpeciesFilter } from '@/workflows/species/speciesFilter';

export type CatalogFilter = SpeciesFilter & { only?: 'own' | 'favourites' | 'inUse' };

interface FilterChipsProps {
  filter: CatalogFilter;
  onChange: (filter: CatalogFilter) => void;
}

export function FilterChips({ filter, onChange }: FilterChipsProps): ReactElement {
  const { catalog } = useLocale().t;
  const chip = (
    key: keyof CatalogFilter,
    labels: Record<string, string>,
    message?: string,
  ): ReactElement => {
    const current = filter[key];
    const title = catalog.filters[key];
    const ask = async (): Promise<void> => {
      const options = [{ value: undefined, label: catalog.all }, ...optionsFrom(labels)].map(
        (option) => ({ key: option, label: option.label, selected: option.value === current }),
      );
      const chosen = await choose({ title, message, options });
      if (chosen) onChange({ ...filter, [key]: chosen.value });
    };
    return (
      <Chip
        icon={ChevronDown}
        label={labels[current ?? ''] ?? title}
        selected={current && true}
        onPress={() => void ask()}
      />
    );
  };
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {chip('only', catalog.only)}
      {chip('group', catalog.groups)}
      {chip('region', catalog.regions, catalog.regionsNote)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
});
