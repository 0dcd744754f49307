import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Inline } from '@/components/Flow';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useLocale } from '@/core/i18n/useLocale';
import { radius, space } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';
import type { PhotoOwner } from '@/model/place';

import { CameraNotice } from './CameraNotice';
import { PhotoRow, usePhotos } from './PhotoRow';
import { useCameraAccess } from './useCameraAccess';

/** The photos of a project, plot, tree or point on one line, behind the button that takes another. */
export function PhotoStrip({ owner }: { owner: PhotoOwner }): ReactElement {
  const { t } = useLocale();
  const { soft, primary } = usePalette();
  const { refused } = useCameraAccess();
  const photos = usePhotos(owner);
  const { ownerId } = owner;
  return (
    <Column gap="sm">
      <Inline>
        <Touchable
          aria-label={t.photos.take}
          disabled={refused}
          onPress={() => router.push(`/camera/${ownerId}`)}
          style={[styles.take, { backgroundColor: soft }]}
        >
          <Camera size={22} color={primary} />
          {photos.length === 0 && (
            <Text variant="secondary" strong tone="primary">
              {t.photos.take}
            </Text>
          )}
        </Touchable>
        {photos.length > 0 && <PhotoRow photos={photos} />}
      </Inline>
      {refused && <CameraNotice />}
    </Column>
  );
}

const styles = StyleSheet.create({
  take: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.field,
  },
});
