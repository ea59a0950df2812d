import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import TourBuilder from '@/app/(main)/tour/builder';
import TourPlayer from '@/app/(main)/tour/player';
import { space } from '@/constants/theme';
import { getCatalogueChanges } from '@/core/api/catalogue';
import { planTour } from '@/core/api/tours';
import { advance, beginTour } from '@/core/engine/advance';
import { DAY_MS } from '@/core/time/zones';
import { showToast } from '@/services/toast';
import { useActiveTour } from '@/stores/activeTour/store';
import { useCatalogueStore } from '@/stores/catalogue';
import { newDraft, useDraft } from '@/stores/draft';
import { simulateLocation } from '@/stores/location';

import { fix, place, straightTour } from '../core/support/tinyTours';
import { regionRecord, wineryRecord } from '../support/catalogueRecords';
import { fakeServer } from './support/fakeServer';
import { renderScreens } from './support/renderScreen';
import { planOf, TOUR_ID } from './support/touring';
import { signInAs } from './support/traveller';

jest.mock('react-native-maps', () => jest.requireActual('./support/fakeMaps'));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-notifications', () => ({}));

const plan = {
  ...planOf(straightTour(3, 9000)),
  totalDistanceM: 18_000,
  totalDurationS: 1200,
  lockedRegionNames: [],
};

const catalogue = {
  version: 'v1',
  hasMore: false,
  reset: true,
  regions: [regionRecord()],
  wineries: plan.stops.map(({ id, name, lat, lng }) => wineryRecord({ id, name, lat, lng })),
  removedRegionIds: [],
  removedWineryIds: [],
};

function open(address: string) {
  renderScreens({ 'tour/builder': TourBuilder, 'tour/player': TourPlayer }, address);
}

/** Puts a real tour on its first leg at this speed. */
function travelAt(kmh: number) {
  const at = Date.now();
  const fixes = [fix([2000], at / 1000, { speedMps: kmh / 3.6 })];
  const begun = beginTour(plan, at, { isPreview: false, speaksDirections: false });
  const { state } = advance(plan, begun, { type: 'fixes', fixes, at });
  const tour = { id: TOUR_ID, plan, stayMinutes: {}, state };
  useActiveTour.setState({ tour, isLoaded: true, isRunning: true });
}

beforeEach(async () => {
  fakeServer.reset();
  fakeServer.on(getCatalogueChanges, () => catalogue);
  fakeServer.on(planTour, () => plan);
  useCatalogueStore.setState(useCatalogueStore.getInitialState(), true);
  useActiveTour.setState(useActiveTour.getInitialState(), true);
  await signInAs();
  newDraft({ stopIds: plan.stopIds });
});

it('lists the stops, and offers Undo after the sheet that removed one has closed', async () => {
  open('/tour/builder');
  expect(await screen.findByText('20 min')).toBeTruthy();
  fireEvent.press(screen.getByRole('button', { name: /^Stop 2: Winery b/ }));
  fireEvent.press(screen.getByText('Remove from tour'));
  expect(useDraft.getState().stopIds).toEqual(['a', 'c']);
  fireEvent.press(await screen.findByText('Undo'));
  expect(await screen.findByRole('button', { name: /^Stop 2: Winery b/ })).toBeTruthy();
});

it('renews the position and the start time of a draft left since yesterday', async () => {
  newDraft({
    stopIds: plan.stopIds,
    origin: place([-5000]),
    locatedAt: Date.now() - DAY_MS,
    leaveAt: { date: '2020-01-01', time: '11:00' },
  });
  simulateLocation(place([-100]));
  open('/tour/builder');
  await screen.findByText('Where you are');
  await screen.findByText('20 min');
  expect(useDraft.getState()).toMatchObject({ origin: place([-100]), leaveAt: null });
});

it('shows the leg in the player, and locks typing above 10 km/h', async () => {
  travelAt(11);
  open('/tour/player');
  expect(await screen.findByText('Winery a')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'End tour' })).toBeTruthy();

  act(() => router.push('/tour/builder'));
  fireEvent.press(await screen.findByRole('button', { name: 'Add a stop' }));
  const search = () => screen.getByLabelText(/^Search/);
  expect(search().props.editable).toBe(false);
  act(() => travelAt(9));
  expect(search().props.editable).toBe(true);
});

it('lifts a toast over the player’s controls', async () => {
  travelAt(0);
  open('/tour/player');
  const height = 140;
  fireEvent(await screen.findByTestId('footer'), 'layout', { nativeEvent: { layout: { height } } });
  act(() => showToast('Saved'));
  expect(await screen.findByTestId('toast')).toHaveStyle({ marginBottom: height + space.md });
});
