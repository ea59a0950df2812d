import type { FastifyBaseLogger } from 'fastify';

import { weakMemo } from '@/core/collections';
import type { Courier } from '@/server/adapters/courier';
import type { MediaStore } from '@/server/adapters/mediaStore';
import type { Broadcasts } from '@/server/db/broadcast';
import type { Db } from '@/server/db/database';

export type Settings = {
  mode: 'demo' | 'serve';
  /** Local working files: the road graph, and in the demo also the database and media. */
  dataDir: string;
  /** Signs links and hashes sign-in codes. */
  secret: string;
  /** Where users reach this server, with no trailing slash. */
  publicUrl: string;
  /** Addresses whose X-Forwarded-For is believed. */
  trustedProxies?: string[];
  /** For settings that belong to one feature. */
  env: Record<string, string | undefined>;
};

/** Background work is a sweep over stored state: safe to repeat, and nothing is lost in a crash. */
export type Job = {
  name: string;
  everyMinutes: number;
  run(ctx: Context): Promise<void>;
};

export type JobRunner = {
  start(ctx: Context, jobs: Job[]): Promise<void>;
  /** Asks for a run soon, ahead of the schedule. */
  nudge(job: Job): void;
  stop(): Promise<void>;
};

/** All that a service needs from the world outside it. */
export type Context = {
  settings: Settings;
  db: Db;
  broadcasts: Broadcasts;
  media: MediaStore;
  courier: Courier;
  jobs: JobRunner;
  log: FastifyBaseLogger;
  /** The current instant as an ISO string. Tests move it. */
  now(): string;
};

/** A value made once for each running server, such as a cache or a prepared statement. */
export function perServer<Value>(create: (ctx: Context) => Value): (ctx: Context) => Value {
  return weakMemo(create);
}
