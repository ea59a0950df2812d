import { clip, drive, stand, straightTour } from '../core/support/tinyTours';
import { settle, type Phone } from './support/fakePhone';
import { setOut, signedInPhone, sounded } from './support/touring';

const course = straightTour(2, 9000, { clips: [clip('river', [1000]), clip('hills', [4000])] });

describe.each(['ios', 'android'] as const)('narration on a locked %s phone', (os) => {
  let phone: Phone;
  const intoFirstClip = () => phone.travel(drive([400], [700], 0));
  const onToSecondClip = () => phone.travel(drive([720], [3800], 0));

  beforeEach(async () => {
    phone = await signedInPhone(os);
    phone.app.setPreferences({ spokenDirections: false });
    await setOut(phone, course);
    await phone.setVisible(false);
  });

  it('Acceptance check 3: music drops during a clip and returns afterwards', async () => {
    expect(phone.app.audio.isMusicDucked).toBe(false);
    await intoFirstClip();
    expect([sounded(phone), phone.app.audio.isMusicDucked]).toEqual([['river'], true]);
    await phone.travel(drive([720], [1400], 0));
    expect(phone.app.audio.isMusicDucked).toBe(false);
    await phone.travel(drive([1420], [3800], 0));
    expect(phone.app.audio.tellings.map(({ isMusicDucked }) => isMusicDucked)).toEqual([
      true,
      true,
    ]);
  });

  it.each([
    ['pausing', () => phone.tapAction('pause')],
    ['skipping', () => phone.tapAction('skipStory')],
    ['ending the tour', async () => phone.app.dispatch({ type: 'end' })],
    ['signing out', () => phone.app.signOut()],
  ])('%s mid-clip stops it and gives the music back', async (_, leave) => {
    await intoFirstClip();
    await leave();
    await settle();
    expect([phone.app.audio.isSounding(), phone.app.audio.isMusicDucked]).toEqual([false, false]);
  });

  it.each(['error', 'nothing'] as const)(
    'a play() that gives %s releases the music and does not use up the clip',
    async (fault) => {
      const { audio } = phone.app;
      audio.nextPlay = fault;
      await phone.travel(drive([500], [620], 0));
      const duckedEachSecond = [];
      for (const fix of drive([630], [800], 0, 10)) {
        await phone.travel([fix]);
        if (!audio.isSounding()) duckedEachSecond.push(audio.isMusicDucked);
      }
      expect(duckedEachSecond).toContain(false);
      expect([audio.playCalls, sounded(phone)]).toEqual([2, ['river']]);
    },
  );

  it('a paused tour never calls play(), and leaves no backlog', async () => {
    await phone.tapAction('pause');
    await phone.travel(drive([400], [2000], 0));
    await phone.tapAction('resume');
    await phone.travel(drive([2020], [2200], 0));
    expect(phone.app.audio.playCalls).toBe(0);
  });

  it.each([true, false])(
    'a clip starts after 20 silent minutes, with ducking %s',
    async (ducking) => {
      phone.app.setPreferences({ ducking });
      await phone.travel(stand([400], 0, 120), 10);
      await intoFirstClip();
      expect(phone.app.audio.tellings).toMatchObject([{ isMusicDucked: ducking }]);
    },
  );

  it('a clip starts in the background after a podcast took the audio mode', async () => {
    await phone.app.claimAudioForPodcast();
    await intoFirstClip();
    expect(phone.app.audio.tellings).toMatchObject([{ isMusicDucked: true }]);
  });

  it('batches that arrive together start one clip', async () => {
    const batch = drive([640], [700], 0).map((fix) => ({ ...fix, at: Date.now() + fix.at - 3000 }));
    await Promise.all([
      phone.deliver(batch),
      phone.deliver(batch.slice(1)),
      phone.deliver([...batch].reverse()),
    ]);
    await phone.pass(1);
    expect(sounded(phone)).toEqual(['river']);
  });

  it('a missing finish event does not jam the queue', async () => {
    phone.app.audio.dropsFinishEvents = true;
    await intoFirstClip();
    await onToSecondClip();
    expect(sounded(phone)).toEqual(['river', 'hills']);
  });

  it('a call holds the story for Resume, at full volume and a little earlier', async () => {
    const { audio } = phone.app;
    await intoFirstClip();
    audio.interrupt();
    audio.endCall();
    await phone.travel(stand([700], 0, 5));
    expect([
      audio.isSounding(),
      audio.isMusicDucked,
      phone.notification?.content.categoryIdentifier,
    ]).toEqual([false, false, 'paused']);
    await phone.tapAction('resume');
    await phone.pass(1);
    expect(audio.tellings[1]).toMatchObject({ volume: 1, isMusicDucked: true });
    expect(audio.tellings[1]?.fromS).toBeGreaterThan(0);
  });

  it('a call that is never resumed does not silence the tour', async () => {
    await intoFirstClip();
    phone.app.audio.interrupt();
    await onToSecondClip();
    expect(sounded(phone)).toEqual(['river', 'hills']);
  });

  it('a late burst of fixes catches progress up and stays silent', async () => {
    const burst = drive([400], [2600], 0).map((fix) => ({ ...fix, at: Date.now() + fix.at }));
    await phone.pass(200);
    await phone.deliver(burst);
    await phone.travel(drive([2620], [2700], 0));
    expect(sounded(phone)).toEqual([]);
    expect(phone.app.underWay()?.state.track?.fix.at).toBe(Date.now());
  });

  it('a first fix that is already inside the radius is enough', async () => {
    await phone.travel(stand([1000], 0, 2));
    expect(sounded(phone)).toEqual(['river']);
  });
});
