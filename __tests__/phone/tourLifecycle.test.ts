import { getCatalogueChanges } from '@/core/api/catalogue';
import { reportProgress, startTour } from '@/core/api/tours';
import { Refusal } from '@/core/refusal';

import { clip, course, drive, leg, stand, stop, straightTour } from '../core/support/tinyTours';
import { EVERY_DAY_TEN_TO_FIVE, regionRecord, wineryRecord } from '../support/catalogueRecords';
import { storedFiles } from './support/fakeFiles';
import { settle, type Phone } from './support/fakePhone';
import { fakeServer } from './support/fakeServer';
import { planOf, RESETS_AT, setOut, signedInPhone, sounded } from './support/touring';

const shortTour = straightTour(2, 9000, { clips: [clip('river', [1000]), clip('hills', [4000])] });
const requestsTo = (wanted: unknown) =>
  fakeServer.requests.filter(({ endpoint }) => endpoint === wanted);
const audioFiles = () => [...storedFiles.keys()].filter((name) => name.endsWith('.mp3'));

describe.each(['ios', 'android'] as const)('a tour on %s', (os) => {
  let phone: Phone;
  beforeEach(async () => {
    phone = await signedInPhone(os);
  });

  it('starts its services once, while visible, with options that keep fixes coming', async () => {
    await setOut(phone, shortTour);
    await phone.setVisible(false);
    await phone.travel(drive([0], [1400], 0));
    await phone.pass(120);
    await phone.travel(drive([3400], [3800], 0));
    expect(sounded(phone)).toEqual(['river', 'hills']);
    expect([phone.trackingStarts, phone.app.audio.lockScreenStarts]).toEqual([
      1,
      os === 'android' ? 1 : 0,
    ]);
    expect(phone.tracking).toMatchObject({
      accuracy: 6,
      pausesUpdatesAutomatically: false,
      showsBackgroundLocationIndicator: true,
      foregroundService: { killServiceOnDestroy: true },
    });
    expect(phone.tracking?.distanceInterval).toBe(os === 'android' ? 0 : undefined);
    phone.app.dispatch({ type: 'end' });
    await settle();
    expect([phone.tracking, phone.notification]).toEqual([undefined, undefined]);
  });

  it('waits to be visible before it spends a start', async () => {
    await phone.setVisible(false);
    const starting = setOut(phone, shortTour);
    await phone.pass(10);
    expect(requestsTo(startTour)).toHaveLength(0);
    await phone.setVisible(true);
    await starting;
    expect(requestsTo(startTour)).toHaveLength(1);
  });

  it.each(['denied', 'approximate'] as const)(
    'spends nothing when location is %s',
    async (access) => {
      phone.access = access;
      await expect(setOut(phone, shortTour)).rejects.toMatchObject({ reason: 'noLocation' });
      expect(requestsTo(startTour)).toHaveLength(0);
    },
  );

  it('without "always" plays in the open app and keeps the screen awake', async () => {
    phone.access = 'whileUsing';
    await setOut(phone, shortTour);
    await phone.travel(drive([400], [900], 0));
    expect([sounded(phone), phone.isAwake, phone.tracking]).toEqual([['river'], true, undefined]);
  });

  it('restarts location when no fix has come for a while', async () => {
    await setOut(phone, shortTour);
    await phone.pass(40);
    expect(phone.trackingStarts).toBe(2);
  });

  it('retries a damaged file by itself, and keeps none that is partial', async () => {
    const plan = planOf(shortTour);
    phone.badDownloads = Infinity;
    await expect(setOut(phone, shortTour)).rejects.toThrow('arrived damaged');
    expect([audioFiles(), requestsTo(startTour)]).toEqual([[], []]);
    Object.assign(phone, { badDownloads: 1, downloads: 0 });
    await phone.app.downloadAudio(plan, () => {});
    expect([audioFiles().sort(), phone.downloads]).toEqual([
      ['tour-audio/hills.mp3', 'tour-audio/river.mp3'],
      3,
    ]);
  });

  it('clears a finished tour’s audio after a day', async () => {
    await setOut(phone, shortTour);
    phone.app.dispatch({ type: 'end' });
    await settle();
    expect(audioFiles()).toHaveLength(2);
    jest.setSystemTime(Date.now() + 25 * 3600_000);
    await phone.restartApp();
    expect(audioFiles()).toEqual([]);
  });

  it('starts offline against the last known allowance, and reports the start later', async () => {
    fakeServer.isReachable = false;
    phone.app.noteAllowance({ startsLeft: 1, resetsAt: RESETS_AT });
    const startedAt = new Date().toISOString();
    await setOut(phone, shortTour);
    await expect(setOut(phone, shortTour)).rejects.toMatchObject({ reason: 'quota' });
    fakeServer.isReachable = true;
    phone.app.runOutbox();
    await settle();
    expect(requestsTo(startTour).map(({ body }) => body.startedAt)).toEqual([startedAt]);
  });

  it('is not interrupted by a 401 while moving', async () => {
    await setOut(phone, shortTour);
    fakeServer.on(reportProgress, () => {
      throw new Refusal(401, 'signedOut', 'Sign in to continue');
    });
    await phone.travel(drive([400], [1400], 0));
    expect(phone.app.useSession.getState()).toMatchObject({ status: 'signedIn', isExpired: true });
    await phone.travel(stand([1400], 0, 14), 10);
    expect(phone.app.useSession.getState().status).toBe('signedOut');
    expect(phone.app.underWay()).not.toBeNull();
  });

  it('stays silent after a headless start, and asks to be resumed', async () => {
    await setOut(phone, shortTour);
    await phone.setVisible(false);
    await phone.restartApp();
    await phone.travel(drive([400], [900], 0));
    expect([sounded(phone), phone.notification?.content.title]).toEqual([
      [],
      'Your tour has stopped',
    ]);
  });

  it('lasts a whole day offline: a closed stop, a long lunch and a flat battery', async () => {
    const stops = ['a', 'b', 'c', 'd'].map((id, index) => stop(id, [(index + 1) * 3000]));
    const day = course({
      stops,
      legs: stops.map(({ id }, index) =>
        leg(
          stops[index - 1]?.id ?? 'origin',
          id,
          [[index * 3000], [(index + 1) * 3000]],
          [{ atM: 900, instruction: 'Keep left.' }],
        ),
      ),
      clips: [
        ...stops.map(({ id }, index) =>
          clip(`about_${id}`, [(index + 1) * 3000], { kind: 'arrival', wineryId: id }),
        ),
        clip('river', [1000]),
        clip('quarry', [7000]),
        clip('bridge', [10_000]),
      ],
    });
    const closesAtThree = {
      ...EVERY_DAY_TEN_TO_FIVE,
      days: [{ open: [[600, 900]] as [number, number][], unsure: false }],
    };
    const wineries = [wineryRecord({ name: 'd', schedule: closesAtThree })];
    const nothingRemoved = { removedRegionIds: [], removedWineryIds: [] };
    fakeServer.on(getCatalogueChanges, () => ({
      version: '1',
      hasMore: false,
      reset: true,
      regions: [regionRecord()],
      wineries,
      ...nothingRemoved,
    }));
    await phone.app.refreshCatalogue();
    await setOut(phone, day);
    fakeServer.isReachable = false;
    await phone.setVisible(false);

    await phone.travel([...drive([0], [3000], 0), ...stand([3000], 0, 20)]);
    await phone.travel(stand([3000], 0, 40), 60);
    phone.app.dispatch({ type: 'skipStop', stopId: 'b' });
    await phone.travel([...drive([3000], [9000], 0), ...stand([9000], 0, 20)]);
    await phone.travel(stand([9000], 0, 200), 60);
    await phone.travel(drive([9000], [9900], 0));
    const morning = phone.app.audio;
    expect(morning.spoken).toEqual(
      expect.arrayContaining([
        'You have arrived at Winery c.',
        expect.stringContaining('Winery d will be closed'),
      ]),
    );

    await phone.restartApp();
    await phone.pass(300);
    await phone.setVisible(true);
    await phone.app.restoreSession();
    await phone.app.resumeTour();
    await phone.setVisible(false);
    await phone.travel([...drive([9900], [12_000], 0), ...stand([12_000], 0, 60)]);

    const afternoon = phone.app.audio;
    const begun = [...morning.tellings, ...afternoon.tellings]
      .filter(({ fromS }) => fromS === 0)
      .map(({ uri }) => uri);
    expect(new Set(begun).size).toBe(begun.length);
    expect([morning.overlaps, afternoon.overlaps, afternoon.isMusicDucked, phone.tracking]).toEqual(
      [0, 0, false, undefined],
    );
    expect(phone.app.useActiveTour.getState().tour?.state.status).toBe('completed');

    fakeServer.isReachable = true;
    phone.app.runOutbox();
    await phone.pass(1);
    const { body } = requestsTo(reportProgress).at(-1) ?? {};
    expect(requestsTo(startTour)).toHaveLength(1);
    expect(body).toMatchObject({ legsDone: 2, legCount: 2, endedAt: expect.any(String) });
    expect(body.plays.map(({ clipId }: { clipId: string }) => clipId)).toEqual(
      expect.arrayContaining(['river', 'about_a', 'quarry', 'about_c', 'bridge', 'about_d']),
    );
  });
});
