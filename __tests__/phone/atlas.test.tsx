import { fireEvent, screen } from '@testing-library/react-native';

import AtlasTab from '@/app/(main)/(tabs)/atlas';
import MyMap from '@/app/(main)/atlas/map';
import { getAtlas, type Atlas } from '@/core/api/atlas';
import { EMPTY_ATLAS, placeAt } from '@/core/atlas/changes';

import { regionRecord, wineryRecord } from '../support/catalogueRecords';
import { fakeServer } from './support/fakeServer';
import { renderScreens } from './support/renderScreen';
import { signInAs } from './support/traveller';

jest.mock('react-native-maps', () => jest.requireActual('./support/fakeMaps'));

const FRAME = { nativeEvent: { layout: { width: 390, height: 600 } } };

async function open(address: string, atlas: Atlas) {
  fakeServer.reset();
  fakeServer.on(getAtlas, () => atlas);
  await signInAs();
  renderScreens({ 'atlas/index': AtlasTab, 'atlas/map': MyMap }, address);
}

it('invites a new traveller to plan a first trip', async () => {
  await open('/atlas', EMPTY_ATLAS);
  expect(await screen.findByText('Your map starts at a cellar door')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Plan my first trip' })).toBeTruthy();
});

it.each([
  ['pins', 'Map of 0 visited wineries'],
  ['heat', 'Heatmap of your check-ins'],
])('gives the native map a real place to show when its %s layer is empty', async (layer, label) => {
  await open(`/atlas/map?layer=${layer}`, EMPTY_ATLAS);
  fireEvent(await screen.findByLabelText(label), 'layout', FRAME);
  // A region that is not finite crashes the native map, though no browser minds.
  const { initialRegion } = screen.getByTestId('native-map').props;
  expect(Object.values(initialRegion).map(Number.isFinite)).toEqual([true, true, true, true]);
  expect(screen.queryByTestId('marker')).toBeNull();
  expect(screen.queryByTestId('circle')).toBeNull();
});

it('pins a saved winery before any visit', async () => {
  const place = placeAt(wineryRecord({ name: 'Bay' }), regionRecord());
  await open('/atlas/map', { ...EMPTY_ATLAS, places: [place], savedWineryIds: [place.id] });
  fireEvent(await screen.findByLabelText('Map of 0 visited wineries'), 'layout', FRAME);
  expect(screen.getAllByTestId('marker')).toHaveLength(1);
});
