import { desc, sql, type AnyColumn } from 'drizzle-orm';
import { z } from 'zod';

import { instant } from '@/core/api/fields';
import { Refusal } from '@/core/refusal';

const PAGE_SIZE = 30;
const cursorParts = z.tuple([instant, z.uuid()]);

/**
 * Keyset paging, newest first. Put `where`, `orderBy` and `limit` in the query, then hand its rows
 * to `page`.
 */
export function newestFirst(
  time: AnyColumn,
  id: AnyColumn,
  cursor: string | undefined,
  size = PAGE_SIZE,
) {
  const after = cursor === undefined ? undefined : readCursor(cursor);
  return {
    where: after && sql`(${time}, ${id}) < (${after[0]}, ${after[1]})`,
    orderBy: [desc(time), desc(id)],
    limit: size + 1,
    page<Row extends { id: string }>(rows: Row[], timeOf: (row: Row) => string) {
      const items = rows.slice(0, size);
      const last = rows.length > size ? items.at(-1) : undefined;
      return { items, nextCursor: last && `${timeOf(last)}_${last.id}` };
    },
  };
}

function readCursor(cursor: string) {
  const { data } = cursorParts.safeParse(cursor.split('_'));
  if (!data)
    throw new Refusal(400, 'invalidInput', 'cursor: pass the nextCursor of an earlier answer');
  return data;
}
