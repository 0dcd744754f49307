import { useIsFocused } from 'expo-router';
import CameraIcon from 'lucide-react-native/icons/camera';
import { Suspense, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { LoadedScreen, Spinner } from '@/components/Loaded';
import { Notice } from '@/components/Notice';
import { Body, Footer, Screen } from '@/components/Screen';
import { useLocale } from '@/core/i18n/useLocale';
import { DARK } from '@/core/theme/tokens';
import type { Shutter } from '@/services/field/types';
import { useServices } from '@/services/useServices';
import { goBack } from '@/workflows/navigation';
import { useAttempt } from '@/workflows/useAttempt';
import { useDatabase, useStored } from '@/workflows/useDatabase';
import { useGps } from '@/workflows/useGps';

import { CameraNotice } from './CameraNotice';
import { PhotoRow, usePhotos } from './PhotoRow';
import { PlaceStamp } from './PlaceStamp';
import { storePhoto } from './storePhoto';
import { placePhoto, readSubject, type Subject } from './subject';
import { useCameraAccess } from './useCameraAccess';

const PHOTO_PX = 2048;

export function CameraScreen({ ownerId }: { ownerId: string }): ReactElement {
  const { t } = useLocale();
  const query = useStored(['subject', ownerId], (sql) => readSubject(sql, ownerId, t), {
    once: true,
  });
  return <LoadedScreen query={query}>{(subject) => <CameraGate subject={subject} />}</LoadedScreen>;
}

/** Asks for the camera, and runs it only while the screen is on top. */
function CameraGate({ subject }: { subject: Subject }): ReactElement {
  const { t } = useLocale();
  const attempt = useAttempt();
  const focused = useIsFocused();
  const { access, request } = useCameraAccess();
  const [asked, setAsked] = useState(false);
  const ask = useEffectEvent(() => attempt(() => request().finally(() => setAsked(true))));
  useEffect(() => ask(), []);

  const back = `/${subject.owner.ownerType}/${subject.owner.ownerId}` as const;
  return (
    <Screen
      title={t.photos.title}
      subtitle={subject.name}
      back={back}
      actions={<Button kind="quiet" label={t.common.done} onPress={() => goBack(back)} />}
    >
      {!asked || !focused ? (
        <Spinner />
      ) : access === 'granted' ? (
        <Camera subject={subject} />
      ) : (
        <Body>
          <CameraNotice />
        </Body>
      )}
    </Screen>
  );
}

function Camera({ subject }: { subject: Subject }): ReactElement {
  const { t } = useLocale();
  const db = useDatabase();
  const { camera, photoFiles, haptics } = useServices();
  const attempt = useAttempt();
  const photos = usePhotos(subject.owner);
  const place = placePhoto(useGps(true), subject);
  const [shutter, setShutter] = useState<Shutter | null>(null);
  const [failed, setFailed] = useState(false);
  const [busy, setBusy] = useState(false);

  async function take(release: Shutter): Promise<void> {
    const photo = { ...subject.owner, ...place, takenAt: new Date().toISOString() };
    await storePhoto(db, photoFiles, photo, await release(PHOTO_PX));
    haptics.accepted();
  }

  if (failed) {
    const retry = { label: t.common.tryAgain, onPress: () => setFailed(false) };
    return (
      <Body>
        <Notice kind="danger" text={t.photos.noCamera} action={retry} />
      </Body>
    );
  }
  return (
    <>
      <View style={styles.finder}>
        <Suspense>
          <camera.Viewfinder
            onReady={(ready) => setShutter(() => ready)}
            onFailure={() => setFailed(true)}
          />
        </Suspense>
      </View>
      <Footer>
        {photos.length > 0 && <PhotoRow photos={photos} />}
        <PlaceStamp place={place} />
        <Button
          icon={CameraIcon}
          label={t.photos.take}
          disabled={!shutter}
          busy={busy}
          onPress={() => {
            setBusy(true);
            attempt(() => take(shutter!).finally(() => setBusy(false)));
          }}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ finder: { flex: 1, backgroundColor: DARK.page } });
