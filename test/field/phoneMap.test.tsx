import { act, fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useMapSource } from '@/stores/map';

import { ProjectBuilder } from '../../dev/samples/projectBuilder';
import { press, renderApp } from '../support/renderApp';

const mockGlide = jest.fn();
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  const { Pressable, View } = jest.requireActual('react-native');
  function MapView({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ animateToRegion: mockGlide }));
    return <View testID="platform map" {...props} />;
  }
  const Marker = (props) => <Pressable role="button" {...props} />;
  return { __esModule: true, default: MapView, Marker };
});

afterEach(() => {
  jest.restoreAllMocks();
  act(() => void useMapSource.setState(useMapSource.getInitialState()));
});

/** One planned plot on the equator, which the map shows at zoom 18, at (162, 224): the middle of its clear part. */
async function openMap({ services, android } = {}) {
  const builder = new ProjectBuilder();
  builder.plot(builder.unit(), { lat: 0, lon: 30 });
  if (android) {
    jest.replaceProperty(Platform, 'OS', 'android');
    Constants.expoConfig.extra = android;
  }
  const app = await renderApp('/map', { projects: [builder.data], services });
  const layout = { width: 360, height: 440 };
  const map = await screen.findByTestId('map');
  await act(async () => fireEvent(map, 'layout', { nativeEvent: { layout } }));
  await screen.findByRole('button', { name: 'Plot P1, planned' });
  return app;
}

const pin = () => screen.getByRole('button', { name: 'Plot P1, planned' });
const perform = (gesture, events) =>
  act(async () => fireGestureHandler(getByGestureTestId(gesture), events));

test('online the phone’s own map follows the buttons, and offline the grid takes over', async () => {
  const { services } = await openMap();
  fireEvent(await screen.findByTestId('platform map'), 'mapReady');
  await press('Zoom out');
  // 360 px of a world that is 256 × 2¹⁷ px round.
  expect(mockGlide.mock.lastCall[0].longitudeDelta).toBeCloseTo((360 * 360) / 2 ** 25, 9);

  const region = { latitude: 0, longitude: 30, latitudeDelta: 0.04, longitudeDelta: 0.036 };
  fireEvent(screen.getByTestId('platform map'), 'regionChangeComplete', region);
  await act(async () => services.connection.setOnline(false));
  expect(screen.queryByTestId('platform map')).toBeNull();
  expect(screen.getByTestId('grid')).toBeOnTheScreen();
  expect(screen.getByLabelText('Scale: 1 km')).toBeOnTheScreen();
  fireEvent.press(pin());
  await screen.findByRole('button', { name: 'Add tree' });
});

test.each([
  [false, 'grid', 'platform map'],
  [true, 'platform map', 'grid'],
])(
  'online on Android, hasGoogleMapsKey %s shows the %s',
  async (hasGoogleMapsKey, shown, absent) => {
    await openMap({ android: { hasGoogleMapsKey } });
    expect(await screen.findByTestId(shown)).toBeOnTheScreen();
    expect(screen.queryByTestId(absent)).toBeNull();
  },
);

test('tiles of what was viewed online are kept, and show on the offline map', async () => {
  const kept = new Set();
  const name = ({ z, x, y }) => `file:///${z}-${x}-${y}`;
  const tiles = {
    cached: async (tile) => (kept.has(name(tile)) ? name(tile) : null),
    load: jest.fn(async (tile) => kept.add(name(tile)) && name(tile)),
  };
  useMapSource.setState({ address: 'https://tiles.example/{z}/{x}/{y}' });
  await openMap({ services: { tiles } });
  await screen.findByTestId('platform map');
  tiles.load.mockRejectedValue(new Error('No signal'));
  await act(async () => fireEvent.press(screen.getByLabelText('Show the offline map')));
  expect(await screen.findAllByTestId('tile')).toHaveLength(kept.size);
});

test('the grid map is dragged, pinched and long-pressed', async () => {
  useMapSource.setState({ preferTiles: true });
  await openMap();
  expect(pin()).toHaveStyle({ left: expect.closeTo(162 - 24), top: expect.closeTo(224 - 24) });
  await perform('drag', [
    { translationX: 0, translationY: 0 },
    { translationX: 0, translationY: 0 },
    { translationX: 50, translationY: 0 },
  ]);
  const focus = { focalX: 162, focalY: 224 };
  await perform('pinch', [
    { ...focus, scale: 1 },
    { ...focus, scale: 1 },
    { ...focus, scale: 2 },
  ]);
  expect(screen.getByLabelText('Scale: 20 m')).toBeOnTheScreen();

  // The plot was dragged 50 px from the focus, and the pinch doubled that.
  await perform('hold', [{ state: State.ACTIVE, x: 262, y: 224 }]);
  expect(await screen.findByDisplayValue('30.000000')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Point 1')).toBeOnTheScreen();
});
