import Search from 'lucide-react-native/icons/search';
import { useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';

import { Chip } from '@/components/Chip';
import { keepsFocus } from '@/components/fields/focus';
import { Inline } from '@/components/Flow';
import { SpeciesPicker } from '@/components/species/SpeciesPicker';
import { isLatinName, speciesName } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import type { Species } from '@/model/species';

import type { EntryCursor } from './EntryCursor';
import type { TreeEditor } from './TreeEditor';

/** "P. radiata". A name such as "Pinus sp." needs its genus. */
const abbreviate = (scientific: string): string =>
  scientific.replace(/^([A-Z])[a-z]+ (?=[a-z]{4})/, '$1. ');

/** The tree's species among the plot's recent ones, and the way to any other. */
export function SpeciesStrip({
  editor,
  cursor,
}: {
  editor: TreeEditor;
  cursor: EntryCursor;
}): ReactElement {
  const { t } = useLocale();
  const recent = useStore(editor.store, (state) => state.recent);
  const currentId = useStore(editor.store, (state) => state.species.id);
  const [searching, setSearching] = useState(false);

  const label = (species: Species): string => {
    const short = abbreviate(species.scientific);
    const distinct =
      recent.filter(({ scientific }) => abbreviate(scientific) === short).length === 1;
    return recent.length > 1 && isLatinName(species) && distinct ? short : speciesName(species, t);
  };
  const stopSearching = (): void => {
    setSearching(false);
    requestAnimationFrame(() => cursor.moveTo(cursor.store.getState().field));
  };

  return (
    <>
      <Inline gap="xs" {...keepsFocus}>
        <Chip
          icon={Search}
          label={t.terms.species}
          spoken={t.trees.findSpecies}
          onPress={() => setSearching(true)}
        />
        <ScrollView
          key={recent[0]?.id}
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
        >
          <Inline gap="xs">
            {recent.map((species) => (
              <Chip
                key={species.id}
                label={label(species)}
                spoken={speciesName(species, t)}
                italic={isLatinName(species)}
                selected={species.id === currentId}
                onPress={() => editor.chooseSpecies(species)}
              />
            ))}
          </Inline>
        </ScrollView>
      </Inline>
      {searching && (
        <SpeciesPicker
          projectId={editor.place.projectId}
          onClose={stopSearching}
          onPick={(species) => {
            editor.chooseSpecies(species);
            stopSearching();
          }}
        />
      )}
    </>
  );
}
