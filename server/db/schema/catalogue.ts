import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgSequence,
  pgTable,
  text,
} from 'drizzle-orm/pg-core';
import type { MultiPolygon, Polygon } from 'geojson';

import {
  CLIP_KINDS,
  CLIP_TOPICS,
  DEFAULT_CHECK_IN_RADIUS_M,
  PUBLICATION_STATES,
} from '@/core/catalogue/terms';

export const catalogueRevision = pgSequence('catalogue_revision');

export const nextRevision = sql`nextval('catalogue_revision')`;

/** Every write takes a new revision, so that servers and phones can fetch only what changed. */
const published = () => ({
  id: text().primaryKey(),
  status: text({ enum: PUBLICATION_STATES }).notNull().default('published'),
  revision: bigint({ mode: 'number' })
    .notNull()
    .default(nextRevision)
    .$onUpdate(() => nextRevision),
});

const audio = () => ({
  title: text().notNull(),
  transcript: text().notNull().default(''),
  memberOnly: boolean().notNull().default(false),
  /** Named by content, so a replaced file is a new key. */
  audioKey: text().notNull(),
  audioBytes: integer().notNull(),
  audioMd5: text().notNull(),
  durationS: integer().notNull(),
});

export const regions = pgTable(
  'regions',
  {
    ...published(),
    name: text().notNull(),
    country: text().notNull(),
    timeZone: text().notNull(),
    bounds: jsonb().$type<Polygon | MultiPolygon>().notNull(),
    intro: text().notNull().default(''),
    exclusive: boolean().notNull().default(false),
  },
  (table) => [index().on(table.revision)],
);

export const regionId = () =>
  text()
    .notNull()
    .references(() => regions.id);

export const wineries = pgTable(
  'wineries',
  {
    ...published(),
    regionId: regionId(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    checkInRadiusM: integer().notNull().default(DEFAULT_CHECK_IN_RADIUS_M),
    hours: text(),
    website: text(),
    address: text(),
    summary: text().notNull().default(''),
  },
  (table) => [index().on(table.regionId), index().on(table.revision)],
);

export const wineryId = () =>
  text()
    .notNull()
    .references(() => wineries.id);

export const clips = pgTable(
  'clips',
  {
    ...published(),
    ...audio(),
    regionId: regionId(),
    wineryId: text().references(() => wineries.id),
    kind: text({ enum: CLIP_KINDS }).notNull(),
    topic: text({ enum: CLIP_TOPICS }).notNull(),
    triggerLat: doublePrecision().notNull(),
    triggerLng: doublePrecision().notNull(),
    /** Null takes the default of the tour's mode. */
    triggerRadiusM: integer(),
    narratorName: text().notNull(),
    narratorRole: text().notNull(),
  },
  (table) => [index().on(table.revision)],
);

export const episodes = pgTable(
  'episodes',
  {
    ...published(),
    ...audio(),
    regionId: text().references(() => regions.id),
    description: text().notNull().default(''),
  },
  (table) => [index().on(table.revision)],
);

export type RegionRow = typeof regions.$inferSelect;
export type WineryRow = typeof wineries.$inferSelect;
export type ClipRow = typeof clips.$inferSelect;
export type EpisodeRow = typeof episodes.$inferSelect;
