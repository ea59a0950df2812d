import { weakMemo } from '@/core/collections';
import type { Db } from '@/server/db/database';

/**
 * For the queries behind the busiest screens: the SQL is built once for each handle, and parsed
 * and planned for each connection. Values go in as `sql.placeholder`s, and `name` must be unique.
 */
export function preparedQuery<Statement>(
  name: string,
  build: (db: Db) => { prepare(name: string): Statement },
): (db: Db) => Statement {
  return weakMemo((db: Db) => build(db).prepare(name));
}
