import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { toneWav } from '@/__tests__/server/support/editorFiles';
import { listRegionWineries, reportProblem } from '@/core/api/catalogue';
import { setRecordStatus, uploadAudio, wineryCalls } from '@/core/api/editorialStaff';
import { planTour } from '@/core/api/tours';
import { metresBetween } from '@/core/geo/distance';
import { decodePath } from '@/core/geo/path';

import { expect, test, type Traveller } from './support/fixtures';

const GEELONG = { params: { id: 'au-geelong' } };
const STORY = 'The ghost gum at the gate';
const STORY_SECONDS = 7;

const giveFile = (page: Page, name: string, content: string | Buffer) =>
  page
    .locator('input[type=file]')
    .setInputFiles({ name, mimeType: '', buffer: Buffer.from(content) });

async function choose(page: Page, field: string, option: string) {
  await page.getByRole('dialog').getByRole('combobox', { name: field, exact: true }).click();
  await page.getByRole('option', { name: option }).click();
}

async function save(page: Page) {
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Two places on a road in Geelong, a few minutes apart. */
async function placesOnARoad({ call }: Traveller) {
  const { items } = await call(listRegionWineries, GEELONG);
  const stopIds = items.slice(0, 2).map(({ id }) => id);
  const { legs } = await call(planTour, { body: { mode: 'drive', loop: false, stopIds } });
  const path = decodePath(legs[0]?.geometry ?? '');
  const [start = { lat: 0, lng: 0 }] = path;
  return [500, 2500].map((metres) => path.find((at) => metresBetween(start, at) > metres) ?? start);
}

test('an editor imports a list, adds a clip and publishes, and a traveller hears it on a tour', async ({
  newStaff,
  newTraveller,
}) => {
  const [editor, traveller] = [await newStaff('editor'), await newTraveller()];
  const { page } = editor;
  const names = ['Imaginary Ridge', 'Imaginary Flat'];
  const rows = (await placesOnARoad(traveller)).map(({ lat, lng }, index) =>
    [names[index], lat, lng].join(';').replaceAll('.', ','),
  );
  const listed = async () =>
    (await traveller.call(listRegionWineries, GEELONG)).items.filter(({ name }) =>
      names.includes(name),
    );

  await page.goto('/console/import');
  await giveFile(
    page,
    'members.csv',
    ['Member;Latitude;Longitude', ...rows, 'Adrift;0;0'].join('\n'),
  );
  await expect(page.getByText('The file has no column for name')).toBeVisible();
  await page.getByLabel('Name', { exact: true }).selectOption('Member');
  await page.getByRole('tab', { name: '1 Rejected' }).click();
  await expect(page.getByRole('row', { name: /Adrift.*No region holds/ })).toBeVisible();
  await page.getByRole('button', { name: 'Import 2 rows' }).click();
  await page.getByRole('link', { name: 'Review the drafts' }).click();
  expect(await listed()).toEqual([]);
  for (const name of names) await page.getByLabel(`Select ${name}`).check();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await expect.poll(listed).toHaveLength(2);

  await page.getByRole('link', { name: 'Clips' }).click();
  await page.getByRole('button', { name: 'New clip' }).click();
  await page.getByLabel('Title').fill(STORY);
  await giveFile(page, 'broken.mp3', 'not a recording');
  await expect(page.getByText('broken.mp3 is not audio')).toBeVisible();
  await page.route(
    `**${uploadAudio.path}`,
    async (upload) => {
      await expect(page.getByRole('button', { name: 'Save' })).toBeDisabled();
      await upload.continue();
    },
    { times: 1 },
  );
  await giveFile(page, 'gum.wav', toneWav(STORY_SECONDS));
  await expect(page.getByLabel('Listen')).toHaveJSProperty('duration', STORY_SECONDS);
  await choose(page, 'Region', 'Geelong');
  await choose(page, 'Winery', 'Imaginary Flat');
  await choose(page, 'Kind', 'Arrival');
  await page.getByLabel('Narrator’s name').fill('Ana Example');
  await page.getByLabel('Narrator’s role').fill('Local guide');
  await page.getByRole('dialog').getByText('Published').click();
  await save(page);

  const phone = traveller.page;
  // Audio elements are not in the document, so the lengths of those that play through are noted.
  const heard: number[] = [];
  await phone.exposeFunction('noteHeard', (seconds: number) => heard.push(seconds));
  await phone.addInitScript(`{
    const play = HTMLMediaElement.prototype.play;
    HTMLMediaElement.prototype.play = function () {
      this.addEventListener('ended', () => noteHeard(this.duration), { once: true });
      return play.call(this);
    };
  }`);
  await phone.goto('/app/tour/builder');
  for (const name of names) {
    await phone.getByRole('button', { name: 'Add a stop' }).click();
    await phone.getByRole('dialog').getByRole('textbox').fill(name);
    await phone.getByRole('dialog').getByRole('button', { name }).click();
  }
  await phone.getByRole('button', { name: 'Preview drive' }).click();
  await expect.poll(() => heard, { timeout: 120_000 }).toContain(STORY_SECONDS);

  const which = (await listed()).map(({ id }) => id);
  await editor.call(setRecordStatus, {
    params: { kind: 'wineries' },
    body: { status: 'archived', which },
  });
  expect(await listed()).toEqual([]);
});

test('an editor answers a report by dragging the pin, and the history says so', async ({
  newStaff,
  newTraveller,
}) => {
  const { page, call } = await newStaff('editor');
  const params = { id: 'nz-wairarapa-ata-rangi' };
  const before = await call(wineryCalls.read, { params });
  const note = 'The cellar door is further east';
  await (
    await newTraveller()
  ).call(reportProblem, { params, body: { id: randomUUID(), kind: 'position', note } });

  await page.goto('/console/reports');
  const report = page.getByRole('article').filter({ hasText: note });
  await report.getByRole('link', { name: 'Edit winery' }).click();
  const pin = page.locator('.maplibregl-marker');
  await pin.hover();
  const { x = 0, y = 0, width = 0, height = 0 } = (await pin.boundingBox()) ?? {};
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + 40, y + height / 2, { steps: 5 });
  await page.mouse.up();
  await expect(page.getByLabel('Longitude')).not.toHaveValue(String(before.lng));

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();
  await save(page);
  const after = await call(wineryCalls.read, { params });
  expect(after.lng).toBeGreaterThan(before.lng);
  expect(metresBetween(before, after)).toBeLessThan(200);

  await page.getByRole('link', { name: 'Activity' }).click();
  await expect(page.getByText(`Longitude ${before.lng} → ${after.lng}`)).toBeVisible();
  await page.getByRole('link', { name: 'Reports' }).click();
  await report.getByRole('button', { name: 'Mark resolved' }).click();
  await expect(report).toBeHidden();
});

