import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';

import { PGlite } from '@electric-sql/pglite';

import { build } from '../../../scripts/lib/targets.mjs';
import { BLANK_DATABASE } from './databases';

/** Child processes run from the bundle, and every embedded test database starts from one blank. */
export default async function setup() {
  await build(['server']);
  if (existsSync(BLANK_DATABASE)) return;
  const blank = await PGlite.create();
  await mkdir(dirname(BLANK_DATABASE), { recursive: true });
  await writeFile(
    BLANK_DATABASE,
    Buffer.from(await (await blank.dumpDataDir('none')).arrayBuffer()),
  );
  await blank.close();
}
