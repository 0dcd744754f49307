import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Column } from '@/components/Flow';
import { LoadedScreen } from '@/components/Loaded';
import { Footer, Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useLocale } from '@/core/i18n/useLocale';
import { deletePhoto, readPhoto, type StoredPhoto } from '@/db/photos';
import { goBack } from '@/workflows/navigation';
import { useDatabase, useStored } from '@/workflows/useDatabase';
import { useDeletion } from '@/workflows/useDeletion';

import { Picture } from './Picture';
import { PlaceStamp } from './PlaceStamp';
import { readSubject } from './subject';

export function PhotoScreen({ id }: { id: string }): ReactElement {
  const { t } = useLocale();
  const query = useStored(
    ['photo', id],
    async (sql) => {
      const photo = await readPhoto(sql, id);
      const subject = photo && (await readSubject(sql, photo.ownerId, t));
      return subject && { photo, name: subject.name };
    },
    { once: true },
  );
  return <LoadedScreen query={query}>{(data) => <EnlargedPhoto {...data} />}</LoadedScreen>;
}

function EnlargedPhoto({ photo, name }: { photo: StoredPhoto; name: string }): ReactElement {
  const { t, format } = useLocale();
  const db = useDatabase();
  const askToDelete = useDeletion();
  const back = `/${photo.ownerType}/${photo.ownerId}` as const;
  const taken = format.dateTime(photo.takenAt);
  const remove = (): void =>
    askToDelete({
      title: t.photos.deleteTitle,
      message: t.photos.deleteMessage(name, taken),
      remove: () => deletePhoto(db, photo),
      done: t.photos.deleted,
      after: () => goBack(back),
    });

  return (
    <Screen
      title={t.photos.photo}
      subtitle={name}
      back={back}
      actions={<IconButton icon={Trash} label={t.photos.delete} onPress={remove} />}
    >
      <Column grow>
        <Picture path={photo.localPath} size="full" label={name}>
          <EmptyState drawing="stump" title={t.photos.missingTitle} text={t.photos.missingText} />
        </Picture>
      </Column>
      <Footer>
        <Text strong>{taken}</Text>
        <PlaceStamp place={photo} />
      </Footer>
    </Screen>
  );
}
