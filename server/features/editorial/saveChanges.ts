import { randomUUID } from 'node:crypto';

import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import { RECORD_KINDS } from '@/core/api/editorialStaff';
import type { Context } from '@/server/context';
import type { Db } from '@/server/db/database';
import { clips, episodes, nextRevision, regions, wineries } from '@/server/db/schema/catalogue';
import { catalogueEdits, type CatalogueEditRow } from '@/server/db/schema/editorial';
import {
  changeCatalogue,
  readCatalogue,
  type Catalogue,
} from '@/server/features/catalogue/snapshot';
import { titleOf, type Change } from '@/server/features/editorial/changes';

type Author = Pick<CatalogueEditRow, 'via'> & { editorId?: string; fileName?: string };

const TABLES = { regions, wineries, clips, episodes };
const ROWS_PER_STATEMENT = 2000;
/** PostgreSQL's JSON takes neither NUL nor half a surrogate pair. */
const UNSTORABLE = /[\0\p{Cs}]/gu;

/**
 * Plans against the very catalogue that the write lands on, then stores the changes and their
 * history in one transaction. If another writer got in between, it plans again.
 */
export async function saveChanges<Plan extends { changes: Change[] }>(
  ctx: Context,
  author: Author,
  planFor: (catalogue: Catalogue) => Plan,
): Promise<Plan> {
  for (;;) {
    const catalogue = await readCatalogue(ctx);
    const plan = planFor(catalogue);
    const changes = plan.changes.filter(({ outcome }) => outcome !== 'unchanged');
    if (changes.length === 0) return plan;
    const isSaved = await changeCatalogue(ctx, async (tx) => {
      if (await hasMovedOn(tx, catalogue)) return false;
      for (const kind of RECORD_KINDS) {
        const records = changes.filter((change) => change.kind === kind).map((c) => c.record);
        await upsert(tx, TABLES[kind], records);
      }
      await upsert(tx, catalogueEdits, editsFor(changes, author, ctx.now()));
      return true;
    });
    if (isSaved) return plan;
  }
}

async function hasMovedOn(tx: Db, { revision }: Catalogue): Promise<boolean> {
  const newer = Object.values(TABLES).map(
    (table) => sql`select 1 from ${table} where ${table.revision} > ${revision}`,
  );
  const { rows } = await tx.execute(sql`${sql.join(newer, sql` union all `)} limit 1`);
  return rows.length > 0;
}

function editsFor(changes: Change[], author: Author, at: string) {
  return changes.map(({ kind, record, outcome, fields }) => ({
    ...author,
    id: randomUUID(),
    kind,
    recordId: record.id,
    title: titleOf(record),
    action: outcome === 'new' ? 'created' : 'changed',
    changes: fields,
    at,
  }));
}

/** Rows travel as one JSON value: binding a parameter for each cell takes several times as long. */
async function upsert(tx: Db, table: PgTable & { id: PgColumn }, rows: object[]): Promise<void> {
  const columns = Object.entries(getTableColumns<PgTable>(table));
  const shape = columns.map(
    ([key, column]) => sql`${sql.identifier(key)} ${sql.raw(column.getSQLType())}`,
  );
  const values = columns.map(([key]) => (key === 'revision' ? nextRevision : sql.identifier(key)));
  const set = Object.fromEntries(
    columns.map(([key]) => [key, sql`excluded.${sql.identifier(toSnakeCase(key))}`]),
  );
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const json = JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT), (_, value) =>
      typeof value === 'string' ? value.replace(UNSTORABLE, '') : value,
    );
    await tx
      .insert(table)
      .select(
        sql`select ${sql.join(values, sql`, `)}
            from jsonb_to_recordset(${json}::text::jsonb) as given(${sql.join(shape, sql`, `)})`,
      )
      .onConflictDoUpdate({ target: table.id, set });
  }
}
