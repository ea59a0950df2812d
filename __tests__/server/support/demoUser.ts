import { randomBytes } from 'node:crypto';

import { requestCode, updateMe, verifyCode } from '@/core/api/accounts';

import { clientFor } from './client';

/** Signs in to a running demo over HTTP: a new, onboarded traveller unless a contact is given. */
export async function signInToDemo(baseUrl: string, contact?: string) {
  const name = `guest_${randomBytes(4).toString('hex')}`;
  const body = { contact: contact ?? `${name}@example.com` };
  const anonymous = clientFor(baseUrl);
  const { demoCode: code = '' } = await anonymous(requestCode, { body });
  const { token, user } = await anonymous(verifyCode, { body: { ...body, code } });
  const call = clientFor(baseUrl, token);
  const profile = {
    username: name,
    displayName: name,
    timeZone: 'Pacific/Auckland',
    ageConfirmed: true,
  } as const;
  return { token, call, user: contact ? user : await call(updateMe, { body: profile }) };
}
