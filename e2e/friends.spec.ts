import { randomUUID } from 'node:crypto';

import { addEntry } from '@/core/api/journal';

import { expect, test } from './support/fixtures';
import { loseSignal } from './support/signal';

test('Acceptance check 8: a friend sees an entry only once it is shared, and cheers it', async ({
  newTraveller,
}) => {
  const [a, b] = [await newTraveller(), await newTraveller()];
  await a.page.goto('/app/friends');
  await a.page.getByLabel('Search by username').fill(b.user.username);
  await a.page.getByRole('button', { name: 'Add friend' }).click();
  await expect(a.page.getByText('Request sent')).toBeVisible();
  await b.page.goto('/app/friends');
  await b.page.getByRole('button', { name: 'Accept' }).click();
  await expect(b.page.getByRole('heading', { name: 'Requests' })).toBeHidden();

  const { id } = await a.call(addEntry, {
    body: { id: randomUUID(), wineName: 'Secret Syrah', rating: 5 },
  });
  const ownPost = a.page.getByRole('article').filter({ hasText: 'Secret Syrah' });
  const friendsPost = b.page.getByRole('article').filter({ hasText: 'Secret Syrah' });
  await b.page.goto('/app/feed');
  await expect(b.page.getByText('Sam Sample').first()).toBeVisible();
  await expect(friendsPost).toHaveCount(0);

  await a.page.goto(`/app/journal/${id}`);
  await a.page.getByRole('switch', { name: 'Share with friends' }).click();
  await expect(a.page.getByText('They see the photo')).toBeVisible();
  await a.page.goto('/app/feed');
  await expect(ownPost).toBeVisible();
  await b.page.reload();
  await friendsPost.getByRole('checkbox', { name: 'Cheers' }).click();
  await expect(ownPost).toContainText('1 cheers');

  await friendsPost.getByRole('checkbox', { name: 'Cheers', checked: true }).click();
  await expect(ownPost).not.toContainText('1 cheers');
});

test('the feed shows what was saved, with a banner, when the signal goes', async ({
  newTraveller,
}) => {
  const { page } = await newTraveller();
  await page.goto('/app/feed');
  await expect(page.getByText('Sam Sample').first()).toBeVisible();
  await loseSignal(page);
  await page.reload();
  await expect(page.getByRole('status').getByText('You’re offline')).toBeVisible();
  await expect(page.getByText('Sam Sample').first()).toBeVisible();
});
