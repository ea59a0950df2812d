import { sql } from 'drizzle-orm';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';

import { RECORD_KINDS, type FieldChange } from '@/core/api/editorialStaff';
import { instant } from '@/server/db/columns';
import { users } from '@/server/db/schema/accounts';

/** Who changed what: one row for each write to a catalogue record. */
export const catalogueEdits = pgTable(
  'catalogue_edits',
  {
    id: uuid().primaryKey(),
    kind: text({ enum: RECORD_KINDS }).notNull(),
    recordId: text().notNull(),
    title: text().notNull(),
    action: text({ enum: ['created', 'changed'] }).notNull(),
    changes: jsonb().$type<FieldChange[]>().notNull(),
    /** `content` is a folder loaded at start-up; it yields to the other two. */
    via: text({ enum: ['console', 'import', 'content'] }).notNull(),
    fileName: text(),
    editorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    at: instant().notNull(),
  },
  (table) => [
    index().on(table.recordId, table.at),
    index()
      .on(table.at, table.id)
      .where(sql`via <> 'content'`),
    index().on(table.editorId),
  ],
);

/** Uploaded audio as the server measured it, so that no client can claim a duration. */
export const audioFiles = pgTable('audio_files', {
  audioKey: text().primaryKey(),
  audioBytes: integer().notNull(),
  audioMd5: text().notNull(),
  durationS: integer().notNull(),
});

/** What each content folder held when it was last loaded. */
export const contentLoads = pgTable('content_loads', {
  folder: text().primaryKey(),
  fingerprint: text().notNull(),
});

export type CatalogueEditRow = typeof catalogueEdits.$inferSelect;
export type AudioFacts = typeof audioFiles.$inferSelect;
