import { startDemo } from '../../__tests__/server/support/serverProcess';
import { build } from '../../scripts/lib/targets.mjs';

/** One real demo serves every test; each test signs in users of its own. DEMO_URL reuses a running one. */
export default async function setup() {
  if (process.env.DEMO_URL) return undefined;
  await build();
  const demo = await startDemo();
  process.env.DEMO_URL = demo.baseUrl;
  return demo.stop;
}
