import { join } from 'node:path';

import { perServer, type Context } from '@/server/context';
import { readProcessorAccounts } from '@/server/payments/accounts';
import { httpProcessor } from '@/server/payments/httpProcessor';
import type { Processor } from '@/server/payments/processor';
import { startTestProcessor } from '@/server/payments/testProcessor/service';
import { seal } from '@/server/secrets';

type Processors = {
  byCountry: Map<string, Processor>;
  /** In the demo only: serves every country that has no processor of its own. */
  test?: { processor: Processor; stop(): Promise<void> };
};

const processorsOf = perServer(({ settings }): Processors => ({
  byCountry: new Map(
    [...readProcessorAccounts(settings.env)].map(([country, account]) => [
      country,
      httpProcessor(account),
    ]),
  ),
}));

export function processorFor(ctx: Context, country: string): Processor | undefined {
  const { byCountry, test } = processorsOf(ctx);
  return byCountry.get(country) ?? test?.processor;
}

/** Refuses to go on when a setting is wrong. */
export async function startProcessors(ctx: Context): Promise<void> {
  const processors = processorsOf(ctx);
  const { mode, dataDir, env } = ctx.settings;
  if (mode !== 'demo') return;
  const { account, stop } = await startTestProcessor({
    host: env.TEST_PROCESSOR_HOST,
    stateDir: join(dataDir, 'test-processor'),
    key: seal(ctx, 'testProcessorKey'),
    secret: `whsec_${Buffer.from(seal(ctx, 'testProcessorSecret')).toString('base64')}`,
    now: ctx.now,
  });
  processors.test = { processor: httpProcessor(account), stop };
}

export async function stopProcessors(ctx: Context): Promise<void> {
  if (ctx.settings.mode === 'demo') await processorsOf(ctx).test?.stop();
}
