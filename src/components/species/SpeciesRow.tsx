import type { ComponentProps, ReactElement } from 'react';

import { dotted, speciesName } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import type { Species } from '@/model/species';
import type { Name } from '@/workflows/species/nameIndex';

import { Badge } from '../Chip';
import { ListRow } from '../ListRow';
import { Text } from '../Text';
import { SpeciesName } from './SpeciesName';

interface SpeciesRowProps extends Pick<
  ComponentProps<typeof ListRow>,
  'onPress' | 'value' | 'marks' | 'actions'
> {
  species: Species;
  /** The name that a search found it by. */
  matched?: Name | null;
  /** A last line. */
  note?: string;
}

export function SpeciesRow({
  species,
  matched,
  note,
  marks,
  ...row
}: SpeciesRowProps): ReactElement {
  const { t } = useLocale();
  const { kind, common, family } = species;
  const found = matched && matched.text !== speciesName(species, t) ? matched : null;
  const others = dotted(...[common, family].filter((name) => name !== found?.text));
  const names = (found || others) && (
    <>
      {found && (
        <Text variant="secondary" strong italic={found.kind === 'synonym'}>
          {found.kind === 'synonym' ? t.catalog.synonymNamed(found.text) : found.text}
        </Text>
      )}
      {found && others ? ` · ${others}` : others}
      {note ? '\n' : null}
    </>
  );
  return (
    <ListRow
      {...row}
      title={<SpeciesName species={species} />}
      detail={
        (names || note) && (
          <>
            {names}
            {note}
          </>
        )
      }
      marks={
        <>
          {(kind === 'own' || kind === 'field') && <Badge label={t.catalog.kinds[kind]} />}
          {marks}
        </>
      }
    />
  );
}
