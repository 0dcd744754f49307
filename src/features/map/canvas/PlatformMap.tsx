import { Fragment, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, type LatLng, type Region } from 'react-native-maps';

import type { LatLon } from '@/core/geo/coordinates';
import { clamp, fromScreen, TILE_PX, type Viewpoint, type Viewport } from '@/core/geo/mercator';
import { useLocale } from '@/core/i18n/useLocale';
import { DARK } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';
import { useServices } from '@/services/useServices';
import { useMapSource } from '@/stores/map';

import { pinName } from '../featureNames';
import { HereMark, PinMark } from '../PinMark';
import { differs, ZOOM } from '../zoom';
import { showTile, visibleTiles } from './tilePicture';
import type { CanvasProps } from './types';

const MIDDLE = { x: 0.5, y: 0.5 };
const GLIDE_MS = 200;

const coordinateOf = ({ lat, lon }: LatLon): LatLng => ({ latitude: lat, longitude: lon });
const placeOf = ({ latitude, longitude }: LatLng): LatLon => ({ lat: latitude, lon: longitude });

function regionOf(viewport: Viewport): Region {
  const from = fromScreen({ x: 0, y: viewport.height }, viewport);
  const to = fromScreen({ x: viewport.width, y: 0 }, viewport);
  return {
    ...coordinateOf(viewport),
    latitudeDelta: to.lat - from.lat,
    longitudeDelta: to.lon - from.lon,
  };
}

/** The phone's own base map: Apple's, or on Android Google's. */
export function PlatformMap(props: CanvasProps): ReactElement {
  const { viewport, pins, here, onMoved, onPin, onLongPress } = props;
  const locale = useLocale();
  const palette = usePalette();
  const { tiles } = useServices();
  const address = useMapSource((source) => source.address);
  const map = useRef<MapView>(null);
  const shown = useRef<Viewpoint>(viewport);
  const [initialRegion] = useState(regionOf(viewport));
  const [ready, setReady] = useState(false);

  useEffect(() => {
    if (ready && differs(viewport, shown.current))
      map.current?.animateToRegion(regionOf(viewport), GLIDE_MS);
  }, [ready, viewport]);
  useEffect(() => {
    // What was looked at here is kept from the user's own server, for when the connection is gone.
    if (address === '') return;
    for (const tile of visibleTiles(viewport)) void showTile(tiles, address, tile, () => undefined);
  }, [tiles, address, viewport]);

  function moved(region: Region): void {
    if (!ready || region.longitudeDelta <= 0) return;
    const zoom = Math.log2((360 * viewport.width) / (TILE_PX * region.longitudeDelta));
    shown.current = { ...placeOf(region), zoom: clamp(zoom, ZOOM.min, ZOOM.max) };
    onMoved(shown.current);
  }

  return (
    <MapView
      ref={map}
      initialRegion={initialRegion}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      userInterfaceStyle={palette === DARK ? 'dark' : 'light'}
      onMapReady={() => setReady(true)}
      onRegionChangeComplete={moved}
      onLongPress={({ nativeEvent }) => onLongPress(placeOf(nativeEvent.coordinate))}
      style={StyleSheet.absoluteFill}
    >
      {/* Android's map loses track of a marker inserted among others, so all are replaced together. */}
      <Fragment key={[Boolean(here), ...pins.map(({ key }) => key)].join()}>
        {pins.map((pin) => (
          <Marker
            key={pin.key}
            anchor={MIDDLE}
            coordinate={coordinateOf(pin)}
            accessibilityLabel={pinName(pin, locale)}
            onPress={() => onPin(pin)}
          >
            <PinMark lead={pin.lead} places={pin.places} photos={pin.photos} />
          </Marker>
        ))}
        {here && (
          <Marker
            anchor={MIDDLE}
            zIndex={-1}
            coordinate={coordinateOf(here)}
            accessibilityLabel={locale.t.map.here}
          >
            <HereMark />
          </Marker>
        )}
      </Fragment>
    </MapView>
  );
}
