import { CameraView } from 'expo-camera';
import { useRef, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { takeJpeg } from './takeJpeg';
import type { ViewfinderProps } from './types';

export default function Viewfinder({ onReady, onFailure }: ViewfinderProps): ReactElement {
  const view = useRef<CameraView>(null);
  return (
    <CameraView
      ref={view}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => onReady((maxPx) => takeJpeg(view.current!, maxPx))}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
