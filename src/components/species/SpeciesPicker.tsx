import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';

import { useLocale } from '@/core/i18n/useLocale';
import { readProjectSpecies } from '@/db/projectSpecies';
import type { Species } from '@/model/species';
import { useStored } from '@/workflows/useDatabase';

import { SearchField } from '../fields/SearchField';
import { ListRow, RowGroup } from '../ListRow';
import { Body, Screen } from '../Screen';
import { SpeciesName } from './SpeciesName';

interface SpeciesPickerProps {
  projectId: string;
  /** Gets the project's own copy of the species where it has one. */
  onPick: (species: Species) => void;
  onClose: () => void;
}

/** Shown while mounted. */
export function SpeciesPicker({ projectId, onPick, onClose }: SpeciesPickerProps): ReactElement {
  const { t } = useLocale();
  const [query, setQuery] = useState('');
  const { data } = useStored(['pickable', projectId], (sql) => readProjectSpecies(sql, projectId));
  const found = [...(data?.values() ?? [])].filter((one) => one.scientific.includes(query));
  return (
    <Modal aria-label={t.terms.species} onRequestClose={onClose}>
      <Screen title={t.terms.species} onClose={onClose}>
        <Body>
          <SearchField autoFocus label={t.trees.findSpecies} value={query} onChange={setQuery} />
          <RowGroup>
            {found.map((species) => (
              <ListRow
                key={species.id}
                title={<SpeciesName species={species} />}
                onPress={() => onPick(species)}
              />
            ))}
          </RowGroup>
        </Body>
      </Screen>
    </Modal>
  );
}
