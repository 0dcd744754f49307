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
  const { region } = filter;
  const oneOf = (key: 'only' | 'group', labels: Record<string, string>): ReactElement[] =>
    optionsFrom(labels).map(({ value, label }) => (
      <Chip
        key={value}
        label={label}
        selected={filter[key] === value}
        onPress={() => onChange({ ...filter, [key]: filter[key] === value ? undefined : value })}
      />
    ));
  const chooseRegion = async (): Promise<void> => {
    const options = [
      { value: undefined, label: catalog.allRegions },
      ...optionsFrom(catalog.regions),
    ];
    const chosen = await choose({
      title: catalog.region,
      message: catalog.regionsNote,
      options: options.map((option) => ({
        key: option,
        label: option.label,
        selected: option.value === region,
      })),
    });
    if (chosen) onChange({ ...filter, region: chosen.value });
  };
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.chips}
    >
      {oneOf('only', catalog.only)}
      <Chip
        icon={ChevronDown}
        label={region ? catalog.regions[region] : catalog.region}
        selected={region && true}
        onPress={() => void chooseRegion()}
      />
      {oneOf('group', catalog.groups)}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.xs, paddingHorizontal: space.lg, paddingTop: space.sm },
});
