import type { LatLon } from '@/core/geo/coordinates';
import type { Fix } from '@/core/geo/fixes';
import type { Viewpoint, Viewport } from '@/core/geo/mercator';

import type { Pin } from '../pins';

/** What each way of drawing the map is given. The screen owns the viewport, the pins and the controls. */
export interface CanvasProps {
  /** The phone's own base map, in place of the grid and tiles. */
  platformMap: boolean;
  viewport: Viewport;
  pins: Pin[];
  /** The user's position. */
  here: Fix | null;
  /** Called once a drag or a pinch has come to rest. */
  onMoved: (viewpoint: Viewpoint) => void;
  onPin: (pin: Pin) => void;
  onLongPress: (place: LatLon) => void;
}
