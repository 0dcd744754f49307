import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Scan from 'lucide-react-native/icons/scan';
import { useMemo, useState, type ComponentType, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton } from '@/components/Button';
import { TaskControls } from '@/components/Progress';
import { Footer } from '@/components/Screen';
import type { LatLon } from '@/core/geo/coordinates';
import type { Size, Viewpoint, Viewport } from '@/core/geo/mercator';
import { useLocale } from '@/core/i18n/useLocale';
import type { MapFeature } from '@/db/mapFeatures';
import { useMapSource } from '@/stores/map';

import type { CanvasProps } from './canvas/types';
import { Controls, Legend, MapNotes } from './MapOverlays';
import { openPin } from './openPin';
import { clusterFeatures, type Pin } from './pins';
import { useHere } from './useHere';
import { usePlatformMap } from './usePlatformMap';
import { useSaveArea } from './useSaveArea';
import { fitView, WHOLE_WORLD, ZOOM, zoomed } from './zoom';

/** Every map reaches this zoom. From there on, a tap lists a group instead of closing in on it. */
const CLOSE_ZOOM = 19;

const asParameter = ({ lat, lon }: LatLon): string => `${lat.toFixed(6)},${lon.toFixed(6)}`;

interface ProjectMapProps {
  projectId: string;
  features: MapFeature[];
  MapCanvas: ComponentType<CanvasProps>;
}

export function ProjectMap({ projectId, features, MapCanvas }: ProjectMapProps): ReactElement {
  const locale = useLocale();
  const { map: words, location } = locale.t;
  const { task, saveArea } = useSaveArea();
  const platformMap = usePlatformMap();
  const [size, setSize] = useState<Size | null>(null);
  /** Null until the user moves the map, which until then keeps everything in view. */
  const [chosen, setChosen] = useState<Viewpoint | null>(null);
  const { here, seek } = useHere(({ lat, lon }) =>
    setChosen((before) => ({ lat, lon, zoom: Math.max(before?.zoom ?? 0, ZOOM.stand) })),
  );
  if (features.length === 0 && here && !chosen) setChosen({ ...here, zoom: ZOOM.stand });

  const pinsIn = useMemo(() => clusterFeatures(features), [features]);
  const viewport = useMemo((): Viewport | null => {
    if (!size) return null;
    const fit = (): Viewpoint => fitView(features, size, ZOOM.stand + 1);
    return { ...(chosen ?? (features.length > 0 ? fit() : WHOLE_WORLD)), ...size };
  }, [chosen, features, size]);
  const pins = useMemo(() => (viewport ? pinsIn(viewport) : []), [pinsIn, viewport]);

  function addPoint(where: 'at' | 'centre', place: LatLon): void {
    // A point placed by hand appears under the finger, with no refit of the map.
    if (where === 'at') setChosen(viewport);
    router.push(`/point/new?project=${projectId}&${where}=${asParameter(place)}`);
  }
  function press(pin: Pin, shown: Viewport): void {
    if (pin.places > 1 && shown.zoom < CLOSE_ZOOM) {
      const closer = fitView(pin.members(), shown, ZOOM.max);
      setChosen({ ...closer, zoom: Math.max(closer.zoom, shown.zoom + 1) });
    } else void openPin(pin, locale);
  }

  return (
    <>
      <View
        testID="map"
        style={styles.map}
        onLayout={({ nativeEvent: { layout } }) => {
          // On the desktop a covered screen has no size.
          if (layout.height > 0) setSize({ width: layout.width, height: layout.height });
        }}
      >
        {viewport && (
          <>
            <MapCanvas
              platformMap={platformMap.shown}
              viewport={viewport}
              pins={pins}
              here={here}
              onMoved={setChosen}
              onPin={(pin) => press(pin, viewport)}
              onLongPress={(place) => addPoint('at', place)}
            />
            <MapNotes viewport={viewport} credited={!platformMap.shown} />
            <Controls>
              <IconButton
                icon={Plus}
                label={words.zoomIn}
                onPress={() => setChosen(zoomed(viewport, 1))}
              />
              <IconButton
                icon={Minus}
                label={words.zoomOut}
                onPress={() => setChosen(zoomed(viewport, -1))}
              />
              <IconButton icon={Scan} label={words.showAll} onPress={() => setChosen(null)} />
              <IconButton icon={LocateFixed} label={words.findMe} onPress={seek} />
              <IconButton
                icon={Download}
                label={words.area.save}
                disabled={task.step !== null}
                onPress={() => saveArea(viewport)}
              />
              {platformMap.available && (
                <IconButton
                  icon={Layers}
                  label={platformMap.shown ? words.showOffline : words.showOnline}
                  onPress={() => useMapSource.setState({ preferTiles: platformMap.shown })}
                />
              )}
            </Controls>
          </>
        )}
      </View>
      <Footer>
        <Legend features={features} />
        <TaskControls task={task}>
          <Button
            icon={Plus}
            label={location.point.add}
            onPress={() => viewport && addPoint('centre', viewport)}
          />
        </TaskControls>
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, overflow: 'hidden' } });
