import { fireEvent, screen } from '@testing-library/react-native';
import { ActionSheetIOS, Linking } from 'react-native';

import { WineryPicker } from '@/components/catalogue/WineryPicker';
import { getCatalogueChanges, type CatalogueChanges } from '@/core/api/catalogue';
import { openDirections } from '@/services/directions';
import { openLink } from '@/services/links';
import { currentCatalogue, refreshCatalogue, useCatalogueStore } from '@/stores/catalogue';

import { regionRecord, wineryRecord } from '../support/catalogueRecords';
import { storedFiles } from './support/fakeFiles';
import { fakeServer } from './support/fakeServer';
import { renderScreens } from './support/renderScreen';

const WHOLE: CatalogueChanges = {
  version: 'v1',
  hasMore: false,
  reset: true,
  regions: [regionRecord()],
  wineries: [wineryRecord({ name: 'Ātea' }), wineryRecord({ name: 'Bay' })],
  removedRegionIds: [],
  removedWineryIds: [],
};

const names = () => currentCatalogue().wineries.map(({ name }) => name);

beforeEach(() => {
  fakeServer.reset();
  useCatalogueStore.setState(useCatalogueStore.getInitialState(), true);
});
afterEach(() => jest.restoreAllMocks());

it('replaces a damaged stored copy, then asks only for what changed', async () => {
  storedFiles.set('catalogue/v1.json', '{"half');
  const change = {
    version: 'v2',
    reset: false,
    regions: [],
    wineries: [],
    removedWineryIds: ['Bay'],
  };
  fakeServer.on(getCatalogueChanges, ({ query }) =>
    query.get('since') === 'v1' ? { ...WHOLE, ...change } : WHOLE,
  );
  await refreshCatalogue();
  expect(names()).toEqual(['Ātea', 'Bay']);
  await refreshCatalogue();
  expect(names()).toEqual(['Ātea']);
  expect(JSON.parse(storedFiles.get('catalogue/v1.json') ?? '')).toMatchObject({ version: 'v2' });
});

it('keeps the old copy whole when the signal drops between pages', async () => {
  fakeServer.on(getCatalogueChanges, () => WHOLE);
  await refreshCatalogue();
  fakeServer.on(getCatalogueChanges, () => {
    fakeServer.isReachable = false;
    return { ...WHOLE, version: 'other', hasMore: true, wineries: [] };
  });
  await expect(refreshCatalogue()).rejects.toThrow('offline');
  expect(names()).toEqual(['Ātea', 'Bay']);
});

it('offers a retry while there is no copy, and then searches it', async () => {
  const onPick = jest.fn();
  renderScreens({ index: () => <WineryPicker visible onPick={onPick} onClose={() => {}} /> });
  const retry = await screen.findByRole('button', { name: 'Try again' });
  fakeServer.on(getCatalogueChanges, () => WHOLE);
  fireEvent.press(retry);
  fireEvent.changeText(await screen.findByLabelText('Search wineries'), 'ate');
  expect(screen.queryByText('Bay')).toBeNull();
  fireEvent.press(screen.getByText('Ātea'));
  expect(onPick).toHaveBeenCalledWith(expect.objectContaining({ id: 'Ātea' }));
});

it('offers an iPhone the installed navigation apps that suit a bike', async () => {
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(true);
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const sheet = jest
    .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
    .mockImplementation((_, choose) => choose(1));
  await openDirections({ name: 'Bay', lat: -41.5, lng: 173.85 }, 'bike');
  expect(sheet.mock.calls[0]?.[0].options).toEqual(['Apple Maps', 'Google Maps', 'Cancel']);
  expect(openUrl).toHaveBeenLastCalledWith(
    expect.stringMatching(/-41.5,173.85&travelmode=bicycling/),
  );
});

it("opens a winery's address only as a web page", async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openLink('tel:123');
  expect(openUrl).toHaveBeenLastCalledWith(expect.stringMatching(/^https:\/\//));
});
