import { Image } from 'expo-image';
import { useIsFocused } from 'expo-router';
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Path } from 'react-native-svg';
import { createStore, useStore } from 'zustand';

import { Touchable } from '@/components/Touchable';
import type { LatLon } from '@/core/geo/coordinates';
import { cornerOf, fromScreen, toScreen, worldPx, type Viewport } from '@/core/geo/mercator';
import type { Tile } from '@/core/geo/tiles';
import { useLocale } from '@/core/i18n/useLocale';
import { TOUCH_TARGET } from '@/core/theme/tokens';
import { usePalette } from '@/core/theme/usePalette';
import { useServices } from '@/services/useServices';
import { useMapSource } from '@/stores/map';

import { pinName } from '../featureNames';
import { HereMark, PinMark } from '../PinMark';
import { dragged, zoomed } from '../zoom';
import { gridPath } from './gridPath';
import { showTile, visibleTiles, type TilePicture } from './tilePicture';
import type { CanvasProps } from './types';

/** Hides the seams that rounding would leave between tiles. */
const OVERLAP_PX = 0.5;

/** The phone's map without a connection or a map service: a grid, and the user's tiles above it. */
export function GridMap(props: CanvasProps): ReactElement {
  const { viewport, onMoved, onLongPress } = props;
  const { border } = usePalette();
  // Under the fingers the ground is only shifted and scaled; it is laid out again once they lift.
  const [gesture] = useState(() => createStore<Viewport | null>(() => null));
  const shown = useStore(gesture) ?? viewport;
  const move = (change: (from: Viewport) => Viewport): void =>
    gesture.setState((moving) => change(moving ?? viewport), true);
  const settle = (): void => {
    const moved = gesture.getState();
    if (moved) onMoved(moved);
  };
  useLayoutEffect(() => gesture.setState(null, true), [gesture, viewport]);

  const gestures = Gesture.Race(
    Gesture.LongPress()
      .runOnJS(true)
      .withTestId('hold')
      .onStart((at) => onLongPress(fromScreen(at, viewport))),
    Gesture.Simultaneous(
      Gesture.Pan()
        .runOnJS(true)
        .withTestId('drag')
        .averageTouches(true)
        .onChange(({ changeX: x, changeY: y }) => move((from) => dragged(from, { x, y })))
        .onEnd(settle),
      Gesture.Pinch()
        .runOnJS(true)
        .withTestId('pinch')
        .onChange(({ scaleChange, focalX: x, focalY: y }) =>
          move((from) => zoomed(from, Math.log2(scaleChange), { x, y })),
        )
        .onEnd(settle),
    ),
  );
  const middle = toScreen(viewport, shown);
  const transform = [
    { translateX: middle.x - viewport.width / 2 },
    { translateY: middle.y - viewport.height / 2 },
    { scale: 2 ** (shown.zoom - viewport.zoom) },
  ];

  return (
    <GestureDetector gesture={gestures}>
      <View testID="grid" collapsable={false} style={StyleSheet.absoluteFill}>
        <Svg width={viewport.width} height={viewport.height}>
          <Path d={gridPath(shown)} stroke={border} />
        </Svg>
        <View style={[StyleSheet.absoluteFill, { transform }]}>
          <Ground {...props} />
        </View>
      </View>
    </GestureDetector>
  );
}

function Ground({ viewport, pins, here, onPin }: CanvasProps): ReactElement {
  const locale = useLocale();
  const address = useMapSource((source) => source.address);
  // Tiles are laid anew on each return, since they may have been cleared or come within reach.
  const focused = useIsFocused();
  const at = (place: LatLon): ViewStyle[] => {
    const { x, y } = toScreen(place, viewport);
    return [styles.spot, { left: x - TOUCH_TARGET / 2, top: y - TOUCH_TARGET / 2 }];
  };
  return (
    <>
      {focused &&
        address !== '' &&
        visibleTiles(viewport).map(({ z, x, y }) => (
          <TileImage key={`${z} ${x} ${y} ${address}`} {...{ z, x, y, address, viewport }} />
        ))}
      {here && (
        <View accessible role="img" aria-label={locale.t.map.here} style={[at(here), styles.inert]}>
          <HereMark />
        </View>
      )}
      {pins.map((pin) => (
        <Touchable
          key={pin.key}
          aria-label={pinName(pin, locale)}
          onPress={() => onPin(pin)}
          style={at(pin)}
        >
          <PinMark lead={pin.lead} places={pin.places} photos={pin.photos} />
        </Touchable>
      ))}
    </>
  );
}

function TileImage(props: Tile & { address: string; viewport: Viewport }): ReactElement {
  const { z, x, y, address, viewport } = props;
  const { tiles } = useServices();
  const [picture, setPicture] = useState<TilePicture | null>(null);
  useEffect(
    () => void showTile(tiles, address, { z, x, y }, setPicture),
    [tiles, address, z, x, y],
  );
  const side = worldPx(viewport.zoom - z);
  const corner = cornerOf(viewport);
  const square = {
    left: x * side - corner.x,
    top: y * side - corner.y,
    width: side + OVERLAP_PX,
    height: side + OVERLAP_PX,
  };
  return (
    <View style={[styles.tile, square]}>
      {picture && (
        <Image
          testID="tile"
          source={picture.uri}
          cachePolicy="none"
          contentFit="fill"
          style={[styles.tile, picture.frame]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { position: 'absolute', overflow: 'hidden' },
  spot: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inert: { pointerEvents: 'none' },
});
