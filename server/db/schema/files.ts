import { pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '@/server/db/columns';

/** Stored files that no record named when the sweep last looked. */
export const unusedFiles = pgTable('unused_files', {
  key: text().primaryKey(),
  since: instant().notNull(),
});
