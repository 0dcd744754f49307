import Plus from 'lucide-react-native/icons/plus';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Platform, type TextInput } from 'react-native';

import { useLocale } from '@/core/i18n/useLocale';
import type { Species } from '@/model/species';
import { noteRecent } from '@/stores/speciesMarks';
import { newFieldName } from '@/workflows/species/newSpecies';
import { nameKey } from '@/workflows/species/spelling';
import { useSpeciesSearch } from '@/workflows/species/useSpeciesSearch';
import { useDatabase } from '@/workflows/useDatabase';

import { Button } from '../Button';
import { Footer } from '../Screen';
import { Text } from '../Text';
import { FoundSpecies } from './FoundSpecies';
import { SpeciesQuery } from './SpeciesQuery';
import { SpeciesRow } from './SpeciesRow';

/** Android shows no keyboard for a field that is focused before its dialog's window is. */
const FOCUSES_LATE = Platform.OS === 'android';
const FOCUS_DELAY_MS = 250;

export interface SpeciesChooserProps {
  /** The project whose species come first. */
  projectId?: string;
  /** Gets the project's own copy of the species where it has one. */
  onPick: (species: Species) => void;
}

/** The type-ahead, as the content of a screen. Enter takes the first species that matches as typed. */
export function SpeciesChooser({ projectId, onPick }: SpeciesChooserProps): ReactElement {
  const { t } = useLocale();
  const db = useDatabase();
  const [text, setText] = useState('');
  const searching = useSpeciesSearch(text, { projectId });
  const { found, taken, catalog } = searching;
  const name = nameKey(text) === '' ? '' : text.trim().replace(/\s+/g, ' ');

  const input = useRef<TextInput>(null);
  useEffect(() => {
    if (!FOCUSES_LATE) return;
    const timer = setTimeout(() => input.current?.focus(), FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  const pick = (species: Species): void => {
    if (species.kind === 'builtIn' || species.kind === 'own') noteRecent(species.id);
    onPick(species);
  };
  const pickFirst = (): void => {
    if (name && found?.count && !found.approximate) pick(found.at(0).species);
  };

  return (
    <>
      <SpeciesQuery
        ref={input}
        autoFocus={!FOCUSES_LATE}
        enterKeyHint="done"
        value={text}
        onChange={setText}
        onSubmitEditing={pickFirst}
      />
      <FoundSpecies searching={searching} advice={t.catalog.tryFieldName}>
        {(hit) => <SpeciesRow {...hit} onPress={() => pick(hit.species)} />}
      </FoundSpecies>
      {found && !taken && (
        <Footer>
          {name ? (
            <Button
              kind={found.count > 0 ? 'secondary' : 'primary'}
              icon={Plus}
              label={t.catalog.addFieldName}
              onPress={() => pick(newFieldName(catalog.data ?? null, db.newId(), name))}
            />
          ) : (
            <Text variant="secondary" tone="muted" align="center">
              {t.catalog.fieldNameHint}
            </Text>
          )}
        </Footer>
      )}
    </>
  );
}