test('an editor drafts a region with an outline, and a winery and a podcast in it', async ({
  newStaff,
}) => {
  const { page, call } = await newStaff('editor');
  await page.goto('/console/regions?edit=new');
  await page.getByLabel('Name', { exact: true }).fill('Pretend Downs');
  await choose(page, 'Country', 'New Zealand');
  await choose(page, 'Time zone', 'Pacific/Auckland');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('An outline needs at least three corners')).toBeVisible();
  await page.getByLabel('Corners').fill('-44, 171\n-44, 171.5\n-44.4, 171.2');
  await expect(page.locator('.maplibregl-marker')).toHaveCount(3);
  await page.getByRole('region', { name: 'Outline' }).click({ position: { x: 120, y: 250 } });
  await expect(page.locator('.maplibregl-marker')).toHaveCount(4);
  await save(page);

  await page.goto('/console/wineries?region=nz-pretend-downs&edit=new');
  await page.getByLabel('Name', { exact: true }).fill('Make-believe Estate');
  await page.getByLabel('Latitude').pressSequentially('44.105');
  await page.getByLabel('Longitude').pressSequentially('171.205');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('The pin is far from Pretend Downs')).toBeVisible();
  await page.getByLabel('Latitude').clear();
  await page.getByLabel('Latitude').pressSequentially('-44.105');
  await save(page);
  const params = { id: 'nz-pretend-downs-make-believe-estate' };
  expect(await call(wineryCalls.read, { params })).toMatchObject({
    lat: -44.105,
    lng: 171.205,
    status: 'draft',
  });

  await page.goto('/console/podcasts?region=nz-pretend-downs&edit=new');
  await page.getByLabel('Title').fill('A pretend harvest');
  await giveFile(page, 'harvest.wav', toneWav(2));
  await expect(page.getByLabel('Listen')).toBeVisible();
  await save(page);
  await expect(
    page.getByRole('row', { name: /A pretend harvest Pretend Downs 0:02 Draft/ }),
  ).toBeVisible();
});

test('an editor adds a badge and retires it', async ({ newStaff }) => {
  const { page } = await newStaff('editor');
  await page.goto('/console/badges');
  await page.getByRole('button', { name: 'New badge' }).click();
  await page.getByLabel('Name', { exact: true }).fill('Thousand Doors');
  await page.getByLabel('How many').fill('1000');
  await save(page);
  await page.getByRole('button', { name: 'Thousand Doors' }).click();
  await page.getByRole('switch', { name: 'Retired' }).check();
  await save(page);
  await expect(page.getByRole('row', { name: /Thousand Doors ?Retired/ })).toBeVisible();
});
