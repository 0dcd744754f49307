import { router } from 'expo-router';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { writeCoordinate } from '@/core/geo/coordinates';
import { useLocale } from '@/core/i18n/useLocale';
import { radius, space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';
import { listPhotos, type PhotoLine } from '@/db/photos';
import type { PhotoOwner } from '@/model/place';
import { useStored } from '@/workflows/useDatabase';

import { Picture } from './Picture';

const NONE: PhotoLine[] = [];

/** Without photos the list keeps its identity, so a keystroke in Tree entry redraws nothing here. */
export function usePhotos(owner: PhotoOwner): PhotoLine[] {
  const { data } = useStored(['photos', owner.ownerId], (sql) => listPhotos(sql, owner));
  return data?.length ? data : NONE;
}

/** Thumbnails with their coordinates, side by side. Each opens its photo. */
export function PhotoRow({ photos }: { photos: PhotoLine[] }): ReactElement {
  return (
    <FlatList
      horizontal
      data={photos}
      initialNumToRender={4}
      windowSize={3}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.row}
      renderItem={({ item }) => <PhotoCard {...item} />}
    />
  );
}

function PhotoCard({ id, localPath, lat, lon, positionFrom }: PhotoLine): ReactElement {
  const { t, format } = useLocale();
  const { card, border, soft, muted } = usePalette();
  const place =
    lat === null || lon === null
      ? t.photos.noPosition
      : `${writeCoordinate(lat, format)}\n${writeCoordinate(lon, format)}`;
  const borrowed = positionFrom && positionFrom !== 'gps' ? t.photos.borrowed[positionFrom] : '';
  return (
    <Touchable
      aria-label={`${t.photos.photo}: ${place} ${borrowed}`}
      onPress={() => router.push(`/photo/${id}`)}
      style={[styles.card, { backgroundColor: card, borderColor: border }]}
    >
      <View style={[styles.thumbnail, { backgroundColor: soft }]}>
        <Picture path={localPath} size="thumbnail" label={t.photos.photo}>
          <ImageOff size={22} color={muted} />
        </Picture>
      </View>
      <View style={styles.stamp}>
        <Text variant="caption" numeric>
          {place}
        </Text>
        {borrowed !== '' && (
          <Text variant="caption" tone="muted">
            {borrowed}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.sm },
  card: { flexDirection: 'row', borderWidth: 1, borderRadius: radius.field, overflow: 'hidden' },
  thumbnail: { width: 56, minHeight: 56, alignItems: 'center', justifyContent: 'center' },
  stamp: { justifyContent: 'center', paddingHorizontal: space.sm },
});
