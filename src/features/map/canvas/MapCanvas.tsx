import type { ReactElement } from 'react';

import { GridMap } from './GridMap';
import { PlatformMap } from './PlatformMap';
import type { CanvasProps } from './types';

export function MapCanvas(props: CanvasProps): ReactElement {
  return props.platformMap ? <PlatformMap {...props} /> : <GridMap {...props} />;
}
