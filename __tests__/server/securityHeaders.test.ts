import { expect, test } from 'vitest';

import { serverForFile } from './support/sharedServer';

const { baseUrl } = await serverForFile({ settings: { publicUrl: 'https://tours.example.com' } });

test.each(['/health', '/me', '/no-such-page'])('%s carries the security headers', async (path) => {
  const { headers } = await fetch(baseUrl + path);
  expect(headers.get('x-content-type-options')).toBe('nosniff');
  expect(headers.get('strict-transport-security')).toMatch(/^max-age=\d{7,}/);
  expect(headers.get('content-security-policy')).toMatch(/script-src 'self';.*upgrade-insecure/);
});
