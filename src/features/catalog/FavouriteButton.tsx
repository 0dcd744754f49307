import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/Touchable';
import { speciesName } from '@/core/i18n/names';
import { useLocale } from '@/core/i18n/useLocale';
import { usePalette } from '@/core/theme/usePalette';
import type { Species } from '@/model/species';
import { toggleFavourite, useSpeciesMarks } from '@/stores/speciesMarks';

export function FavouriteButton({ species }: { species: Species }): ReactElement {
  const { t } = useLocale();
  const { primary, muted } = usePalette();
  const starred = useSpeciesMarks(({ favourites }) => favourites.includes(species.id));
  return (
    <Touchable
      role="checkbox"
      aria-checked={starred}
      aria-label={t.catalog.favouriteNamed(speciesName(species, t))}
      onPress={() => toggleFavourite(species.id)}
      style={styles.star}
    >
      <Star size={22} color={starred ? primary : muted} fill={starred ? primary : 'none'} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ star: { alignItems: 'center' } });
