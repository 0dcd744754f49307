import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLocale } from '@/core/i18n/useLocale';
import { space } from '@/core/theme/tokens';
import { TEXT_LIMITS } from '@/model/limits';

import { SearchField } from '../fields/SearchField';
import type { TextFieldProps } from '../fields/TextField';

/** The search field above `FoundSpecies`. */
export function SpeciesQuery(field: Omit<TextFieldProps, 'label'>): ReactElement {
  const { t } = useLocale();
  return (
    <View style={styles.frame}>
      <SearchField
        label={t.trees.findSpecies}
        placeholder={t.catalog.searchBy}
        maxLength={TEXT_LIMITS.name}
        {...field}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { paddingHorizontal: space.lg, paddingTop: space.md } });
