import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { GridMap } from './GridMap';
import { PlatformMap } from './PlatformMap';
import type { CanvasProps } from './types';

export function MapCanvas(props: CanvasProps): ReactNode {
  // Android's map ignores changes to its markers while another screen covers it.
  const focused = useIsFocused();
  return props.platformMap ? focused && <PlatformMap {...props} /> : <GridMap {...props} />;
}
