import { randomUUID } from 'node:crypto';

import sharp from 'sharp';

import type { Input } from '@/core/api/endpoint';
import { befriend } from '@/core/api/friends';
import { addEntry, uploadPhoto } from '@/core/api/journal';

import type { TestServer, TestUser } from './testServer';

export function writeWine(user: TestUser, fields: Partial<Input<typeof addEntry>['body']> = {}) {
  const body = { id: randomUUID(), wineName: 'House White', note: '', rating: 3, ...fields };
  return user.call(addEntry, { body });
}

export function plainPicture(width = 40, height = 40) {
  return sharp({ create: { width, height, channels: 3, background: 'maroon' } });
}

export async function upload(user: TestUser, bytes?: Uint8Array): Promise<string> {
  const form = new FormData();
  const content = new Uint8Array(bytes ?? (await plainPicture().jpeg().toBuffer()));
  form.append('file', new Blob([content], { type: 'image/jpeg' }), 'label.jpg');
  return (await user.call(uploadPhoto, { form })).photoKey;
}

export function fetchPhoto(server: TestServer, user: TestUser, photoKey: string, etag = '') {
  return server.app.inject({
    url: `/media/${photoKey}`,
    headers: { authorization: `Bearer ${user.token}`, 'if-none-match': etag },
  });
}

export async function makeFriends(one: TestUser, other: TestUser): Promise<void> {
  await one.call(befriend, { params: { id: other.id } });
  await other.call(befriend, { params: { id: one.id } });
}
