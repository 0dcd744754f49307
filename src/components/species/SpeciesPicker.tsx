import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import { useLocale } from '@/core/i18n/useLocale';

import { Screen } from '../Screen';
import { SpeciesChooser, type SpeciesChooserProps } from './SpeciesChooser';

/** Shown while mounted, over a screen that keeps whatever was typed into it. */
export function SpeciesPicker({
  onClose,
  ...chooser
}: SpeciesChooserProps & { onClose: () => void }): ReactElement {
  const { t } = useLocale();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t.terms.species}
      onRequestClose={onClose}
    >
      <Screen title={t.terms.species} onClose={onClose}>
        <SpeciesChooser {...chooser} />
      </Screen>
    </Modal>
  );
}
