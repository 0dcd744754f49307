import type { ReactElement } from 'react';

import { isLatinName, speciesName } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import type { Species } from '@/model/species';

import { Text, type StyledTextProps } from '../Text';

/** A species' name, in italics where it is a scientific one. */
export function SpeciesName({
  species,
  ...text
}: StyledTextProps & { species: Pick<Species, 'kind' | 'scientific'> }): ReactElement {
  const { t } = useLocale();
  return (
    <Text {...text} italic={isLatinName(species)}>
      {speciesName(species, t)}
    </Text>
  );
}
