import 'leaflet/dist/leaflet.css';

import { useIsFocused } from 'expo-router';
import { divIcon, Map as LeafletMap, marker, type LatLng } from 'leaflet';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { createPortal } from 'react-dom';

import type { LatLon } from '@/core/geo/coordinates';
import type { Viewpoint } from '@/core/geo/mercator';
import { useLocale } from '@/core/i18n/useLocale';
import { TOUCH_TARGET } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';
import { useServices } from '@/services/useServices';
import { useMapSource } from '@/stores/map';

import { pinName } from '../featureNames';
import { HereMark, PinMark } from '../PinMark';
import { differs, ZOOM } from '../zoom';
import { gridLayer, tileLayer } from './leafletGround';
import type { CanvasProps } from './types';

const HOLD_MS = 600;
const FILL = { position: 'absolute', inset: 0, zIndex: 0, background: 'none' } as const;

function placeOf(coordinate: LatLng): LatLon {
  const { lat, lng } = coordinate.wrap();
  return { lat, lon: lng };
}

const viewpointOf = (map: LeafletMap): Viewpoint => ({
  ...placeOf(map.getCenter()),
  zoom: map.getZoom(),
});

/** A finger held down, or a right click, opens the context menu. A held mouse button needs a timer. */
function watchLongPress(map: LeafletMap, report: (place: LatLon) => void): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  map.on('mouseup mouseout movestart contextmenu unload', () => clearTimeout(timer));
  map.on('contextmenu', ({ latlng }) => report(placeOf(latlng)));
  map.on('mousedown', ({ latlng, originalEvent }) => {
    if (originalEvent.button === 0) timer = setTimeout(() => report(placeOf(latlng)), HOLD_MS);
  });
}

export function MapCanvas(props: CanvasProps): ReactElement {
  const { viewport, pins, here, onPin } = props;
  const locale = useLocale();
  const { border } = usePalette();
  const { tiles } = useServices();
  const address = useMapSource((source) => source.address);
  const focused = useIsFocused();
  const frame = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMap | null>(null);
  const [first] = useState(viewport);
  const following = useRef(false);
  const onMoved = useEffectEvent(props.onMoved);
  const onLongPress = useEffectEvent(props.onLongPress);

  useLayoutEffect(() => {
    const created = new LeafletMap(frame.current!, {
      center: [first.lat, first.lon],
      zoom: first.zoom,
      minZoom: ZOOM.min,
      maxZoom: ZOOM.max,
      zoomSnap: 0,
      wheelPxPerZoomLevel: 90,
      // Leaflet ignores a new view while it animates a zoom, which would swallow quick taps.
      zoomAnimation: false,
      fadeAnimation: false,
      worldCopyJump: true,
      boxZoom: false,
      trackResize: false,
      zoomControl: false,
      attributionControl: false,
    });
    created.on('moveend', () => following.current || onMoved(viewpointOf(created)));
    watchLongPress(created, (place) => onLongPress(place));
    setMap(created);
    return () => void created.remove();
  }, [first]);

  useLayoutEffect(() => {
    if (!map) return;
    // Only the user's own moves are reported back.
    following.current = true;
    const { x, y } = map.getSize();
    if (Math.hypot(x - viewport.width, y - viewport.height) > 1) map.invalidateSize();
    if (differs(viewport, viewpointOf(map))) {
      map.setView([viewport.lat, viewport.lon], viewport.zoom, { animate: false });
    }
    following.current = false;
  }, [map, viewport]);

  useEffect(() => {
    // Laid anew on each return, since tiles may have been cleared or come within reach.
    if (!map || !focused) return;
    const layers = [gridLayer(border), ...(address === '' ? [] : [tileLayer(tiles, address)])];
    layers.forEach((layer) => layer.addTo(map));
    return () => layers.forEach((layer) => layer.remove());
  }, [map, focused, border, tiles, address]);

  return (
    <>
      <div ref={frame} role="group" aria-label={locale.t.shell.tabs.map} style={FILL} />
      {map &&
        pins.map((pin) => (
          <Spot
            key={pin.key}
            map={map}
            at={pin}
            name={pinName(pin, locale)}
            onPress={() => onPin(pin)}
          >
            <PinMark lead={pin.lead} places={pin.places} photos={pin.photos} />
          </Spot>
        ))}
      {map && here && (
        <Spot map={map} at={here} name={locale.t.map.here}>
          <HereMark />
        </Spot>
      )}
    </>
  );
}

interface SpotProps {
  map: LeafletMap;
  at: LatLon;
  name: string;
  onPress?: () => void;
  children: ReactNode;
}

/** A Leaflet marker whose contents React draws, so that a label is never read as HTML. */
function Spot({ map, at: { lat, lon }, name, onPress, children }: SpotProps): ReactNode {
  const [holder] = useState(() => {
    const element = document.createElement('div');
    Object.assign(element.style, { display: 'grid', placeContent: 'center', height: '100%' });
    return element;
  });
  const interactive = onPress !== undefined;
  const press = useEffectEvent(() => onPress?.());

  useLayoutEffect(() => {
    const icon = divIcon({ html: holder, className: '', iconSize: [TOUCH_TARGET, TOUCH_TARGET] });
    const options = {
      icon,
      interactive,
      keyboard: interactive,
      zIndexOffset: interactive ? 0 : -1000,
    };
    const added = marker([lat, lon], options)
      .on('click', () => press())
      .on('keypress', ({ originalEvent: { key } }) => (key === 'Enter' || key === ' ') && press())
      .addTo(map);
    Object.assign(added.getElement()!, { role: interactive ? 'button' : 'img', ariaLabel: name });
    return () => void added.remove();
  }, [map, holder, lat, lon, name, interactive]);

  return createPortal(children, holder);
}
