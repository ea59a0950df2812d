import { getSuggestedTour } from '@/core/api/catalogue';
import { getAllowance, getTour, planTour, startTour, type TourPlan } from '@/core/api/tours';
import { metresBetween, moveBy } from '@/core/geo/distance';
import { decodePath } from '@/core/geo/path';
import { DEFAULT_TRIGGER_RADIUS_M } from '@/core/tours/rules';

import { expect, test, type Traveller } from './support/fixtures';
import { countSounds, endTour, moveTo, openDraft, pressStart } from './support/tours';

async function suggestedDrive({ call }: Traveller) {
  const { stopIds } = await call(getSuggestedTour, { params: { id: 'nz-marlborough' } });
  const choice = { mode: 'drive' as const, loop: true, stopIds };
  return { choice, plan: await call(planTour, { body: choice }) };
}

/** A clip, with one place just inside its radius and one just outside, both clear of every other clip. */
function edgeOfAClip({ clips }: TourPlan) {
  const circles = clips.map((clip) => ({
    clip,
    lat: clip.triggerLat,
    lng: clip.triggerLng,
    radiusM: clip.triggerRadiusM ?? DEFAULT_TRIGGER_RADIUS_M.drive,
  }));
  for (const circle of circles.filter(({ clip }) => clip.kind === 'roadside')) {
    for (const side of [1, -1]) {
      const [inside, outside] = [
        moveBy(circle, side * (circle.radiusM - 10), 0),
        moveBy(circle, side * (circle.radiusM + 10), 0),
      ];
      if (
        circles.every(
          (other) => other === circle || metresBetween(other, inside) > other.radiusM + 50,
        )
      )
        return { clip: circle.clip, inside, outside };
    }
  }
  throw new Error('No clip of this tour stands alone');
}

test('Acceptance check 1: a free user’s fourth start shows the membership screen and stays a draft', async ({
  newTraveller,
}) => {
  const traveller = await newTraveller();
  const { page, call } = traveller;
  const { choice } = await suggestedDrive(traveller);
  for (let starts = 0; starts < 3; starts++)
    await call(startTour, { params: { id: crypto.randomUUID() }, body: choice });

  const id = await openDraft(page, choice);
  await page.getByRole('button', { name: 'Start tour' }).click();
  await expect(page.getByRole('heading', { name: 'Membership' })).toBeVisible();
  await expect
    .poll(() => call(getTour, { params: { id } }).then(({ status }) => status, String))
    .toBe('draft');
});

test('Acceptance check 2: a clip plays once on entering its radius, and not on re-entering', async ({
  newTraveller,
}) => {
  const traveller = await newTraveller();
  const { page, call } = traveller;
  const { choice, plan } = await suggestedDrive(traveller);
  const { clip, inside, outside } = edgeOfAClip(plan);
  const sounds = await countSounds(page);
  // A browser repeats a position every two seconds, and a step sooner than that would read as a GPS jump.
  const stepTo = (place: typeof inside) =>
    page.waitForTimeout(2500).then(() => moveTo(page, place));

  await moveTo(page, outside);
  const id = await openDraft(page, choice);
  await pressStart(page);
  await expect(page.getByText(/^to go/)).toBeVisible();
  expect(await sounds()).toBe(0);

  await stepTo(inside);
  await expect(page.getByText(clip.title, { exact: true })).toBeVisible({ timeout: 40_000 });
  await expect
    .poll(async () => (await call(getTour, { params: { id } })).plays)
    .toMatchObject([{ clipId: clip.id }]);
  await expect(page.getByText('The next story plays by itself')).toBeVisible({
    timeout: (clip.durationS + 20) * 1000,
  });

  for (const place of [outside, outside, inside, inside, inside]) await stepTo(place);
  await expect(page.getByText(clip.title, { exact: true })).toBeHidden();
  expect(await sounds()).toBe(1);
  await endTour(page);
  await expect(page.getByRole('heading', { name: 'Tour ended early' })).toBeVisible();
  await expect
    .poll(() => call(getTour, { params: { id } }))
    .toMatchObject({ status: 'abandoned', plays: [{ clipId: clip.id }] });
});

test('a preview is heard within seconds and spends no start', async ({ newTraveller }) => {
  const traveller = await newTraveller();
  const { page, call } = traveller;
  const sounds = await countSounds(page);
  await openDraft(page, (await suggestedDrive(traveller)).choice);
  await page.getByRole('button', { name: 'Preview drive' }).click();
  await expect.poll(sounds).toBeGreaterThan(0);
  await page.getByRole('button', { name: 'Pause' }).click();
  await expect(page.getByRole('button', { name: 'Resume' })).toBeVisible();
  await page.getByRole('button', { name: 'End tour' }).click();
  await page.getByRole('button', { name: 'Back to your tour' }).click();
  await expect(page.getByRole('button', { name: 'Start tour' })).toBeEnabled();
  expect((await call(getAllowance)).startsLeft).toBe(3);
});

test('a play that is paused before it sounds is no error, and other aborts still are', async ({
  newTraveller,
}) => {
  const { page } = await newTraveller();
  await page.goto('/app/podcasts');
  await expect(page.getByRole('heading', { name: 'Podcasts' })).toBeVisible();
  const isOtherAbortReported = await page.evaluate(async () => {
    const audio = new Audio('/health');
    const playing = audio.play();
    audio.pause();
    await playing;
    const reason = new DOMException('Something else', 'AbortError');
    return dispatchEvent(
      new PromiseRejectionEvent('unhandledrejection', {
        promise: playing,
        reason,
        cancelable: true,
      }),
    );
  });
  expect(isOtherAbortReported).toBe(true);
});

test('a damaged download blocks Start with a retry, and a reload resumes the tour', async ({
  newTraveller,
}) => {
  const traveller = await newTraveller();
  const { page, call } = traveller;
  const { choice, plan } = await suggestedDrive(traveller);
  await moveTo(page, decodePath(plan.legs[0]?.geometry ?? '')[0] ?? { lat: 0, lng: 0 });
  // The right size, and the wrong bytes.
  await page.route('**/files/**', async (route) =>
    route.fulfill({ body: (await (await route.fetch()).body()).reverse() }),
  );
  const id = await openDraft(page, choice);
  await pressStart(page);
  await expect(page.getByText('could not be downloaded')).toBeVisible();
  expect((await call(getAllowance)).startsLeft).toBe(3);

  await page.unrouteAll({ behavior: 'wait' });
  await page.getByRole('button', { name: 'Try again' }).click();
  await expect(page.getByText('You’re at')).toBeVisible();
  await page.goto('/app/');
  await page.getByRole('button', { name: 'Resume tour' }).click();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('tab', { name: 'Journal' }).click();
  await page.getByRole('button', { name: 'Tour under way' }).click();
  await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
  expect(await call(getAllowance)).toMatchObject({ startsLeft: 2 });
  expect((await call(getTour, { params: { id } })).status).toBe('active');
});
