import type { FastifyPluginAsync } from 'fastify';

import type { Context, Job } from '@/server/context';
import type { Route } from '@/server/http/route';

/** What a feature adds to the server. Hooks run in the order of the feature list. */
export type Feature = {
  routes: Route[];
  jobs?: Job[];
  /** For what a route cannot express, such as a socket. */
  plugin?(ctx: Context): FastifyPluginAsync;
  start?(ctx: Context): Promise<void>;
  stop?(ctx: Context): Promise<void>;
  /** Takes this feature's part of the content folders; later folders go on top. Repeatable. */
  loadContent?(ctx: Context, folders: string[], report: (progress: string) => void): Promise<void>;
  /** Adds plainly fictional samples, on every start of the demo. Repeatable. */
  seedDemo?(ctx: Context): Promise<void>;
};
