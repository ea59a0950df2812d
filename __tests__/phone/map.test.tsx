import '@/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { MAX_MARKERS } from '@/components/map/clusters';
import { MapCanvas } from '@/components/map/MapCanvas';
import type { MapPin } from '@/components/map/mapTypes';
import { toViewport } from '@/components/map/native/coordinates';
import { moveBy } from '@/core/geo/distance';
import { boxAround, boxNear } from '@/core/maps/box';

jest.mock('react-native-maps', () => jest.requireActual('./support/fakeMaps'));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

const HERE = { lat: -41.5, lng: 173.85 };
const FRAME = { nativeEvent: { layout: { width: 390, height: 600 } } };

const grid = (side: number): MapPin[] =>
  Array.from({ length: side * side }, (_, at) => ({
    id: String(at),
    name: `Winery ${at}`,
    ...moveBy(HERE, 500 * Math.floor(at / side), 500 * (at % side)),
  }));

function showMap(os: 'ios' | 'android', hasKey: boolean, pins: MapPin[]) {
  jest.replaceProperty(Platform, 'OS', os);
  Object.assign(Constants.expoConfig?.extra ?? {}, { hasGoogleMapsKey: { [os]: hasKey } });
  const onPinPress = jest.fn();
  render(<MapCanvas label="Map" focus={boxAround(pins)} pins={pins} onPinPress={onPinPress} />);
  fireEvent(screen.getByLabelText('Map'), 'layout', FRAME);
  return onPinPress;
}

afterEach(() => jest.restoreAllMocks());

it.each([
  ['ios', false, undefined],
  ['ios', true, 'google'],
  ['android', true, 'google'],
] as const)('on %s with key %s uses the provider %s', (os, hasKey, provider) => {
  showMap(os, hasKey, grid(1));
  expect(screen.getByTestId('native-map').props.provider).toBe(provider);
});

it('mounts no Google map on Android without a key, and its pins still work', () => {
  const onPinPress = showMap('android', false, grid(2));
  expect(screen.queryByTestId('native-map')).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: 'Winery 3' }));
  expect(onPinPress).toHaveBeenCalledWith('3');
});

it('draws few markers for 25,000 pins, and single pins close up', () => {
  const onPinPress = showMap('ios', false, grid(159));
  expect(screen.getAllByTestId('marker').length).toBeLessThanOrEqual(MAX_MARKERS);
  fireEvent(
    screen.getByTestId('native-map'),
    'regionChangeComplete',
    toViewport(boxNear(HERE, 600)),
  );
  expect(screen.getAllByTestId('marker')).toHaveLength(4);
  fireEvent.press(screen.getByLabelText('Winery 1'));
  expect(onPinPress).toHaveBeenCalledWith('1');
});
