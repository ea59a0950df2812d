import type { FastifyInstance } from 'fastify';
import { pino } from 'pino';

import type { Context } from '@/server/context';
import { receiveBroadcasts } from '@/server/db/broadcast';
import type { Connection } from '@/server/db/database';
import { features } from '@/server/features';
import { buildApp } from '@/server/http/buildApp';

export type ServerParts = Pick<Context, 'settings' | 'media' | 'courier' | 'jobs'> &
  Partial<Pick<Context, 'now' | 'log'>> & { connection: Connection };

export type StartOptions = {
  contentFolders?: string[];
  withSamples?: boolean;
  report?: (progress: string) => void;
};

export type RunningServer = { ctx: Context; app: FastifyInstance; stop(): Promise<void> };

/** Enough for a command that reads or writes data without serving. */
export async function createContext({ connection, ...parts }: ServerParts): Promise<Context> {
  return {
    now: () => new Date().toISOString(),
    log: pino({ level: 'warn' }, process.stderr),
    db: connection.db,
    broadcasts: await receiveBroadcasts(connection),
    ...parts,
  };
}

/** Everything short of listening. It takes over the connection, and closes it on `stop`. */
export async function startServer(
  parts: ServerParts,
  { contentFolders = [], withSamples = false, report = () => {} }: StartOptions = {},
): Promise<RunningServer> {
  const ctx = await createContext(parts);
  const app = await buildApp(ctx, features);

  async function stop() {
    await app.close();
    await ctx.jobs.stop();
    for (const feature of features.toReversed()) await feature.stop?.(ctx);
    await parts.connection.close();
  }

  try {
    for (const feature of features) await feature.start?.(ctx);
    if (contentFolders.length > 0) {
      for (const feature of features) await feature.loadContent?.(ctx, contentFolders, report);
    }
    if (withSamples) for (const feature of features) await feature.seedDemo?.(ctx);
    await ctx.jobs.start(
      ctx,
      features.flatMap(({ jobs = [] }) => jobs),
    );
  } catch (error) {
    await stop();
    throw error;
  }
  return { ctx, app, stop };
}
