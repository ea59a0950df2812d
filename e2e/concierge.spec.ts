import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { requestTasting } from '@/core/api/concierge';
import { confirmRequest } from '@/core/api/conciergeStaff';
import { addDays, localDate } from '@/core/time/zones';

import { expect, test } from './support/fixtures';
import { storedFileNames } from './support/storedFiles';

const wineryId = 'nz-marlborough-cloudy-bay-winery';

async function collectNotifications(page: Page): Promise<string[]> {
  const notifications: string[] = [];
  await page.exposeFunction('noteNotification', (title: string) => notifications.push(title));
  // Headless Chromium has no notification centre to look at.
  await page.addInitScript(`window.Notification = class {
    static permission = 'granted';
    constructor(title) { noteNotification(title); }
  }`);
  return notifications;
}

test('Acceptance check 11: a member’s request heads the queue, and confirming it notifies them', async ({
  newTraveller,
  newStaff,
}) => {
  const [free, member, agent] = [
    await newTraveller(),
    await newTraveller(),
    await newStaff('agent'),
  ];
  const tomorrow = addDays(localDate(Date.now(), 'Pacific/Auckland'), 1);
  await free.call(requestTasting, {
    body: { id: randomUUID(), wineryId, date: tomorrow, partySize: 2, window: 'morning' },
  });
  await agent.page.goto('/console/concierge');
  const queue = agent.page.getByRole('region', { name: 'Queue' });
  await expect(queue).toContainText(free.user.displayName);

  const { page } = member;
  const notifications = await collectNotifications(page);
  await page.goto('/app/membership');
  await page.getByRole('button', { name: 'Join for a month' }).click();
  await expect(page.getByRole('heading', { name: 'You’re a member' })).toBeVisible();
  await page.goto(`/app/winery/${wineryId}`);
  await page.getByRole('button', { name: 'Book tasting' }).click();
  await page.getByLabel('Date', { exact: true }).fill(addDays(tomorrow, 20));
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Submitted')).toBeVisible();

  await expect(queue).toContainText(
    new RegExp(`${member.user.displayName}.*${free.user.displayName}`),
  );
  await queue.getByRole('button', { name: member.user.displayName }).click();
  await page.getByLabel('Message', { exact: true }).fill('May we bring a dog?');
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(agent.page.getByRole('log')).toContainText('May we bring a dog?');
  await agent.page.getByLabel('Reply', { exact: true }).fill('On a lead, yes.');
  await agent.page.getByRole('button', { name: 'Send' }).click();
  await expect(page.getByRole('log')).toContainText('On a lead, yes.');

  await agent.page.getByLabel('Time at the winery').fill('14:30');
  await agent.page.getByRole('button', { name: 'Confirm', exact: true }).click();
  await expect(page.getByText(/Confirmed for 2:30/)).toBeVisible();
  await expect
    .poll(() => notifications)
    .toEqual(['The concierge has replied', 'Your tasting is confirmed']);
  await expect(page.getByRole('button', { name: 'Cancel request' })).toBeHidden();
});

test('a traveller cancels a claimed request, and it leaves the agent’s queue', async ({
  newTraveller,
  newStaff,
}) => {
  const [{ page, user }, agent] = [await newTraveller(), await newStaff('agent')];
  await page.goto('/app/concierge');
  await page.getByRole('button', { name: 'Book tasting' }).click();
  await page.getByRole('button', { name: 'Send request' }).click();
  await expect(page.getByText('Choose a winery')).toBeVisible();
  await page.getByRole('button', { name: 'Winery: Choose' }).click();
  await page.getByRole('dialog').getByRole('textbox').fill('fromm');
  await page.getByRole('button', { name: /Fromm/ }).click();
  await page.getByRole('button', { name: 'Send request' }).click();

  await agent.page.goto('/console/concierge');
  const queued = agent.page.getByRole('button', { name: user.displayName });
  await queued.click();
  await agent.page.getByRole('button', { name: 'Claim' }).click();
  await expect(page.getByText('In progress').last()).toBeVisible();
  await page.getByRole('button', { name: 'Cancel request' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Cancel request' }).click();
  await expect(queued).toBeHidden();
});

test('a confirmation that came while the app was closed is told when it opens', async ({
  newTraveller,
  newStaff,
}) => {
  const [{ page, call }, agent] = [await newTraveller(), await newStaff('agent')];
  const date = addDays(localDate(Date.now(), 'Pacific/Auckland'), 2);
  const { id } = await call(requestTasting, {
    body: { id: randomUUID(), wineryId, date, partySize: 2, window: 'morning' },
  });
  const notifications = await collectNotifications(page);
  await page.goto('/app/more');
  await expect.poll(() => storedFileNames(page)).toContain('push/seen-v1.json');

  await page.goto('/health');
  await agent.call(confirmRequest, { params: { id }, body: { confirmedTime: '10:30' } });
  await page.goto('/app/more');
  await expect.poll(() => notifications).toEqual(['Your tasting is confirmed']);
});
