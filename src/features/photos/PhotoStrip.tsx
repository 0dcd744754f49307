import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import type { ReactElement } from 'react';

import { Chip } from '@/components/Chip';
import { Column, Inline } from '@/components/Flow';
import { useLocale } from '@/core/i18n/useLocale';
import type { PhotoOwner } from '@/model/place';

import { CameraNotice } from './CameraNotice';
import { PhotoRow, usePhotos } from './PhotoRow';
import { useCameraAccess } from './useCameraAccess';

/** The photos of a project, plot, tree or point on one line, after the button that takes another. */
export function PhotoStrip({ owner }: { owner: PhotoOwner }): ReactElement {
  const { t } = useLocale();
  const { refused } = useCameraAccess();
  const photos = usePhotos(owner);
  const { ownerId } = owner;
  return (
    <Column gap="sm">
      <Inline>
        <Chip
          icon={Camera}
          label={t.photos.take}
          disabled={refused}
          onPress={() => router.push(`/camera/${ownerId}`)}
        />
        {photos.length > 0 && <PhotoRow photos={photos} />}
      </Inline>
      {refused && <CameraNotice />}
    </Column>
  );
}
